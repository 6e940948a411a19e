/** Scroll events further apart than this are not one movement. */
const STILL_AFTER_MS = 120;
/** A finger that has not begun to scroll by now has come down to hold. */
const RESTING_MS = 150;
/** The hardest fling has run out by now. */
const FLING_MS = 3000;

/** Knows whether the list is moving from a finger's push, rather than standing still. */
export class ListMotion {
  private pushedAt = -Infinity;
  private movedAt = -Infinity;
  private pinning?: ReturnType<typeof setTimeout>;
  private pinned = false;

  constructor(private readonly allowScrolling: (allowed: boolean) => void) {}

  /** Once the finger has rested, its drift no longer scrolls the list, until `unpin`. */
  pinSoon(): void {
    this.unpin();
    if (this.moving) return;
    this.pinning = setTimeout(() => {
      this.pinned = true;
      this.allowScrolling(false);
    }, RESTING_MS);
  }

  readonly unpin = (): void => {
    clearTimeout(this.pinning);
    if (this.pinned) this.allowScrolling(true);
    this.pinned = false;
  };

  readonly pushed = (): void => {
    this.pushedAt = performance.now();
  };

  readonly scrolled = (): void => {
    const now = performance.now();
    if (now - Math.max(this.pushedAt, this.movedAt) < STILL_AFTER_MS) this.movedAt = now;
  };

  get moving(): boolean {
    return performance.now() - this.movedAt < STILL_AFTER_MS;
  }

  /** The list is surely still, even if a busy app has yet to hear of its last movements. */
  get settled(): boolean {
    return performance.now() - this.pushedAt > FLING_MS;
  }
}

/** Lets one touch do at most one thing, and nothing if it came down to stop the list. */
export class TouchGuard {
  private spent = false;

  constructor(private readonly list: ListMotion) {}

  readonly begin = (): void => {
    this.spent = this.list.moving;
  };

  get isSpent(): boolean {
    return this.spent;
  }

  hold(act: () => void): void {
    if (!this.spent && !this.list.moving) act();
    this.spent = true;
  }

  release(act: () => void): void {
    if (!this.spent) act();
    this.spent = false;
  }
}
