import { useDayChange, type TodayApi } from '@school-transport/api-client';
import { useState } from 'react';
import { newId } from '../../../services/ids';

export type SendChange = (today: TodayApi, id: string) => Promise<void>;

interface Change {
  make: () => Promise<void>;
  busy: boolean;
}

/** A change with nothing to fill in. It keeps its id until it is made, so trying again is safe. */
export function useChange(send: SendChange): Change {
  const [id, setId] = useState(newId);
  const { mutateAsync, isPending } = useDayChange(send);
  return { make: () => mutateAsync(id).then(() => setId(newId())), busy: isPending };
}
