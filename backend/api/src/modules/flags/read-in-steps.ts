import { readDay, type DayFacts, type SchoolDay } from '@school-transport/rules';
import { chunk } from 'es-toolkit';
import { setImmediate as nextTurn } from 'node:timers/promises';

const BUSES_PER_STEP = 40;

/**
 * `readDay`, taking in a few changed buses at a time so that marks are answered in between. The
 * steps before the last only save it work.
 */
export async function readInSteps(facts: DayFacts, earlier?: SchoolDay): Promise<SchoolDay> {
  if (!earlier) return readDay(facts);
  const buses = new Map(earlier.facts.buses.map((bus) => [bus.id, bus]));
  const changed = facts.buses.filter((bus) => buses.get(bus.id) !== bus);
  let day = earlier;
  for (const some of chunk(changed, BUSES_PER_STEP).slice(0, -1)) {
    for (const bus of some) buses.set(bus.id, bus);
    day = readDay({ ...facts, buses: [...buses.values()] }, day);
    await nextTurn();
  }
  return readDay(facts, day);
}
