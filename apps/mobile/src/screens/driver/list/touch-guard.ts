import type { NativeTouchEvent } from 'react-native';

type Finger = Pick<NativeTouchEvent, 'identifier' | 'pageX' | 'pageY'>;

/** How far a finger may wander during a tap or a hold on a moving bus. */
export const DRIFT = 32;
/** Scroll events further apart than this are not one movement. */
const STILL_AFTER_MS = 120;
/** A finger that has not begun to scroll by now has come down to hold. */
const RESTING_MS = 150;
/** The hardest fling has run out by now. */
const FLING_MS = 3000;

/** Knows whether the list is moving from a finger's push, rather than standing still. */
export class ListMotion {
  pushedAt = -Infinity;
  /** When the list last began to follow a finger. A browser does not say. */
  grabbedAt = -Infinity;
  private movedAt = -Infinity;

  readonly pushed = (): void => {
    this.pushedAt = performance.now();
  };

  readonly grabbed = (): void => {
    this.pushed();
    this.grabbedAt = this.pushedAt;
  };

  readonly scrolled = (): void => {
    const now = performance.now();
    if (now - Math.max(this.pushedAt, this.movedAt) < STILL_AFTER_MS) this.movedAt = now;
  };

  get moving(): boolean {
    return performance.now() - this.movedAt < STILL_AFTER_MS;
  }
}

/** Lets one touch do at most one thing, and nothing if it came down to stop the list. */
export class TouchGuard {
  private spent = false;
  private downAt = -Infinity;
  private origin?: Finger;

  constructor(private readonly list: ListMotion) {}

  readonly begin = (): void => {
    this.spent = this.list.moving;
    this.downAt = performance.now();
    this.origin = undefined;
  };

  /** A phone takes any lift within the row for a tap, even that of a hold which wandered too far. */
  follow({ identifier, pageX, pageY }: Finger): void {
    const origin = (this.origin ??= { identifier, pageX, pageY });
    const distance = Math.hypot(pageX - origin.pageX, pageY - origin.pageY);
    if (identifier === origin.identifier && distance > DRIFT) this.spent = true;
  }

  get isSpent(): boolean {
    return this.spent;
  }

  /** The finger has not moved, and the list was surely still, whatever a busy app has yet to hear. */
  get isStill(): boolean {
    return this.downAt - this.list.pushedAt > FLING_MS;
  }

  hold(act: () => void): void {
    if (!this.spent && !this.isScrolling) act();
    this.spent = true;
  }

  release(act: () => void): void {
    if (!this.spent) act();
    this.spent = false;
  }

  /** A finger that rested before the list began to follow it is drifting, not scrolling. */
  private get isScrolling(): boolean {
    const restedMs = this.list.grabbedAt - this.downAt;
    return restedMs >= 0 ? restedMs < RESTING_MS : this.list.moving;
  }
}
