import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useState, type RefObject } from 'react';
import type { Line } from './lines';

/** The line at the top of the whole list, how much of it was scrolled past, and in which layout. */
export interface KeptPlace {
  layout: string;
  key: string;
  past: number;
}

type Opening = Pick<FlashListProps<Line>, 'initialScrollIndex' | 'initialScrollIndexParams'>;

/** Brings the driver back to their stop after a search or a filter. A new layout starts at the top. */
export function useKeptPlace(
  place: RefObject<KeptPlace | null> | undefined,
  layout: string,
  list: RefObject<FlashListRef<Line> | null>,
  lines: readonly Line[],
): { opening: Opening; remember(): void } {
  const [opening] = useState((): Opening => {
    const kept = place?.current;
    const index = lines.findIndex(({ key }) => key === kept?.key);
    if (kept?.layout !== layout || index < 0) return {};
    return { initialScrollIndex: index, initialScrollIndexParams: { viewOffset: kept.past } };
  });
  return {
    opening,
    remember() {
      if (!place || !list.current) return;
      const index = list.current.getFirstVisibleIndex();
      const key = lines[index]?.key;
      const top = list.current.getLayout(index)?.y ?? 0;
      if (key)
        place.current = { layout, key, past: list.current.getAbsoluteLastScrollOffset() - top };
    },
  };
}
