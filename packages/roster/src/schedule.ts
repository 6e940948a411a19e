import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat.js';
import { capitalize, memoize } from 'es-toolkit';
import { isNothing, readDays, readDirection, type DayWord } from './cells';
import { choicesOf, examplesOf, type Interview } from './interview';
import type { TextRow } from './rows';
import { counted, groupByText, idOf, isNumber, keyOf } from './text';
import { NO, YES } from './words';

dayjs.extend(customParseFormat);

const DATE_FIELDS = ['start_date', 'end_date'] as const;
const ANY_ORDER = ['YYYY M D', 'YYYYMMDD', 'D MMM YYYY', 'D MMM YY', 'MMM D YYYY'];
const FORMATS = {
  day: [...ANY_ORDER, 'D M YYYY', 'D M YY'],
  month: [...ANY_ORDER, 'M D YYYY', 'M D YY'],
};
/** Systems write a date before this for "never". */
const EARLIEST_DAY = '1990';

function rowsBy(field: 'direction' | 'days', rows: readonly TextRow[]): [string, TextRow[]][] {
  return groupByText(rows, (row) => row[field] ?? '').filter(([text]) => text);
}

/** Under "Is dropoff", yes is the ride home. */
function wayByHeading(text: string, heading: string): string | undefined {
  const [way, key] = [readDirection(keyOf(heading).replace('is', '')), keyOf(text)];
  if (!way || way === 'both') return undefined;
  const other = way === 'to_school' ? 'from_school' : 'to_school';
  return YES.has(key) ? way : NO.has(key) ? other : undefined;
}

export function readDirections(
  rows: readonly TextRow[],
  heading: string,
  interview: Interview,
): void {
  for (const [text, group] of rowsBy('direction', rows)) {
    const suggestion = wayByHeading(text, heading);
    const id = `direction:${idOf(heading)}:${idOf(text)}`;
    const way =
      (!suggestion && !interview.said(id) && readDirection(text)) ||
      interview.ask({
        id,
        text: `"${heading}" says "${text}" on ${counted(group.length, 'row')}. Which ride is that?`,
        examples: examplesOf(group, (row) => row.name ?? ''),
        choices: choicesOf({
          to_school: 'To school',
          from_school: 'Home',
          both: 'Both ways',
          none: 'No ride',
        }),
        suggestion,
      });
    for (const row of group) {
      if (way === 'none') Object.assign(row, { direction: 'both', am_bus: way, pm_bus: way });
      else row.direction = way;
    }
  }
}

export function readWeekdays(rows: readonly TextRow[], interview: Interview): void {
  for (const [text, group] of rowsBy('days', rows)) {
    const ask = (word: string): DayWord | undefined =>
      interview.ask({
        id: `day:${keyOf(word)}`,
        text: `Among the weekdays, what does "${word}" mean?`,
        examples: [text],
        choices: choicesOf({
          ...{ mon: 'Monday', tue: 'Tuesday', wed: 'Wednesday', thu: 'Thursday', fri: 'Friday' },
          ...{ sat: 'Saturday', sun: 'Sunday', all: 'Every day' },
          through: '"To", as in Monday to Friday',
          and: '"And", or nothing',
        }),
      }) as DayWord | undefined;
    const days = readDays(text, ask);
    for (const row of group) row.days = days === undefined ? text : days?.join();
  }
}

/** The date as YYYY-MM-DD, read once with the day first and once with the month first. */
function datesIn(text: string): Record<keyof typeof FORMATS, string | undefined> {
  const parts = (text.slice(0, 60).match(/\d+|[a-z]{3,}/gi) ?? []).filter(
    (part) => !part.toLowerCase().endsWith('day'),
  );
  const spell = (part: string, at: number): string => {
    if (!isNumber(part)) return capitalize(part.slice(0, 3));
    const isYear = at === 2 && parts[0]?.length !== 4;
    return isYear ? part : `${Number(part)}`;
  };
  const spelling = parts.slice(0, 3).map(spell).join(' ');
  const by = (formats: string[]): string | undefined =>
    formats
      .map((format) => dayjs(spelling, format, true))
      .find((day) => day.isValid())
      ?.format('YYYY-MM-DD');
  return { day: by(FORMATS.day), month: by(FORMATS.month) };
}

/** Rewrites dates as YYYY-MM-DD. It asks for the order unless a date such as 26/06/2026 shows it. */
export function readDates(rows: readonly TextRow[], interview: Interview): void {
  const read = memoize(datesIn);
  const texts = [
    ...new Set(rows.flatMap((row) => DATE_FIELDS.flatMap((field) => row[field] ?? []))),
  ];
  const dates = texts.map(read).filter(({ day, month }) => day ?? month);
  const orders = (['day', 'month'] as const).filter((order) => dates.every((date) => date[order]));
  const unclear = texts.filter((text) => read(text).day !== read(text).month);
  const order =
    orders.length === 1 || unclear.length === 0
      ? orders[0]
      : interview.ask({
          id: 'dates',
          text: 'In these dates, which comes first?',
          examples: examplesOf(unclear, String),
          choices: choicesOf({
            day: 'The day: 01/02 is 1 February',
            month: 'The month: 01/02 is January 2',
          }),
        });
  for (const row of rows) {
    for (const field of DATE_FIELDS) {
      const text = row[field];
      if (!text) continue;
      const date = read(text)[order === 'month' ? 'month' : 'day'];
      const isNever = date ? date < EARLIEST_DAY : isNothing(text) || Number(keyOf(text)) === 0;
      row[field] = isNever ? undefined : (date ?? text);
    }
  }
}
