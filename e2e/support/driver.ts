import { randomUUID } from 'node:crypto';
import type { Api, BusClient } from '@school-transport/api-client';
import type { ActionReply, Board, Direction, MarkKind, Student } from '@school-transport/types';

/** A driver without a screen, for setting a scene or playing the other phone. */
export class Driver {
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
    return this.line.startTrip(direction);
  }

  async mark(children: Pick<Student, 'id'>[], kind: MarkKind = 'boarded'): Promise<ActionReply> {
    const { tripId, at } = await this.present();
    return this.line.sendActions(
      tripId,
      children.map(({ id }) => ({ id: randomUUID(), type: 'mark', studentId: id, kind, at })),
    );
  }

  async end(busChecked = true): Promise<Board> {
    return this.line.endTrip((await this.present()).tripId, busChecked);
  }

  private async present(): Promise<{ tripId: string; at: string }> {
    const { trip, serverTime } = await this.board();
    if (!trip) throw new Error('This bus has no trip yet.');
    return { tripId: trip.id, at: serverTime };
  }
}
