import { busKey } from '@school-transport/roster';
import { memoize } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import type { Queries } from '../../../infra/database/database';
import { lockBuses } from '../../boards/versions.repository';
import { replaceRides, type Author } from '../../rides/rides.repository';
import { publishRosterChange } from '../../trips/riders.repository';
import { PERSON_FIELDS, ridesAlike } from '../rules';
import type { Changes, Difference, Stored } from '../rules';
import {
  plannedBuses,
  readBuses,
  storeBuses,
  storeChildren,
  type RowToStore,
} from './roster.repository';

/** What is to be stored: the records never seen before, and those that exist, with what they were. */
function rowsOf<Listed>({ added, changed, removed }: Difference<Listed>): {
  fresh: RowToStore<Listed>[];
  known: (RowToStore<Listed> & { was: Stored<Listed> })[];
} {
  const fresh: RowToStore<Listed>[] = [];
  const known = removed.map((was) => ({ id: was.id, active: false, record: was as Listed, was }));
  for (const { now, was } of [...added, ...changed]) {
    if (was) known.push({ id: was.id, active: true, record: now, was });
    else fresh.push({ id: randomUUID(), active: true, record: now });
  }
  return { fresh, known };
}

/** Stores an import's or a clerk's changes, and returns the buses whose boards they changed. */
export async function writeChanges(
  tx: Queries,
  author: Author & { today: string },
  changes: Changes,
): Promise<string[]> {
  const { schoolId, now, today } = author;
  const [buses, children] = [rowsOf(changes.buses), rowsOf(changes.children)];
  const ids = new Map((await readBuses(tx, schoolId)).map((bus) => [busKey(bus.number), bus.id]));
  for (const { id, record } of buses.fresh) ids.set(busKey(record.number), id);
  const busIdOf = memoize((number: string) => ids.get(busKey(number)) as string);

  const touched = new Set([...buses.fresh, ...buses.known].map(({ id }) => id));
  const records = [...children.fresh, ...children.known].map(({ record }) => record);
  for (const { rides } of [...records, ...children.known.map(({ was }) => was)]) {
    for (const { bus } of rides) touched.add(busIdOf(bus));
  }
  const knownIds = new Set(children.known.map(({ id }) => id));
  for (const { id, busId } of await plannedBuses(tx, schoolId, today)) {
    if (busId && knownIds.has(id)) touched.add(busId);
  }
  const moved = children.known.filter(
    ({ active, was, record }) => !active || !ridesAlike(was.rides, record.rides),
  );
  const edited = children.known.filter(
    ({ active, was, record }) =>
      active !== was.active || PERSON_FIELDS.some(([, name]) => was[name] !== record[name]),
  );
  const rides = [...children.fresh, ...moved].map(({ id, active, record }) => ({
    studentId: id,
    rides: (active ? record.rides : []).map(({ bus, ...ride }) => ({
      ...ride,
      busId: busIdOf(bus),
    })),
  }));

  await storeBuses(tx, schoolId, buses.fresh);
  await storeChildren(tx, schoolId, 'insert', children.fresh);
  // A Start locks its bus and then its children, so locking in the other order could deadlock.
  await lockBuses(tx, [...touched]);
  await replaceRides(tx, author, rides);
  await storeBuses(tx, schoolId, buses.known);
  await storeChildren(tx, schoolId, 'update', edited);
  await publishRosterChange(tx, [...touched], now);
  return [...touched];
}
