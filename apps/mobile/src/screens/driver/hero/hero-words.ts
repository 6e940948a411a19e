import { counter, gapCounts } from '@school-transport/rules';
import type { Tally, Trip } from '@school-transport/types';
import { timeOfDay } from '../../../services/school-time';
import { strings } from '../../../strings';
import { dotted } from '../../../strings/dotted';
import type { Step } from '../step';
import type { OpenBoard } from '../use-board';

const words = strings.driver.hero;

export interface HeroWords {
  count: string;
  /** What is being counted. */
  unit: string;
  /** While children board from school: how many have, such as "6 of 20". */
  boarded?: string;
  /** The driver's check: who is left, or that nobody is. */
  caption: string;
  /** The caption for a short line, which must still say who is left. */
  brief?: string;
  allAccountedFor: boolean;
  spoken: string;
  /** How much of this step is done, from 0 to 1. */
  share: number;
}

type Check = Pick<HeroWords, 'caption' | 'brief' | 'allAccountedFor' | 'share'>;

function boardingCheck({ direction }: Trip, counts: Tally): Check {
  const { total, notRiding, leftEarly } = counts;
  const toGo = gapCounts(direction, counts).neverMarked;
  const share = total === 0 ? 0 : 1 - toGo / total;
  const gone = leftEarly > 0 && words.leftEarly(leftEarly);
  if (toGo === 0) {
    const brief = words.accountedFor;
    return { caption: dotted(brief, gone), brief, allAccountedFor: true, share };
  }
  const away = notRiding > 0 && words.notRiding(notRiding);
  const left = gone || away ? words.toGo(toGo) : words.toBoard(toGo);
  const brief = dotted(away || gone, left);
  return { caption: dotted(gone, away, left), brief, allAccountedFor: false, share };
}

function dropOffCheck({ direction }: Trip, counts: Tally): Check {
  const { stillOnBus, neverMarked } = gapCounts(direction, counts);
  const share = counts.boarded === 0 ? 0 : 1 - stillOnBus / counts.boarded;
  if (neverMarked === 0) {
    const caption = stillOnBus === 0 ? words.accountedFor : words.stillOnBus(stillOnBus);
    return { caption, allAccountedFor: stillOnBus === 0, share };
  }
  const unmarked = words.notMarked(neverMarked);
  const caption = dotted(words.stillOnBus(stillOnBus), unmarked);
  const brief = dotted(words.onBus(stillOnBus), unmarked);
  return { caption, brief, allAccountedFor: false, share };
}

function checkOf(trip: Trip, step: Step, { board, view }: OpenBoard): Check {
  // Once drops have begun, a full bus is no longer everyone accounted for, whatever the step.
  const isPastBoarding =
    view.counts.dropped > 0 && gapCounts(trip.direction, view.counts).neverMarked === 0;
  const boarding = trip.direction === 'to_school' || (step === 'boarded' && !isPastBoarding);
  const check = (boarding ? boardingCheck : dropOffCheck)(trip, view.counts);
  if (!trip.endedAt) return check;
  const caption = words.endedAt(timeOfDay(trip.endedAt, board.school.utcOffsetMinutes));
  const ended = { caption, allAccountedFor: false, share: check.share };
  const { stillOnBus } = gapCounts(trip.direction, view.counts);
  if (stillOnBus === 0) return ended;
  // The strip says so too, but gives way to any alert.
  const gap = words.notDropped(stillOnBus);
  return { ...ended, caption: dotted(caption, gap), brief: dotted(words.ended, gap) };
}

function unitOf({ direction, state }: Trip): string {
  if (direction === 'from_school') return words.dropped;
  return state === 'in_progress' ? words.onBoard : words.boarded;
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
  const boarded = boardingHome ? words.outOf(counts.boarded, counts.total) : undefined;
  const spokenCount = boarded ? `${boarded} ${words.boarded}` : `${words.outOf(done, of)} ${unit}`;
  return {
    ...check,
    count: `${done}/${of}`,
    unit,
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
