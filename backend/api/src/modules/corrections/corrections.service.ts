import { Injectable } from '@nestjs/common';
import {
  correctRide,
  matchGuest,
  applyResolution,
  reopenResolution,
  type CorrectionRule,
} from '@school-transport/rules';
import type { CorrectRide, MatchGuest, Reopening, Resolution } from '@school-transport/types';
import { v7 as timeOrderedId } from 'uuid';
import type { TransporterCaller } from '../../common/access/caller';
import { ApiError } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { Database } from '../../infra/database/database';
import { raiseVersions } from '../boards/versions.repository';
import { schoolOfBus } from '../fleet/groundwork.repository';
import { readBus, type Named } from '../fleet/scopes.repository';
import { Hints } from '../hints/hints';
import { addLines, amendTrip } from './amendments.repository';
import { isStored } from './corrections.repository';

export interface Sender {
  caller: TransporterCaller;
  busId: string;
}

@Injectable()
export class CorrectionsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly hints: Hints,
  ) {}

  resolve(sender: Sender, request: Resolution): Promise<void> {
    return this.store(sender, applyResolution, request, {});
  }

  reopen(sender: Sender, request: Reopening): Promise<void> {
    return this.store(sender, reopenResolution, request, request);
  }

  correct(sender: Sender, request: CorrectRide): Promise<void> {
    const { tripId, riderId, date } = request;
    return this.store(sender, correctRide, request, { tripId, childId: riderId, date });
  }

  match(sender: Sender, request: MatchGuest): Promise<void> {
    return this.store(sender, matchGuest, request, request);
  }

  /** Under the bus's lock, so that no mark or colleague comes between the rule and its effect. */
  private async store<Request extends { id: string; note?: string }>(
    { caller: { transporterId }, busId: named }: Sender,
    rule: CorrectionRule<Request>,
    request: Request,
    alsoRead: Named,
  ): Promise<void> {
    const bus = await schoolOfBus(this.database, named);
    const { schoolId, busId } = bus;
    const { id, note } = request;
    await this.database.holding('bus', busId, async (tx) => {
      await tx.keepToIndexes();
      if (await isStored(tx, schoolId, id)) return;
      const now = this.clock.now();
      const author = { id, note, by: transporterId, now, newId: () => timeOrderedId() };
      const ruling = rule(await readBus(tx, bus, now, alsoRead), busId, request, author);
      if ('refused' in ruling) throw new ApiError(ruling.refused);
      await raiseVersions(tx, [busId]);
      await addLines(tx, { schoolId, transporterId }, ruling);
      if (ruling.tripId) await amendTrip(tx, ruling, now);
    });
    this.hints.busesChanged(schoolId, [busId]);
  }
}
