import {
  MAX_CAPACITY,
  ROSTER_FIELDS,
  type RosterField,
  type RosterProblem,
  type RosterRow,
} from '@school-transport/types';

/** A row in its one clean spelling. A cell at fault is null, so that it is reported only once. */
export type CleanRow = Record<RosterField, string | null> & { line: number };

const MAX_LENGTH = 200;
const MAX_STOP_ORDER = 9999;

const PLAIN = /^(?:[!-~]+ )*[!-~]+$/;
/** Soft hyphens, zero-width spaces and direction marks. Joiners stay: some scripts need them. */
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const UNREADABLE = /[\p{Cc}\p{Cs}]/u;
const FORMULA_ERROR = /^#(N\/A|(REF|VALUE|DIV\/0|NUM|NULL|SPILL|CALC)!|NAME\?|#{2,})$/;
const NOTHING = /^([-–—]+|n\/a|none|null)$/i;
/** The app supplies the word "Bus". */
const BUS_WORD = /^(bus( ?no\.?| number)?([ -]|(?=[\d#]))|# ?(?=\d))(?=.)/i;
const MONTH = '(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)';
const FULL_DATE = new RegExp(`^\\d\\d?-${MONTH}-\\d{4}$`);
const SHORT_DATE = new RegExp(
  `^(\\d\\d?[- ]${MONTH}(-\\d\\d)?|${MONTH}-\\d\\d|\\d\\d?[/.]\\d\\d?[/.]\\d{4}|\\d{4}-\\d\\d-\\d\\d.*|\\d\\d?:\\d\\d.*)$`,
);
const ROUNDED = /^\d([.,]\d+)?E\+\d+$/i;
const AS_TEXT = 'Format the column as text and enter it again.';

/** Text without the differences that nobody can see. */
export function tidy(text: string): string {
  if (text.length <= MAX_LENGTH && PLAIN.test(text)) return text;
  return text.replace(INVISIBLE, '').normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Programs that keep every number as a fraction write 7 as "7.0". */
function whole(text: string): string {
  return /^(\d+)[.,]0{1,2}$/.exec(text)?.[1] ?? text;
}

/** '0012 and ="0012" are how exports keep a spreadsheet from changing a value. */
function unguarded(text: string): string {
  return /^'(\d.*)$/.exec(text)?.[1] ?? /^="(\w[^"]*)"$/.exec(text)?.[1] ?? text;
}

function optional(text: string): string {
  return NOTHING.test(text) ? '' : text;
}

/** East Asian keyboards type "７" for "7". */
function narrow(text: string): string {
  return text.replace(/[！-～]/g, (wide) => wide.normalize('NFKC'));
}

function count(text: string): string {
  return ROUNDED.test(text) && Number(text) < 1e6
    ? String(Number(text))
    : whole(optional(narrow(text)));
}

function busNumber(text: string): string {
  const number = whole(optional(text.replace(BUS_WORD, '')));
  return /^\d+[a-z]$/.test(number) ? number.toUpperCase() : number;
}

/** Equal for every way of writing one bus: "7" and "07", "12A" and "12-a". */
export function busKey(number: string): string {
  return number
    .toUpperCase()
    .replace(/(?<=\d)[ -](?=\p{L})|(?<=\p{L})[ -](?=\d)/gu, '')
    .replace(/^0+(?=\d)/, '');
}

const SPELLINGS: Partial<Record<RosterField, (text: string) => string>> = {
  student_id: (text) => whole(unguarded(narrow(text))),
  class: unguarded,
  bus: (text) => busNumber(unguarded(narrow(text))),
  capacity: count,
  stop_order: count,
};

/** Repeats until nothing changes, so that a stored value is read again as itself. */
function respell(field: RosterField, text: string): string {
  const next = text.length > MAX_LENGTH ? text : (SPELLINGS[field]?.(text) ?? text);
  return next === text ? text : respell(field, tidy(next));
}

function rangeFault(text: string, min: number, max: number): string | null {
  const fits = /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max;
  return fits ? null : `"${text}" is not a whole number from ${min} to ${max}.`;
}

function faultIn(field: RosterField, text: string): string | null {
  if (text.length > MAX_LENGTH) return `This is longer than ${MAX_LENGTH} characters.`;
  if (text.includes('\ufffd'))
    return 'A letter here was lost, by being read in the wrong encoding.';
  if (UNREADABLE.test(text)) return 'This holds a control character.';
  if (FORMULA_ERROR.test(text)) return `"${text}" is a spreadsheet error, not a value.`;
  if (field === 'capacity') return rangeFault(text, 1, MAX_CAPACITY);
  if (field === 'stop_order') return rangeFault(text, 0, MAX_STOP_ORDER);
  if (FULL_DATE.test(text) || ((field === 'class' || field === 'bus') && SHORT_DATE.test(text))) {
    return `A spreadsheet has turned this into a date or time, "${text}". ${AS_TEXT}`;
  }
  if (ROUNDED.test(text)) return `A spreadsheet has rounded this to "${text}". ${AS_TEXT}`;
  return null;
}

export function cleanRow(row: RosterRow, line: number): [CleanRow, RosterProblem[]] {
  const problems: RosterProblem[] = [];
  const clean = { line } as CleanRow;
  for (const column of ROSTER_FIELDS) {
    const text = respell(column, tidy(String(row[column] ?? '')));
    const message = text && faultIn(column, text);
    if (message) problems.push({ line, column, message });
    clean[column] = message ? null : text;
  }
  return [clean, problems];
}
