import { markKindSchema, type Direction, type MarkKind, type Trip } from '@school-transport/types';
import { z } from 'zod';
import { create } from 'zustand';
import { storage } from '../../services/storage';
import { runKey } from './step';

const KEY = 'board-habits';
/** After so many marks at a step, its hint has been learnt. */
const MARKS_TO_LEARN = 3;

const habitsSchema = z.object({
  /** The step that the driver last chose, and on which run. */
  chosen: z.object({ run: z.string(), step: markKindSchema }).nullable(),
  /** By direction and step. */
  alphabetical: z.record(z.string(), z.boolean()),
  marksMade: z.object({ boarded: z.int(), dropped: z.int() }),
});
type Habits = z.infer<typeof habitsSchema>;

const FRESH: Habits = { chosen: null, alphabetical: {}, marksMade: { boarded: 0, dropped: 0 } };

/** The driver's preferences for the board. They name no child, so Exit keeps them. */
export const useHabits = create<Habits & { loaded: boolean }>(() => ({ ...FRESH, loaded: false }));

export async function loadHabits(): Promise<void> {
  if (useHabits.getState().loaded) return;
  const stored = await storage
    .getItem(KEY)
    .then((text) => habitsSchema.parse(JSON.parse(text ?? '')))
    .catch(() => FRESH);
  useHabits.setState({ ...stored, loaded: true });
}

/** A habit that cannot be written still holds until the app is closed. */
function keep(change: Partial<Habits>): void {
  useHabits.setState(change);
  storage.setItem(KEY, JSON.stringify(useHabits.getState())).catch(() => undefined);
}

export function rememberStep(chosen: Habits['chosen']): void {
  keep({ chosen });
}

export function chosenStep(trip: Trip): MarkKind | undefined {
  const { chosen } = useHabits.getState();
  return chosen?.run === runKey(trip) ? chosen.step : undefined;
}

export function useAlphabetical(
  direction: Direction,
  step: MarkKind,
): [boolean, (alphabetical: boolean) => void] {
  const key = `${direction}/${step}`;
  return [
    useHabits(({ alphabetical }) => alphabetical[key] ?? false),
    (wanted) => keep({ alphabetical: { ...useHabits.getState().alphabetical, [key]: wanted } }),
  ];
}

export function isLearnt({ marksMade }: Habits, step: MarkKind): boolean {
  return marksMade[step] >= MARKS_TO_LEARN;
}

export function countMark(step: MarkKind): void {
  const habits = useHabits.getState();
  if (isLearnt(habits, step)) return;
  keep({ marksMade: { ...habits.marksMade, [step]: habits.marksMade[step] + 1 } });
}
