import { isoText } from '../../infra/database/statement';

/** SQL for a row of `trips`, named t, as the API's Trip. */
export const TRIP_JSON = `json_build_object(
  'id', t.id, 'busId', t.bus_id, 'date', t.date, 'direction', t.direction, 'state', t.state,
  'startedAt', ${isoText('t.started_at')}, 'endedAt', ${isoText('t.ended_at')},
  'sessionId', t.session_id, 'busCheckedAt', ${isoText('t.bus_checked_at')})`;

/** SQL for a row of `marks`, named m, as the API's Mark. */
export const MARK_JSON = `json_build_object(
  'id', m.id, 'tripId', m.trip_id, 'studentId', m.student_id, 'kind', m.kind,
  'markedAt', ${isoText('m.marked_at')}, 'tappedAt', ${isoText('m.tapped_at')},
  'undone', m.undone)`;
