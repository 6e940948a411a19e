import { createApi } from '@school-transport/api-client';
import { changeSession, endSession, useSession } from '../store/session.state';
import { serverAddress } from './server-address';
import { checkForUpdate } from './web-app';

export const api = createApi({
  // A build with no server shows only a notice, and makes no call.
  baseUrl: serverAddress ?? '',
  onTooOld: checkForUpdate,
  credentials: {
    read: () => useSession.getState().tokens,
    save: (tokens) => changeSession({ tokens }),
    onSessionEnded: () => endSession('expired'),
  },
});
