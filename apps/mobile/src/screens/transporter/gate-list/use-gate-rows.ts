import type { GateChild } from '@school-transport/types';
import { useState } from 'react';

export interface GateRowData extends GateChild {
  /** The child has boarded, or a driver has explained them, since the row was first shown. */
  isGone?: boolean;
}

function merged(rows: GateRowData[], children: GateChild[]): GateRowData[] {
  const due = new Map(children.map((child) => [child.id, child]));
  const shown = new Set(rows.map(({ id }) => id));
  return [
    ...rows.map((row) => due.get(row.id) ?? { ...row, isGone: true }),
    ...children.filter(({ id }) => !shown.has(id)),
  ];
}

/**
 * A row that moved under a finger would have the wrong child collected. So rows keep their places
 * until `view` changes, which only the user does.
 */
export function useGateRows(children: GateChild[] | undefined, view: string): GateRowData[] {
  const [last, setLast] = useState({ children, view, rows: (children ?? []) as GateRowData[] });
  if (last.children === children && last.view === view) return last.rows;
  const rows = children ? merged(last.view === view ? last.rows : [], children) : [];
  setLast({ children, view, rows });
  return rows;
}
