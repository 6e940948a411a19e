import type { ChildStatus } from '@school-transport/types';
import type { IconName, Tone } from '@school-transport/ui';
import type { ChildState } from '../../../services/trip-queue';
import { strings } from '../../../strings';
import type { Step } from '../step';

const { row: words, status: statusWords } = strings.driver;
const briefWords: Partial<Record<ChildStatus, string>> = words.brief;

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
  collected: { icon: 'adult', tone: 'info' },
  staying: { icon: 'school', tone: 'info' },
  other_bus: { icon: 'bus', tone: 'info' },
  transferred: { icon: 'switch', tone: 'info', time: 'explainedAt' },
  returned: { icon: 'school', tone: 'info', time: 'explainedAt' },
};

/** For a row that stays in place although its child has left the list, as an undone guest does. */
export function removedLook(): RowLook {
  return { icon: 'cancel', word: words.removed, tone: 'neutral' };
}

/** `expected`: the child came in by bus this morning, and this trip would take them home. */
export function rowLook(status: ChildStatus, step: Step, expected: boolean): RowLook {
  // In Drop-off the toggle is the drop, so a child on the bus is the one who waits for a tap.
  if (step === 'dropped' && status === 'on_bus') return { icon: 'unmarked', word: words.onBus };
  if (status === 'not_marked') {
    if (step === 'dropped') return { icon: 'cancel', word: words.notBoarded, tone: 'neutral' };
    if (step === 'boarded' && expected) return { icon: 'unmarked', word: words.expected };
  }
  return { ...STATUS_LOOKS[status], word: statusWords[status], brief: briefWords[status] };
}

export function deliveryLook(
  delivery: ChildState['delivery'] | undefined,
): Required<Pick<RowLook, 'icon' | 'word' | 'tone'>> | undefined {
  if (delivery === 'waiting') return { icon: 'pending', word: words.waiting, tone: 'warning' };
  if (delivery === 'not_saved') return { icon: 'warning', word: words.notSaved, tone: 'danger' };
  return delivery === 'refused'
    ? { icon: 'error', word: words.refused, tone: 'danger' }
    : undefined;
}
