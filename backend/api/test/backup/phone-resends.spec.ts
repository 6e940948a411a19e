import { MINUTE_MS } from '@school-transport/rules';
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { freshSettings, startOwn } from '../support';
import { MONDAY_MORNING } from '../support/test-clock';
import { QueuePhone, SOON } from './queue-phone';
import { backUp, newFile, restoreTo } from './support';

const minuteOf = (column: string) =>
  `round(extract(epoch from ${column} - '${MONDAY_MORNING}') / 60)`;

/** Every trip, standing record and refusal, each with its minute of the day. */
const STORED = `
  select concat_ws(' ', direction, ${minuteOf('started_at')}, 'to', ${minuteOf('ended_at')},
    'checked', ${minuteOf('bus_checked_at')}) as line, started_at as at from trips
  union all
  select concat_ws(' ', name, kind, ${minuteOf('marked_at')}), marked_at
  from marks join trip_riders using (trip_id, student_id) where not undone
  union all
  select concat_ws(' ', 'refused', action, reason), tapped_at from actions where outcome = 'refused'
  order by at`;

async function depot() {
  const api = await startOwn(await freshSettings());
  const bus = await api.seed.bus((await api.seed.school()).id, ['Ann', 'Ben']);
  const [ann, ben] = bus.students.map(({ id }) => id);
  const { qr } = await api.seed.driverCode(bus.id);
  const { sessionId } = await api.seed.transporter([bus.schoolId]);
  const token = () => api.seed.accessToken(sessionId);
  const file = newFile();
  return {
    ann,
    ben,
    qr,
    phone: new QueuePhone(api),
    other: new QueuePhone(api),
    at: (minute: number) => api.clock.set(Date.parse(MONDAY_MORNING) + minute * MINUTE_MS),
    stored: async () => (await api.database.runOnce(STORED)).map(({ line }) => line),
    today: async () => (await api.get(`/schools/${bus.schoolId}/today`, token())).body,
    asTransporter: (route: string, body: object) =>
      api.post(`/buses/${bus.id}/${route}`, { id: randomUUID(), ...body }, token()).expect(204),
    backUp: () => backUp(api.settings, file),
    async restore() {
      const settings = await freshSettings();
      await api.close();
      await restoreTo(settings, file);
      await api.start(settings);
    },
  };
}

const dayOf = ({ ann, ben }): [minute: number, command: string, ...details: unknown[]][] => [
  [1, 'start', 'to_school'],
  [2, 'mark', ann, 'boarded'],
  [3, 'mark', ben, 'boarded'],
  [4, 'undo', ben],
  [5, 'addGuest', 'Ola'],
  [6, 'explain', ben, 'absent'],
  [7, 'end', true],
  [401, 'start', 'from_school'],
  [402, 'mark', ann, 'boarded'],
  [403, 'mark', ben, 'boarded'],
  [404, 'mark', ann, 'dropped'],
  [405, 'undo', ben],
  [406, 'end', true],
];

const MORNING = ['to_school 1 to 7 checked 7', 'Ann boarded 2', 'Ola boarded 5', 'Ben absent 6'];
const DAY = [
  ...MORNING,
  'from_school 401 to 406 checked 406',
  'Ann boarded 402',
  'Ann dropped 404',
];

// The backup is made, and the signal is lost, just before the taps of these minutes.
it.each([
  { when: 'before the Start, with a drop and an undo unsent', backup: 401, signalLost: 404 },
  { when: 'in mid-trip, with a drop and an undo unsent', backup: 402, signalLost: 404 },
  { when: 'in mid-trip, with only the End unsent', backup: 403, signalLost: 406 },
  { when: 'in the morning, with its End and the afternoon unsent', backup: 4, signalLost: 7 },
  { when: 'in the morning, with the afternoon running', backup: 4, signalLost: 403 },
  { when: 'the night before, with nothing unsent', backup: 1, signalLost: 999 },
])('a phone makes good a backup from $when', async ({ backup, signalLost }) => {
  const world = await depot();
  const { phone } = world;
  await phone.scan(world.qr);
  for (const [minute, command, ...details] of dayOf(world)) {
    world.at(minute);
    if (minute === backup) await world.backUp();
    if (minute === signalLost) phone.hasSignal = false;
    await phone.tap(command, ...details);
  }
  await world.restore();
  phone.reconnect();
  await expect.poll(world.stored, SOON).toEqual(DAY);
  await expect.poll(() => phone.state, SOON).toMatchObject({ unsent: 0, view: { refusals: [] } });
});

it.each([1, 4, 401])(
  'a scan made after the backup of minute %i is made again, and offers the whole day',
  async (backup) => {
    const world = await depot();
    let { phone } = world;
    await phone.scan(world.qr);
    for (const [minute, command, ...details] of dayOf(world)) {
      world.at(minute);
      if (minute === backup) {
        await world.backUp();
        await phone.queue.close();
        await (phone = world.other).scan(world.qr);
      }
      await phone.tap(command, ...details);
    }
    await world.restore();
    phone.reconnect();
    await expect.poll(() => phone.state.board, SOON).toBeNull();
    await phone.scan(world.qr);
    await phone.queue.sendNotSaved();
    await expect.poll(() => phone.state, SOON).toMatchObject({ unsent: 0, view: { refusals: [] } });
    expect(await world.stored()).toEqual(DAY);
  },
);

