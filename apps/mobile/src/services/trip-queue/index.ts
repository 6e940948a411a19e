export type { BoardView, ChildState } from './board-view';
export type { TripQueueState } from './journal';
export type { Entry } from './queue';
export { TripQueue, UnsentActionsError } from './trip-queue';
export type { TapResult } from './taps';
