import { DAY_MS } from '@school-transport/rules';
import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { QueuePhone } from '../backup/queue-phone';
import { answerEveryFlag } from '../fleet/support';
import { MONDAY_MORNING, useApi } from '../support';
import { child, schoolWith } from './support';

const api = useApi();
beforeEach(() => api.clock.set(MONDAY_MORNING));

/** A phone is put away in mid-trip, with Child 1 aboard and Child 2 as a guest. Another ends it. */
async function phonePutAway() {
  const school = await schoolWith(api, [child(1), child(2, { bus: 8 })]);
  const [visitor] = (await (await school.phoneOn('8')).board()).students;
  const driver = await school.phoneOn('7');
  const [rider] = (await driver.start()).students;
  const { busId, tripId } = driver;
  const guest = { id: randomUUID(), type: 'guest', name: 'Ola', at: api.clock.instant() } as const;
  await driver.send(driver.mark(rider!), guest);
  const away = new QueuePhone(api);
  await away.scan((await api.seed.driverCode(busId)).qr);
  await away.catchUp();
  away.hasSignal = false;
  await driver.end();
  const match = { id: randomUUID(), tripId, guestId: guest.id, childId: visitor!.id };
  await api.post(`/buses/${busId}/guest-matches`, match, school.transporter.token).expect(204);
  const flags = async () => {
    const token = api.seed.accessToken(school.transporter.sessionId);
    const { body } = await api.get(`/schools/${school.id}/today`, token).expect(200);
    return body.flags.filter((flag) => flag.tripId === tripId);
  };
  return { school, away, flags };
}

it.each([0, 1])('a phone brings back no erased child or guest, %i days on', async (days) => {
  const { school, away, flags } = await phonePutAway();
  for (const studentId of ['1', '2']) {
    await school.office.erase(school.code, { studentId, confirm: true });
  }
  api.clock.advance(days * DAY_MS);
  await away.catchUp();
  expect([await flags(), away.queue['journal'].all]).toEqual([[], []]);
  expect(await api.database.runOnce(`select from actions where guest_name = 'Ola'`)).toEqual([]);
});

it('a late tap whose reply was lost does not bring back an erased child', async () => {
  const school = await schoolWith(api, [child(1), child(2)]);
  const driver = await school.phoneOn('7');
  const late = driver.mark((await driver.start()).students[0]!);
  await driver.end();
  await driver.send(late);
  await school.office.erase(school.code, { studentId: '1', confirm: true });
  const { version } = await driver.board();
  expect(await driver.send(late)).toMatchObject({ version });
});

it('a phone does not bring back a trip that was purged over the holidays', async () => {
  const { school, away, flags } = await phonePutAway();
  api.clock.advance(20 * DAY_MS);
  await school.office.purge(school.code, { before: '2026-03-10', confirm: true });
  await away.catchUp();
  expect([await flags(), away.state.board?.trips, away.queue['journal'].all]).toEqual([[], [], []]);
});

it('a purge takes the calls for help of the days that it clears, and no later one', async () => {
  const school = await schoolWith(api, [child(1)]);
  const { busId, token } = await school.phoneOn('7');
  const call = (driverName: string) =>
    api.post(`/buses/${busId}/help`, { id: randomUUID(), driverName }, token).expect(204);
  await call('Old');
  await answerEveryFlag(api, school.id, api.seed.accessToken(school.transporter.sessionId));
  api.clock.advance(DAY_MS);
  await call('New');
  await school.office.purge(school.code, { before: '2026-03-03', confirm: true });
  const left = 'select driver_name from help_requests where bus_id = $1';
  expect(await api.database.runOnce(left, [busId])).toEqual([{ driver_name: 'New' }]);
});
