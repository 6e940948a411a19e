import { useRef, useState, type RefObject } from 'react';
import type { Stage } from '../stage';

/** How far down the whole list the driver had scrolled, and at which stage. */
export interface Place {
  stage: Stage;
  offset: number;
}

interface KeptPlace {
  /** The list is coming back to a place, so it must draw its rows at once to have that place. */
  returning: boolean;
  remember(offset: number): void;
  /** For when the rows have been laid out. It scrolls only the first time. */
  restore(): void;
}

/** Brings the driver back to their stop after a search or a filter. A new stage starts at the top. */
export function useKeptPlace(
  place: RefObject<Place> | undefined,
  stage: Stage,
  scrollTo: (offset: number) => void,
): KeptPlace {
  const [start] = useState(() => (place?.current.stage === stage ? place.current.offset : 0));
  const restored = useRef(false);
  return {
    returning: start > 0,
    remember(offset) {
      if (place) place.current = { stage, offset };
    },
    restore() {
      if (start > 0 && !restored.current) scrollTo(start);
      restored.current = true;
    },
  };
}
