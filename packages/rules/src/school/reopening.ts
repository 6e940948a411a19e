import type { CorrectionLine } from './facts';
import type { Runs } from './runs';

/** Counted marks are on each child's record, and are corrected there. */
function canComeBack(
  runs: Runs,
  { finding, flag, busId, date, direction }: CorrectionLine,
): boolean {
  if (finding === 'reopened' || finding === 'counted') return false;
  if (flag !== 'bus_not_started') return true;
  const bus = runs.buses.get(busId);
  return runs.isFresh(date, bus && runs.overdueSince(bus, date, direction, true));
}

/** The resolutions of a whole flag that still keep it closed. A child's is reopened on their ride. */
export function reopenable(runs: Runs, oldestFirst: readonly CorrectionLine[]): CorrectionLine[] {
  const whole = oldestFirst.filter(({ riderId }) => !riderId);
  const latest = new Map(whole.map((line) => [line.closes, line]));
  return [...latest.values()].filter((line) => canComeBack(runs, line));
}
