import type { Closing, RecordKind } from '@school-transport/types';
import { hasBoarded } from '../child-state';
import { PART_OF, type RecordsByPart } from '../records';
import { kindsOf } from './amendment';
import type { RecordFacts } from './facts';
import { isStatus } from './lines';
import { answersOf, awaitsReview, tappedOf, type DayRide } from './rides';
import type { RunTimes, Word } from './leg';

/** What one ride adds to what is said of its child. */
export interface RideWords {
  ride: DayRide;
  words: Word[];
  refused?: { words: Word[]; tap: Word };
}

type Timed = Pick<Word, 'said' | 'by' | 'at'>;

/**
 * A transporter's record has no time of its own. That a child is home, or is not riding, is true as
 * of when they say it. A move comes straight after its boarding, and the rest fall within the trip.
 */
function timeOf(record: RecordFacts, { boarding, leaving }: RecordsByPart<RecordFacts>): number {
  const { kind, untimed, markedAt, tappedAt } = record;
  if (!untimed) return Date.parse(markedAt);
  if (kind === 'transferred') return Date.parse(boarding?.markedAt ?? markedAt);
  const isHome = leaving?.kind === 'dropped' && leaving.untimed;
  return Date.parse(isHome || PART_OF[kind] === 'excuse' ? tappedAt : markedAt);
}

function recorded(standing: RecordsByPart<RecordFacts>): Timed[] {
  const { excuse, boarding, leaving } = standing;
  return (boarding ? [boarding, leaving] : [excuse, leaving]).flatMap((record) =>
    record
      ? {
          said: record.kind,
          by: record.untimed ? 'transporter' : 'driver',
          at: timeOf(record, standing),
        }
      : [],
  );
}

/** A ride to school counts from the start of the day, whenever it was entered. */
function statedWithNoTrip({ run, recorded, lines }: DayRide, dayStart: number): Timed[] {
  const line = lines.filter(({ finding }) => isStatus(finding)).at(-1);
  const isRideIn = run.direction === 'to_school' && hasBoarded(recorded);
  const at = isRideIn || !line ? dayStart : Date.parse(line.at);
  return kindsOf(recorded).map((said) => ({ said, by: 'transporter', at }));
}

/** A trip that was started by mistake settles nobody, unless a transporter has counted its taps. */
function isVoided({ trip, standing: { boarding, leaving } }: DayRide): boolean {
  if (trip?.state !== 'void') return false;
  return !boarding || (leaving?.kind === 'dropped' && (leaving.untimed || !leaving.correctionId));
}

/** Within a trip, nobody leaves before they board, whatever the clocks say. */
function inTurn(words: Timed[]): Timed[] {
  const boardedAt = words.find(({ said }) => said === 'boarded')?.at ?? 0;
  const isEarly = ({ said, at }: Timed): boolean =>
    at < boardedAt && PART_OF[said as RecordKind] === 'leaving';
  return words.map((word) => (isEarly(word) ? { ...word, at: boardedAt } : word));
}

/** The ride as it would be if its refused taps stood. Undefined if they would change nothing. */
function asTapped({ refusals, standing }: DayRide): { told: Timed[]; lastAt: number } | undefined {
  const taps = refusals.filter(awaitsReview);
  const undone = new Set(taps.map(({ markId }) => markId));
  const records = Object.values(standing);
  const kept = records.filter(({ id }) => !undone.has(id));
  const told = recorded(Object.fromEntries(kept.map((record) => [PART_OF[record.kind], record])));
  const before = told.length;
  let lastAt = 0;
  for (const tap of taps) {
    const said = tappedOf(tap);
    lastAt = Math.min(Date.parse(tap.tappedAt), Date.parse(tap.receivedAt));
    if (said === 'undo' || undone.has(tap.id) || tap.reason === 'no_drops_to_school') continue;
    if (!told.some((word) => word.said === said)) told.push({ said, by: 'driver', at: lastAt });
  }
  return told.length > before || kept.length < records.length ? { told, lastAt } : undefined;
}

export function wordsOf(ride: DayRide, run: RunTimes, dayStart: number): RideWords {
  const { trip, riderId, standing } = ride;
  const answers = answersOf(ride).map(({ finding, at, was }): Word => {
    const knewAboard = finding === 'not_followed_up' || (was !== null && hasBoarded(was));
    return {
      said: finding as Closing,
      by: 'transporter',
      at: Date.parse(at),
      run,
      riderId,
      knewAboard,
    };
  });
  const withAnswers = (told: Timed[]): Word[] => [
    ...inTurn(told).map(({ said, by, at }) => ({ said, by, at, run, riderId })),
    ...answers,
  ];
  if (!trip) return { ride, words: withAnswers(statedWithNoTrip(ride, dayStart)) };
  const words = withAnswers(isVoided(ride) ? [] : recorded(standing));
  const tapped = ride.refusals.length > 0 && asTapped(ride);
  if (!tapped) return { ride, words };
  const tap: Word = { said: 'boarded', by: 'driver', at: tapped.lastAt, run, riderId };
  return { ride, words, refused: { words: withAnswers(tapped.told), tap } };
}
