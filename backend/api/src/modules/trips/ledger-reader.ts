import type { Action, ActionResult, Mark, Trip } from '@school-transport/types';
import { driverSessionSql, type DriverSessionRow } from '../../common/access/driver-access';
import type { Queries } from '../../infra/database/database';
import { byPosition, type Positioned } from '../../infra/database/grouped';
import { statement } from '../../infra/database/statement';
import { MARK_JSON, TRIP_JSON } from '../boards/json-shapes';

export interface LedgerRequest {
  tokenHash: string;
  tripId: string | null;
  actions: Action[];
}

/** A session, and the part of one trip of its bus that a batch of actions touches. */
export interface StoredLedger extends DriverSessionRow {
  trip: Trip | null;
  riderIds: string[];
  marks: Mark[];
  earlier: { result: ActionResult; studentId: string | null }[];
}

// The limits keep each request a few index lookups, whatever the planner thinks of the tables.
// An undo does not name its child, so a batch with one gets all of the trip's marks.
const LEDGERS = statement<StoredLedger & Positioned>(`
  select r.position, d.*,
    case when t.id is not null then ${TRIP_JSON} end as trip,
    array_to_json(array(
      select student_id from trip_riders
      where trip_id = t.id and student_id = any(r.students))) as "riderIds",
    array_to_json(array(
      select ${MARK_JSON} from marks m
      where trip_id = t.id and (r.undoes or id = any(r.ids) or student_id = any(r.students))
    )) as marks,
    array_to_json(array(
      select json_build_object('studentId', student_id, 'result',
        json_strip_nulls(json_build_object('id', id, 'outcome', outcome, 'reason', reason)))
      from actions where trip_id = t.id and id = any(r.ids))) as earlier
  from json_to_recordset($1)
    as r(position int, hash text, trip uuid, students uuid[], ids uuid[], undoes boolean)
  cross join lateral (${driverSessionSql('r.hash')} limit 1) d
  left join lateral (select * from trips where id = r.trip limit 1) t on t.bus_id = d."busId"`);

function toParameter({ tokenHash, tripId, actions }: LedgerRequest, position: number): object {
  const undone = actions.flatMap((action) => (action.type === 'undo' ? action.markId : []));
  return {
    position,
    hash: tokenHash,
    trip: tripId,
    students: actions.flatMap((action) => (action.type === 'mark' ? action.studentId : [])),
    ids: [...actions.map(({ id }) => id), ...undone],
    undoes: undone.length > 0,
  };
}

/** One round trip for any number of requests. An unknown token gets undefined. */
export async function readLedgers(
  queries: Queries,
  requests: LedgerRequest[],
): Promise<(StoredLedger | undefined)[]> {
  return byPosition(await queries.run(LEDGERS, [JSON.stringify(requests.map(toParameter))]));
}
