import { Clock } from '../../src/common/clock';

/** 07:30 on a Monday in Asia/Kolkata, the seeded schools' timezone. */
export const MONDAY_MORNING = '2026-03-02T02:00:00.000Z';

/** Stands still until it is moved. */
export class TestClock extends Clock {
  private at = Date.parse(MONDAY_MORNING);

  override now(): number {
    return this.at;
  }

  set(at: string | number): void {
    this.at = new Date(at).getTime();
  }

  advance(ms: number): void {
    this.at += ms;
  }
}
