import { addDays, DAY_MS, HOUR_MS, toInstant } from '@school-transport/rules';
import { range } from 'es-toolkit';
import type { ClockDoubt, Entry } from './entry';
import { CLOSE_ENOUGH_MS, type Contact } from './server-clock';

/*
 * The phone's clock can change unseen while the app is closed or asleep. Taps made after that are
 * in doubt, and wait for the server's time. It shows how wrong the clock is now, but not since when.
 */

/** Taps this close together by the phone's clock were made with no change of it in between. */
const SAME_CLOCK_MS = 3 * HOUR_MS;
const MOST_DAYS_OFFERED = 31;

type DayOf = (at: number) => string;

/** Consecutive taps whose times are all wrong by the same amount. */
interface Stretch extends ClockDoubt {
  entries: Entry[];
  first: number;
  last: number;
}

const timeOf = ({ action }: Entry): number => Date.parse(action.at);

function follows(earlier: Stretch, at: number, resets: number): boolean {
  const gap = at - earlier.last;
  return resets === earlier.resets && gap >= -CLOSE_ENOUGH_MS && gap <= SAME_CLOCK_MS;
}

function stretchesOf(entries: readonly Entry[]): Stretch[] {
  const stretches: Stretch[] = [];
  for (const entry of entries) {
    if (!entry.doubt) continue;
    const at = timeOf(entry);
    const stretch = stretches.at(-1);
    const { after, resets, days } = entry.doubt;
    if (stretch?.after === after && !stretch.days === !days && follows(stretch, at, resets)) {
      stretch.entries.push(entry);
      stretch.last = at;
    } else {
      stretches.push({ ...entry.doubt, entries: [entry], first: at, last: at });
    }
  }
  return stretches;
}

function shifted({ entries }: Stretch, by: number): Entry[] {
  return entries.map((entry) => {
    const action = { ...entry.action, at: toInstant(timeOf(entry) + by) };
    return { ...entry, action, queuedAt: entry.queuedAt + by, doubt: undefined } as Entry;
  });
}

/** The nearest shift that leaves the stretch between the last contact and `until`. */
function keptWithin({ after, first, last }: Stretch, by: number, until: number): number {
  return Math.max(after - first, Math.min(by, until - last));
}

/** The shifts that could be right, the likeliest first. */
function possibleShifts(stretch: Stretch, contact: Contact, until: number): number[] {
  const error = Math.abs(contact.error) > CLOSE_ENOUGH_MS ? contact.error : 0;
  const fits = (by: number): boolean =>
    Math.abs(keptWithin(stretch, by, until) - by) <= CLOSE_ENOUGH_MS;
  if (follows(stretch, contact.now - contact.error, contact.resets) && fits(error)) return [error];
  // After a reset the time was certainly wrong. After a further reset, the error is unknown.
  const asNow = stretch.resets === contact.resets && error !== 0 ? [error] : [];
  return [...(stretch.resets === 0 ? [0] : []), ...asNow].filter(fits);
}

function daysBetween(from: string, to: string): string[] {
  const latest = range(1 - MOST_DAYS_OFFERED, 1).map((back) => addDays(to, back));
  return latest.filter((day) => day >= from);
}

/** The entries in doubt, each with its true time or, if a trip's day is unclear, a question. */
export function withTrueTimes(entries: readonly Entry[], contact: Contact, dayOf: DayOf): Entry[] {
  let until = contact.now;
  const stretches = stretchesOf(entries).filter(({ days }) => !days);
  return stretches.reverse().flatMap((stretch) => {
    const shifts = possibleShifts(stretch, contact, until);
    const start = stretch.entries.find(({ action }) => action.type === 'start');
    const possible = start ? shifts.map((by) => dayOf(timeOf(start) + by)) : [];
    const days =
      start && shifts.length === 0
        ? daysBetween(dayOf(stretch.after), dayOf(until))
        : [...new Set(possible)].sort();
    if (days.length > 1) {
      const doubt = { after: stretch.after, resets: stretch.resets, days };
      return stretch.entries.map((entry) => ({ ...entry, doubt }));
    }
    const by = shifts[0] ?? keptWithin(stretch, 0, until);
    until = stretch.first + by;
    return shifted(stretch, by);
  });
}

/** The Start whose day the driver must be asked for first. */
export function startInQuestion(entries: readonly Entry[]): Entry | undefined {
  return entries.find(({ action, doubt }) => action.type === 'start' && doubt?.days);
}

/** That Start and the taps around it, on the day that the driver gave, at the same time of day. */
export function movedToDay(
  entries: readonly Entry[],
  day: string,
  now: number,
  dayOf: DayOf,
): Entry[] {
  const start = startInQuestion(entries);
  const stretch = stretchesOf(entries).find((it) => start && it.entries.includes(start));
  if (!start || !stretch?.days?.includes(day)) return [];
  const days = Math.round((Date.parse(day) - Date.parse(dayOf(timeOf(start)))) / DAY_MS);
  return shifted(stretch, keptWithin(stretch, days * DAY_MS, now));
}
