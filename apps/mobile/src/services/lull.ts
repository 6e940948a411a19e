/** A finger that is down for longer than this is not tapping. */
const TAP_MS = 300;
/** From the lift, a slow phone has stored and shown a tap by now. */
const SHOWING_MS = 100;

let waiting: (() => void)[] | undefined;
let timer: ReturnType<typeof setTimeout> | undefined;

function holdBack(ms: number): void {
  waiting ??= [];
  clearTimeout(timer);
  timer = setTimeout(() => {
    const due = waiting;
    waiting = undefined;
    due?.forEach((work) => work());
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
  if (waiting) waiting.push(work);
  else work();
}
