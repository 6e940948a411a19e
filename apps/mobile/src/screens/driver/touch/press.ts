import { isSecondTap } from '@school-transport/ui';
import { Dimensions } from 'react-native';

export const HOLD_MS = 500;
/** How far a finger may wander during a tap or a hold on a moving bus. */
export const DRIFT = 32;
/** A finger that stays down this near the side of the screen is holding the phone. */
const GRIP = 24;
/** Scroll events further apart than this are not one movement. */
const STILL_AFTER_MS = 120;
/** A finger that has not begun to scroll by now has come down to hold. */
const RESTING_MS = 150;
/** The hardest fling has run out by now. */
const FLING_MS = 3000;

export interface Point {
  x: number;
  y: number;
}

/** What a finger may do on one part of a row. */
export interface TouchTarget {
  testID: string;
  list: ListMotion;
  /** The part looks pressed until this settles, so that a tap is drawn once. */
  onTap: () => Promise<void> | void;
  onHold?: () => void;
}

/** Knows whether the list is moving from a finger's push, rather than at rest. */
export class ListMotion {
  pushedAt = -Infinity;
  /** When the list last began to follow a finger. A browser does not say. */
  grabbedAt = -Infinity;
  movedAt = -Infinity;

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

/** One finger, from down to up. It does at most one thing, and nothing if it stops or scrolls the list. */
export class Press {
  private readonly downAt = performance.now();
  private spent: boolean;

  constructor(
    private readonly origin: Point,
    private readonly list = new ListMotion(),
  ) {
    this.spent = list.moving || isSecondTap(origin.x, origin.y);
  }

  moveTo({ x, y }: Point): void {
    if (Math.hypot(x - this.origin.x, y - this.origin.y) > DRIFT) this.spent = true;
  }

  /** Whether lifting the finger now is a tap. */
  get isTap(): boolean {
    return !this.spent && Math.max(this.list.grabbedAt, this.list.movedAt) < this.downAt;
  }

  /** The list was pushed so long ago that it must be at rest, even if scroll events are late. */
  get isStill(): boolean {
    return this.downAt - this.list.pushedAt > FLING_MS;
  }

  /** Call it when the finger has stayed down for `HOLD_MS`. Says whether that was a hold. */
  hold(): boolean {
    const held = !this.spent && !this.isScrolling && !this.isGrip;
    this.spent = true;
    return held;
  }

  /** A finger that rested before the list began to follow it is drifting, not scrolling. */
  private get isScrolling(): boolean {
    const restedMs = this.list.grabbedAt - this.downAt;
    return restedMs >= 0 ? restedMs < RESTING_MS : this.list.moving;
  }

  private get isGrip(): boolean {
    return Math.min(this.origin.x, Dimensions.get('window').width - this.origin.x) < GRIP;
  }
}

export const PRESSED_OPACITY = 0.6;
