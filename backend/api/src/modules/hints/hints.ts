import { Injectable } from '@nestjs/common';
import type { BusHint } from '@school-transport/types';
import { map, Subject, throttleTime, type Observable } from 'rxjs';

const COALESCE_MS = 100;

export interface SchoolChanges extends Omit<BusHint, 'version'> {
  /** The version that each of those buses has reached, or null where that is not known. */
  versions: (number | null)[];
}

/** Tells open screens, on every instance, to fetch again. */
@Injectable()
export class Hints {
  private readonly pending = new Map<string, Map<string, number>>();
  private readonly noted = new Subject<void>();

  /** A change after a quiet spell comes at once; those close behind it come merged, by school. */
  readonly coalesced: Observable<SchoolChanges[]> = this.noted.pipe(
    throttleTime(COALESCE_MS, undefined, { leading: true, trailing: true }),
    map(() => this.takePending()),
  );

  /** Call it once the change is committed. */
  busesChanged(schoolId: string, busIds: string[], version = Infinity): void {
    if (busIds.length === 0) return;
    const buses = this.pending.get(schoolId) ?? new Map<string, number>();
    for (const busId of busIds) buses.set(busId, Math.max(version, buses.get(busId) ?? 0));
    this.pending.set(schoolId, buses);
    this.noted.next();
  }

  private takePending(): SchoolChanges[] {
    const hints = [...this.pending].map(([schoolId, buses]) => ({
      schoolId,
      busIds: [...buses.keys()],
      versions: [...buses.values()].map((version) => (version < Infinity ? version : null)),
    }));
    this.pending.clear();
    return hints;
  }
}
