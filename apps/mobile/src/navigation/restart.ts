import { createNavigationContainerRef } from '@react-navigation/native';
import type { RouteParams } from '../routes';
import { useFeedbackDraft } from '../store/feedback-draft.store';
import { tripQueue } from '../store/trip-queue.store';

export const navigationRef = createNavigationContainerRef<RouteParams>();

/** The screens that a relaunch comes back to. */
const RESUMED: (keyof RouteParams)[] = [
  'Welcome',
  'SchoolPicker',
  'SignIn',
  'BusScanner',
  'BusList',
  'TripBoard',
];

export function canRestart(): boolean {
  if (tripQueue.state.getState().board?.trip?.state === 'in_progress') return false;
  if (useFeedbackDraft.getState().draft) return false;
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
  return !route || RESUMED.includes(route.name);
}
