import { counter } from '@school-transport/rules';
import type { Trip } from '@school-transport/types';
import { strings } from '../../strings';
import { timeOfDay } from '../../services/school-time';
import type { Stage } from './stage';
import type { OpenBoard } from './use-board';

const words = strings.driver.hero;

export interface HeroWords {
  count: string;
  /** What is being counted. */
  unit: string;
  spokenCount: string;
  caption: string;
  /** From 0 to 1. */
  share: number;
}

function captionOf(trip: Trip, stage: Stage, { board, view }: OpenBoard): string {
  const { total, boarded, dropped } = view.counts;
  if (trip.endedAt) return words.endedAt(timeOfDay(trip.endedAt, board.school.utcOffsetMinutes));
  if (stage === 'dropped') return words.stillOnBus(boarded - dropped);
  if (trip.direction === 'from_school') return words.boardedOf(boarded, total);
  return total > 0 && boarded === total ? words.allOnBoard : words.toBoard(total - boarded);
}

function unitOf({ direction, state }: Trip): string {
  if (direction === 'from_school') return words.dropped;
  return state === 'in_progress' ? words.onBoard : words.boarded;
}

export function heroWords(trip: Trip | null, stage: Stage, state: OpenBoard): HeroWords {
  const { counts } = state.view;
  if (!trip) {
    return {
      count: String(counts.total),
      unit: words.childrenUnit(counts.total),
      spokenCount: words.children(counts.total),
      caption: words.noTrip,
      share: 0,
    };
  }
  const { done, of } = counter(trip.direction, counts);
  const unit = unitOf(trip);
  return {
    count: `${done}/${of}`,
    unit,
    spokenCount: words.spoken(done, of, unit),
    caption: captionOf(trip, stage, state),
    share: of === 0 ? 0 : done / of,
  };
}

export function unsentWords({ view }: OpenBoard): string[] {
  return [
    ...(view.notSaved > 0 ? [words.notSaved(view.notSaved)] : []),
    ...(view.waiting > 0 ? [words.waiting(view.waiting)] : []),
  ];
}
