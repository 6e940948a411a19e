import { hasBoarded } from '@school-transport/rules';
import type { ChildStatus, Ride } from '@school-transport/types';
import type { Calendar } from '../shared/calendar';

/** A ride of today that is not over, and has nothing recorded to correct. */
export function isToExplain({ status, tripState, date }: Ride, { today }: Calendar): boolean {
  return status === 'not_marked' && tripState !== 'completed' && date === today;
}

export function reasonsFirst(choices: ChildStatus[]): ChildStatus[] {
  return [...choices.filter((choice) => !hasBoarded(choice)), ...choices.filter(hasBoarded)];
}
