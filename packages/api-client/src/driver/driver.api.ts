import {
  actionReplySchema,
  boardSchema,
  driverSessionSchema,
  type Action,
  type ActionReply,
  type Board,
  type Direction,
  type DriverScan,
  type DriverSession,
} from '@school-transport/types';
import type { Channel } from '../transport/channel';
import { path } from '../transport/path';

/** One driver session's calls. It never refreshes, and a 401 is only thrown. */
export interface BusLine {
  board(): Promise<Board>;
  startTrip(direction: Direction): Promise<Board>;
  sendActions(tripId: string, actions: readonly Action[]): Promise<ActionReply>;
  endTrip(tripId: string, busChecked: boolean): Promise<Board>;
  cancelTrip(tripId: string): Promise<Board>;
  closeSession(): Promise<void>;
}

export interface DriverApi {
  openSession(scan: DriverScan): Promise<DriverSession>;
  forBus(token: string, busId: string): BusLine;
}

function busLine(driver: Channel, busId: string): BusLine {
  const trip = (tripId: string): string => path`/buses/${busId}/trips/${tripId}`;
  return {
    board: () => driver.get(path`/buses/${busId}/board`, boardSchema),
    startTrip: (direction) => driver.post(path`/buses/${busId}/trips`, boardSchema, { direction }),
    sendActions: (tripId, actions) =>
      driver.post(`${trip(tripId)}/actions`, actionReplySchema, { actions }),
    endTrip: (tripId, busChecked) =>
      driver.post(`${trip(tripId)}/end`, boardSchema, { busChecked }),
    cancelTrip: (tripId) => driver.post(`${trip(tripId)}/cancel`, boardSchema),
    closeSession: () => driver.tell('delete', '/driver/session'),
  };
}

export function driverCalls(anyone: Channel): DriverApi {
  return {
    openSession: (scan) => anyone.post('/driver/sessions', driverSessionSchema, scan),
    forBus: (token, busId) => busLine(anyone.withToken(token), busId),
  };
}
