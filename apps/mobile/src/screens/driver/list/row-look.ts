import type { ChildStatus } from '@school-transport/types';
import type { IconName, Tone } from '@school-transport/ui';
import type { ChildState } from '../../../services/trip-queue';
import { strings } from '../../../strings';
import type { Step } from '../step';

const { row: words, status: statusWords } = strings.driver;
const { brief } = words;

export interface RowLook {
  icon: IconName;
  word: string;
  /** Stands for a long word where there is no room for it. */
  brief?: string;
  /** Absent on a row that waits for a tap. */
  tone?: Tone;
  /** The time that follows the word. */
  time?: keyof Pick<ChildState, 'boardedAt' | 'droppedAt' | 'explainedAt'>;
}

const BOARDED = { icon: 'done', tone: 'done', time: 'boardedAt' } as const;

export const STATUS_LOOKS: Record<ChildStatus, Omit<RowLook, 'word'>> = {
  not_marked: { icon: 'unmarked' },
  on_bus: BOARDED,
  boarded: BOARDED,
  not_dropped: { icon: 'error', tone: 'danger' },
  dropped: { icon: 'done', tone: 'done', time: 'droppedAt' },
  absent: { icon: 'absent', tone: 'info' },
  collected: { icon: 'adult', tone: 'info', brief: brief.collected },
  staying: { icon: 'school', tone: 'info', brief: brief.staying },
  other_bus: { icon: 'bus', tone: 'info', brief: brief.other_bus },
  transferred: { icon: 'switch', tone: 'info', time: 'explainedAt', brief: brief.transferred },
  returned: { icon: 'school', tone: 'info', time: 'explainedAt', brief: brief.returned },
};

/** In Drop-off the toggle is the drop, so a child on the bus is the one who waits for a tap. */
const IN_DROP_OFF: Partial<Record<ChildStatus, RowLook>> = {
  on_bus: { icon: 'unmarked', word: words.onBus },
  not_marked: { icon: 'cancel', word: words.notBoarded, tone: 'neutral' },
};

const WHEN_EXPECTED: Partial<Record<ChildStatus, RowLook>> = {
  not_marked: { icon: 'unmarked', word: words.expected },
};

/** For a row that stays in place although its child has left the list, as an undone guest does. */
export const REMOVED_LOOK: RowLook = { icon: 'cancel', word: words.removed, tone: 'neutral' };

/** `expected`: the child came in by bus this morning, and this trip would take them home. */
export function rowLook(status: ChildStatus, step: Step, expected: boolean): RowLook {
  const inDropOff = step === 'dropped' ? IN_DROP_OFF[status] : undefined;
  const whenExpected = expected && step === 'boarded' ? WHEN_EXPECTED[status] : undefined;
  return inDropOff ?? whenExpected ?? { ...STATUS_LOOKS[status], word: statusWords[status] };
}

export const DELIVERY_LOOKS = {
  saved: undefined,
  waiting: { icon: 'pending', word: words.waiting, tone: 'warning' },
  not_saved: { icon: 'warning', word: words.notSaved, tone: 'danger' },
  refused: { icon: 'error', word: words.refused, tone: 'danger' },
} satisfies Record<ChildState['delivery'], RowLook | undefined>;
