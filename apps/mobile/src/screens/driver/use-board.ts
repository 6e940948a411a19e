import type { Board } from '@school-transport/types';
import { replaceEqualDeep } from '@tanstack/react-query';
import { useRef } from 'react';
import type { BoardView, RegisterState } from '../../services/register';
import { useRegister } from '../../store/register.store';

export interface OpenRegister extends RegisterState {
  board: Board;
  view: BoardView;
}

export function isOpen(state: RegisterState): state is OpenRegister {
  return state.board !== null && state.view !== null;
}

/**
 * Selects plain data from the open register, and renders again only when its content changes: every
 * snapshot is made of new objects. Once the roster is wiped it keeps its last answer, for the moment
 * until the screen goes.
 */
export function useBoard<T>(select: (state: OpenRegister) => T): T {
  const last = useRef<{ selected?: T; kept?: T }>({});
  return useRegister((state) => {
    const selected = isOpen(state) ? select(state) : last.current.selected;
    // A part of the snapshot, such as the roster, is compared once and not again at every tap.
    if (selected !== last.current.selected) {
      last.current = { selected, kept: replaceEqualDeep(last.current.kept, selected) };
    }
    return last.current.kept as T;
  });
}
