import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect } from 'vitest';
import {
  readRosterFile,
  type ReadOptions,
} from '../../src/cli/office/roster-file/read-roster-file';
import { checkRoster, type ListedChild } from '../../src/modules/office/rules';

export const HEADER = 'student_id,name,class,bus,route,capacity,stop,stop_order'.split(',');

export const ROWS = [
  ['0031', 'Chloë Brühl', '3-B', '4', 'Quay Road', '30', 'Café Royal', '1'],
  ['0032', 'Inés Muñoz', '3-B', '4', 'Quay Road', '30', 'Café Royal', '1'],
  ['0033', "Orla O'Dea", '5-A', '4', 'Quay Road', '30', 'Kiln Lane, East', '2'],
  ['0034', 'Max Tan', '1-A', '4', 'Quay Road', '30', 'Ferry', '10'],
  ['0035', 'Max Tan', '4-C', '15B', 'Moor Route', '2', 'Abbey', '1'],
  ['0036', 'Désirée Lefèvre', '2-A', '15B', 'Moor Route', '2', 'Abbey', '1'],
  ['0037', 'Sören Ångman', '2-A', '15B', 'Moor Route', '2', 'Forge', '2'],
];

/** What every form of `ROWS` must be read as. */
export const ROSTER = {
  buses: [
    { number: '4', routeName: 'Quay Road', capacity: 30 },
    { number: '15B', routeName: 'Moor Route', capacity: 2 },
  ],
  children: ROWS.map(([studentId, name, classSection, bus, , , stopName, stopOrder]) => {
    return { studentId, name, classSection, bus, stopName, stopOrder: Number(stopOrder) };
  }),
  problems: [],
  skipped: [],
};

export function delimited(rows: string[][], delimiter = ',', end = '\n') {
  const quote = (cell: string) =>
    cell.includes(delimiter) || /["\n]/.test(cell) ? `"${cell.replaceAll('"', '""')}"` : cell;
  return rows.map((cells) => cells.map(quote).join(delimiter) + end).join('');
}

const folder = mkdtempSync(join(tmpdir(), 'rosters-'));
afterAll(() => rmSync(folder, { recursive: true }));

export function saved(content: string | Uint8Array) {
  const path = join(folder, randomUUID());
  writeFileSync(path, content);
  return path;
}

/** A file as the import would understand it. New buses have 40 seats. */
export async function understand(content: string | Uint8Array, options?: ReadOptions) {
  const file = await readRosterFile(saved(content), options);
  const roster = checkRoster(file.rows, { ofNewBuses: 40 });
  return { ...file, ...roster, problems: [...file.problems, ...roster.problems] };
}

/** Each child as "Ana: 4 Gate, 15B Abbey": the ride to school, and the ride home if it differs. */
export function ridesOf({ children }: { children: ListedChild[] }) {
  return children.map(({ name, bus, stopName, pmBus, pmStopName }) => {
    const rides = [`${bus} ${stopName}`, `${pmBus} ${pmStopName}`].map(
      (ride) => ride.trim() || '-',
    );
    return `${name}: ${[...new Set(rides)].join(', ')}`;
  });
}

/** The rides in a file that has no faults. */
export async function ridesIn(content: string | Uint8Array, options?: ReadOptions) {
  const roster = await understand(content, options);
  expect(roster.problems).toEqual([]);
  return ridesOf(roster);
}
