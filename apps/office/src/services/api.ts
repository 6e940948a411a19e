import { ApiFailure, createApi, createQueryClient } from '@school-transport/api-client';
import { closeDialog } from '../store/dialog.store';
import { useSession } from '../store/session.store';
import { common } from '../strings/common';
import { discardPrintout } from './files';

export const queryClient = createQueryClient();

function forgetSession(): void {
  useSession.setState({ tokens: null });
  closeDialog();
  discardPrintout();
  queryClient.clear();
}

export const api = createApi({
  baseUrl: location.origin,
  credentials: {
    read: () => useSession.getState().tokens,
    save: (tokens) => void useSession.setState({ tokens }),
    onSessionEnded: forgetSession,
  },
});

/** The page is cleared at once, whether or not the server can be told. */
export function signOut(): void {
  const { tokens } = useSession.getState();
  forgetSession();
  if (tokens) api.auth.signOut(tokens.refreshToken).catch(() => undefined);
}

/** The server's own words, if it answered. */
export function messageOf(error: unknown): string {
  if (error instanceof ApiFailure) return error.code ? error.message : common.unreachable;
  return error instanceof Error ? error.message : common.unexpected;
}
