import {
  actionReplySchema,
  boardReplySchema,
  boardSchema,
  driverSessionSchema,
  HELD_TAPS_HEADER,
  type Action,
  type ActionReply,
  type Board,
  type BoardReply,
  type Direction,
  type DriverScan,
  type DriverSession,
  type EndTrip,
  type HeldReport,
  type HelpRequest,
  type StartTrip,
  type TripMoment,
  type TripWrite,
} from '@school-transport/types';
import type { Channel } from '../transport/channel';
import { path } from '../transport/path';

/** One driver session's calls. It never refreshes, and a 401 is only thrown. */
export interface BusClient {
  /** The same calls, each saying which taps the phone holds apart from those that it sends. */
  holding(held: HeldReport): BusClient;
  board(): Promise<Board>;
  /** A few bytes if the bus is still at that version, else the board. */
  boardSince(version: number): Promise<BoardReply>;
  startTrip(direction: Direction, tap?: Omit<StartTrip, 'direction'>): Promise<Board>;
  sendActions(tripId: string, actions: readonly Action[], write?: TripWrite): Promise<ActionReply>;
  endTrip(tripId: string, busChecked: boolean, tap?: Omit<EndTrip, 'busChecked'>): Promise<Board>;
  cancelTrip(tripId: string, tap?: TripMoment): Promise<Board>;
  resumeTrip(tripId: string, tap?: TripMoment): Promise<Board>;
  switchTrip(tripId: string, direction: Direction, tap?: TripMoment): Promise<Board>;
  stillDriving(tripId: string, tap?: TripMoment): Promise<Board>;
  askForHelp(request: HelpRequest): Promise<void>;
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
    holding: (held) =>
      busClient(driver.withHeaders({ [HELD_TAPS_HEADER]: JSON.stringify(held) }), busId),
    board: () => driver.get(board, boardSchema),
    boardSince: (version) => driver.get(board, boardReplySchema, { since: String(version) }),
    startTrip: (direction, tap) =>
      driver.post(path`/buses/${busId}/trips`, boardSchema, { direction, ...tap }),
    sendActions: (tripId, actions, write) =>
      driver.post(`${trip(tripId)}/actions`, actionReplySchema, { actions, ...write }),
    endTrip: (tripId, busChecked, tap) =>
      driver.post(`${trip(tripId)}/end`, boardSchema, { busChecked, ...tap }),
    cancelTrip: (tripId, tap) => driver.post(`${trip(tripId)}/cancel`, boardSchema, tap),
    resumeTrip: (tripId, tap) => driver.post(`${trip(tripId)}/resume`, boardSchema, tap),
    switchTrip: (tripId, direction, tap) =>
      driver.post(`${trip(tripId)}/switch`, boardSchema, { direction, ...tap }),
    stillDriving: (tripId, tap) => driver.post(`${trip(tripId)}/still-driving`, boardSchema, tap),
    askForHelp: (request) => driver.tell('post', path`/buses/${busId}/help`, request),
    closeSession: () => driver.tell('delete', '/driver/session'),
  };
}

export function driverCalls(anyone: Channel): DriverApi {
  return {
    openSession: (scan) => anyone.post('/driver/sessions', driverSessionSchema, scan),
    forBus: (token, busId) => busClient(anyone.withToken(token), busId),
  };
}
