import type { BusClient } from '@school-transport/api-client';
import {
  schoolSchema,
  type DriverSession,
  type HeldReport,
  type School,
  type TokenPair,
} from '@school-transport/types';
import { api } from '../services/api';
import { reportEndedSessions, seeEnded } from '../services/ended-sessions';
import { tripQueue } from './trip-queue.store';
import { changeSession, endSession, useSession } from './session.state';
import { readSession, type Session } from './session.storage';

export { areaOf, useSession, type Area } from './session.state';
export type { Role, Session } from './session.storage';

/** Picks up where the user was. It reads only the phone, so it never waits for the network. */
export async function restoreSession(): Promise<void> {
  void reportEndedSessions();
  const [{ session, certain }] = await Promise.all([readSession(), tripQueue.load()]);
  const client = clientOfCachedBus(session);
  useSession.setState(client ? session : { ...session, driverToken: null });
  if (client) return tripQueue.connect(client);
  if (tripQueue.state.getState().newerFormat) return;
  if (certain && !session.driverToken) await wipeRoster();
  else wipeRosterOnMovingOn();
}

/**
 * The session could not be read, but may be at the next launch, and a driver on the road may have
 * no code to scan. So the roster is kept until the session next changes.
 */
function wipeRosterOnMovingOn(): void {
  const stop = useSession.subscribe(({ driverToken }) => {
    stop();
    if (!driverToken) void wipeRoster();
  });
}

/** Another browser tab may have cached another bus, whose queue this token would only get refused. */
function clientOfCachedBus({ driverToken, driverBusId }: Session): BusClient | null {
  const { board } = tripQueue.state.getState();
  if (!driverToken || board?.bus.id !== driverBusId) return null;
  return api.driver.forBus(driverToken, driverBusId);
}

/** If the disk refuses, the next launch finds a roster with no session and wipes it then. */
function wipeRoster(): Promise<void> {
  return tripQueue.close().catch(() => undefined);
}

export function chooseRole(role: Session['role']): void {
  if (role !== useSession.getState().role) void changeSession({ role });
}

export function chooseSchool(school: School | null): void {
  void changeSession({ school });
}

export function dismissNotice(): void {
  void changeSession({ notice: null });
}

function retire({ refreshToken, endKey }: TokenPair): void {
  void seeEnded(api.auth.signOut(refreshToken), endKey);
}

/** Completes a sign-in, unless the user changed role or got in another way while it was slow. */
export async function keepTokens(tokens: TokenPair): Promise<void> {
  const session = useSession.getState();
  if (session.role !== 'transporter' || session.tokens) return retire(tokens);
  await changeSession({ tokens, notice: null });
}

/** Makes one of the account's own schools the active one. */
export function openSchool(accountId: string, school: School): void {
  void changeSession({ accountId, school });
}

/** Works offline: the server is told when it can be reached. */
export async function signOut(): Promise<void> {
  const { tokens } = useSession.getState();
  if (tokens) retire(tokens);
  await endSession();
}

/** Rejects if the board cannot be stored, since taps could then not be stored either. */
export async function enterDriverMode({ token, endKey, board }: DriverSession): Promise<void> {
  const client = api.driver.forBus(token, board.bus.id);
  try {
    await tripQueue.open(client, board);
  } catch (error) {
    hangUp(client, endKey);
    throw error;
  }
  const school = schoolSchema.parse(board.school);
  await changeSession({
    role: 'driver',
    driverToken: token,
    driverBusId: board.bus.id,
    driverEndKey: endKey,
    school,
    notice: null,
  });
}

/** The end key works after a revocation too, so the server learns what the phone still holds. */
function hangUp(client: BusClient | null, endKey: string | undefined, held?: HeldReport): void {
  if (endKey) void seeEnded(api.auth.endSession(endKey, held), endKey, held);
  else if (client) void seeEnded(client.closeSession());
}

/** Ends a session that a scan opened and the driver did not take up. */
export function declineBus({ token, endKey, board }: DriverSession): void {
  hangUp(api.driver.forBus(token, board.bus.id), endKey);
}

async function leaveBus(notice: Session['notice']): Promise<void> {
  const session = useSession.getState();
  const [client, held] = [clientOfCachedBus(session), tripQueue.held()];
  // The queue stops first, so that it cannot take the session's end for a revocation.
  const left = Promise.all([endSession(notice), wipeRoster()]);
  hangUp(client, session.driverEndKey, held);
  await left;
}

/** Works offline: the server is told when it can be reached. */
export function exitDriverMode(): Promise<void> {
  return leaveBus(null);
}

tripQueue.onRevoked(() => void leaveBus('revoked'));
