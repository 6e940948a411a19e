import { HOUR_MS, MINUTE_MS } from '@school-transport/rules';
import { expect, it } from 'vitest';
import { Evaluator } from '../../src/modules/flags/evaluator';
import { realBackend } from '../contract/backends';
import { schoolDay } from '../contract/school-day';
import { World } from '../contract/world';
import { MONDAY_MORNING, useApi } from '../support';

const api = useApi();
const world = new World(realBackend(api));

function monday() {
  api.clock.set(MONDAY_MORNING);
  return schoolDay(world);
}

it('misses a child whose ride in reaches the server only the next day', async () => {
  const { one, two, three, id, unaccounted } = await monday();
  const at = world.at();
  for (const bus of [two, three]) await bus.run('to_school');
  api.clock.advance(8 * HOUR_MS);
  for (const bus of [two, three]) await bus.run('from_school');
  await one.run('from_school', ['Ben', 'Chen']);
  api.clock.advance(15 * HOUR_MS);
  await api.app.get(Evaluator).sweep();

  const tripId = crypto.randomUUID();
  await one.line.startTrip('to_school', { id: tripId, at });
  await one.line.sendActions(tripId, [world.mark(id('Asha'), 'boarded', at)]);
  await one.line.endTrip(tripId, true, { at });
  expect(await unaccounted()).toEqual(['Asha no_ride_home']);
  await api.app.get(Evaluator).sweep();
  expect(await unaccounted()).toEqual(['Asha no_ride_home']);
});

it('keeps the children of a trip that runs past midnight on a bus, until it is too old', async () => {
  const { api: client, school, one, today } = await monday();
  api.clock.advance(16 * HOUR_MS);
  const trip = await one.start('from_school');
  await trip.board('Asha', 'Ben', 'Chen');
  await trip.drop('Chen');
  api.clock.advance(45 * MINUTE_MS);
  expect(await today()).toMatchObject({
    direction: 'from_school',
    counts: { onBus: 2, dropped: 0, unaccounted: 0 },
    buses: { from_school: { running: [{ number: '1' }] } },
  });
  const { children } = await client.today.names(school.id, 'onBus');
  expect(children.map(({ name }) => name)).toEqual(['Asha', 'Ben']);

  api.clock.advance(3 * HOUR_MS);
  expect((await today()).counts).toMatchObject({ onBus: 0, unaccounted: 2 });
});
