import { useEffect, useMemo, useRef, useState } from 'react';
import { notifier } from '../../../services/notifier';
import { strings } from '../../../strings';
import { dutyAt, isMarking, type Step } from '../step';
import { useBoard } from '../use-board';
import { inOrder, type Seat } from './lines';
import { searchChildren } from './search';

export interface RowChoice {
  step: Step;
  search: string;
  remainingOnly: boolean;
  alphabetical: boolean;
}

interface SteadyRows {
  seats: Seat[];
  /** Some rows are out of order, because rows never move while children are being marked. */
  untidy: boolean;
}

/** The rows as they would be laid out afresh. */
function useWantedSeats({ step, search, remainingOnly, alphabetical }: RowChoice): Seat[] {
  const students = useBoard(({ board }) => board.students);
  // Ids only, and only those that a mark can move, so that an ordinary tap changes nothing here.
  const outOfTheWay = useBoard(({ view }) => {
    if (!isMarking(step) || (step === 'boarded' && !remainingOnly)) return [];
    return [...view.children].flatMap(([id, { status }]) => {
      const duty = dutyAt(step, status);
      return (remainingOnly ? duty !== 'due' : duty === 'elsewhere') ? [id] : [];
    });
  });
  return useMemo(() => {
    const searching = search.trim() !== '';
    const away = new Set(outOfTheWay);
    const seats = (searching ? searchChildren(students, search) : students)
      .map((student) => ({ student, aside: away.has(student.id) }))
      .filter(({ aside }) => !(aside && remainingOnly));
    return inOrder(seats, alphabetical && !searching);
  }, [students, outOfTheWay, search, remainingOnly, alphabetical]);
}

const idOf = ({ student }: Seat): string => student.id;

/**
 * The rows to show. While children are being marked, no row moves for as long as the component
 * lives: one that stops matching stays, and one that starts to match joins at the end.
 */
export function useSteadyRows(choice: RowChoice): SteadyRows {
  const marking = isMarking(choice.step);
  const wanted = useWantedSeats(choice);
  const [placed, setPlaced] = useState(wanted);
  const placedIds = new Set(placed.map(idOf));
  const joining = wanted.filter((seat) => !placedIds.has(idOf(seat)));
  if (joining.length > 0) setPlaced([...placed, ...joining]);

  const students = useBoard(({ board }) => board.students);
  const steady = useMemo(() => {
    const latest = new Map(students.map((student) => [student.id, student]));
    return placed.map((seat) => ({ ...seat, student: latest.get(idOf(seat)) ?? seat.student }));
  }, [students, placed]);

  const asideNow = new Map(wanted.map((seat) => [idOf(seat), seat.aside]));
  const boardedLate = steady.filter((seat) => seat.aside && asideNow.get(idOf(seat)) === false);
  const [firstCount] = useState(placed.length);
  useNoticeOf(marking ? [...steady.slice(firstCount), ...boardedLate] : []);

  if (!marking) return { seats: wanted, untidy: false };
  return { seats: steady, untidy: steady.map(idOf).join() !== wanted.map(idOf).join() };
}

/** Tells the driver, once each, of children who are at the end of the list and not at their stop. */
function useNoticeOf(atTheEnd: readonly Seat[]): void {
  const told = useRef(new Set<string>());
  useEffect(() => {
    const news = atTheEnd.filter((seat) => !told.current.has(idOf(seat)));
    news.forEach((seat) => told.current.add(idOf(seat)));
    const title = news.map(({ student }) => student.name).join(', ');
    if (title) notifier.raise({ title, body: strings.driver.list.addedAtEnd });
  });
}
