import { memoize } from 'es-toolkit';
import { NO_RIDE } from './cells';
import type { Column } from './columns';
import type { ColumnField } from './fields';
import { choicesOf, examplesOf, type Interview } from './interview';
import type { SourcedRow } from './rows';
import { counted, groupByText, idOf, keyOf, wordsIn } from './text';
import { ACTIVE, INACTIVE, NO, UNNAMED_BUS, YES } from './words';

type Words = Pick<ReadonlySet<string>, 'has'>;

/** A column such as Status or Rides home, which can take a child or one ride off the roster. */
interface YesNoColumn {
  removes: 'child' | 'both' | 'am_bus' | 'pm_bus';
  rides: Words[];
  doesNot: Words[];
}

const BLANK = new Set(['']);
const SPELT_YES = new Set(['yes', 'true']);
const SPELT_NO = new Set(['no', 'false']);

export const YES_NO_COLUMNS: Partial<Record<ColumnField, YesNoColumn>> = {
  // A status of 0 or N means a current child in one system, and one who has left in another.
  status: { removes: 'child', rides: [BLANK, ACTIVE, SPELT_YES], doesNot: [INACTIVE, SPELT_NO] },
  active: { removes: 'child', rides: [BLANK, ACTIVE, YES], doesNot: [INACTIVE, NO] },
  inactive: { removes: 'child', rides: [BLANK, ACTIVE, NO], doesNot: [INACTIVE, YES] },
  enroll_status: {
    removes: 'child',
    rides: [BLANK, ACTIVE, new Set('0')],
    doesNot: [INACTIVE, new Set('1234')],
  },
  // "Walks" beside a bus says two things, so it is asked about.
  mode: { removes: 'both', rides: [BLANK, UNNAMED_BUS], doesNot: [] },
  rides_to_school: { removes: 'am_bus', rides: [YES], doesNot: [NO] },
  rides_home: { removes: 'pm_bus', rides: [YES], doesNot: [NO] },
  walks_to_school: { removes: 'am_bus', rides: [BLANK, NO], doesNot: [YES] },
  walks_home: { removes: 'pm_bus', rides: [BLANK, NO], doesNot: [YES] },
};

const WHICH_RIDE = { child: 'ride', both: 'ride', am_bus: 'ride to school', pm_bus: 'ride home' };

/** Applies one such column to the children who would otherwise ride, asking about unknown values. */
export function applyYesNoColumn(
  column: Column,
  meaning: YesNoColumn,
  riders: SourcedRow[],
  interview: Interview,
): void {
  const { place, title } = column;
  const keyFor = memoize(keyOf);
  for (const [key, group] of groupByText(riders, ({ cells }) => keyFor(cells[place] ?? ''))) {
    const text = group[0]?.cells[place] ?? '';
    const id = `${column.id.replace('column', 'value')}:${idOf(text)}`;
    const isIn = (tables: Words[]): boolean => tables.some((words) => words.has(key));
    const usual = isIn(meaning.rides) ? 'yes' : isIn(meaning.doesNot) && 'no';
    const question = {
      id,
      text: `"${title}" ${text ? `says "${text}"` : 'is empty'} for ${counted(group.length, 'child', 'children')}. Do they ${WHICH_RIDE[meaning.removes]}?`,
      examples: examplesOf(group, ({ row }) => row.name ?? ''),
      choices: choicesOf({ yes: 'Yes', no: 'No' }),
      // Such as "Left on 3 May".
      suggestion: key.length > 2 && INACTIVE.has(wordsIn(text)[0] ?? '') ? 'no' : undefined,
    };
    const answer = usual && !interview.said(id) ? usual : interview.ask(question);
    if (answer !== 'no') continue;
    for (const { row } of group) {
      if (meaning.removes === 'child') row.status = 'inactive';
      else if (meaning.removes === 'both') row.am_bus = row.pm_bus = NO_RIDE;
      else row[meaning.removes] = NO_RIDE;
    }
  }
}
