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

/** A copy of the queue's state that is updated once a tap has had time to be drawn. */
const delayed = createStore(tripQueue.state.getState);
let timer: ReturnType<typeof setTimeout> | undefined;

function catchUp(): void {
  timer = undefined;
  delayed.setState(tripQueue.state.getState());
}

tripQueue.state.subscribe(() => {
  timer ??= setTimeout(() => inLull(catchUp), DRAWING_MS);
});

const trailing = { ...tripQueue.state, subscribe: delayed.subscribe };

/** Reads the same state, but a change renders it after a tap's own frame, and not within it. */
export function useTripQueueAfterFrame<T>(select: (state: TripQueueState) => T): T {
  return useStore(trailing, select);
}
