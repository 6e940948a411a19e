import type { Queries } from '../../infra/database/database';
import { lookup } from '../../infra/database/lookup';
import { isoText, statement } from '../../infra/database/statement';
import type { DriverCaller } from './caller';

export interface SessionState {
  ended: boolean;
  revoked: boolean;
}

interface Session extends SessionState {
  driver: DriverCaller;
  heardLately: boolean | null;
}

const ENDED = 's.ended_at is not null';
/** A bus that has left the roster keeps its code only until its last trip ends. */
const REVOKED = `(c.revoked_at is not null or not (b.active
  or exists (select from trips where bus_id = b.id and state = 'in_progress')))`;

// The limits keep each token a few index lookups, whatever the planner thinks of the tables.
const SESSIONS = lookup<{ hash: string }, Session>(
  'hash text',
  `select json_build_object(
    'ended', ${ENDED}, 'revoked', ${REVOKED}, 'heardLately', p.heard_at > $2 and p.session_id = s.id,
    'driver', json_build_object(
      'role', 'driver', 'sessionId', s.id, 'scannedAt', ${isoText('s.started_at')},
      'busId', b.id, 'schoolId', b.school_id, 'version', b.version,
      'timezone', (select timezone from schools where id = b.school_id),
      'deviceId', s.device_id, 'heldHeader', coalesce(p.held_header, '[]')))
  from (select * from driver_sessions where token_hash = r.hash limit 1) s
  cross join lateral (select * from driver_codes where id = s.code_id limit 1) c
  cross join lateral (select * from buses where id = c.bus_id limit 1) b
  left join lateral (
    select * from bus_phones where bus_id = b.id and device_id = s.device_id limit 1) p on true`,
);

const STATES = statement<SessionState & { id: string }>(`
  select s.id, ${ENDED} as ended, ${REVOKED} as revoked from driver_sessions s
  join driver_codes c on c.id = s.code_id
  join buses b on b.id = c.bus_id
  where s.id = any($1::uuid[])`);

/** One round trip for any number of tokens. An unknown one gets null. */
export function readSessions(
  queries: Queries,
  tokenHashes: string[],
  lately: string,
): Promise<(Session | null)[]> {
  const inputs = tokenHashes.map((hash) => ({ hash }));
  return SESSIONS(queries, inputs, lately);
}

export async function stateOfSession(
  queries: Queries,
  sessionId: string,
): Promise<SessionState | undefined> {
  const [state] = await queries.run(STATES, [[sessionId]]);
  return state;
}

export async function liveSessions(queries: Queries, sessionIds: string[]): Promise<string[]> {
  const sessions = await queries.run(STATES, [sessionIds]);
  return sessions.filter(({ ended, revoked }) => !ended && !revoked).map(({ id }) => id);
}