it("a morning's held taps find their trip while another phone's afternoon is on the board", async () => {
  const { phone, other, qr, ann, ben, at, stored, ...server } = await depot();
  await phone.scan(qr);
  await other.scan(qr);
  await server.backUp();
  other.hasSignal = false;
  at(1);
  await phone.tap('start', 'to_school');
  at(2);
  await phone.tap('mark', ann, 'boarded');
  phone.hasSignal = false;
  at(3);
  await phone.tap('mark', ben, 'boarded');
  at(401);
  await other.tap('start', 'from_school');
  other.reconnect();
  await expect.poll(() => other.state.unsent, SOON).toBe(0);
  await other.queue.close();
  phone.reconnect();
  const held = { board: { trip: { direction: 'from_school' } }, view: { notSaved: 1 } };
  await expect.poll(() => phone.state, SOON).toMatchObject(held);

  await server.restore();
  await phone.queue.sendNotSaved();
  await expect
    .poll(stored, SOON)
    .toEqual([
      'to_school 1 to checked',
      'Ann boarded 2',
      'Ben boarded 3',
      'from_school 401 to checked',
    ]);
});

it.each(['before', 'after'])(
  'a tap that two phones made is sent again once, and stays undone: scanned %s the backup',
  async (scanned) => {
    const { phone, other, qr, ann, at, stored, ...server } = await depot();
    await phone.scan(qr);
    if (scanned === 'before') await other.scan(qr);
    await server.backUp();
    if (scanned === 'after') await other.scan(qr);
    await phone.tap('start', 'from_school');
    await other.catchUp();
    other.hasSignal = false;
    for (const [minute, kind] of ['boarded', 'dropped'].entries()) {
      at(minute + 1);
      for (const each of [phone, other]) await each.tap('mark', ann, kind);
    }
    await other.catchUp();
    await phone.tap('undo', ann);
    await other.catchUp();

    await server.restore();
    await other.catchUp();
    if (scanned === 'after') {
      await other.scan(qr);
      await other.queue.sendNotSaved();
      await other.catchUp();
    }
    expect(await stored()).toEqual(['from_school 0 to checked', 'Ann boarded 1']);
  },
);

it('a tap that two phones made does not come back as a late mark', async () => {
  const { phone, other, qr, ann, at, stored, ...server } = await depot();
  for (const each of [phone, other]) await each.scan(qr);
  await phone.tap('start', 'to_school');
  await server.backUp();
  await other.catchUp();
  other.hasSignal = false;
  at(1);
  for (const each of [phone, other]) await each.tap('mark', ann, 'boarded');
  await other.catchUp();
  await phone.tap('end', true);
  await other.catchUp();

  await server.restore();
  await other.catchUp();
  expect(await stored()).toEqual(['to_school 0 to 1 checked 1', 'Ann boarded 1']);
});

it('a trip that was resumed after the backup is ended again', async () => {
  const { phone, qr, ann, at, stored, ...server } = await depot();
  await phone.scan(qr);
  await phone.tap('start', 'to_school');
  await phone.tap('end', true);
  await server.backUp();
  at(1);
  await phone.tap('resume');
  await phone.tap('mark', ann, 'boarded');
  at(2);
  await phone.tap('end', true);

  await server.restore();
  await phone.catchUp();
  expect(await stored()).toEqual(['to_school 0 to 2 checked 2', 'Ann boarded 1']);
});

it("a counted drop keeps its time, and a transporter's boarding stays within the trip", async () => {
  const { phone, other, qr, ann, ben, at, stored, ...server } = await depot();
  for (const each of [phone, other]) await each.scan(qr);
  await server.backUp();
  await phone.tap('start', 'from_school');
  at(1);
  await phone.tap('mark', ann, 'boarded');
  await other.catchUp();
  other.hasSignal = false;
  at(2);
  await other.tap('mark', ann, 'dropped');
  await phone.tap('end', true);
  await other.catchUp();
  at(90);
  const { id, tripId, date, direction } = (await server.today()).flags.find(
    ({ kind }) => kind === 'late_action',
  );
  await server.asTransporter('resolutions', { flagId: id, finding: 'counted' });
  const ride = { tripId, date, direction, riderId: ben };
  await server.asTransporter('corrections', { ...ride, was: 'not_marked', status: 'dropped' });
  await other.catchUp();

  await server.restore();
  await other.catchUp();
  expect((await stored()).sort()).toEqual([
    'Ann boarded 1',
    'Ann dropped 2',
    'Ben boarded 0',
    'from_school 0 to 2 checked 2',
  ]);
});
