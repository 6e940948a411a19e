import type { ApiFailure } from '@school-transport/api-client';
import type { IconName } from '@school-transport/ui';
import { strings } from '../../../strings';

const words = strings.transporter.freshness;

// A server in trouble is not the user's connection, and checking the Wi-Fi would not help.

export function outageTitle(failure: ApiFailure): string {
  return failure.isServerTrouble ? words.serverTrouble : words.offline;
}

export function outageIcon(failure: ApiFailure): IconName {
  return failure.isServerTrouble ? 'error' : 'offline';
}
