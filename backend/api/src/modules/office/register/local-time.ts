import { HOUR_MS, MINUTE_MS, toInstant } from '@school-transport/rules';
import { utcOffsetMinutes } from '../../../common/school-clock';

/** No clocks go back by more. */
const LONGEST_CHANGE_MS = 3 * HOUR_MS;

type Moment = string | null | undefined;

/** Writes moments as the wall clocks of one timezone showed them. */
export class LocalTime {
  constructor(private readonly timezone: string) {}

  /** YYYY-MM-DD HH:MM:SS, or empty. */
  of(moment: Moment): string {
    if (!moment) return '';
    const at = Date.parse(moment);
    const wall = toInstant(at + this.offsetAt(at) * MINUTE_MS);
    return `${wall.slice(0, 10)} ${wall.slice(11, 19)}`;
  }

  /** Whether the clocks change between these moments, or close to them. */
  changesNear(from: number, to: number): boolean {
    return this.offsetAt(from - LONGEST_CHANGE_MS) !== this.offsetAt(to + LONGEST_CHANGE_MS);
  }

  /** The moment's offset, such as +01:00, if the clocks went back and so showed its time twice. */
  offsetIfRepeated(moment: Moment): string | undefined {
    if (!moment) return undefined;
    const at = Date.parse(moment);
    const offset = this.offsetAt(at);
    const isRepeated = [at - LONGEST_CHANGE_MS, at + LONGEST_CHANGE_MS]
      .map((near) => this.offsetAt(near))
      .some(
        (other) => other !== offset && this.offsetAt(at + (offset - other) * MINUTE_MS) === other,
      );
    if (!isRepeated) return undefined;
    return (offset < 0 ? '-' : '+') + toInstant(Math.abs(offset) * MINUTE_MS).slice(11, 16);
  }

  private offsetAt(at: number): number {
    return utcOffsetMinutes(this.timezone, at);
  }
}
