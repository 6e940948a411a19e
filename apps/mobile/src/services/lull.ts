/** A finger that is down for longer than this is not tapping. */
const TAP_MS = 300;
/** From the lift, a slow phone has stored and shown a tap by now. */
const SHOWING_MS = 100;
/** Touches that leave no gap, as on a wet screen, must not keep taps from being sent. */
const LONGEST_WAIT_MS = 1000;

const waiting = new Set<() => void>();
let touching: ReturnType<typeof setTimeout> | undefined;

function holdBack(ms: number): void {
  clearTimeout(touching);
  touching = setTimeout(() => {
    touching = undefined;
    waiting.forEach((release) => release());
  }, ms);
}

export function fingerDown(): void {
  holdBack(TAP_MS);
}

export function fingerUp(): void {
  holdBack(SHOWING_MS);
}

/** Does the work now or, if a tap is being made, once that has been shown. */
export function inLull(work: () => void): void {
  if (touching === undefined) return work();
  const deadline = setTimeout(release, LONGEST_WAIT_MS);
  waiting.add(release);

  function release(): void {
    clearTimeout(deadline);
    waiting.delete(release);
    work();
  }
}
