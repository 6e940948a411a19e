import { hasCode, type ApiFailure, type ApiQuery } from '@school-transport/api-client';
import { MINUTE_MS } from '@school-transport/rules';
import type { IconName } from '@school-transport/ui';
import { strings } from '../../../strings/english';

/** The last call got no answer: the phone is offline, or the server is in trouble. */
export function isOutOfReach(query: ApiQuery<unknown>): boolean {
  return query.error?.kind === 'unreachable';
}

/** Live data is refreshed well within a minute, so anything older has come from the cache. */
export function isOld(query: ApiQuery<unknown>): boolean {
  return Date.now() - query.dataUpdatedAt > MINUTE_MS;
}

/** The last reply stays while the server is out of reach, but not once it has refused. */
export function shownData<Data>(query: ApiQuery<Data>): Data | undefined {
  return query.error && !isOutOfReach(query) ? undefined : query.data;
}

/** Why the server is out of reach, so that the user checks the Wi-Fi only when that can help. */
export function outageOf(failure: ApiFailure): { title: string; icon: IconName } {
  const words = strings.transporter.freshness;
  if (hasCode(failure, 'update_required')) return { title: words.tooOld, icon: 'error' };
  return failure.isServerTrouble
    ? { title: words.serverTrouble, icon: 'error' }
    : { title: words.offline, icon: 'offline' };
}
