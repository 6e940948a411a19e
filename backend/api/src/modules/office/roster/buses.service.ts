import { Injectable } from '@nestjs/common';
import { busKey, readBus, tidy } from '@school-transport/roster';
import type { BusEdit, NewBus, OfficeBus, OfficeSchool } from '@school-transport/types';
import { and, countDistinct, eq, gte, isNull, or } from 'drizzle-orm';
import { groupBy, union } from 'es-toolkit';
import { ApiError } from '../../../common/api-error';
import { Clock } from '../../../common/clock';
import { schoolClock } from '../../../common/school-clock';
import { Database, type Queries } from '../../../infra/database/database';
import { buses, rides } from '../../../infra/database/schema';
import { ADDED_BY_HAND, busChanges, NO_DIFFERENCE, type Changes } from '../rules';
import { faultIn } from '../rules/cell-faults';
import { RosterWriter, type Clerk, type RosterTransaction } from './roster-writer';
import { refuseIfChanged, revisionOf } from './revision';
import { currentBuses, readBuses, type StoredBus } from './roster.repository';

async function listBuses(tx: Queries, schoolId: string, today: string): Promise<OfficeBus[]> {
  const loads = await tx.db
    .select({ busId: rides.busId, children: countDistinct(rides.studentId) })
    .from(rides)
    .innerJoin(buses, eq(buses.id, rides.busId))
    .where(
      and(
        eq(buses.schoolId, schoolId),
        isNull(rides.endedAt),
        or(isNull(rides.lastDay), gte(rides.lastDay, today)),
      ),
    )
    .groupBy(rides.busId, rides.direction);
  const loadsOf = groupBy(loads, ({ busId }) => busId);
  return (await currentBuses(tx, schoolId)).map((bus) => {
    const { id, number, routeName, capacity, phone } = bus;
    // Of its two directions, the fuller.
    const studentCount = Math.max(0, ...(loadsOf[id] ?? []).map(({ children }) => children));
    return { id, number, routeName, capacity, phone, studentCount, revision: revisionOf([bus]) };
  });
}

async function find(
  { tx, schoolId }: RosterTransaction,
  number: string,
): Promise<StoredBus | undefined> {
  return (await readBuses(tx, schoolId)).find((bus) => busKey(bus.number) === busKey(number));
}

/** Text as an import would store it. */
function checked(field: 'number' | 'routeName', given: string): string {
  const text = tidy(given);
  const [message] = (text && faultIn(field === 'number' ? 'bus' : 'route', text)) || [];
  if (message) throw new ApiError('invalid_request', message, { field });
  return text;
}

@Injectable()
export class OfficeBusesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly writer: RosterWriter,
  ) {}

  list(school: OfficeSchool): Promise<OfficeBus[]> {
    const { today } = schoolClock(school.timezone, this.clock.now());
    return this.database.snapshot((tx) => listBuses(tx, school.id, today));
  }

  add(clerk: Clerk, { capacity, phone, ...given }: NewBus): Promise<OfficeBus> {
    const { number, kind } = readBus(checked('number', given.number), new Set());
    if (!number || kind === 'none') {
      const message = 'In a roster this means no ride. Give the bus a number.';
      throw new ApiError('invalid_request', message, { field: 'number' });
    }
    const routeName = checked('routeName', given.routeName);
    const now = { number, routeName, capacity, lastOrderedStopHome: 0 };
    return this.writer.byHand(clerk, async (transaction) => {
      const was = await find(transaction, number);
      // A repeated request finds the same bus already there, which is no conflict.
      if (was?.active && (busChanges(was, now).length > 0 || was.phone !== phone)) {
        throw new ApiError('bus_number_taken', undefined, { field: 'number' });
      }
      const handEdits = was?.active ? was.handEdits : [ADDED_BY_HAND, 'route', 'capacity'];
      return this.save(transaction, { added: [{ now, was }] }, number, { phone, handEdits });
    });
  }

  change(
    clerk: Clerk,
    number: string,
    { capacity, phone, revision, ...given }: BusEdit,
  ): Promise<OfficeBus> {
    const routeName = checked('routeName', given.routeName);
    return this.writer.byHand(clerk, async (transaction) => {
      const was = await find(transaction, number);
      if (!was?.active)
        throw new ApiError('not_found', `This school has no Bus ${number.slice(0, 40)}.`);
      const now = { ...was, routeName, capacity };
      const changes = busChanges(was, now);
      if (changes.length > 0 || was.phone !== phone) refuseIfChanged(was, revision);
      const edits = union(
        was.handEdits ?? [],
        changes.map(({ field }) => field),
      );
      const own = { phone, handEdits: edits.length > 0 ? edits : null };
      return this.save(transaction, { changed: [{ was, now, changes }] }, number, own);
    });
  }

  private async save(
    transaction: RosterTransaction,
    difference: Partial<Changes['buses']>,
    number: string,
    own: Pick<StoredBus, 'phone' | 'handEdits'>,
  ): Promise<OfficeBus> {
    const { tx, schoolId, today, write } = transaction;
    await write({ buses: { ...NO_DIFFERENCE, ...difference }, children: NO_DIFFERENCE });
    const { id } = (await find(transaction, number)) as StoredBus;
    await tx.db.update(buses).set(own).where(eq(buses.id, id));
    return (await listBuses(tx, schoolId, today)).find((bus) => bus.id === id) as OfficeBus;
  }
}
