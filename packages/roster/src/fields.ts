import type { RosterField, SkippedRow } from '@school-transport/types';

export const FIELD_LABELS: Record<RosterField, string> = {
  student_id: 'Student id',
  name: 'Whole name',
  class: 'Class',
  bus: 'Bus',
  am_bus: 'Bus to school',
  pm_bus: 'Bus home',
  route: 'Route name',
  capacity: 'Seats on the bus',
  stop: 'Stop',
  pm_stop: 'Stop home',
  stop_order: 'Stop order',
  pm_stop_order: 'Stop order home',
  pickup_time: 'Pick-up time',
  pm_time: 'Drop time',
  run: "The bus's run",
  direction: 'Direction (to school, home or both)',
  status: 'Status (current or left)',
  days: 'Weekdays of the ride',
  start_date: 'First day of riding',
  end_date: 'Last day of riding',
  driver_note: 'Note for the driver',
  medical_note: 'Medical note, shown to the driver',
  guardian_phone: "Guardian's phone",
  met_by: 'Who must meet the child',
};

/** What a column can be: the roster's fields, and the other ways in which a file says them. */
export const COLUMN_LABELS = {
  ignore: 'Ignore this column',
  ...FIELD_LABELS,
  first_name: 'First name',
  middle_name: 'Middle name',
  last_name: 'Last name',
  section: 'Section of the class',
  active: 'Is current (yes or no)',
  inactive: 'Has left (yes or no)',
  enroll_status: 'Status, where 0 is current',
  mode: 'Way of travel (bus, walks and so on)',
  rides_to_school: 'Rides to school (yes or no)',
  rides_home: 'Rides home (yes or no)',
  walks_to_school: 'Walks to school (yes or no)',
  walks_home: 'Walks home (yes or no)',
  second_child: 'A second child on the same row',
  second_bus: 'A second bus on the same ride',
};
export type ColumnField = keyof typeof COLUMN_LABELS;
export const COLUMN_FIELDS = Object.keys(COLUMN_LABELS) as ColumnField[];

/** Other names that `--map` takes. */
export const FIELD_ALIASES: Record<string, ColumnField> = {
  route_number: 'bus',
  am_route: 'am_bus',
  pm_route: 'pm_bus',
  transport_status: 'status',
  exit_date: 'end_date',
};

/** These are private or can end a ride, so a column is read as one of them only after a question. */
export const ASKED_ONCE: readonly ColumnField[] = [
  ...(['days', 'start_date', 'end_date'] as const),
  ...(['guardian_phone', 'medical_note', 'met_by'] as const),
];

/** The fields that can be read from several columns, and what joins those columns' cells. */
export const JOINED_BY: Partial<Record<ColumnField, string>> = {
  class: '-',
  first_name: ' ',
  last_name: ' ',
  driver_note: '; ',
  medical_note: '; ',
  guardian_phone: ', ',
  met_by: ', ',
};

export const SKIP_LABELS: Record<SkippedRow['reason'], string> = {
  no_bus: 'Skipped, having no bus',
  not_riding: 'Skipped as not riding',
  inactive: 'Skipped as inactive',
  ended: 'Skipped, their last day having passed',
  left_out: 'Left out, as you answered',
  total: 'Skipped as totals',
};
