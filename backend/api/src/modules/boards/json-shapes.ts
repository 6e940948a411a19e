import { isoText } from '../../infra/database/statement';

/** SQL for a row of `trips`, named t, as the API's Trip. */
export const TRIP_JSON = `(jsonb_build_object(
  'id', t.id, 'busId', t.bus_id, 'date', t.date, 'direction', t.direction, 'state', t.state,
  'startedAt', ${isoText('t.started_at')}, 'endedAt', ${isoText('t.ended_at')},
  'sessionId', t.session_id, 'busCheckedAt', ${isoText('t.bus_checked_at')},
  'resumedAt', ${isoText('t.resumed_at')})
  || jsonb_strip_nulls(jsonb_build_object(
    'otherBusChecks', t.other_bus_checks, 'stillDrivingAt', ${isoText('t.still_driving_at')},
    'switchedAt', ${isoText('t.switched_at')}, 'resumeUntil', ${isoText('t.resume_until')})))`;

/** SQL for each field of the API's ChildRecord, given a row of `marks`. */
export const RECORD_FIELDS = {
  id: 'id',
  tripId: 'trip_id',
  studentId: 'student_id',
  kind: 'kind',
  markedAt: isoText('marked_at'),
  tappedAt: isoText('tapped_at'),
  undone: 'undone',
  correctionId: 'correction_id',
  setAsideBy: 'set_aside_by',
  untimed: 'nullif(untimed, false)',
  metBy: 'met_by',
};

/** The same as one JSON object. */
export const RECORD_JSON = `json_strip_nulls(json_build_object(${Object.entries(RECORD_FIELDS)
  .map(([name, value]) => `'${name}', ${value}`)
  .join()}))`;

/** SQL for each field of a rider, given a row of `trip_riders`. */
export const RIDER_FIELDS = {
  id: 'student_id',
  name: 'name',
  classSection: 'class_section',
  stopName: 'stop_name',
  stopOrder: 'stop_order',
  guest: 'nullif(guest, false)',
  plan: 'plan',
};
