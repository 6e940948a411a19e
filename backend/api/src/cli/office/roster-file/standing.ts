import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat.js';
import { INACTIVE } from '../../../modules/office/rules/words';
import type { FileField } from './headings';

dayjs.extend(customParseFormat);

const YES = /^(y|yes|t|true|1|x|✓|✔)$/i;
const NO = /^(n|no|f|false|0)$/i;
/** PowerSchool's Enroll_Status is 0 for a current child and negative for one who is yet to start. */
const LEFT_POWERSCHOOL = /^[1-4]$/;
const DATE_FORMATS = [
  'YYYY M D',
  'D M YYYY',
  'M D YYYY',
  'D M YY',
  'M D YY',
  'D MMM YYYY',
  'D MMM YY',
  'MMM D YYYY',
  'YYYYMMDD',
];
/** A date that has lost its format is a count of days from this one. */
const SPREADSHEET_DAY_0 = '1899-12-30';
/** Systems write a date before this for "never". */
const EARLIEST_YEAR = 1990;

export function isYes(text: string): boolean {
  return YES.test(text);
}

export function isNo(text: string): boolean {
  return NO.test(text);
}

function readingsOf(text: string): dayjs.Dayjs[] {
  if (/^\d{5}([.,]\d+)?$/.test(text)) return [dayjs(SPREADSHEET_DAY_0).add(parseInt(text), 'day')];
  const parts = text.match(/\d+|[a-z]{3,}/gi)?.slice(0, 3) ?? [];
  const spelling = parts
    .map((part) => part.replace(/^0(?=\d$)/, ''))
    .map((part) =>
      /\d/.test(part) ? part : part.charAt(0).toUpperCase() + part.slice(1, 3).toLowerCase(),
    )
    .join(' ');
  return DATE_FORMATS.map((format) => dayjs(spelling, format, true)).filter((day) => day.isValid());
}

/** A date that can be read two ways has passed only if it has under both. */
function hasPassed(text: string): boolean {
  const readings = readingsOf(text);
  const yesterday = dayjs().subtract(1, 'day');
  return (
    readings.length > 0 &&
    readings.every((day) => day.year() >= EARLIEST_YEAR && day.isBefore(yesterday, 'day'))
  );
}

/** For each column that can say so, whether its cell says that the child has left. */
const SAYS_LEFT = {
  status: (text) => INACTIVE.test(text) || /^(no|false|disabled)$/i.test(text),
  active: (text) => NO.test(text) || INACTIVE.test(text),
  inactive: (text) => YES.test(text) || INACTIVE.test(text),
  enroll_status: (text) => LEFT_POWERSCHOOL.test(text) || INACTIVE.test(text),
  transport_status: (text) => INACTIVE.test(text) || /^(n|no|false)$/i.test(text),
  exit_date: hasPassed,
} satisfies Partial<Record<FileField, (text: string) => boolean>>;

const STANDING_FIELDS = Object.keys(SAYS_LEFT) as (keyof typeof SAYS_LEFT)[];

/** Tells which children have left. The cells that say so never leave the office's computer. */
export class Standing {
  private readonly verdicts = new Map<string, boolean>();
  private readonly codes = new Set<string>();

  hasLeft(cell: (field: FileField) => string): boolean {
    return STANDING_FIELDS.some((field) => {
      const text = cell(field);
      if (!text) return false;
      if (field === 'status' && /^(\d|y|n)$/i.test(text)) this.codes.add(text.toUpperCase());
      const key = `${field} ${text}`;
      if (!this.verdicts.has(key)) this.verdicts.set(key, SAYS_LEFT[field](text));
      return this.verdicts.get(key);
    });
  }

  /** A status of 0 means a current child in one system, and one who has left in another. */
  refuseCodes(statusPlace = 0): void {
    if (this.codes.size < 2) return;
    const column = statusPlace + 1;
    throw new Error(
      `The status in column ${column} is a code (${[...this.codes].sort().join(', ')}). Say what it means: --map active=${column} if 1 or Y is a current child, --map enroll_status=${column} if 0 is, or --map status= to import everyone.`,
    );
  }
}
