import type { RosterField } from '@school-transport/types';
import { FILE_FIELDS, fieldNamedBy, headingKey, type ColumnMap, type FileField } from './headings';
import type { TableRow } from './table';

/** For each field, the places in a row of the cells that make it up. */
export type Columns = Record<RosterField, number[]>;

const REQUIRED = ['student_id', 'name', 'bus', 'capacity', 'stop'] as const;
const NAME_PARTS = ['first_name', 'middle_name', 'last_name'] as const;

type Candidates = Record<FileField, number[]>;

function candidatesIn(headings: readonly string[], map: ColumnMap): Candidates {
  const chosen = new Set([...map.values()].map(headingKey));
  const placesOf = (field: FileField): number[] => {
    const wanted = map.get(field);
    const fits = (heading: string): boolean =>
      wanted === undefined
        ? !chosen.has(headingKey(heading)) && fieldNamedBy(heading) === field
        : wanted !== '' && headingKey(heading) === headingKey(wanted);
    return headings.flatMap((heading, place) => (heading && fits(heading) ? [place] : []));
  };
  const found = Object.fromEntries(FILE_FIELDS.map((field) => [field, placesOf(field)]));
  // Choosing the whole name, or any of its parts, settles which of the two is meant.
  if (map.get('name')) for (const part of NAME_PARTS) found[part] = [];
  else if (NAME_PARTS.some((part) => map.get(part))) found.name = [];
  return found as Candidates;
}

function columnsOf(found: Candidates): Columns {
  const { first_name, middle_name, last_name, section, ...whole } = found;
  const isSplit = first_name.length > 0 && last_name.length > 0;
  return {
    ...whole,
    name: isSplit ? [...first_name, ...middle_name, ...last_name] : whole.name,
    class: [...whole.class, ...section],
  };
}

function faultsIn(found: Candidates, headings: readonly string[], map: ColumnMap): string[] {
  const named = (places: number[]): string =>
    places.map((place) => `"${headings[place]}" (column ${place + 1})`).join(' and ');
  const faults = FILE_FIELDS.flatMap((field) => {
    const places = found[field];
    if (places.length === 0 && map.get(field)) return `No column is headed "${map.get(field)}".`;
    if (places.length < 2) return [];
    return `${named(places)} could each be ${field}. Rename one, or choose with --map ${field}=HEADER.`;
  });
  const parts = [...found.first_name, ...found.last_name];
  if (found.name.length > 0 && parts.length > 0) {
    faults.push(
      `The name could be ${named(found.name)}, or be made with ${named(parts)}. Choose with --map name=HEADER or --map first_name=HEADER.`,
    );
  }
  const columns = columnsOf(found);
  const missing = REQUIRED.filter((field) => columns[field].length === 0 && !map.get(field));
  return [
    ...faults,
    ...missing.map((field) => `No column for ${field}. Add one, or use --map ${field}=HEADER.`),
  ];
}

/** Which column holds what. Anything uncertain is an error, never a guess. */
export function resolveColumns({ line, cells }: TableRow, map: ColumnMap): Columns {
  const found = candidatesIn(cells, map);
  const faults = faultsIn(found, cells, map);
  if (faults.length === 0) return columnsOf(found);
  const header = `The header on line ${line} has: ${cells.filter(Boolean).join(', ')}.`;
  throw new Error([header, ...faults].join('\n  '));
}
