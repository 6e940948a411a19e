import type { ImportReport, RosterChange } from '@school-transport/types';
import type { CheckedRoster } from './check';
import { ridesHomeAsTheyCame, type ListedChild } from './child-draft';
import { BUSES, changesIn, CHILDREN, type RosterPlan } from './plan';

type Children = ImportReport['children'];

function named({ studentId, name, bus, pmBus }: ListedChild): Children['added'][number] {
  return { studentId, name, bus: bus || pmBus };
}

/** A ride home that only follows the morning's is no news. */
function newsOf(was: ListedChild, now: ListedChild): RosterChange[] {
  const follows = ridesHomeAsTheyCame(was) && ridesHomeAsTheyCame(now);
  const changes = changesIn(CHILDREN, was, now);
  // Unlike a list that was pushed to, the copy has no spare room, which adds up over a district.
  return changes.filter(({ field }) => !(follows && field.startsWith('pm_'))).slice();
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
  const altered = children.changed.map(({ was, now }) => {
    const { studentId, name, bus } = named(now);
    return { studentId, name, bus, changes: newsOf(was, now) };
  });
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
      changed: buses.changed.map(({ was, now }) => ({
        bus: now.number,
        changes: changesIn(BUSES, was, now),
      })),
      removed: buses.removed.map(({ number }) => number),
    },
    skipped: roster.skipped,
    ...{ lost: [], noRideHome: [], undone: [] },
    warnings: roster.warnings,
  };
}
