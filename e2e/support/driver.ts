import { randomUUID } from 'node:crypto';
import type { Api, BusClient } from '@school-transport/api-client';
import type {
  ActionReply,
  Board,
  Direction,
  Explanation,
  MarkKind,
  Student,
} from '@school-transport/types';

/** A driver without a screen, for setting a scene or playing the other phone. */
export class Driver {
  /** Once set, it goes with all that this driver does. */
  name?: string;

  private constructor(
    readonly token: string,
    readonly busId: string,
    /** The app's own calls, for anything not covered here. */
    readonly line: BusClient,
  ) {}

  static async scan(api: Api, qr: string): Promise<Driver> {
    const { token, board } = await api.driver.openSession({ qr, deviceId: randomUUID() });
    return new Driver(token, board.bus.id, api.driver.forBus(token, board.bus.id));
  }

  board(): Promise<Board> {
    return this.line.board();
  }

  start(direction: Direction): Promise<Board> {
    return this.line.startTrip(direction, { driverName: this.name });
  }

  async mark(children: Pick<Student, 'id'>[], kind: MarkKind = 'boarded'): Promise<ActionReply> {
    const { tripId, ...tap } = await this.present();
    return this.line.sendActions(
      tripId,
      children.map(({ id }) => ({ id: randomUUID(), type: 'mark', studentId: id, kind, ...tap })),
    );
  }

  async explain(children: Pick<Student, 'id'>[], explanation: Explanation): Promise<ActionReply> {
    const { tripId, ...tap } = await this.present();
    return this.line.sendActions(
      tripId,
      children.map(({ id }) => ({
        id: randomUUID(),
        type: 'explain',
        studentId: id,
        explanation,
        ...tap,
      })),
    );
  }

  async addGuest(name: string): Promise<ActionReply> {
    const { tripId, ...tap } = await this.present();
    return this.line.sendActions(tripId, [{ id: randomUUID(), type: 'guest', name, ...tap }]);
  }

  async end(busChecked = true): Promise<Board> {
    const { tripId, driverName } = await this.present();
    return this.line.endTrip(tripId, busChecked, { driverName });
  }

  private async present(): Promise<{ tripId: string; at: string; driverName?: string }> {
    const { trip, serverTime } = await this.board();
    if (!trip) throw new Error('This bus has no trip yet.');
    return { tripId: trip.id, at: serverTime, driverName: this.name };
  }
}
