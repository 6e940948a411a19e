import { ALL_ROSTER_FIELDS, type RosterField, type RosterRow } from '@school-transport/types';
import {
  AS_MORNING,
  INACTIVE,
  MARK_FOR_NO,
  MAYBE_BUS,
  NO_OTHER_STOP,
  NOTHING,
  OTHER_TRANSPORT,
  SOME_BUS,
  UNDECIDED,
} from './words';

/** A row in its one clean spelling. */
export type CleanRow = Record<RosterField, string>;

export const MAX_CELL_LENGTH = 200;
/** The clean spelling of every bus cell that says the child has no ride. */
export const NO_RIDE = 'none';

const PLAIN = /^(?:[!-~]+ )*[!-~]+$/;
/** Soft hyphens, zero-width spaces and direction marks. Joiners stay: some scripts need them. */
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
/** The app supplies the word "Bus". */
const BUS_WORD = /^(bus( ?no\.?| number)?([ -]|(?=[\d#]))|# ?(?=\d))(?=.)/i;
export const ROUNDED = /^\d([.,]\d+)?E\+\d+$/i;

/** Text without the differences that nobody can see. */
export function tidy(text: string): string {
  if (text.length <= MAX_CELL_LENGTH && PLAIN.test(text)) return text;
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

export function optional(text: string): string {
  return NOTHING.test(text) ? '' : text;
}

/** Empty where the cell names no stop of its own. */
export function stopHome(text: string): string {
  return AS_MORNING.test(text) || NO_OTHER_STOP.test(text) ? '' : optional(text);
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
  if ([MAYBE_BUS, SOME_BUS, UNDECIDED].some((words) => words.test(text))) return text;
  if (NOTHING.test(text) || /^false$/i.test(text) || OTHER_TRANSPORT.test(text)) return NO_RIDE;
  // "W" and "TC" could be buses.
  if (text.length > 2 && INACTIVE.test(text)) return NO_RIDE;
  const number = whole(unguarded(narrow(text)).replace(BUS_WORD, ''));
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
  student_id: (text) => optional(whole(unguarded(narrow(text)))),
  class: unguarded,
  bus: busNumber,
  am_bus: busNumber,
  pm_bus: busNumber,
  capacity: count,
  stop_order: count,
  pm_stop: stopHome,
  pm_stop_order: count,
  driver_note: optional,
  run: optional,
};

/** Repeats until nothing changes, so that a stored value is read again as itself. */
function respell(field: RosterField, text: string): string {
  const next = text.length > MAX_CELL_LENGTH ? text : (SPELLINGS[field]?.(text) ?? text);
  return next === text ? text : respell(field, tidy(next));
}

export function cleanBus(text: string): string {
  return respell('bus', tidy(text));
}

/** Whether a bus's cell is empty, or has one of the usual ways to say that there is no bus. */
export function seemsNoBus(text: string): boolean {
  const bus = cleanBus(text);
  return bus === NO_RIDE || /^0*$/.test(bus) || MARK_FOR_NO.test(bus) || UNDECIDED.test(bus);
}

const BLANK = Object.fromEntries(ALL_ROSTER_FIELDS.map((field) => [field, ''])) as CleanRow;

export function cleanRow(row: RosterRow): CleanRow {
  const clean = { ...BLANK };
  for (const field of ALL_ROSTER_FIELDS) {
    const text = String(row[field] ?? '');
    if (text) clean[field] = respell(field, tidy(text));
  }
  return clean;
}
