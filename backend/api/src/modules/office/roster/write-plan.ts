import { randomUUID } from 'node:crypto';
import type { Queries } from '../../../infra/database/database';
import { lockBuses } from '../../boards/versions.repository';
import { keepFormerRides, publishRosterChange } from '../../trips/riders.repository';
import { batches } from '../batches';
import { busKey } from '../rules';
import type { Difference, ListedChild, RosterPlan, StoredRoster } from '../rules';
import { RosterWriter, type Entry } from './roster.repository';

const CHILDREN_PER_STATEMENT = 5000;

const RIDE_FIELDS = ['bus', 'stopName', 'stopOrder', 'pmBus', 'pmStopName', 'pmStopOrder'] as const;

function ridesAlike(a: ListedChild, b: ListedChild): boolean {
  return RIDE_FIELDS.every((field) => a[field] === b[field]);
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
  const moved = plan.children.changed.filter(({ was, now }) => !ridesAlike(was, now));
  const formerIds = [...moved.map(({ was }) => was), ...plan.children.removed].map(({ id }) => id);
  for (const batch of batches(formerIds, CHILDREN_PER_STATEMENT)) {
    await keepFormerRides(tx, batch, now);
  }
  await write.buses('update', buses.known);
  await write.children('update', children.known);
  await publishRosterChange(tx, busIds);
  return busIds;
}
