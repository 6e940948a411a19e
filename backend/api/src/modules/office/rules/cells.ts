import {
  ANY_ADULT,
  bareNumber,
  isAsMorning,
  isNothing,
  keyOf,
  tidy,
} from '@school-transport/roster';
import { MAX_CELL_LENGTH, type RosterField } from '@school-transport/types';

/** A row whose cells have all been through `cleanCell`. */
export type CleanRow = Record<RosterField, string>;

/** In the stop home's column these name no stop. "School" is the morning's drop-off point. */
const NO_OTHER_STOP = ['y', 'yes', 'school'];
const ANYONE = ['y', 'yes', 'true', '1', 'x', 'any', 'anyone', 'adult', 'anadult', 'anyadult'];
const NOBODY = ['n', 'no', 'false', '0', 'nobody', 'noone'];

export function optional(text: string): string {
  return isNothing(text) ? '' : text;
}

/** Empty where the cell names no stop of its own. */
export function stopHome(text: string): string {
  return isAsMorning(text) || NO_OTHER_STOP.includes(keyOf(text)) ? '' : optional(text);
}

function bare(text: string): string {
  return optional(bareNumber(text));
}

/** Who must meet a child, as it is stored: null is nobody, and no names is any adult. */
export function namesIn(metBy: string): string[] | null {
  if (!optional(metBy) || NOBODY.includes(keyOf(metBy))) return null;
  if (ANYONE.includes(keyOf(metBy))) return [];
  const names = metBy.split(metBy.includes(';') ? ';' : /,| or | \/ /);
  return names.map((name) => name.trim()).filter(Boolean);
}

export function metByText(names: readonly string[] | null): string {
  if (names?.length === 0) return ANY_ADULT;
  const hasComma = names?.some((name) => name.includes(','));
  return hasComma ? `${names?.join('; ')};` : (names?.join(', ') ?? '');
}

const SPELLINGS: Partial<Record<RosterField, (text: string) => string>> = {
  student_id: bare,
  class: (text) => (text.startsWith("'") || text.startsWith('="') ? bareNumber(text) : text),
  bus: bareNumber,
  am_bus: bareNumber,
  pm_bus: bareNumber,
  capacity: bare,
  stop_order: bare,
  pm_stop: stopHome,
  pm_stop_order: bare,
  run: optional,
  start_date: optional,
  end_date: optional,
  driver_note: optional,
  guardian_phone: optional,
  medical_note: optional,
  met_by: (text) => metByText(namesIn(text)),
};

/** A cell in its stored form. It repeats until nothing changes, so that an export imports unchanged. */
export function cleanCell(field: RosterField, given: string): string {
  const text = tidy(given);
  const next = text.length > MAX_CELL_LENGTH ? text : (SPELLINGS[field]?.(text) ?? text);
  return next === text ? text : cleanCell(field, next);
}
