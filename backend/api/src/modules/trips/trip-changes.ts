import { Injectable } from '@nestjs/common';
import type { TripChange } from '@school-transport/rules';
import type { Queries } from '../../infra/database/database';

export interface StoredChange extends TripChange {
  schoolId: string;
}

interface HelpAsked {
  schoolId: string;
  busId: string;
}

/** How other modules follow what drivers do, so that this one imports none of them. */
@Injectable()
export class TripChanges {
  private readonly inTransaction: ((tx: Queries, change: StoredChange) => Promise<void>)[] = [];
  private readonly afterCommit: ((change: StoredChange) => void)[] = [];
  private readonly helpers: ((asked: HelpAsked) => void)[] = [];

  /** Runs with the bus locked, once the trip and its riders are stored. A failure undoes it all. */
  within(listener: (tx: Queries, change: StoredChange) => Promise<void>): void {
    this.inTransaction.push(listener);
  }

  after(listener: (change: StoredChange) => void): void {
    this.afterCommit.push(listener);
  }

  afterHelp(listener: (asked: HelpAsked) => void): void {
    this.helpers.push(listener);
  }

  async stored(tx: Queries, change: StoredChange): Promise<void> {
    for (const listener of this.inTransaction) await listener(tx, change);
  }

  committed(change: StoredChange): void {
    for (const listener of this.afterCommit) listener(change);
  }

  helpAsked(asked: HelpAsked): void {
    for (const listener of this.helpers) listener(asked);
  }
}
