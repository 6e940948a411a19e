import { useToast } from '@school-transport/ui';
import { useEffect, useEffectEvent, useRef } from 'react';

/**
 * Returns a function that says a change was made and leaves its form, once. The same happens when
 * the change is `seen` in the account, which is how one whose reply was lost comes to light.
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
