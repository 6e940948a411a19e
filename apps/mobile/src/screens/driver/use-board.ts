import { replaceEqualDeep } from '@tanstack/react-query';
import { useRef } from 'react';
import type { BoardView, ShownBoard, TripQueueState } from '../../services/trip-queue';
import { useTripQueue, useTripQueueAfterFrame } from '../../store/trip-queue.store';

export interface OpenBoard extends TripQueueState {
  board: ShownBoard;
  view: BoardView;
}

export function isOpen(state: TripQueueState): state is OpenBoard {
  return state.board !== null && state.view !== null;
}

/**
 * Wraps a selector so that its result keeps its identity until its content changes, although every
 * snapshot is made of new objects. After Exit it returns its last result until the screen unmounts.
 */
function useSteady<T>(select: (state: OpenBoard) => T): (state: TripQueueState) => T {
  const last = useRef<{ selected?: T; kept?: T }>({});
  return (state) => {
    const selected = isOpen(state) ? select(state) : last.current.selected;
    // A part of the snapshot, such as the roster, is compared once and not again at every tap.
    if (selected !== last.current.selected) {
      last.current = { selected, kept: replaceEqualDeep(last.current.kept, selected) };
    }
    return last.current.kept as T;
  };
}

export function useBoard<T>(select: (state: OpenBoard) => T): T {
  return useTripQueue(useSteady(select));
}

/** Like `useBoard`, but renders after the tap's frame, so it delays neither row nor counter. */
export function useBoardAfterFrame<T>(select: (state: OpenBoard) => T): T {
  return useTripQueueAfterFrame(useSteady(select));
}
