export type { BoardView, ChildState, ShownBoard } from './board-view';
export type { Entry } from './entry';
export type { TripQueueState } from './journal';
export { hasFailed, type TapResult, type TripResult } from './taps';
export { DRAWING_MS, TripQueue } from './trip-queue';
