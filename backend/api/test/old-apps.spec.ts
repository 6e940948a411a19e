import { APP_VERSION_HEADER, HELD_TAPS_HEADER, OLDEST_APP_VERSION } from '@school-transport/types';
import { expect, it } from 'vitest';
import { busWithPhone, useApi } from './support';

const api = useApi();

it('tells an app that is too old to update, and still learns of the taps that it holds', async () => {
  const { phone, bus } = await busWithPhone(api);
  await phone.start();
  const other = await phone.second();
  const read = (version: number) =>
    api
      .get(`/buses/${bus.id}/board`, phone.token)
      .set(APP_VERSION_HEADER, String(version))
      .set(HELD_TAPS_HEADER, JSON.stringify([{ tripId: phone.tripId, count: 2 }]));

  const { body } = await read(OLDEST_APP_VERSION - 1).expect(426);
  expect(body.error.code).toBe('update_required');
  expect((await other.board()).otherPhones).toMatchObject([{ held: [{ count: 2 }] }]);
  await read(OLDEST_APP_VERSION).expect(200);
});

it('refuses a report of held taps that it cannot read', async () => {
  const { phone, bus } = await busWithPhone(api);
  await api.get(`/buses/${bus.id}/board`, phone.token).set(HELD_TAPS_HEADER, '[{').expect(400);
});
