import { flagLevelSchema, type Flag, type LevelCounts } from '@school-transport/types';
import { sumBy } from 'es-toolkit';
import { strings } from '../../../strings/english';
import type { Status } from '../shared/status-words';

const words = strings.transporter.flags;

export const LEVELS = flagLevelSchema.options;

/** Red is for Act now alone. A level that this app does not know may be as urgent. */
export const LEVEL_LOOKS: Record<Flag['level'] | 'unknown', Omit<Status, 'label'>> = {
  act_now: { tone: 'danger', icon: 'warning' },
  check: { tone: 'warning', icon: 'search' },
  paperwork: { tone: 'neutral', icon: 'note' },
  unknown: { tone: 'danger', icon: 'warning' },
};

export function flagTotal(levels: LevelCounts): number {
  return sumBy(LEVELS, (level) => levels[level]);
}

/** The most urgent level that has a flag. */
export function topLevel(levels: LevelCounts): (typeof LEVELS)[number] | undefined {
  return LEVELS.find((level) => levels[level] > 0);
}

/** One for each level that has a flag. */
export function levelBadges(levels: LevelCounts): Status[] {
  return LEVELS.filter((level) => levels[level] > 0).map((level) => ({
    ...LEVEL_LOOKS[level],
    label: words.atLevel(words.levels[level], levels[level]),
  }));
}

export function flagBadge({ kind, level }: Pick<Flag, 'kind' | 'level'>): Status {
  return { ...LEVEL_LOOKS[level], label: words.kinds[kind].title };
}
