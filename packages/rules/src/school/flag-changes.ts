import {
  flagKindSchema,
  flagLevelSchema,
  type FlagKind,
  type FlagLevel,
  type LevelCounts,
} from '@school-transport/types';
import type { WantedFlag } from './facts';
import { isAboutWhereabouts } from './rides';

/** As much of an open flag as tells whether it must change. */
export interface OpenFlag extends Pick<
  WantedFlag,
  'key' | 'kind' | 'riderId' | 'childId' | 'tripId'
> {
  id: string;
  /** Its level before any later boarding made it Paperwork. */
  dayLevel: FlagLevel;
}

export interface FlagChanges {
  opened: WantedFlag[];
  closed: { id: string; why: 'recorded' | 'replaced' }[];
  releveled: { id: string; dayLevel: FlagLevel }[];
}

/** A flag that closes as another with the same subject opens has been replaced, not resolved. */
function subjectOf({
  kind,
  childId,
  riderId,
  tripId,
  key,
}: Omit<OpenFlag, 'id' | 'dayLevel'>): string {
  if (riderId) return isAboutWhereabouts(kind) ? (childId ?? riderId) : key;
  return kind === 'late_action' ? `${kind} ${tripId}` : key;
}

/** What brings one day's open flags to those that are wanted. */
export function flagChanges(open: readonly OpenFlag[], wanted: readonly WantedFlag[]): FlagChanges {
  const unwanted = new Map(open.map((flag) => [flag.key, flag]));
  const changes: FlagChanges = { opened: [], closed: [], releveled: [] };
  for (const flag of wanted) {
    const stored = unwanted.get(flag.key);
    unwanted.delete(flag.key);
    if (!stored) changes.opened.push(flag);
    else if (stored.dayLevel !== flag.level)
      changes.releveled.push({ id: stored.id, dayLevel: flag.level });
  }
  const goingOn = new Set(changes.opened.map(subjectOf));
  for (const flag of unwanted.values()) {
    changes.closed.push({
      id: flag.id,
      why: goingOn.has(subjectOf(flag)) ? 'replaced' : 'recorded',
    });
  }
  return changes;
}

/** A flag about a child who has boarded on a later day puts nobody at risk. */
export function levelOf(dayLevel: FlagLevel, hasBoardedSince: boolean): FlagLevel {
  return hasBoardedSince ? 'paperwork' : dayLevel;
}

export function isHigher(level: FlagLevel, than: FlagLevel): boolean {
  return flagLevelSchema.options.indexOf(level) < flagLevelSchema.options.indexOf(than);
}

/** A kind's place in the order within a level. Children who may still be on a bus come first. */
export function rankOf(kind: FlagKind): number {
  return kind === 'child_not_dropped' ? 0 : flagKindSchema.options.indexOf(kind);
}

export function byUrgency(
  a: Pick<WantedFlag, 'level' | 'kind'> & { since?: string },
  b: typeof a,
): number {
  const levels = flagLevelSchema.options;
  return (
    levels.indexOf(a.level) - levels.indexOf(b.level) ||
    rankOf(a.kind) - rankOf(b.kind) ||
    (a.since ?? '').localeCompare(b.since ?? '')
  );
}

/** How many of a bus's open flags have one level and kind. */
export interface FlagCount extends Pick<WantedFlag, 'busId' | 'level' | 'kind'> {
  count: number;
}

export function levelCounts(counts: readonly Pick<FlagCount, 'level' | 'count'>[]): LevelCounts {
  const levels = { act_now: 0, check: 0, paperwork: 0 };
  for (const { level, count } of counts) levels[level] += count;
  return levels;
}

/** Whether an open flag counts its child as unaccounted for. */
export function leavesUnaccounted({
  kind,
  level,
  riderId,
}: Pick<WantedFlag, 'kind' | 'level' | 'riderId'>): boolean {
  return riderId !== null && level !== 'paperwork' && isAboutWhereabouts(kind);
}
