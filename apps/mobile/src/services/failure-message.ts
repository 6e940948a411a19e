import { ApiFailure } from '@school-transport/api-client';
import { isTransporter, useSession } from '../store/session.state';
import { strings } from '../strings';

/** What to tell the user about a call that failed. The server's own words are in English. */
export function failureMessage(error: unknown): string {
  if (!(error instanceof ApiFailure)) return strings.common.unexpected;
  if (error.code)
    return isTransporter(useSession.getState()) ? error.message : strings.refusal(error.code);
  return error.isServerTrouble ? strings.common.serverDown : strings.common.noConnection;
}
