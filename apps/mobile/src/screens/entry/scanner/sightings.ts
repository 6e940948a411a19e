/** How long a code must be out of the picture before seeing it again counts as a new scan. */
export const OUT_OF_SIGHT_MS = 4000;

/** A camera reports a code many times a second. This tells one scan from the next. */
export class Sightings {
  private readonly lastSeen = new Map<string, number>();

  /** Notes that a code is in view. */
  note(code: string): void {
    this.lastSeen.set(code, performance.now());
  }

  stillInView(code: string): boolean {
    return performance.now() - (this.lastSeen.get(code) ?? -Infinity) < OUT_OF_SIGHT_MS;
  }
}
