import { explanationSchema } from '@school-transport/types';
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { z } from 'zod';
import { busWithPhone, useApi } from '../support';
// What the app of release 0.1.0 accepts. It takes any other reply for a lost connection.
import accepted from './reply-schemas.json';

const api = useApi();

async function readable(kind: keyof typeof accepted, request: PromiseLike<{ body: unknown }>) {
  const { body } = await request;
  expect(z.fromJSONSchema(accepted[kind]).safeParse(body).error?.issues, kind).toBeUndefined();
  return body;
}

it("release 0.1.0's app runs a trip, and reads every reply, beside a newer phone", async () => {
  const { school, bus, phone: newer } = await busWithPhone(api, 9);
  const { token } = await api.seed.transporter([school.id]);
  const { qr } = await api.seed.driverCode(bus.id);
  const scan = await readable('driverSession', api.post('/driver/sessions', { qr, deviceId: 'a' }));
  const post = (path: string, body: object) =>
    api.post(`/buses/${bus.id}/trips${path}`, body, scan.token).expect(200);
  const readEverything = async () => {
    await readable('board', api.get(`/buses/${bus.id}/board`, scan.token));
    await readable('busList', api.get(`/schools/${school.id}/buses`, token));
    await readable('roster', api.get(`/buses/${bus.id}/roster`, token));
    await readable('foundChildren', api.get('/children?q=child', token));
  };

  const { trip } = await readable('board', post('', { direction: 'from_school' }));
  newer.tripId = trip.id;
  const [absent, , , , transferred, returned, plain, late] = bus.students;
  const boarding = newer.mark(transferred!);
  const guest = () => ({ id: randomUUID(), type: 'guest', name: 'A Child', at: boarding.at });
  const explainAll = () =>
    explanationSchema.options.map((code, n) => newer.explain(bus.students[n]!, code));
  await newer.send(boarding, newer.mark(returned!), guest(), ...explainAll());

  const actions = [
    newer.mark(plain!),
    newer.mark(plain!, 'dropped'),
    newer.mark(absent!),
    newer.mark(transferred!, 'dropped'),
    newer.undo(boarding),
  ];
  const { results } = await readable('actionReply', post(`/${trip.id}/actions`, { actions }));
  expect(results.map(({ outcome, reason }) => reason ?? outcome)).toEqual([
    'applied',
    'applied',
    'applied',
    'not_boarded',
    'drop_stands',
  ]);
  await newer.send(newer.explain(plain!, 'returned'), newer.explain(absent!, 'absent'));
  await readEverything();

  await readable('board', post(`/${trip.id}/end`, { busChecked: false }));
  await newer.send(newer.mark(late!), guest(), ...explainAll());
  await readEverything();
});
