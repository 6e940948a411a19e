import { useToast } from '@school-transport/ui';
import { useEffect, useEffectEvent, useRef } from 'react';

/**
 * Returns a function that shows `message` and leaves the form, once. It is also called when the
 * change is `seen` in the account, which covers a lost reply.
 */
export function useFinish(message: string, leave: () => void, seen: boolean): () => void {
  const toast = useToast();
  const finished = useRef(false);

  function finish(): void {
    if (finished.current) return;
    finished.current = true;
    toast(message);
    leave();
  }

  const onSeen = useEffectEvent(finish);
  useEffect(() => {
    if (seen) onSeen();
  }, [seen]);
  return finish;
}
