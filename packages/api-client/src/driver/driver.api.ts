import {
  actionReplySchema,
  boardReplySchema,
  boardSchema,
  driverSessionSchema,
  type Action,
  type ActionReply,
  type Board,
  type BoardReply,
  type Direction,
  type DriverScan,
  type DriverSession,
  type EndTrip,
  type StartTrip,
} from '@school-transport/types';
import type { Channel } from '../transport/channel';
import { path } from '../transport/path';

/** One driver session's calls. It never refreshes, and a 401 is only thrown. */
export interface BusClient {
  board(): Promise<Board>;
  /** A few bytes if the bus is still at that version, else the board. */
  boardSince(version: number): Promise<BoardReply>;
  startTrip(direction: Direction, tap?: Omit<StartTrip, 'direction'>): Promise<Board>;
  sendActions(
    tripId: string,
    actions: readonly Action[],
    seenVersion?: number,
  ): Promise<ActionReply>;
  endTrip(tripId: string, busChecked: boolean, tap?: Omit<EndTrip, 'busChecked'>): Promise<Board>;
  cancelTrip(tripId: string, at?: string, seenVersion?: number): Promise<Board>;
  resumeTrip(tripId: string, at?: string, seenVersion?: number): Promise<Board>;
  closeSession(): Promise<void>;
}

export interface DriverApi {
  openSession(scan: DriverScan): Promise<DriverSession>;
  forBus(token: string, busId: string): BusClient;
}

function busClient(driver: Channel, busId: string): BusClient {
  const trip = (tripId: string): string => path`/buses/${busId}/trips/${tripId}`;
  const board = path`/buses/${busId}/board`;
  return {
    board: () => driver.get(board, boardSchema),
    boardSince: (version) => driver.get(board, boardReplySchema, { since: String(version) }),
    startTrip: (direction, tap) =>
      driver.post(path`/buses/${busId}/trips`, boardSchema, { direction, ...tap }),
    sendActions: (tripId, actions, seenVersion) =>
      driver.post(`${trip(tripId)}/actions`, actionReplySchema, { actions, seenVersion }),
    endTrip: (tripId, busChecked, tap) =>
      driver.post(`${trip(tripId)}/end`, boardSchema, { busChecked, ...tap }),
    cancelTrip: (tripId, at, seenVersion) =>
      driver.post(`${trip(tripId)}/cancel`, boardSchema, { at, seenVersion }),
    resumeTrip: (tripId, at, seenVersion) =>
      driver.post(`${trip(tripId)}/resume`, boardSchema, { at, seenVersion }),
    closeSession: () => driver.tell('delete', '/driver/session'),
  };
}

export function driverCalls(anyone: Channel): DriverApi {
  return {
    openSession: (scan) => anyone.post('/driver/sessions', driverSessionSchema, scan),
    forBus: (token, busId) => busClient(anyone.withToken(token), busId),
  };
}
