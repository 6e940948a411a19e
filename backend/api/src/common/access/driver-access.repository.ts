import type { Queries } from '../../infra/database/database';
import { byPosition, type Positioned } from '../../infra/database/grouped';
import { isoText, statement } from '../../infra/database/statement';
import type { DriverCaller } from './caller';

export interface SessionStanding {
  ended: boolean;
  revoked: boolean;
}

interface SessionRow extends SessionStanding, Positioned {
  driver: DriverCaller;
  lastHeardAt: string | null;
}

const STANDING = 's.ended_at is not null as ended, c.revoked_at is not null as revoked';

// The limits keep each token a few index lookups, whatever the planner thinks of the tables.
const SESSIONS = statement<SessionRow>(`
  select r.position::int - 1 as position, ${STANDING},
    ${isoText('s.last_heard_at')} as "lastHeardAt",
    json_build_object('role', 'driver', 'sessionId', s.id, 'scannedAt', ${isoText('s.started_at')},
      'busId', b.id, 'schoolId', b.school_id, 'version', b.version,
      'timezone', (select timezone from schools where id = b.school_id),
      'otherPhonesHeardAt', array(
        select ${isoText('last_heard_at')} from driver_sessions
        where code_id = c.id and ended_at is null and device_id <> s.device_id
          and last_heard_at > $2
        order by last_heard_at desc limit 10)) as driver
  from unnest($1::text[]) with ordinality as r(hash, position)
  cross join lateral (select * from driver_sessions where token_hash = r.hash limit 1) s
  cross join lateral (select * from driver_codes where id = s.code_id limit 1) c
  cross join lateral (select * from buses where id = c.bus_id limit 1) b`);

const STANDINGS = statement<SessionStanding & { id: string }>(`
  select s.id, ${STANDING} from driver_sessions s
  join driver_codes c on c.id = s.code_id
  where s.id = any($1::uuid[])`);

// A read never waits for a writer that holds the bus or the session.
const NOTE_HEARD = statement(`
  with heard as (
    update driver_sessions set last_heard_at = $2
    where id = any(array(
      select id from driver_sessions where id = any($1::uuid[]) for no key update skip locked))
    returning code_id
  )
  update buses set last_heard_at = $2
  where id = any(array(
    select id from buses
    where id = any(array(select (select bus_id from driver_codes where id = code_id) from heard))
    for no key update skip locked))`);

/** One round trip for any number of tokens. An unknown one gets undefined. */
export async function readSessions(
  queries: Queries,
  tokenHashes: string[],
  othersSince: string,
): Promise<(SessionRow | undefined)[]> {
  return byPosition(await queries.run(SESSIONS, [tokenHashes, othersSince]));
}

export async function standingOfSession(
  queries: Queries,
  sessionId: string,
): Promise<SessionStanding | undefined> {
  const [standing] = await queries.run(STANDINGS, [[sessionId]]);
  return standing;
}

export async function liveSessions(queries: Queries, sessionIds: string[]): Promise<string[]> {
  const sessions = await queries.run(STANDINGS, [sessionIds]);
  return sessions.filter(({ ended, revoked }) => !ended && !revoked).map(({ id }) => id);
}

export async function noteHeard(queries: Queries, sessionIds: string[], at: string): Promise<void> {
  await queries.run(NOTE_HEARD, [sessionIds, at]);
}
