import { createStore, useStore } from 'zustand';
import { newId } from '../services/ids';
import { inLull } from '../services/lull';
import { storage } from '../services/storage';
import { DRAWING_MS, TripQueue, type TripQueueState } from '../services/trip-queue';
import { alerts } from '../strings/alerts';

export const tripQueue = new TripQueue({
  storage,
  clocks: { wall: () => Date.now(), steady: () => performance.now() },
  newId,
  drawingMs: DRAWING_MS,
  lull: () => new Promise(inLull),
  unlisted: () => ({ name: alerts.unknownChild, stopName: alerts.unknownStop }),
});

export function useTripQueue<T>(select: (state: TripQueueState) => T): T {
  return useStore(tripQueue.state, select);
}

/** Hears of the queue's changes only once they have had time to be drawn. */
const echo = createStore(tripQueue.state.getState);
let echoing: ReturnType<typeof setTimeout> | undefined;

function repeat(): void {
  echoing = undefined;
  echo.setState(tripQueue.state.getState());
}

tripQueue.state.subscribe(() => {
  echoing ??= setTimeout(() => inLull(repeat), DRAWING_MS);
});

const trailing = { ...tripQueue.state, subscribe: echo.subscribe };

/** Reads the same state, but a change renders it after a tap's own frame, and not within it. */
export function useTripQueueAfterFrame<T>(select: (state: TripQueueState) => T): T {
  return useStore(trailing, select);
}
