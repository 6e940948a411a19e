import type { Direction } from '@school-transport/types';
import type { IconName, Tone } from '@school-transport/ui';
import type { ChildState } from '../../../services/trip-queue';
import { strings } from '../../../strings';
import type { Stage } from '../stage';

const words = strings.driver.row;

export interface RowLook {
  icon: IconName;
  word: string;
  /** Absent on a plain row. `done` is kept for a child who needs no further tap at this stage. */
  tone?: Tone;
  at?: string;
}

export function rowLook(
  { boardedAt, droppedAt }: Omit<ChildState, 'delivery'>,
  stage: Exclude<Stage, 'no_trip'>,
  direction: Direction,
  rodeIn: boolean,
): RowLook {
  if (droppedAt) return { icon: 'done', word: words.dropped, tone: 'done', at: droppedAt };
  if (!boardedAt) {
    if (stage === 'dropped') return { icon: 'cancel', word: words.notBoarded, tone: 'neutral' };
    const expected = rodeIn && direction === 'from_school';
    return { icon: 'unmarked', word: expected ? words.rodeIn : words.notMarked };
  }
  if (stage === 'dropped') return { icon: 'unmarked', word: words.onBus };
  if (stage === 'ended' && direction === 'from_school') {
    return { icon: 'error', word: words.notDropped, tone: 'danger' };
  }
  return { icon: 'done', word: words.boarded, tone: 'done', at: boardedAt };
}

export const DELIVERY_LOOKS = {
  saved: undefined,
  waiting: { icon: 'pending', word: words.waiting, tone: 'warning' },
  not_saved: { icon: 'warning', word: words.notSaved, tone: 'danger' },
  refused: { icon: 'error', word: words.refused, tone: 'danger' },
} satisfies Record<ChildState['delivery'], RowLook | undefined>;
