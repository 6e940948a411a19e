import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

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

export function delimited(rows: string[][], delimiter = ',', end = '\n') {
  const quote = (cell: string) =>
    cell.includes(delimiter) || /["\n]/.test(cell) ? `"${cell.replaceAll('"', '""')}"` : cell;
  return rows.map((cells) => cells.map(quote).join(delimiter) + end).join('');
}

/** A file in a folder of its own, which is deleted when the test ends. */
export function saved(content: string | Uint8Array) {
  const folder = mkdtempSync(join(tmpdir(), 'roster-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const path = join(folder, randomUUID());
  writeFileSync(path, content);
  return path;
}
