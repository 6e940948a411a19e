import { otherPhonesOn } from '@school-transport/rules';
import { tripQueue } from '../../store/trip-queue.store';
import { strings } from '../../strings';
import type { Status } from './alerts/alerts';
import type { OpenBoard } from './use-board';

const words = strings.driver.otherPhone;

/** A warning if another phone may hold taps. While it shows, nobody is "accounted for". */
export function otherPhoneWarning({ board }: OpenBoard): Status | undefined {
  if (!board.trip) return undefined;
  const { heldTaps, isSilent } = otherPhonesOn(board.trip, board.otherPhones, tripQueue.now());
  const look = { tone: 'warning', icon: 'offline' } as const;
  if (heldTaps > 0) return { ...look, title: words.holding(heldTaps), detail: words.holdingHelp };
  return isSilent ? { ...look, title: words.silent, detail: words.silentHelp } : undefined;
}
