import { toInstant } from '@school-transport/rules';

/** The server's only source of time, so that tests can move it. SQL never calls now(). */
export class Clock {
  now(): number {
    return Date.now();
  }

  /** Now, or a while from now, as ISO 8601. */
  instant(aheadMs = 0): string {
    return toInstant(this.now() + aheadMs);
  }
}
