import { Injectable } from '@nestjs/common';
import { busKey, readBus, tidy } from '@school-transport/roster';
import { byBusNumber } from '@school-transport/rules';
import type { BusEdit, NewBus, OfficeBus } from '@school-transport/types';
import { and, countDistinct, eq, isNull, sql } from 'drizzle-orm';
import { union } from 'es-toolkit';
import { ApiError } from '../../../common/api-error';
import { Clock } from '../../../common/clock';
import { schoolClock } from '../../../common/school-clock';
import { Database, type Queries } from '../../../infra/database/database';
import { buses, rides } from '../../../infra/database/schema';
import { ADDED_BY_HAND, busChanges, NO_DIFFERENCE, type Changes } from '../rules';
import { faultIn } from '../rules/cell-faults';
import { HandChanges, type Clerk, type Writing } from './hand-changes';
import { refuseIfChanged, revisionOf } from './revision';
import { readBuses, type StoredBus } from './roster.repository';

async function listBuses(tx: Queries, schoolId: string, today: string): Promise<OfficeBus[]> {
  const runs = await tx.db
    .select({ busId: rides.busId, children: countDistinct(rides.studentId) })
    .from(rides)
    .innerJoin(buses, eq(buses.id, rides.busId))
    .where(
      and(
        eq(buses.schoolId, schoolId),
        isNull(rides.endedAt),
        sql`coalesce(${rides.lastDay}, 'infinity') >= ${today}`,
      ),
    )
    .groupBy(rides.busId, rides.direction);
  // The fuller direction comes last, and so stays.
  runs.sort((a, b) => a.children - b.children);
  const counts = new Map(runs.map(({ busId, children }) => [busId, children]));
  const current = (await readBuses(tx, schoolId)).filter(({ active }) => active);
  return current.sort(byBusNumber).map((bus) => {
    const { id, number, routeName, capacity, phone } = bus;
    const studentCount = counts.get(id) ?? 0;
    return { id, number, routeName, capacity, phone, studentCount, revision: revisionOf([bus]) };
  });
}

async function find({ tx, schoolId }: Writing, number: string): Promise<StoredBus | undefined> {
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
    private readonly changes: HandChanges,
  ) {}

  list({ school }: Clerk): Promise<OfficeBus[]> {
    const { today } = schoolClock(school.timezone, this.clock.now());
    return this.database.snapshot((tx) => listBuses(tx, school.id, today));
  }

  add(clerk: Clerk, { capacity, phone, ...given }: NewBus): Promise<OfficeBus> {
    const { number, kind } = readBus(checked('number', given.number), new Set());
    if (!number || kind === 'none') {
      throw new ApiError(
        'invalid_request',
        'In a roster this means no ride. Give the bus a number.',
        { field: 'number' },
      );
    }
    const now = {
      number,
      routeName: checked('routeName', given.routeName),
      capacity,
      lastOrderedStopHome: 0,
    };
    return this.changes.make(clerk, async (writing) => {
      const was = await find(writing, number);
      // A request that is sent twice finds its own bus.
      if (was?.active && (busChanges(was, now).length > 0 || was.phone !== phone)) {
        throw new ApiError('bus_number_taken', undefined, { field: 'number' });
      }
      const handEdits = was?.active ? was.handEdits : [ADDED_BY_HAND, 'route', 'capacity'];
      return this.save(writing, { ...NO_DIFFERENCE, added: [{ now, was }] }, number, {
        phone,
        handEdits,
      });
    });
  }

  change(
    clerk: Clerk,
    number: string,
    { capacity, phone, revision, ...given }: BusEdit,
  ): Promise<OfficeBus> {
    const routeName = checked('routeName', given.routeName);
    return this.changes.make(clerk, async (writing) => {
      const was = await find(writing, number);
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
      return this.save(
        writing,
        { ...NO_DIFFERENCE, changed: [{ was, now, changes }] },
        number,
        own,
      );
    });
  }

  private async save(
    writing: Writing,
    difference: Changes['buses'],
    number: string,
    own: Pick<StoredBus, 'phone' | 'handEdits'>,
  ): Promise<OfficeBus> {
    const { tx, schoolId, today, write } = writing;
    await write({ buses: difference, children: NO_DIFFERENCE });
    const { id } = (await find(writing, number)) as StoredBus;
    await tx.db.update(buses).set(own).where(eq(buses.id, id));
    return (await listBuses(tx, schoolId, today)).find((bus) => bus.id === id) as OfficeBus;
  }
}
