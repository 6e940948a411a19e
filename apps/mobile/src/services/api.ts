import { createApi } from '@school-transport/api-client';
import { changeSession, endSession, useSession } from '../store/session.state';
import { serverAddress } from './server-address';

export const api = createApi({
  // A build with no server shows only a notice, and makes no call.
  baseUrl: serverAddress ?? '',
  credentials: {
    read: () => useSession.getState().tokens,
    save: (tokens) => changeSession({ tokens }),
    onSessionEnded: () => endSession('expired'),
  },
});
