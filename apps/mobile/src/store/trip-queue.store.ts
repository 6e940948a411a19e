import AsyncStorage from '@react-native-async-storage/async-storage';
import { useStore } from 'zustand';
import { newId } from '../services/ids';
import { TripQueue, type TripQueueState } from '../services/trip-queue';

export const tripQueue = new TripQueue({
  storage: AsyncStorage,
  clocks: { wall: () => Date.now(), steady: () => performance.now() },
  newId,
});

export function useTripQueue<T>(select: (state: TripQueueState) => T): T {
  return useStore(tripQueue.state, select);
}
