import {
  addDays,
  ASK_SOONER_MS,
  closingBusCheck,
  DAYS_HELD,
  overdueAt,
  resumeDeadline,
  toInstant,
} from '@school-transport/rules';
import type { Direction, ErrorCode } from '@school-transport/types';
import { range } from 'es-toolkit';
import { isHelp, isUnsent, type Entry } from './entry';
import { HELP_SHOWN_MS } from './queue';
import { recordsOf, type Replay, type ReplayedTrip } from './replay';
import { startInQuestion } from './true-times';

/** What can be done with the shown trip. */
export interface TripChoices {
  canCancel: boolean;
  /** Why "Wrong direction?" cannot put it right, or null if it can. */
  switchRefusal: ErrorCode | null;
  /** When to ask whether a running trip is still being driven. */
  askAt: number | null;
  /** The last moment for a Resume of an ended trip. */
  resumeUntil: number | null;
  /** It has ended, and the bus has not been checked since a child last got on or off. */
  busCheckDue: boolean;
}

export interface Questions {
  /** A trip that was run by a wrong clock. No more taps are sent until the driver gives its day. */
  dayQuestion: { direction: Direction; days: string[] } | null;
  /** What today could be, if the phone's clock is wrong. */
  possibleDays: string[];
  /** The latest call for help, while it is recent or unsent. */
  help: { at: string; state: 'unsent' | 'sent' | 'refused' } | null;
}

export function otherDirection(direction: Direction): Direction {
  return direction === 'to_school' ? 'from_school' : 'to_school';
}

export function choicesFor(
  replay: Replay,
  replayed: ReplayedTrip | undefined,
  now: number,
): TripChoices {
  const none = { canCancel: false, askAt: null, resumeUntil: null, busCheckDue: false };
  const closed = { ...none, switchRefusal: 'trip_closed' } as const;
  if (!replayed) return closed;
  const { trip } = replayed;
  const records = recordsOf(replayed);
  if (trip.endedAt) {
    const { refused } = replay.decide(replayed, {
      id: '',
      type: 'resume',
      at: toInstant(resumeDeadline(trip)),
    });
    const busCheckDue = !closingBusCheck(trip, records);
    return { ...closed, resumeUntil: refused ? null : resumeDeadline(trip), busCheckDue };
  }
  const stamp = {
    id: '',
    at: toInstant(Math.max(now, Date.parse(trip.switchedAt ?? trip.startedAt) + 1)),
  };
  const direction = otherDirection(trip.direction);
  return {
    ...none,
    canCancel: !replay.decide(replayed, { ...stamp, type: 'cancel' }).refused,
    switchRefusal: replay.decide(replayed, { ...stamp, type: 'switch', direction }).refused ?? null,
    askAt: overdueAt(trip, records, replay.snapshot.usualMinutes[trip.direction]) - ASK_SOONER_MS,
  };
}

function helpOf(entries: readonly Entry[], now: number): Questions['help'] {
  const last = entries.filter(isHelp).at(-1);
  if (!last) return null;
  const { at } = last.action;
  if (isUnsent(last)) return { at, state: 'unsent' };
  if (now - last.queuedAt > HELP_SHOWN_MS) return null;
  return { at, state: last.status === 'refused' ? 'refused' : 'sent' };
}

export function questionsOf(
  { snapshot }: Replay,
  entries: readonly Entry[],
  now: number,
  earlier: Questions | null,
): Questions {
  const { action, doubt } = startInQuestion(entries) ?? {};
  const { today } = snapshot.school;
  return {
    dayQuestion:
      action?.type === 'start' && doubt?.days
        ? { direction: action.direction, days: doubt.days }
        : null,
    // Dates are slow to work out, and this runs within every tap.
    possibleDays:
      earlier?.possibleDays[0] === today
        ? earlier.possibleDays
        : range(DAYS_HELD).map((days) => addDays(today, days)),
    help: helpOf(entries, now),
  };
}
