export const API_PREFIX = '/api/v1';

/** The app sends this number with every request. Raise it with a release that changes a reply. */
export const APP_VERSION = 3;
/** An app with a lower number is told to update. A caller that sends none is served. */
export const OLDEST_APP_VERSION = 3;
export const APP_VERSION_HEADER = 'x-app-version';

/** A driver's phone sends its `HeldReport` here, as JSON. */
export const HELD_TAPS_HEADER = 'x-held-taps';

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
