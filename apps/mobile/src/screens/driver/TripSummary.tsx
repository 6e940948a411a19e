import { gaps } from '@school-transport/rules';
import type { Direction } from '@school-transport/types';
import { Notice } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { strings } from '../../strings';
import { NameList } from './NameList';
import { useBoard } from './use-board';

const words = strings.driver.end;

/** Who is not accounted for, as the board stands at this moment. */
export function TripSummary({ direction }: { direction: Direction }): ReactElement {
  const { stillOnBus, neverMarked } = useBoard(({ board, view }) =>
    gaps(direction, board.students, view.children),
  );
  if (stillOnBus.length + neverMarked.length === 0) {
    return <Notice tone="done" message={words.allMarked} />;
  }
  return (
    <>
      <NameList title={words.stillOnBus} tone="danger" students={stillOnBus} />
      <NameList title={words.neverMarked} tone="warning" students={neverMarked} />
    </>
  );
}
