import { counter, gapCounts } from '@school-transport/rules';
import type { Tally, Trip } from '@school-transport/types';
import { timeOfDay } from '../../../services/school-time';
import { strings } from '../../../strings';
import { dotted } from '../../../strings/dotted';
import { otherPhoneWarning } from '../other-phones';
import type { Step } from '../step';
import type { OpenBoard } from '../use-board';

const words = strings.driver.hero;

export interface HeroWords {
  count: string;
  /** What is being counted. */
  unit: string;
  /** While children board from school: how many have, such as "6 of 20". */
  boarded?: { figure: string; sentence: string };
  /** How many are left to mark, or that nobody is. */
  caption: string;
  /** The caption for a short line, which must still say who is left. */
  brief?: string;
  allAccountedFor: boolean;
  spoken: string;
  /** How much of this step is done, from 0 to 1. */
  share: number;
}

type Check = Pick<HeroWords, 'caption' | 'brief' | 'allAccountedFor' | 'share'>;

type AllMarked = Pick<Check, 'caption' | 'allAccountedFor'>;

/** What to say when this phone's list has nobody left. */
export function allMarked(state: OpenBoard): AllMarked {
  return otherPhoneWarning(state)
    ? { caption: words.markedHere, allAccountedFor: false }
    : { caption: words.accountedFor, allAccountedFor: true };
}

function boardingCheck({ direction }: Trip, counts: Tally, all: AllMarked): Check {
  const { total, notRiding, leftEarly } = counts;
  const toGo = gapCounts(direction, counts).neverMarked;
  const share = total === 0 ? 0 : 1 - toGo / total;
  const gone = leftEarly > 0 && words.leftEarly(leftEarly);
  if (toGo === 0) return { ...all, caption: dotted(all.caption, gone), brief: all.caption, share };
  const away = notRiding > 0 && words.notRiding(notRiding);
  const left = gone || away ? words.toGo(toGo) : words.toBoard(toGo);
  const brief = dotted(away || gone, left);
  return { caption: dotted(gone, away, left), brief, allAccountedFor: false, share };
}

function dropOffCheck({ direction }: Trip, counts: Tally, all: AllMarked): Check {
  const { stillOnBus, neverMarked } = gapCounts(direction, counts);
  const share = counts.boarded === 0 ? 0 : 1 - stillOnBus / counts.boarded;
  if (neverMarked === 0) {
    if (stillOnBus === 0) return { ...all, share };
    return { caption: words.stillOnBus(stillOnBus), allAccountedFor: false, share };
  }
  const unmarked = words.notMarked(neverMarked);
  const caption = dotted(words.stillOnBus(stillOnBus), unmarked);
  const brief = dotted(words.onBus(stillOnBus), unmarked);
  return { caption, brief, allAccountedFor: false, share };
}

function checkOf(trip: Trip, step: Step, state: OpenBoard): Check {
  const { board, view } = state;
  // Once drops have begun, "everyone accounted for" needs every drop, even in the Boarding step.
  const isPastBoarding =
    view.counts.dropped > 0 && gapCounts(trip.direction, view.counts).neverMarked === 0;
  const boarding = trip.direction === 'to_school' || (step === 'boarded' && !isPastBoarding);
  const check = (boarding ? boardingCheck : dropOffCheck)(trip, view.counts, allMarked(state));
  if (!trip.endedAt) return check;
  const caption = words.endedAt(timeOfDay(trip.endedAt, board.school.utcOffsetMinutes));
  const ended = { caption, allAccountedFor: false, share: check.share };
  const { stillOnBus } = gapCounts(trip.direction, view.counts);
  if (stillOnBus === 0) return ended;
  // The strip says so too, but an alert may replace it there.
  const gap = words.notDropped(stillOnBus);
  return { ...ended, caption: dotted(caption, gap), brief: dotted(words.ended, gap) };
}

function unitOf({ direction, state }: Trip): 'onBoard' | 'boarded' | 'dropped' {
  if (direction === 'from_school') return 'dropped';
  return state === 'in_progress' ? 'onBoard' : 'boarded';
}

export function heroWords(trip: Trip | null, step: Step, state: OpenBoard): HeroWords {
  const { counts } = state.view;
  if (!trip) {
    return {
      count: String(counts.total),
      unit: words.childrenUnit(counts.total),
      caption: words.noTrip,
      allAccountedFor: false,
      spoken: `${words.children(counts.total)}, ${words.noTrip}`,
      share: 0,
    };
  }
  const { done, of } = counter(trip.direction, counts);
  const unit = unitOf(trip);
  const check = checkOf(trip, step, state);
  const boardingHome = step === 'boarded' && trip.direction === 'from_school';
  const boarded = boardingHome
    ? {
        figure: words.outOf(counts.boarded, counts.total),
        sentence: words.boardedOf(counts.boarded, counts.total),
      }
    : undefined;
  const spokenCount = boarded?.sentence ?? words[`${unit}Of`](done, of);
  return {
    ...check,
    count: `${done}/${of}`,
    unit: words[unit],
    boarded,
    spoken: `${spokenCount}, ${check.caption}`,
  };
}

export function unsentWords({ view }: OpenBoard): string[] {
  return [
    ...(view.notSaved > 0 ? [words.notSaved(view.notSaved)] : []),
    ...(view.waiting > 0 ? [words.waiting(view.waiting)] : []),
  ];
}
