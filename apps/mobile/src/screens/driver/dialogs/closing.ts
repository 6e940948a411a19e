import type { OpenBoard } from '../use-board';

export { failureMessage as closingFailure } from '../../../services/failure-message';

export function canCancelTrip({ view }: OpenBoard): boolean {
  return view.canCancel;
}

export function countUnsent({ view }: OpenBoard): number {
  return view.waiting + view.notSaved;
}
