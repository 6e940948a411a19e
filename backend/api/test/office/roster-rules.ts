import type { RosterField, RosterRow } from '@school-transport/types';
import {
  completeRoster,
  fieldsIn,
  RosterChecker,
  type StoredRoster,
} from '../../src/modules/office/rules';

interface Options {
  stored?: StoredRoster;
  fields?: RosterField[];
  capacity?: number;
}

/** Rows as the server would take them on Monday, 2 March 2026. */
export function checkRoster(rows: RosterRow[], options: Options = {}) {
  const { stored = { buses: [], children: [] }, fields = fieldsIn(rows), capacity } = options;
  const checker = new RosterChecker(
    rows,
    stored.buses.map(({ number }) => number),
  );
  for (const row of rows) checker.read(row);
  return completeRoster(checker, {
    stored,
    fields: new Set(fields),
    capacity,
    today: '2026-03-02',
  });
}

export function store(rows: RosterRow[]) {
  const { buses, children } = checkRoster(rows);
  const stored = <Listed>(record: Listed, id: number) => ({
    ...record,
    id: `${id}`,
    active: true,
    handEdits: null,
  });
  return { buses: buses.map(stored), children: children.map(stored) };
}
