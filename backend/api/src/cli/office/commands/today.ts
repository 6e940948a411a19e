import type { Direction, FlagKind, OfficeToday } from '@school-transport/types';
import { connect, show, type OfficeOptions } from './shared';

const WAY: Record<Direction, string> = { to_school: 'to school', from_school: 'from school' };

const FLAG: Record<FlagKind, string> = {
  child_not_dropped: 'not dropped',
  brought_back: 'brought back to school',
  moved_not_found: 'moved to another bus, and not found on one',
  phones_disagree: 'two phones disagree about how they left the bus',
  no_bus_check: 'no empty-bus check',
  late_action: 'marks came after the trip was closed',
  no_ride_home: 'rode in, and has no ride home',
  other_bus_not_found: 'said to be on another bus, and not found on one',
  bus_not_started: 'not started',
  guest_unmatched: 'a guest is not yet matched',
  open_too_long: 'the trip is still open',
  phone_silent: "the driver's phone is silent",
};

function section(heading: string, lines: string[]): string[] {
  return lines.length > 0 ? ['', heading, ...lines.map((line) => `  ${line}`)] : [];
}

function describe({ school, date, children, buses, unaccounted, flags }: OfficeToday): string[] {
  const run = (of: OfficeToday['flags' | 'unaccounted'][number]): string =>
    `Bus ${of.bus} ${WAY[of.direction]}${of.date === date ? '' : ` on ${of.date}`}`;
  const progress = (direction: Direction): string => {
    const { not_started, running, ended } = buses[direction];
    return `Buses ${WAY[direction]}: ${not_started.length} not started, ${running.length} running, ${ended.length} ended`;
  };
  const { rode_in, on_bus, dropped, explained } = children;
  return [
    `${school}, ${date}: ${unaccounted.length} unaccounted`,
    `Children: ${rode_in} rode in, ${on_bus} on a bus now, ${dropped} dropped, ${explained} explained`,
    progress('to_school'),
    progress('from_school'),
    ...section(
      'Unaccounted',
      unaccounted.map(
        (child) =>
          `${child.name} (${child.student_id || 'guest'}), ${run(child)}: ${FLAG[child.reason]}`,
      ),
    ),
    ...section(
      'Flags',
      flags.map((flag) => {
        const driver = flag.driver ? `, driven by ${flag.driver}` : '';
        const names = flag.names.length > 0 ? ` (${flag.names.join(', ')})` : '';
        return `${run(flag)}${driver}: ${FLAG[flag.kind]}${names}`;
      }),
    ),
  ];
}

export async function printToday(options: OfficeOptions & { school: string }): Promise<void> {
  const today = await connect(options).today(options.school);
  show(options, today, describe(today));
}
