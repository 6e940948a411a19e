import type { RosterRow } from '@school-transport/types';

export interface BusPlan {
  number: string;
  /** How many children, or their names. */
  students: number | string[];
  capacity?: number;
  route?: string;
  /** The children are spread over this many stops, in order. */
  stops?: number;
  /** Notes for the driver, by the child's name. */
  notes?: Record<string, string>;
  /** Further columns, by the child's name. */
  columns?: Record<string, Partial<RosterRow>>;
}

// No name is part of another, so a search by text finds one child.
const FIRST_NAMES =
  'Amara Bilal Chloe Diego Esme Farid Greta Hiro Imani Jonas Kavya Liam Mei Noor Oscar Priya Quinn Rosa Sami Tara';
const LAST_NAMES =
  'Abbott Banda Costa Dubois Eze Fischer Gupta Haddad Ito Jensen Khan Lopez Moreau Novak Okafor Patel Quist Rossi Silva Tanaka';
const STOPS = ['Oak Lane', 'Mill Road', 'Church Street', 'Station Square', 'Park Gate'];

/** Names differ between neighbouring buses, until all 400 have been used. */
function madeUpNames(skip: number, count: number): string[] {
  const [first, last] = [FIRST_NAMES.split(' '), LAST_NAMES.split(' ')];
  return Array.from({ length: count }, (_, index) => {
    const turn = skip + index;
    const surname = last[(turn + Math.floor(turn / first.length)) % last.length];
    return `${first[turn % first.length]} ${surname}`;
  }).sort();
}

export function rosterRows(buses: BusPlan[]): RosterRow[] {
  const rows: RosterRow[] = [];
  for (const {
    number,
    students,
    capacity = 40,
    route,
    notes,
    columns,
    stops = STOPS.length,
  } of buses) {
    const names = typeof students === 'number' ? madeUpNames(rows.length, students) : students;
    for (const [index, name] of names.entries()) {
      const stop = Math.floor((index * stops) / names.length);
      rows.push({
        student_id: `S${rows.length + 1}`,
        name,
        class: `${1 + (index % 6)}A`,
        bus: number,
        route: route ?? `Route ${number}`,
        capacity,
        stop: STOPS[stop] ?? `Stop ${stop + 1}`,
        stop_order: stop + 1,
        driver_note: notes?.[name],
        ...columns?.[name],
      });
    }
  }
  return rows;
}
