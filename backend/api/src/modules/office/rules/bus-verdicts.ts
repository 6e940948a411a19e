import { isCode, namesSeveral, wrapsAnother } from './bus-names';
import type { BusSurvey, Mention } from './bus-survey';
import { busKey } from './cells';
import { BUS_NAMES, isMark, MARK_FOR_YES, MAYBE_BUS, SOME_BUS, UNDECIDED } from './words';

/** What a name in a bus's cell is. `likely` is a bus, with a warning. */
export type Verdict =
  'bus' | 'likely' | 'no_ride' | 'some_bus' | 'several' | 'undecided' | 'unsure';

const NUMBERED = /^(?:\p{L}{0,3}|route|coach)[ -]?\d+ ?\p{L}?$/iu;
const A_VEHICLE =
  /^(?:\S* ?(?:bus|\bvan|coach|shuttle|express|\broute|\bline)|(?:route|van|coach) (?:\S+|\d.*))$/i;
const USUAL_NAME = new RegExp(`^(?:${BUS_NAMES})$`, 'i');
/** For walker, parent, car, pick-up, car rider and own transport, or no word at all. */
const SHORTHAND = /^(?:[wpc]|p\/?u|cr|ot|[!-/:-@]+)$/i;
/** So many children with the same words in their cell are riders of one bus, if it has a stop. */
const A_BUSLOAD = 3;

/** How the school's other buses are named. */
interface Fleet {
  isNumbered: boolean;
  hasStops: boolean;
  hasRoutes: boolean;
  letters: Set<string>;
}

export function fleetOf(mentions: readonly Mention[]): Fleet {
  const numbered = mentions.filter(({ name }) => NUMBERED.test(name));
  const rowsOf = (some: readonly Mention[]): number =>
    some.reduce((sum, { rows }) => sum + rows, 0);
  const letters = mentions.filter(({ name }) => /^[a-z]$/i.test(name) && !isMark(name));
  return {
    isNumbered: numbered.length * 2 >= mentions.length || rowsOf(numbered) * 2 >= rowsOf(mentions),
    hasStops: mentions.some(({ hasStop }) => hasStop),
    hasRoutes: mentions.some(({ ownsRoute }) => ownsRoute),
    letters: new Set(letters.map(({ name }) => busKey(name))),
  };
}

/** "0", "Taxi" or "Hostel Bus" is a bus in one office, and means no ride in another. */
function judgeWord(mention: Mention, { describesWalkers }: BusSurvey): Verdict {
  const { name, hasSeats, hasRoute, hasStop, ownsRoute } = mention;
  const isDescribed = !describesWalkers && hasStop;
  if (SOME_BUS.test(name)) return isDescribed && hasSeats ? 'likely' : 'some_bus';
  if (!isDescribed || !(hasSeats || hasRoute || /bus$/i.test(name))) return 'no_ride';
  return /^0+$/.test(name) && hasRoute && !ownsRoute ? 'unsure' : 'likely';
}

/** "N", "X" or "Y" is a bus among lettered ones, or with seats and a way of its own. */
function judgeMark(mention: Mention, fleet: Fleet, { describesWalkers }: BusSurvey): Verdict {
  const { name, hasSeats, hasStop, ownsRoute, ownsStop } = mention;
  const { letters, isNumbered, hasRoutes } = fleet;
  // Y comes after X, which is itself in doubt.
  const follows = letters.has(/^n/i.test(name) ? 'M' : 'W');
  if (/^[nxy]$/i.test(name) && follows && letters.has('L')) return 'bus';
  const ownsWay = hasRoutes ? ownsRoute : ownsStop && !describesWalkers;
  const isDescribed = hasSeats || ownsRoute || ownsStop;
  if (letters.size > 0 && !isNumbered) {
    if (ownsRoute || (hasSeats && ownsWay)) return 'bus';
    return isDescribed ? 'likely' : 'unsure';
  }
  if (hasSeats && ownsWay) return 'likely';
  if (MARK_FOR_YES.test(name)) return 'some_bus';
  return isDescribed || (hasStop && !isNumbered) ? 'unsure' : 'no_ride';
}

/** Whether it is named as buses are, in any school or in this one. */
function fitsIn({ name, rows, hasStop }: Mention, fleet: Fleet): boolean {
  if (isCode(name) || USUAL_NAME.test(name)) return true;
  const before = String.fromCharCode(busKey(name).charCodeAt(0) - 1);
  if (/^a$/i.test(name) || (name.length === 1 && fleet.letters.has(before))) return true;
  if (fleet.hasStops && !hasStop && rows > 0) return false;
  return A_VEHICLE.test(name) || (!fleet.isNumbered && /[\p{L}\p{N}]/u.test(name));
}

export function judge(mention: Mention, fleet: Fleet, survey: BusSurvey): Verdict {
  const { name, rows, hasSeats, ownsRoute, ownsStop } = mention;
  if (UNDECIDED.test(name)) return 'undecided';
  if (SOME_BUS.test(name) && !MAYBE_BUS.test(name)) return 'some_bus';
  if (namesSeveral(name, survey.mentions)) return 'several';
  if (mention.isDeclared) return 'bus';
  if (MAYBE_BUS.test(name)) return judgeWord(mention, survey);
  if (isMark(name)) return judgeMark(mention, fleet, survey);
  if (ownsRoute) return 'bus';
  const isBusload = rows >= A_BUSLOAD && !SHORTHAND.test(name) && (ownsStop || hasSeats);
  if (wrapsAnother(name, survey.mentions, hasSeats)) return isBusload ? 'likely' : 'unsure';
  if (fitsIn(mention, fleet)) return 'bus';
  return (isBusload || hasSeats) && !survey.describesWalkers ? 'likely' : 'unsure';
}
