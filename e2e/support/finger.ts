import type { CDPSession, Locator, Page } from 'playwright-core';

export interface Point {
  x: number;
  y: number;
}

/** Where it comes to rest. */
export async function centreOf(target: Locator): Promise<Point> {
  const element = await target.elementHandle();
  await element?.waitForElementState('stable');
  const box = await element?.boundingBox();
  if (!box) throw new Error('That is not on the screen.');
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

interface Touch {
  type: 'touchStart' | 'touchMove' | 'touchEnd';
  touchPoints: Point[];
}

const THROW = [30, 60, 90, 120, 150];

/** A finger that comes down, passes each of these heights above that point, and lifts. */
function stroke({ x, y }: Point, rises: number[]): Touch[] {
  return [
    { type: 'touchStart', touchPoints: [{ x, y }] },
    ...rises.map((rise): Touch => ({ type: 'touchMove', touchPoints: [{ x, y: y - rise }] })),
    { type: 'touchEnd', touchPoints: [] },
  ];
}

/** Raw touches, from which Chromium makes its own scrolls, flings and clicks. */
export class Finger {
  private at: Point = { x: 0, y: 0 };

  private constructor(private readonly devTools: CDPSession) {}

  static async on(page: Page): Promise<Finger> {
    return new Finger(await page.context().newCDPSession(page));
  }

  async down(at: Point): Promise<void> {
    this.at = at;
    await this.devTools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [at] });
  }

  async moveBy(x: number, y: number): Promise<void> {
    this.at = { x: this.at.x + x, y: this.at.y + y };
    await this.devTools.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [this.at],
    });
  }

  async up(): Promise<void> {
    await this.devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  /** For several fingers. A start lists all that are then down, and an end those that lift. */
  async touch(
    type: 'touchStart' | 'touchEnd',
    touchPoints: (Point & { id: number })[],
  ): Promise<void> {
    await this.devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  /** Throws the content upwards. */
  fling(from: Point): Promise<void> {
    return this.play(stroke(from, THROW));
  }

  /** Throws the content upwards, and touches it to stop it. */
  flingAndCatch(from: Point): Promise<void> {
    return this.play([...stroke(from, THROW), ...stroke(from, [])]);
  }

  /** The events go together and carry their own times, so a busy machine changes no speed or gap. */
  private async play(events: Touch[]): Promise<void> {
    const began = Date.now() / 1000;
    await Promise.all(
      events.map((event, step) =>
        this.devTools.send('Input.dispatchTouchEvent', {
          ...event,
          timestamp: began + (step - events.length) * 0.008,
        }),
      ),
    );
  }
}
