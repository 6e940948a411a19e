import { REQUEST_TIMEOUT_MS } from '@school-transport/api-client';
import { MAX_BATCH_ACTIONS } from '@school-transport/types';

/** A request that took longer could not have been twice the size. */
const SLOW_MS = REQUEST_TIMEOUT_MS / 3;

/** How many taps go in one request: fewer after one that was too slow, more after a quick one. */
export class BatchSize {
  most = MAX_BATCH_ACTIONS;

  /** A request that fails at once says nothing of the link's speed. */
  learn(size: number, tookMs: number, wasAnswered: boolean): void {
    if (tookMs >= SLOW_MS) this.most = wasAnswered ? size : Math.ceil(size / 4);
    else if (wasAnswered) this.most = Math.min(Math.max(this.most, size * 2), MAX_BATCH_ACTIONS);
  }
}
