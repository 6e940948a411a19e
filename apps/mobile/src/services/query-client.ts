import { focusManager, QueryClient } from '@tanstack/react-query';
import { watchForeground } from './foreground';

focusManager.setEventListener(watchForeground);

/** Requests are always tried: the phone's own word that it is offline is only a hint. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
});
