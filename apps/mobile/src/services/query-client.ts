import { createQueryClient } from '@school-transport/api-client';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSession } from '../store/session.state';
import { watchConnection } from './connectivity';
import { watchForeground } from './foreground';

focusManager.setEventListener(watchForeground);
onlineManager.setEventListener(watchConnection);

export const queryClient = createQueryClient();

useSession.subscribe((session, before) => {
  if (before.tokens && !session.tokens) queryClient.clear();
});
