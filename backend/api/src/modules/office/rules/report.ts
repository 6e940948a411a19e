import type { ImportReport, RosterChange } from '@school-transport/types';
import type { CheckedRoster } from './check';
import { ridesHomeAsTheyCame, type ListedChild } from './child-draft';
import type { RosterPlan } from './plan';

type Children = ImportReport['children'];

function named({ studentId, name, bus, pmBus }: ListedChild): Children['added'][number] {
  return { studentId, name, bus: bus || pmBus };
}

/** A ride home that only follows the morning's is no news. */
function newsOf({ was, now, changes }: RosterPlan['children']['changed'][number]): RosterChange[] {
  const follows = ridesHomeAsTheyCame(was) && ridesHomeAsTheyCame(now);
  return follows ? changes.filter(({ field }) => !field.startsWith('pm_')) : changes;
}

function kindOfRide(child: ListedChild): keyof ImportReport['rides'] {
  if (!child.bus) return 'homeOnly';
  if (!child.pmBus) return 'toSchoolOnly';
  if (child.pmBus !== child.bus) return 'otherBusHome';
  return child.pmStopName === child.stopName ? 'sameBothWays' : 'otherStopHome';
}

export function reportImport(
  roster: CheckedRoster,
  { buses, children, needsAllowRemovals, renames }: RosterPlan,
  dryRun: boolean,
): ImportReport {
  const altered = children.changed.map((child) => ({
    ...named(child.now),
    changes: newsOf(child),
  }));
  const isMove = ({ changes }: Children['moved'][number]): boolean =>
    changes.some(({ field }) => field === 'bus' || field === 'pm_bus');
  const rides = {
    sameBothWays: 0,
    otherBusHome: 0,
    otherStopHome: 0,
    toSchoolOnly: 0,
    homeOnly: 0,
  };
  for (const child of roster.children) rides[kindOfRide(child)] += 1;
  return {
    dryRun,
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
    warnings: roster.warnings,
  };
}
