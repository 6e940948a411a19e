import { WEEKDAYS } from '@school-transport/rules';
import type { Direction, Weekday } from '@school-transport/types';
import { hasDigit, hasLetter, keyOf, wordsIn } from './text';
import * as words from './words';

// What a cell's text means, by the word lists. The file reader and the server both use these.

/** Sent in a bus cell for a child with no ride, whatever the file's own word was. */
export const NO_RIDE = 'none';
/** The status of a row that the office chose not to import. */
export const LEFT_OUT = 'left out';

export const BUS_FIELDS = ['bus', 'am_bus', 'pm_bus'] as const;

/** Taken off a bus's name, since the app adds the word "Bus" itself. */
const BUS_WORD = /^(bus( ?no\.?| number)?([ -]|(?=[\d#]))#?|# ?(?=\d))(?=.)/i;
const PLAIN_NUMBER = /^\d{1,4}[ -]?[a-z]?$/i;
const FORMULA_ERROR = /^#(N\/A|(REF|VALUE|DIV\/0|NUM|NULL|SPILL|CALC)!|NAME\?|#{2,})$/;
const JOINING_WORDS = ['and', 'or', 'then', 'bus', 'only'];
const JOINS = /[/\\,;&+>]| (?:and|or|then) /i;

function says(text: string, { main, beside }: words.Phrase, takesNumbers = false): boolean {
  const said = wordsIn(text);
  const fits = (word: string): boolean =>
    main.has(word) || beside.has(word) || (takesNumbers && hasDigit(word));
  return said.every(fits) && said.some((word) => main.has(word));
}

export const isFormulaError = (text: string): boolean => FORMULA_ERROR.test(text);
/** "N/A" is nothing, but "#N/A" is a look-up that failed. */
export const isNothing = (text: string): boolean =>
  words.NOTHING.has(keyOf(text)) && !isFormulaError(text);
export const isInactive = (text: string): boolean => words.INACTIVE.has(keyOf(text));
export const isAsMorning = (text: string): boolean => words.AS_MORNING.has(keyOf(text));

export function isDitto(text: string, takesWords: boolean): boolean {
  if (text.length > 'same as previous'.length) return false;
  const key = keyOf(text);
  const isWord = words.DITTO_WORDS.has(key) && (takesWords || text.startsWith('-'));
  return isWord || words.DITTO_MARKS.has(key);
}

/** In the cell for a stop. "Parent pickup" does, but a bus can stop at "Daycare". */
export function stopSaysNoRide(stop: string): boolean {
  const isPlace = wordsIn(stop).some((word) => words.PLACES.has(word) && word !== 'home');
  const isHouse = keyOf(stop).endsWith('shome');
  return keyOf(stop) === 'n' || (says(stop, words.NOT_RIDING) && !isPlace && !isHouse);
}

/** A row that labels a sum or a page: "Total", "Bus 7 Total", "41 students". */
export function isTotal(id: string, name: string, others: readonly string[]): boolean {
  const isLabel = (text: string): boolean => hasLetter(text) && says(text, words.TOTAL, true);
  const isCode = hasDigit(id) && !id.includes(' ');
  if (!isCode && isLabel(id)) return true;
  if (id && hasLetter(name)) return name.toLowerCase().includes('total') && isLabel(name);
  return hasLetter(name) ? isLabel(name) : others.some(isLabel);
}

/** A number without the marks of exports and keyboards: '0012, ="0012", 7.0, 7E+00 and ７. */
export function bareNumber(text: string): string {
  const narrow = text.replace(/[！-～]/g, (wide) => wide.normalize('NFKC'));
  // Only small exponents: a long number written this way has lost digits, and is refused later.
  if (/^\d([.,]\d+)?E\+0?[01]$/i.test(narrow)) return `${Number(narrow.replace(',', '.'))}`;
  const [, ...found] = /^(?:'(\d.*)|="(\w[^"]*)"|(\d+)[.,]00?)$/.exec(narrow) ?? [];
  return found.find(Boolean) ?? narrow;
}

/** Equal for every way of writing one bus: "7" and "07", "12A" and "12-a". */
export function busKey(number: string): string {
  return number.toUpperCase().replace(/(?<=\d)[ -](?=\p{L})|(?<=\p{L})[ -](?=\d)|^0+(?=\d)/gu, '');
}

export interface BusCell {
  /**
   * `unknown` may or may not be a bus ("Blue"). `probably_none` is a bus in few schools ("Taxi").
   * `unnamed` says that there is a bus, but not which ("Yes"). `undecided` is such as "TBD".
   */
  kind: 'bus' | 'unknown' | 'probably_none' | 'unnamed' | 'none' | 'undecided';
  /** What the bus would be called. */
  number: string;
}

/** `known` holds the `busKey` of each name that is known to be a bus. */
export function readBus(text: string, known: ReadonlySet<string>): BusCell {
  const bare = bareNumber(text);
  const short = known.has(busKey(bare)) ? bare : bareNumber(bare.replace(BUS_WORD, '').trim());
  const number = PLAIN_NUMBER.test(short) ? short.toUpperCase() : short;
  const key = keyOf(bare);
  const kindOf = (): BusCell['kind'] => {
    if (known.has(busKey(number))) return 'bus';
    if (isFormulaError(text)) return 'unknown';
    if (words.UNDECIDED.has(key)) return 'undecided';
    if (words.PROBABLY_NO_BUS.has(key)) return 'probably_none';
    if (words.UNNAMED_BUS.has(key)) return 'unnamed';
    // "W" and "TC" are words for a child who has left, but could be buses.
    const hasLeft = key.length > 2 && words.INACTIVE.has(key);
    if (hasLeft || words.NOTHING.has(key) || says(bare, words.NOT_RIDING)) return 'none';
    return PLAIN_NUMBER.test(number) || (short !== bare && short.length === 1) ? 'bus' : 'unknown';
  };
  return { kind: kindOf(), number };
}

/** The message for a cell such as "7/12" or "7 (AM) 12 (PM)", if either part is among `buses`. */
export function twoBusesIn(text: string, buses: ReadonlySet<string>): string | undefined {
  const isBus = (part: string): boolean => buses.has(busKey(part));
  const said = wordsIn(text).filter((word) => !JOINING_WORDS.includes(word));
  const parts = said.filter((word) => word.length < 2 || !readDirection(word));
  const isJoined = JOINS.test(text);
  const fits = (part: string): boolean => isBus(part) || (isJoined && hasDigit(part));
  if (said.length < 2 || !parts.some(isBus) || !parts.every(fits)) return undefined;
  return `"${text}" names two buses, or a bus and a direction. Give the bus home a column of its own, pm_bus, or give each ride a row.`;
}

export function readDirection(text: string): Direction | 'both' | undefined {
  if (text === '' || isNothing(text)) return 'both';
  const key = keyOf(text);
  return (['to_school', 'from_school', 'both'] as const).find((way) =>
    words.DIRECTIONS[way].has(key),
  );
}

export type DayWord = keyof typeof words.DAY_WORDS;
const DAY_WORDS = Object.keys(words.DAY_WORDS) as DayWord[];
const DAY_LETTERS = /^(m)?(tu?)?(w)?(th|r)?(f)?$/;

function dayWordsIn(word: string): DayWord[] | undefined {
  const meaning = DAY_WORDS.find((name) => words.DAY_WORDS[name].has(word));
  if (meaning) return [meaning];
  const letters = DAY_LETTERS.exec(word)?.slice(1);
  return letters && WEEKDAYS.filter((_, day) => letters[day]);
}

/**
 * "M-F", "MWF" or "Tue and Thu" as weekdays. Null is every day, and undefined cannot be read.
 * `other` gives the meaning of a word that the table lacks.
 */
export function readDays(
  text: string,
  other: (word: string) => DayWord | undefined = () => undefined,
): Weekday[] | null | undefined {
  if (text === '' || isNothing(text)) return null;
  const said = (text.toLowerCase().match(/[-–]|[\p{L}\p{M}\p{N}]+/gu) ?? [])
    .flatMap((word) => dayWordsIn(word) ?? other(word))
    .filter((word) => word !== 'and');
  if (said.includes(undefined)) return undefined;
  const places = said.map((word) => WEEKDAYS.indexOf(word as Weekday));
  const days = new Set(places);
  said.forEach((word, at) => {
    const [from = -1, to = -1] = [places[at - 1], places[at + 1]];
    // "Mon-Wed-Fri" is a list, and "Sun-Thu" runs over the week's end.
    const isRange = word === 'through' && said[at - 2] !== word && said[at + 2] !== word;
    if (!isRange || from < 0 || to < 0) return;
    for (let day = from; day !== to; day = (day + 1) % WEEKDAYS.length) days.add(day);
  });
  const chosen = WEEKDAYS.filter((_, day) => days.has(day));
  if (chosen.length === 0) return said.includes('all') ? null : undefined;
  return chosen.length < WEEKDAYS.length ? chosen : null;
}
