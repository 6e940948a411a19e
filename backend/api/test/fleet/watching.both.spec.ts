import { DAY_MS } from '@school-transport/rules';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { trips } from '../../src/infra/database/schema';
import { addWatchedTrips, readGroundwork } from '../../src/modules/fleet/groundwork.repository';
import { WatchSweep } from '../../src/modules/fleet/watch-sweep';
import { changeWatches } from '../../src/modules/fleet/watches.repository';
import { useApi } from '../support';
import { managedSchool, runTrip } from './support';

const api = useApi();

async function oneBus() {
  const school = await managedSchool(api);
  const bus = await api.seed.bus(school.id, 1);
  const groundwork = async () => {
    const read = await readGroundwork(api.database, school.id, api.clock.now());
    await addWatchedTrips(api.database, read);
    return read;
  };
  const flags = async () => (await school.today()).flags.map(({ kind }) => kind);
  return { bus, child: bus.students[0], groundwork, flags };
}

describe('earlier days’ trips', () => {
  it('are read for as long as they have a flag, and again when a late mark comes', async () => {
    const { bus, child, groundwork, flags } = await oneBus();
    const clean = await runTrip(api, bus.id, 'to_school');
    await clean.end();
    const flagged = await runTrip(api, bus.id, 'from_school');
    await flagged.mark(child);
    await flagged.end();
    api.clock.advance(DAY_MS);
    const unchecked = await runTrip(api, bus.id, 'to_school');
    await unchecked.end(false);
    api.clock.advance(20 * DAY_MS);
    await api.app.get(WatchSweep).sweep();

    const watches = [...(await groundwork()).notes].map(([id, { watch }]) => [id, watch]);
    expect(Object.fromEntries(watches)).toEqual({
      [flagged.id]: 'all',
      [unchecked.id]: 'bus_check',
    });
    await clean.mark(child);
    expect(await flags()).toEqual(['child_not_dropped', 'no_bus_check', 'late_action']);
  });

  it('stay watched when a late mark comes between the sweep’s reading and its writing', async () => {
    const { bus, child, groundwork, flags } = await oneBus();
    const trip = await runTrip(api, bus.id, 'to_school');
    await trip.end();
    api.clock.advance(3 * DAY_MS);
    const version = (await groundwork()).versions.get(bus.id)!;
    await trip.mark(child);
    await changeWatches(api.database, [{ id: trip.id, busId: bus.id, version, watch: null }]);

    expect(await flags()).toEqual(['late_action']);
  });

  it('raise nothing for how they ended, if that was before flags were kept', async () => {
    const { bus, child, flags } = await oneBus();
    const trip = await runTrip(api, bus.id, 'from_school');
    await trip.mark(child);
    await trip.end(false);
    await api.database.db.update(trips).set({ predatesFlags: true }).where(eq(trips.id, trip.id));
    await trip.mark(child, 'dropped');

    expect(await flags()).toEqual(['late_action']);
  });
});
