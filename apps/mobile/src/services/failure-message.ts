import { ApiFailure } from '@school-transport/api-client';
import { strings } from '../strings';

/** What to tell the user about a call that failed: the server's own words, if it answered. */
export function failureMessage(error: unknown): string {
  if (!(error instanceof ApiFailure)) return strings.common.unexpected;
  if (error.code) return error.message;
  return error.isServerTrouble ? strings.common.serverDown : strings.common.noConnection;
}
