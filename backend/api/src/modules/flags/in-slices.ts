import type { Steps } from '@school-transport/rules';
import { setImmediate as nextTurn } from 'node:timers/promises';

/** A mark needs about ten turns of the event loop, and may wait this long at each. */
const SLICE_MS = 4;

/** Does the work a slice at a time, so that marks are answered in between. */
export async function inSlices<Result>(steps: Steps<Result>): Promise<Result> {
  for (;;) {
    const until = performance.now() + SLICE_MS;
    while (performance.now() < until) {
      const step = steps.next();
      if (step.done) return step.value;
    }
    await nextTurn();
  }
}
