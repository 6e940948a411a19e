import { nameSearch } from '@school-transport/rules';
import type { Student } from '@school-transport/types';
import { useEffect, useMemo, useRef, useState } from 'react';
import type { ChildState } from '../../../services/trip-queue';
import { notifier } from '../../../services/notifier';
import { strings } from '../../../strings';
import { isMarking, type Stage } from '../stage';
import { useBoard } from '../use-board';

export interface RowChoice {
  stage: Stage;
  search: string;
  remainingOnly: boolean;
}

function needsTap(child: ChildState | undefined, stage: Stage): boolean {
  if (stage === 'boarded') return !child?.boardedAt;
  return Boolean(child?.boardedAt) && !child?.droppedAt;
}

interface SteadyRows {
  rows: Student[];
  /** Some rows are shown only because taking them away would move the others. */
  lingering: boolean;
}

/**
 * The rows to show. While children are being marked, no row moves for as long as the component
 * lives: one that stops matching stays, and one that starts to match joins at the end.
 */
export function useSteadyRows({ stage, search, remainingOnly }: RowChoice): SteadyRows {
  const students = useBoard(({ board }) => board.students);
  const matching = useMemo(() => {
    const matches = nameSearch(search);
    return search.trim() ? students.filter(({ name }) => matches(name)) : students;
  }, [students, search]);
  const wantedIds = useBoard(({ view }) =>
    matching
      .filter(({ id }) => !remainingOnly || needsTap(view.children.get(id), stage))
      .map(({ id }) => id),
  );

  const [order, setOrder] = useState(wantedIds);
  const joining = wantedIds.filter((id) => !order.includes(id));
  if (joining.length > 0) setOrder([...order, ...joining]);

  const rows = useMemo(() => {
    if (!isMarking(stage)) return matching;
    const byId = new Map(students.map((student) => [student.id, student]));
    return order.flatMap((id) => byId.get(id) ?? []);
  }, [stage, matching, students, order]);
  useNewcomerNotice(isMarking(stage) ? rows : []);
  return { rows, lingering: rows.length > wantedIds.length };
}

function useNewcomerNotice(rows: readonly Student[]): void {
  const known = useRef(rows.length);
  useEffect(() => {
    const title = rows
      .slice(known.current)
      .map(({ name }) => name)
      .join(', ');
    known.current = rows.length;
    if (title) notifier.raise({ title, body: strings.driver.list.addedAtEnd });
  }, [rows]);
}
