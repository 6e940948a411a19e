import { Injectable } from '@nestjs/common';
import type { BusHint } from '@school-transport/types';
import { Subject } from 'rxjs';

/** Tells open screens, on every instance, to fetch again. */
@Injectable()
export class Hints {
  readonly changes = new Subject<BusHint>();

  /** Call it once the change is committed. */
  busesChanged(schoolId: string, busIds: string[]): void {
    if (busIds.length > 0) this.changes.next({ schoolId, busIds });
  }
}
