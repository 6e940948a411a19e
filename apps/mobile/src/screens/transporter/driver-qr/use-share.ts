import { ApiFailure, type ApiQuery } from '@school-transport/api-client';
import type { DriverCode } from '@school-transport/types';
import { useMutation } from '@tanstack/react-query';
import { useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import { shareImage } from '../../../services/share-image';
import { strings } from '../../../strings/english';

const words = strings.transporter.driverQr;

interface Sharing {
  /** For the view whose picture is shared. */
  card: RefObject<View | null>;
  share: () => void;
  busy: boolean;
  /** Why the last try shared nothing. */
  setback: string | undefined;
}

/** Shares the code on show, once the server has confirmed that it still opens the bus. */
export function useShare(query: ApiQuery<DriverCode | null>, title: string): Sharing {
  const card = useRef<View>(null);
  const { mutate, isPending, error, data } = useMutation({
    mutationFn: async (shown: DriverCode | null | undefined) => {
      const { data: active } = await query.refetch({ throwOnError: true });
      if (!active || active.qr !== shown?.qr) return words.replaced;
      await shareImage(card, title);
      return undefined;
    },
  });
  const failure = error instanceof ApiFailure ? words.notConfirmed : words.shareFailed;
  return {
    card,
    share: () => mutate(query.data),
    busy: isPending,
    setback: error ? failure : data,
  };
}
