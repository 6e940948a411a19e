import type { ImportReport } from '@school-transport/types';
import type { CheckedRoster, ListedChild } from './check';
import type { RosterPlan } from './plan';

function named({ studentId, name, bus }: ListedChild): ImportReport['children']['added'][number] {
  return { studentId, name, bus };
}

export function reportImport(
  roster: CheckedRoster,
  { buses, children, needsAllowRemovals }: RosterPlan,
  dryRun: boolean,
): ImportReport {
  const altered = children.changed.map(({ now, changes }) => ({ ...named(now), changes }));
  const isMove = ({ changes }: (typeof altered)[number]): boolean =>
    changes.some(({ field }) => field === 'bus');
  return {
    dryRun,
    needsAllowRemovals,
    children: {
      total: roster.children.length,
      unchanged: children.unchanged,
      added: children.added.map(({ now }) => named(now)),
      moved: altered.filter(isMove),
      changed: altered.filter((child) => !isMove(child)),
      removed: children.removed.map(named),
    },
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
