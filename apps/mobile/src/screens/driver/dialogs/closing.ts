import { cancelTrip } from '@school-transport/rules';
import { failureMessage } from '../../../services/failure-message';
import { UnsentActionsError } from '../../../services/trip-queue';
import { strings } from '../../../strings';
import type { OpenBoard } from '../use-board';

export function canCancelTrip({ board: { trip, serverTime }, view }: OpenBoard): boolean {
  return trip !== null && 'trip' in cancelTrip(trip, view.records, Date.parse(serverTime));
}

export function countUnsent({ view }: OpenBoard): number {
  return view.waiting + view.notSaved;
}

/** Why a trip could not be ended or cancelled. */
export function closingFailure(error: unknown): string {
  return error instanceof UnsentActionsError ? strings.driver.cancel.unsent : failureMessage(error);
}
