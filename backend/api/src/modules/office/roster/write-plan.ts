import { randomUUID } from 'node:crypto';
import type { Queries } from '../../../infra/database/database';
import { lockBuses } from '../../boards/versions.repository';
import { keepFormerRides, publishRosterChange } from '../../trips/riders.repository';
import { batches } from '../batches';
import { busKey } from '../rules';
import type { Difference, RosterPlan, Stored, StoredRoster } from '../rules';
import { RosterWriter } from './roster.repository';

const CHILDREN_PER_STATEMENT = 5000;

/** The records as they are to be stored: those never seen before, and those that exist. */
function recordsOf<Listed>({ added, changed, removed }: Difference<Listed>): {
  fresh: Stored<Listed>[];
  known: Stored<Listed>[];
} {
  const fresh: Stored<Listed>[] = [];
  const known = removed.map((was) => ({ ...was, active: false }));
  for (const { now, was } of [...added, ...changed]) {
    (was ? known : fresh).push({ ...now, id: was?.id ?? randomUUID(), active: true });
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
  const [buses, children] = [recordsOf(plan.buses), recordsOf(plan.children)];
  const ids = new Map([...stored.buses, ...buses.fresh].map((bus) => [busKey(bus.number), bus.id]));
  const busIdOf = (number: string): string | null => ids.get(busKey(number)) ?? null;
  const former = [...plan.children.changed.map(({ was }) => was), ...plan.children.removed];
  const numbers = new Set([...buses.fresh, ...buses.known].map(({ number }) => number));
  for (const { bus, pmBus } of [...children.fresh, ...children.known, ...former]) {
    numbers.add(bus).add(pmBus);
  }
  const busIds = [...new Set([...numbers].flatMap((number) => busIdOf(number) ?? []))];

  const write = new RosterWriter(tx, schoolId, busIdOf);
  await write.buses('insert', buses.fresh);
  await write.children('insert', children.fresh);
  // A Start holds its bus and then needs its children, so taking them the other way could deadlock.
  await lockBuses(tx, busIds);
  const formerIds = former.map(({ id }) => id);
  for (const batch of batches(formerIds, CHILDREN_PER_STATEMENT)) {
    await keepFormerRides(tx, batch, now);
  }
  await write.buses('update', buses.known);
  await write.children('update', children.known);
  await publishRosterChange(tx, busIds);
  return busIds;
}
