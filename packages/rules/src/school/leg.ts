import type { Closing, Direction, RecordKind } from '@school-transport/types';
import { PART_OF } from '../records';
import { MINUTE_MS } from '../time';

/** Two sources' clocks may differ by this much. */
const CLOSE_IN_TIME_MS = 2 * MINUTE_MS;

/** A bus's run, as far as it bears on where its children are. Times are in milliseconds. */
export interface RunTimes {
  busId: string;
  direction: Direction;
  tripId: string | null;
  startedAt?: number;
  endedAt?: number;
  /** Of a trip that is running. */
  overdueAt?: number;
}

/** One thing said of a child. */
export interface Word {
  said: RecordKind | Closing;
  by: 'driver' | 'transporter' | 'plan';
  at: number;
  run: RunTimes;
  /** The child's id on that run. */
  riderId: string;
  /** Of an answer: it was given knowing that the child had boarded that run. */
  knewAboard?: boolean;
}

/** What is known of a child in one direction, after all the words about it. */
export interface Leg {
  /** The boardings that nothing has ended. */
  aboard: Word[];
  /** The latest boarding. */
  boarding?: Word;
  /** The word that stands since then. */
  last?: Word;
  /** A word that cannot be true together with the others. */
  doubt?: Word;
}

function isOpenEnded(word: Word | undefined): word is Word {
  return word?.said === 'returned' || word?.said === 'transferred' || word?.said === 'other_bus';
}

/** Another driver's safer word comes so soon after this one that it may really have come first. */
function outweighs(risky: Word | undefined, safe: Word): boolean {
  return (
    isOpenEnded(risky) &&
    risky.by === 'driver' &&
    safe.by === 'driver' &&
    risky.run.busId !== safe.run.busId &&
    safe.at - risky.at < CLOSE_IN_TIME_MS
  );
}

function withDrop(leg: Leg, drop: Word, wasAboard: boolean): void {
  const { last } = leg;
  if (drop.by === 'transporter') Object.assign(leg, { last: drop, doubt: undefined });
  else if (!wasAboard || (last?.said === 'dropped' && last.by === 'driver')) leg.doubt = drop;
  else if (last?.said !== 'returned' && !outweighs(last, drop)) leg.last = drop;
}

function hear(leg: Leg, word: Word): void {
  const { said, run } = word;
  const { aboard, boarding, last } = leg;
  const others = (): Word[] =>
    aboard.filter((each) => each.run.busId !== run.busId || each.run.tripId !== run.tripId);
  switch (said) {
    case 'boarded':
      Object.assign(leg, { aboard: [...others(), word], boarding: word, last: undefined });
      return;
    case 'dropped':
      leg.aboard = others();
      return withDrop(leg, word, leg.aboard.length < aboard.length);
    case 'transferred':
    case 'returned':
      // A ride to school that was over before the move is not the one that they moved to.
      leg.aboard = others().filter(
        ({ run: { direction, endedAt = Infinity } }) =>
          direction === 'from_school' || endedAt >= word.at,
      );
      leg.last = word;
      return;
    case 'absent':
    case 'other_bus':
      if (!boarding && !outweighs(last, word)) leg.last = word;
      return;
    case 'collected':
    case 'staying':
      if (aboard.length === 0 && last?.said !== 'dropped' && !outweighs(last, word))
        leg.last = word;
      return;
    case 'record_stands':
      leg.doubt = undefined;
      return;
    case 'arrived':
    case 'confirmed_safe':
    case 'handed_over':
    case 'not_followed_up':
      Object.assign(leg, {
        aboard: word.knewAboard ? others() : aboard,
        last: word,
        doubt: undefined,
      });
      return;
    default:
      leg.doubt = word;
  }
}

const TURN = { excuse: 0, boarding: 1, leaving: 2 };

/** By time. Within one moment: reasons for not riding, then boardings, then leavings, then answers. */
function inOrder(a: Word, b: Word): number {
  const turn = ({ said }: Word): number => TURN[PART_OF[said as RecordKind]] ?? 3;
  return a.at - b.at || turn(a) - turn(b) || a.run.busId.localeCompare(b.run.busId);
}

export function legOf(words: Word[]): Leg {
  const leg: Leg = { aboard: [] };
  for (const word of words.sort(inOrder)) hear(leg, word);
  return leg;
}
