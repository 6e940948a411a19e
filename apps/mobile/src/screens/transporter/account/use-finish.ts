import { useToast } from '@school-transport/ui';
import { useBack } from '../../../hooks/use-back';

/** Returns a function that says a change was made and leaves its form. */
export function useFinish(message: string): () => void {
  const toast = useToast();
  const back = useBack();
  return () => {
    toast(message);
    back.onPress();
  };
}
