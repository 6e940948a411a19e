import { hasCode, type ApiFailure } from '@school-transport/api-client';
import type { IconName } from '@school-transport/ui';
import { strings } from '../../../strings/english';

const words = strings.transporter.freshness;

/** Why the server is out of reach. Checking the Wi-Fi helps with only one of the reasons. */
export function outageOf(failure: ApiFailure): { title: string; icon: IconName } {
  if (hasCode(failure, 'update_required')) return { title: words.tooOld, icon: 'error' };
  return failure.isServerTrouble
    ? { title: words.serverTrouble, icon: 'error' }
    : { title: words.offline, icon: 'offline' };
}
