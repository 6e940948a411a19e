import { isoText } from '../../infra/database/statement';

/** SQL for a row of `trips`, named t, as the API's Trip. */
export const TRIP_JSON = `json_build_object(
  'id', t.id, 'busId', t.bus_id, 'date', t.date, 'direction', t.direction, 'state', t.state,
  'startedAt', ${isoText('t.started_at')}, 'endedAt', ${isoText('t.ended_at')},
  'sessionId', t.session_id, 'busCheckedAt', ${isoText('t.bus_checked_at')},
  'resumedAt', ${isoText('t.resumed_at')})`;

/** SQL for a row of `marks`, named m, as the API's ChildRecord. */
export const RECORD_JSON = `json_strip_nulls(json_build_object(
  'id', m.id, 'tripId', m.trip_id, 'studentId', m.student_id, 'kind', m.kind,
  'markedAt', ${isoText('m.marked_at')}, 'tappedAt', ${isoText('m.tapped_at')},
  'undone', m.undone, 'correctionId', m.correction_id, 'setAsideBy', m.set_aside_by,
  'untimed', nullif(m.untimed, false)))`;

/** SQL for every listed child's rides, one row for each direction that has a bus. */
export const RIDES = `(
  select bus_id, 'to_school' as direction, id as student_id, name, class_section,
    stop_name, stop_order, driver_note, external_id
  from students where active and bus_id is not null
  union all
  select pm_bus_id, 'from_school', id, name, class_section,
    pm_stop_name, pm_stop_order, driver_note, external_id
  from students where active and pm_bus_id is not null)`;
