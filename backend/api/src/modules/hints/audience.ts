import { Injectable } from '@nestjs/common';
import { HINT_EVENT, type BusHint } from '@school-transport/types';
import type { Socket } from 'socket.io';
import type { DriverCaller, TransporterCaller } from '../../common/access/caller';
import { DriverAccess } from '../../common/access/driver-access';
import { TransporterAccess } from '../../common/access/transporter-access';
import type { SchoolChanges } from './hints';

export type Listener = DriverCaller | TransporterCaller;

/**
 * This instance's sockets. Their sessions are checked again at each delivery, so nothing that ends
 * or narrows a session has to tell the sockets.
 */
@Injectable()
export class Audience {
  private readonly drivers = new Map<Socket, DriverCaller>();
  private readonly transporters = new Map<Socket, TransporterCaller>();

  constructor(
    private readonly driverAccess: DriverAccess,
    private readonly transporterAccess: TransporterAccess,
  ) {}

  add(socket: Socket, listener: Listener): void {
    if (listener.role === 'driver') this.drivers.set(socket, listener);
    else this.transporters.set(socket, listener);
    socket.once(
      'disconnect',
      () => this.drivers.delete(socket) || this.transporters.delete(socket),
    );
  }

  async deliver(hints: SchoolChanges[]): Promise<void> {
    await Promise.all([this.tellDrivers(hints), this.tellTransporters(hints)]);
  }

  /** The hint goes before the check: it is how an idle board learns that it was revoked. */
  private async tellDrivers(hints: SchoolChanges[]): Promise<void> {
    const versionOf = new Map<string, number | undefined>();
    for (const { busIds, versions } of hints) {
      busIds.forEach((busId, n) => versionOf.set(busId, versions[n] ?? undefined));
    }
    const told = [...this.drivers].filter(([, { busId }]) => versionOf.has(busId));
    if (told.length === 0) return;
    for (const [socket, { schoolId, busId }] of told) {
      const hint: BusHint = { schoolId, busIds: [busId], version: versionOf.get(busId) };
      socket.emit(HINT_EVENT, hint);
    }
    const live = await this.driverAccess.live(told.map(([, { sessionId }]) => sessionId));
    for (const [socket, { sessionId }] of told) if (!live.has(sessionId)) socket.disconnect(true);
  }

  private async tellTransporters(hints: SchoolChanges[]): Promise<void> {
    const sockets = [...this.transporters];
    if (sockets.length === 0) return;
    const live = await this.transporterAccess.live(sockets.map(([, { sessionId }]) => sessionId));
    const schoolsOf = new Map(live.map(({ sessionId, schoolIds }) => [sessionId, schoolIds]));
    const hintOf = new Map(hints.map(({ schoolId, busIds }) => [schoolId, { schoolId, busIds }]));
    for (const [socket, { sessionId }] of sockets) {
      const schoolIds = schoolsOf.get(sessionId);
      if (!schoolIds) socket.disconnect(true);
      for (const hint of schoolIds?.flatMap((id) => hintOf.get(id) ?? []) ?? []) {
        socket.emit(HINT_EVENT, hint);
      }
    }
  }
}
