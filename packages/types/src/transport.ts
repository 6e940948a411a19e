export const API_PREFIX = '/api/v1';

/**
 * The socket carries hints and no data. A client connects with `auth: { token }`, the same bearer
 * token as for HTTP, and hears of its own bus (a driver) or its linked schools' buses.
 */
export const HINT_SOCKET_PATH = `${API_PREFIX}/hints`;
export const HINT_EVENT = 'bus-changed';

export interface BusHint {
  schoolId: string;
  busIds: string[];
  /** For a driver, if known: a phone that has this version of the board need not fetch it. */
  version?: number;
}
