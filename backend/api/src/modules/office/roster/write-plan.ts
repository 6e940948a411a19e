import { EVERY_DAY } from '@school-transport/rules';
import { randomUUID } from 'node:crypto';
import type { Queries } from '../../../infra/database/database';
import { lockBuses } from '../../boards/versions.repository';
import { replaceRides, type NewRide } from '../../rides/rides.repository';
import { publishRosterChange } from '../../trips/riders.repository';
import { busKey } from '../rules';
import type { Difference, ListedChild, RosterPlan, StoredRoster } from '../rules';
import { RosterWriter, type Entry } from './roster.repository';

function ridesOf(child: ListedChild, busIdOf: (number: string) => string | null): NewRide[] {
  const legs = [
    ['to_school', busIdOf(child.bus), child.stopName, child.stopOrder],
    ['from_school', busIdOf(child.pmBus), child.pmStopName, child.pmStopOrder],
  ] as const;
  return legs.flatMap(([direction, busId, stopName, stopOrder]) =>
    busId ? { ...EVERY_DAY, direction, busId, stopName, stopOrder } : [],
  );
}

/** What is to be stored: the records never seen before, and those that exist. */
function entriesOf<Listed>({ added, changed, removed }: Difference<Listed>): {
  fresh: Entry<Listed>[];
  known: Entry<Listed>[];
} {
  const fresh: Entry<Listed>[] = [];
  const known: Entry<Listed>[] = removed.map((was) => ({ id: was.id, active: false, record: was }));
  for (const { now, was } of [...added, ...changed]) {
    (was ? known : fresh).push({ id: was?.id, active: true, record: now });
  }
  return { fresh, known };
}

/** Stores a plan, and answers with the ids of the buses whose boards it changed. */
export async function writePlan(
  tx: Queries,
  { schoolId, now }: { schoolId: string; now: string },
  stored: StoredRoster,
  plan: RosterPlan,
): Promise<string[]> {
  const [buses, children] = [entriesOf(plan.buses), entriesOf(plan.children)];
  const ids = new Map(stored.buses.map((bus) => [busKey(bus.number), bus.id]));
  for (const bus of buses.fresh) ids.set(busKey(bus.record.number), (bus.id = randomUUID()));
  for (const child of children.fresh) child.id = randomUUID();
  const busIdOf = (number: string): string | null => ids.get(busKey(number)) ?? null;
  const former = [...plan.children.changed.map(({ was }) => was), ...plan.children.removed];
  const listed = [...children.fresh, ...children.known].map(({ record }) => record);
  const numbers = new Set([...buses.fresh, ...buses.known].map(({ record }) => record.number));
  for (const { bus, pmBus } of [...listed, ...former]) numbers.add(bus).add(pmBus);
  const busIds = [...new Set([...numbers].flatMap((number) => busIdOf(number) ?? []))];

  const write = new RosterWriter(tx, schoolId, now, busIdOf);
  await write.buses('insert', buses.fresh);
  await write.children('insert', children.fresh);
  // A Start holds its bus and then needs its children, so taking them the other way could deadlock.
  await lockBuses(tx, busIds);
  const rides = [...children.fresh, ...children.known].map(({ id, active, record }) => ({
    studentId: id as string,
    rides: active ? ridesOf(record, busIdOf) : [],
  }));
  await replaceRides(tx, { schoolId, now, by: 'Roster import' }, rides);
  await write.buses('update', buses.known);
  await write.children('update', children.known);
  await publishRosterChange(tx, busIds, now);
  return busIds;
}
