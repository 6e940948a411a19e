import {
  FLAG_KINDS,
  flagLevelSchema,
  LEVEL_NAMES,
  type Direction,
  type Obstacle,
  type OfficeToday,
} from '@school-transport/types';
import { connect, show, type OfficeOptions } from './shared';

const WAY: Record<Direction, string> = { to_school: 'to school', from_school: 'from school' };

const OBSTACLE: Record<Obstacle | 'unknown', string> = {
  flags: 'flags are open',
  taps_held: 'a phone holds unsent taps',
  trips_running: 'trips are running',
  runs_to_come: 'buses have still to run',
  unknown: 'a reason that this version of the command does not know',
};

function section(heading: string, lines: string[]): string[] {
  return lines.length > 0 ? ['', heading, ...lines.map((line) => `  ${line}`)] : [];
}

function alertWarning({ school, alerts }: OfficeToday): string[] {
  const advice = `Run office alert-test --school ${school} for the cause.`;
  if (!alerts.set_up) return [`Nobody will be told of a flag with the app closed. ${advice}`];
  return alerts.failing_since
    ? [`Alerts have been failing since ${alerts.failing_since}. ${advice}`]
    : [];
}

export function describeToday(today: OfficeToday): string[] {
  const { school, date, children, buses, obstacles, flags } = today;
  const run = (of: OfficeToday['flags'][number]): string =>
    `Bus ${of.bus} ${WAY[of.direction]}${of.date === date ? '' : ` on ${of.date}`}`;
  const progress = (direction: Direction): string => {
    const { not_started, running, ended } = buses[direction];
    return `Buses ${WAY[direction]}: ${not_started.length} not started, ${running.length} running, ${ended.length} ended`;
  };
  const { rode_in, on_bus, dropped, explained, did_not_board, unaccounted } = children;
  const state = today.all_clear
    ? 'all clear'
    : `not all clear (${obstacles.map((it) => OBSTACLE[it]).join(', ')})`;
  const flagLine = (flag: OfficeToday['flags'][number]): string => {
    const driver = flag.driver ? `, driven by ${flag.driver}` : '';
    const names = flag.names.length > 0 ? ` (${flag.names.join(', ')})` : '';
    return `${run(flag)}${driver}: ${FLAG_KINDS[flag.kind].title}${names}`;
  };
  return [
    `${school}, ${date}: ${unaccounted} unaccounted, ${state}`,
    ...alertWarning(today),
    `Children: ${rode_in} rode in, ${did_not_board} did not board, ${on_bus} on a bus now, ${dropped} dropped, ${explained} explained`,
    progress('to_school'),
    progress('from_school'),
    ...flagLevelSchema.options.flatMap((level) =>
      section(LEVEL_NAMES[level], flags.filter((flag) => flag.level === level).map(flagLine)),
    ),
  ];
}

export async function printToday(options: OfficeOptions & { school: string }): Promise<void> {
  const today = await connect(options).today(options.school);
  show(options, today, describeToday(today));
}
