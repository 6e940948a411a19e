import { Injectable } from '@nestjs/common';
import type { BusHint } from '@school-transport/types';
import { map, Subject, throttleTime, type Observable } from 'rxjs';

const COALESCE_MS = 100;

/** Tells open screens, on every instance, to fetch again. */
@Injectable()
export class Hints {
  private readonly pending = new Map<string, Set<string>>();
  private readonly noted = new Subject<void>();

  /** A change after a quiet spell comes at once; those close behind it come merged, by school. */
  readonly coalesced: Observable<BusHint[]> = this.noted.pipe(
    throttleTime(COALESCE_MS, undefined, { leading: true, trailing: true }),
    map(() => this.takePending()),
  );

  /** Call it once the change is committed. */
  busesChanged(schoolId: string, busIds: string[]): void {
    if (busIds.length === 0) return;
    const buses = this.pending.get(schoolId) ?? new Set();
    for (const busId of busIds) buses.add(busId);
    this.pending.set(schoolId, buses);
    this.noted.next();
  }

  private takePending(): BusHint[] {
    const hints = [...this.pending].map(([schoolId, buses]) => ({ schoolId, busIds: [...buses] }));
    this.pending.clear();
    return hints;
  }
}
