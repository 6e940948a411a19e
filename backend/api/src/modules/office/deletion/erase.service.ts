import { Injectable } from '@nestjs/common';
import type { Erase, Erasure } from '@school-transport/types';
import { uniq } from 'es-toolkit';
import { ApiError } from '../../../common/api-error';
import { Database, type Queries } from '../../../infra/database/database';
import { findChild, type StoredChild } from '../roster/roster.repository';
import { busIdsOf } from '../schools/office-schools.repository';
import { BoardChanges } from './board-changes';
import * as stored from './erase.repository';
import type { Trace } from './erase.repository';
import { nameRemover } from './mentions';
import { ALL_DAYS, MentionsService, type FoundMentions } from './mentions.service';
import { deleteNotesOn, type TextScope } from './free-text.repository';

/** Everything that is stored of a child, besides their row of the roster. */
interface Survey extends FoundMentions {
  /** By bus: the child's own traces, and those of guests whose names contain the child's. */
  traces: Map<string, Trace[]>;
  scope: TextScope;
}

const ofChild = (traces: Trace[]): Trace[] => traces.filter(({ isChild }) => isChild);

async function refuseIfRunning(
  queries: Queries,
  busIds: string[],
  childId: string,
  traces?: readonly Trace[],
): Promise<void> {
  const bus = await stored.runningBus(queries, busIds, childId, traces);
  if (bus === undefined) return;
  throw new ApiError(
    'conflict',
    `This child is on a trip that Bus ${bus} is running. Erase them once it has ended.`,
  );
}

/**
 * Erases a bus at a time, so that no step keeps marks waiting. The child's own row goes last, so an
 * erasure that was cut short is finished by asking again.
 */
@Injectable()
export class EraseService {
  constructor(
    private readonly database: Database,
    private readonly boards: BoardChanges,
    private readonly mentions: MentionsService,
  ) {}

  async erase(schoolId: string, { studentId, confirm = false }: Erase): Promise<Erasure> {
    const { database } = this;
    const child = await findChild(database, schoolId, studentId);
    if (!child)
      throw new ApiError('not_found', `This school has no child with the id ${studentId}.`);
    const { traces, certain, possible } = await this.survey(schoolId, child);
    const all = [...traces.values()].flat();
    await refuseIfRunning(database, [...traces.keys()], child.id, all);
    const own = ofChild(all);
    const { openFlags, ...counts } = await stored.countStored(database, schoolId, child.id, own);
    const erasure = {
      deleted: confirm,
      child: { studentId, name: child.name, onRoster: child.active, flagged: openFlags > 0 },
      trips: new Set(own.map(({ tripId }) => tripId)).size,
      ...counts,
      mentions: certain.length,
      possibleMentions: possible,
    };
    if (confirm) await database.forgetting(() => this.delete(schoolId, child));
    return erasure;
  }

  private async survey(schoolId: string, child: StoredChild): Promise<Survey> {
    const found: [string, Trace[]][] = [];
    for (const busId of await busIdsOf(this.database, schoolId)) {
      found.push([busId, await stored.tracesOn(this.database, busId, child.id)]);
    }
    const own = found.flatMap(([, traces]) => ofChild(traces));
    const leaving = uniq([child.id, ...own.flatMap(({ riderId }) => riderId ?? [])]);
    const namesIn = (traces: Trace[]): string[] => uniq(traces.flatMap(({ name }) => name ?? []));
    const names = uniq([child.name, ...namesIn(own.filter(({ riderId }) => riderId === child.id))]);
    const withoutName = nameRemover(names);
    const isNamed = ({ isChild, name }: Trace): boolean =>
      isChild || (name !== null && withoutName(name) !== name);
    const traces = found
      .map(([busId, traces]): [string, Trace[]] => [busId, traces.filter(isNamed)])
      .filter(([, traces]) => traces.length > 0);
    const scope = { schoolId, since: ALL_DAYS, leaving };
    const mentions = await this.mentions.find(scope, names, namesIn(own));
    return { traces: new Map(traces), scope, ...mentions };
  }

  private async delete(schoolId: string, child: StoredChild): Promise<void> {
    const busIds = await stored.busesListing(this.database, child.id);
    await this.boards.change(schoolId, busIds, async (tx) => {
      await refuseIfRunning(tx, busIds, child.id);
      await stored.withdrawChild(tx, child.id);
    });
    // A trip may have gained the child since the preview, so look again now that none can.
    const { traces, scope, certain } = await this.survey(schoolId, child);
    await this.mentions.reword(scope, certain);
    await deleteNotesOn(this.database, scope);
    for (const [busId, found] of traces) {
      await this.boards.change(schoolId, [busId], async (tx) => {
        await refuseIfRunning(tx, [busId], child.id, found);
        await stored.deleteFromTrips(tx, ofChild(found));
      });
    }
    await this.boards.change(schoolId, busIds, async (tx) => {
      if (await stored.deleteChild(tx, schoolId, child.id)) return;
      throw new ApiError('conflict', 'The roster changed meanwhile. Erase the child again.');
    });
  }
}
