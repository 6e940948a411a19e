import { coversDay } from '@school-transport/rules';
import type { ImportReport, RosterChange, RosterField } from '@school-transport/types';
import type { CheckedRoster } from './complete';
import { undoneBy } from './hand-edits';
import { ridesHomeAsTheyCame } from './list';
import type { Changes, Comparison } from './compare';
import { ridesGoing, type ListedChild, type Stored } from './roster';

type Children = ImportReport['children'];

const NOTES: RosterField[] = ['driver_note', 'medical_note', 'guardian_phone', 'met_by'];

function named({ studentId, name, rides }: ListedChild): Children['added'][number] {
  return { studentId, name, bus: rides[0]?.bus ?? '' };
}

function kindOfRide({ rides }: ListedChild): keyof ImportReport['rides'] {
  const [first, last] = [rides[0], rides.at(-1)];
  if (first?.direction !== 'to_school') return 'homeOnly';
  if (last?.direction !== 'from_school') return 'toSchoolOnly';
  if (rides.some(({ bus }) => bus !== first.bus)) return 'otherBusHome';
  return rides.every(({ stopName }) => stopName === first.stopName)
    ? 'sameBothWays'
    : 'otherStopHome';
}

/** The children who have a ride home today, and would not after these changes. */
export function losingRideHome({ children }: Changes, today: string): Stored<ListedChild>[] {
  const ridesHome = ({ rides }: ListedChild): boolean =>
    ridesGoing(rides, 'from_school').some((ride) => coversDay(ride, today));
  const changed = children.changed.filter(({ now }) => !ridesHome(now)).map(({ was }) => was);
  return [...changed, ...children.removed].filter(ridesHome);
}

export function reportImport(
  roster: CheckedRoster,
  comparison: Comparison,
  stranded: readonly ListedChild[],
): Omit<ImportReport, 'dryRun'> {
  const { buses, children, needsAllowRemovals, renames } = comparison;
  const altered = children.changed.map(({ was, now, changes }) => {
    // If the ride home is the same as the morning's, its changes are not listed a second time.
    const follows = ridesHomeAsTheyCame(was) && ridesHomeAsTheyCame(now);
    const shown = follows ? changes.filter(({ field }) => !field.startsWith('pm_')) : changes;
    return Object.assign(named(now), { changes: shown });
  });
  const isMove = ({ changes }: Children['moved'][number]): boolean =>
    changes.some(({ field }) => field === 'bus' || field === 'pm_bus');
  const isLoss = ({ field, to }: RosterChange): boolean => to === '' && NOTES.includes(field);
  const rides = {
    sameBothWays: 0,
    otherBusHome: 0,
    otherStopHome: 0,
    toSchoolOnly: 0,
    homeOnly: 0,
  };
  for (const child of roster.children) rides[kindOfRide(child)] += 1;
  return {
    needsAllowRemovals,
    needsAllowRenames: renames.length > 0,
    renames,
    children: {
      total: roster.children.length,
      unchanged: children.unchanged,
      added: children.added.map(({ now }) => named(now)),
      moved: altered.filter(isMove),
      changed: altered.filter((child) => !isMove(child)),
      removed: children.removed.map(named),
    },
    rides,
    buses: {
      total: roster.buses.length,
      added: buses.added.map(({ now }) => now.number),
      changed: buses.changed.map(({ now, changes }) => ({ bus: now.number, changes })),
      removed: buses.removed.map(({ number }) => number),
    },
    skipped: roster.skipped,
    lost: altered
      .filter(({ changes }) => changes.some(isLoss))
      .map((child) => ({ ...child, changes: child.changes.filter(isLoss) })),
    noRideHome: stranded.map(named),
    undone: undoneBy(comparison),
    warnings: roster.warnings,
  };
}
