import { is } from 'drizzle-orm';
import { getTableConfig, PgTable } from 'drizzle-orm/pg-core';
import { expect, it } from 'vitest';
import * as schema from '../../../infra/database/schema';
import { FREE_TEXT_COLUMNS } from './free-text.repository';

/** Tables with nothing in them that is about a child. */
const NO_CHILDREN = `
  bus_phones challenges delivery_failures driver_codes driver_sessions enrolments failure_counts flags
  guesses office_log outbox schools sessions store_info transporters trip_openings`;

/** Columns that hold our own codes, numbers, staff emails, or only the child whose row it is. */
const NOT_TYPED: Record<string, string> = {
  actions: 'action outcome reason review',
  buses: 'number phone handEdits',
  corrections: 'direction finding was flag closes',
  feedback: 'role',
  help_requests: 'driverPhone',
  marks: 'kind',
  plans: 'kind direction weekdays lateChange madeBy endedBy',
  rides: 'direction weekdays',
  students: 'externalId name classSection guardianPhone handEdits searchKey',
  trip_riders: 'classSection plan',
  trips: 'direction state otherBusChecks driverPhone busNumber timezone watch',
};

it('erasure looks in every column where a name could be typed', () => {
  const searched = new Set(FREE_TEXT_COLUMNS.map(({ column }) => column));
  const missed = Object.values(schema)
    .flatMap((table) => (is(table, PgTable) ? getTableConfig(table) : []))
    .filter(({ name }) => !NO_CHILDREN.split(/\s+/).includes(name))
    .flatMap(({ name, columns }) =>
      columns
        .filter((column) => /text|json/.test(column.getSQLType()) && !searched.has(column))
        .filter((column) => !NOT_TYPED[name]?.split(' ').includes(column.name))
        .map((column) => `${name}.${column.name}`),
    );
  expect(missed).toEqual([]);
});
