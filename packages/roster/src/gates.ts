import { memoize } from 'es-toolkit';
import { NO_RIDE } from './cells';
import type { Column } from './columns';
import type { ColumnField } from './fields';
import { choicesOf, examplesOf, type Interview } from './interview';
import type { Entry } from './rows';
import { counted, groupByText, idOf, keyOf, wordsIn } from './text';
import { ACTIVE, INACTIVE, NO, SOME_BUS, YES } from './words';

type Words = Pick<ReadonlySet<string>, 'has'>;

/** A column that can take a child, or one of their rides, off the roster. */
interface Gate {
  closes: 'child' | 'both' | 'am_bus' | 'pm_bus';
  rides: Words[];
  doesNot: Words[];
}

const BLANK = new Set(['']);
const SPELT_YES = new Set(['yes', 'true']);
const SPELT_NO = new Set(['no', 'false']);

export const GATES: Partial<Record<ColumnField, Gate>> = {
  // A status of 0 or N means a current child in one system, and one who has left in another.
  status: { closes: 'child', rides: [BLANK, ACTIVE, SPELT_YES], doesNot: [INACTIVE, SPELT_NO] },
  active: { closes: 'child', rides: [BLANK, ACTIVE, YES], doesNot: [INACTIVE, NO] },
  inactive: { closes: 'child', rides: [BLANK, ACTIVE, NO], doesNot: [INACTIVE, YES] },
  enroll_status: {
    closes: 'child',
    rides: [BLANK, ACTIVE, new Set('0')],
    doesNot: [INACTIVE, new Set('1234')],
  },
  // "Walks" beside a bus says two things, so it is asked about.
  mode: { closes: 'both', rides: [BLANK, SOME_BUS], doesNot: [] },
  rides_to_school: { closes: 'am_bus', rides: [YES], doesNot: [NO] },
  rides_home: { closes: 'pm_bus', rides: [YES], doesNot: [NO] },
  walks_to_school: { closes: 'am_bus', rides: [BLANK, NO], doesNot: [YES] },
  walks_home: { closes: 'pm_bus', rides: [BLANK, NO], doesNot: [YES] },
};

const WHICH_RIDE = { child: 'ride', both: 'ride', am_bus: 'ride to school', pm_bus: 'ride home' };

/** Applies one such column to the children who would otherwise ride. */
export function applyGate(
  column: Column,
  gate: Gate,
  entries: Entry[],
  interview: Interview,
): void {
  const { place, title } = column;
  const keyFor = memoize(keyOf);
  for (const [key, group] of groupByText(entries, ({ cells }) => keyFor(cells[place] ?? ''))) {
    const text = group[0]?.cells[place] ?? '';
    const id = `${column.id.replace('column', 'value')}:${idOf(text)}`;
    const isIn = (tables: Words[]): boolean => tables.some((words) => words.has(key));
    const usual = isIn(gate.rides) ? 'yes' : isIn(gate.doesNot) && 'no';
    const question = {
      id,
      text: `"${title}" ${text ? `says "${text}"` : 'is empty'} for ${counted(group.length, 'child', 'children')}. Do they ${WHICH_RIDE[gate.closes]}?`,
      examples: examplesOf(group, ({ row }) => row.name ?? ''),
      choices: choicesOf({ yes: 'Yes', no: 'No' }),
      // "Left on 3 May"
      suggestion: key.length > 2 && INACTIVE.has(wordsIn(text)[0] ?? '') ? 'no' : undefined,
    };
    if (((!interview.said(id) && usual) || interview.ask(question)) !== 'no') continue;
    for (const { row } of group) {
      if (gate.closes === 'child') row.status = 'inactive';
      else if (gate.closes === 'both') row.am_bus = row.pm_bus = NO_RIDE;
      else row[gate.closes] = NO_RIDE;
    }
  }
}
