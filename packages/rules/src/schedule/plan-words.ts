import type { Days, LateChange, Plan, Weekday } from '@school-transport/types';
import dayjs from 'dayjs';

const WEEKDAY_NAMES: Record<Weekday, string> = {
  mon: 'Mondays',
  tue: 'Tuesdays',
  wed: 'Wednesdays',
  thu: 'Thursdays',
  fri: 'Fridays',
  sat: 'Saturdays',
  sun: 'Sundays',
};

const DIRECTION_NAMES = { to_school: 'to school', from_school: 'from school' };

export function describeDay(date: string): string {
  return dayjs(date).format('ddd D MMM');
}

export function describeDays({ firstDay, lastDay, weekdays }: Days): string {
  if (firstDay && firstDay === lastDay) return `on ${describeDay(firstDay)}`;
  return [
    weekdays && `on ${weekdays.map((day) => WEEKDAY_NAMES[day]).join(', ')}`,
    firstDay && `from ${describeDay(firstDay)}`,
    lastDay && `until ${describeDay(lastDay)}`,
  ]
    .filter(Boolean)
    .join(' ');
}

function describeKind({ kind, stop }: Plan): string {
  const bus = stop ? `Bus ${stop.busNumber} (${stop.stopName})` : 'no bus';
  const words = {
    absent: 'Absent',
    collected: 'Collected',
    staying: 'Staying at school',
    assigned: `Rides ${bus}`,
    moved: `Moved to ${bus}`,
    kept: `Stays on ${bus}`,
  };
  return words[kind];
}

/** Such as "Collected on Tuesdays from Tue 12 Jan". */
export function describePlan(plan: Plan): string {
  const { kind, direction } = plan;
  const isImplied = kind === 'collected' || kind === 'staying';
  const way = direction && !isImplied ? `, ${DIRECTION_NAMES[direction]} only` : '';
  return `${describeKind(plan)} ${describeDays(plan)}${way}`;
}

export function describeLateChange({ cause, wanted }: LateChange): string {
  const why =
    cause === 'boarded'
      ? 'The child has already boarded'
      : `Bus ${wanted?.busNumber} has already left`;
  return `${why}, so today's ride home has not changed. A flag is raised on Today.`;
}
