import type { ApiQuery } from '@school-transport/api-client';
import type { Offer } from '@school-transport/ui';
import { useState } from 'react';
import { strings } from '../../../strings/english';

/** A refresh that the user asked for. Only this one shows a spinner; live ones are silent. */
export function useRefresh(...queries: ApiQuery<unknown>[]): Required<Offer> {
  const [busy, setBusy] = useState(false);
  return {
    label: strings.transporter.freshness.refresh,
    icon: 'refresh',
    busy,
    onPress: () => {
      setBusy(true);
      void Promise.all(queries.map((query) => query.refetch())).finally(() => setBusy(false));
    },
  };
}
