import { DAY_MS, HOUR_MS, MINUTE_MS } from '@school-transport/rules';
import { atDepot, expectAgreement, minute, outcomes, pass, runningTrip } from './handset';

const sleep = (ms) => jest.setSystemTime(Date.now() + ms);
const refused = (reason) => ({ outcome: 'refused', reason });

async function offlineAtDepot() {
  const world = await atDepot();
  world.phone.faults.until('offline');
  return world;
}

it('runs both of today’s trips from last week’s lists, and keeps every time', async () => {
  const { phone, bus, children } = await offlineAtDepot();
  const week = 7 * 24 * 60;
  sleep(7 * DAY_MS);
  await phone.tap('start', 'to_school');
  await phone.mark(children[0]);
  await phone.tap('explain', children[1].id, 'absent');
  await pass(80 * MINUTE_MS);
  await phone.tap('end', true);
  expect(await phone.tap('start', 'to_school')).toEqual(refused('trip_already_run'));

  sleep(400 * MINUTE_MS);
  await phone.relaunch();
  await phone.tap('start', 'from_school');
  expect(phone.board).toMatchObject({ rodeInIds: [children[0].id], directionsRun: ['to_school'] });
  await phone.mark(children[0]);
  await phone.tap('addGuest', '  Ola Berg ');
  sleep(10 * MINUTE_MS);
  await phone.mark(
    phone.board.students.find(({ guest }) => guest),
    'dropped',
  );
  await phone.tap('end', false);
  expect(phone.view).toMatchObject({ counts: { total: 5, boarded: 2, dropped: 1 }, waiting: 9 });

  sleep(DAY_MS);
  await phone.reconnect();
  expect(
    bus.trips.map(({ trip }) => [trip.date, trip.startedAt, trip.endedAt, trip.busCheckedAt]),
  ).toEqual([
    ['2027-03-08', minute(week), minute(week + 80), minute(week + 80)],
    ['2027-03-08', minute(week + 480), minute(week + 490), null],
  ]);
  expect(bus.trips.flatMap(({ marks }) => marks.map(({ markedAt }) => markedAt))).toEqual(
    [0, 0, 480, 480, 490].map((n) => minute(week + n)),
  );
  expect(bus.trips[1].riders.at(-1)).toMatchObject({ name: 'Ola Berg', guest: true });
  expect(phone.state).toMatchObject({ unsent: 0, board: { trip: null }, view: { refusals: [] } });
});

it('gives a trip a version 7 id, and takes a double tap on Start or End as one', async () => {
  const { phone, bus } = await atDepot();
  const twice = (...tap) => Promise.all([phone.tap(...tap), phone.tap(...tap)]);
  const once = [{ outcome: 'queued' }, { outcome: 'no_effect' }];
  expect(await twice('start', 'to_school')).toEqual(once);
  expect(await twice('end', true)).toEqual(once);
  expect(bus.trips).toMatchObject([
    { trip: { id: expect.stringMatching(/^01a3ffe3-8d80-7.{3}-[89ab]/) } },
  ]);
});

it('cancels a wrong direction, and resumes a trip ended too soon', async () => {
  const { phone, bus, children } = await offlineAtDepot();
  await phone.tap('start', 'from_school');
  await phone.tap('cancel');
  await phone.tap('start', 'to_school');
  await phone.mark(children[0]);
  expect(await phone.tap('cancel')).toEqual(refused('trip_has_marks'));
  await phone.tap('end', true);
  expect(await phone.mark(children[1])).toEqual(refused('trip_ended'));
  sleep(29 * MINUTE_MS);
  await phone.tap('resume');
  await phone.mark(children[1]);
  await phone.tap('end', false);
  sleep(31 * MINUTE_MS);
  expect(await phone.tap('resume')).toEqual(refused('too_late_to_resume'));

  await phone.reconnect();
  expect(bus.trips).toMatchObject([
    { trip: { state: 'void' } },
    { trip: { state: 'completed', resumedAt: minute(29), busCheckedAt: null } },
  ]);
  expect(outcomes(bus.trips[1])).toEqual(['applied', 'applied']);
});

it('sends what was "Not saved" when the trip is ended, however much later the signal returns', async () => {
  const { phone, record, children } = await runningTrip();
  phone.faults.until('offline');
  await phone.mark(children[0]);
  await pass(31 * MINUTE_MS);
  expect(phone.view.notSaved).toBe(1);
  await phone.tap('end', true);
  await pass(HOUR_MS);
  expect(phone.view).toMatchObject({ waiting: 2, notSaved: 0 });
  await phone.reconnect();
  expect([outcomes(record), record.trip.endedAt]).toEqual([['applied'], minute(31)]);
});

it('does not show yesterday’s ended trip as today’s', async () => {
  const { phone } = await runningTrip();
  await phone.tap('end', true);
  phone.faults.until('timeout');
  sleep(DAY_MS);
  phone.tripQueue.setForeground(true);
  expect(phone.board).toMatchObject({ trip: null, directionsRun: [] });
});

it('keeps a child on a trip that was started from a list older than their move', async () => {
  const { fake, phone, bus, children } = await offlineAtDepot();
  fake.seed.moveChild(children[0], bus, fake.seed.bus(bus.school, { number: '8' }));
  sleep(HOUR_MS);
  await phone.tap('start', 'to_school');
  await phone.mark(children[0]);
  phone.faults.liftAll();
  phone.faults.until(500, 'startTrip');
  await phone.tap('sync');
  expect(phone.view.children.get(children[0].id).status).toBe('on_bus');
  await phone.reconnect();
  expect(outcomes(bus.trips[0])).toEqual(['applied']);
});

it('counts a boarded child whom a new scan no longer lists, and names them once it is sent', async () => {
  const { fake, phone, bus, children } = await offlineAtDepot();
  await phone.tap('start', 'to_school');
  await phone.mark(children[0]);
  await phone.tripQueue.close();
  sleep(MINUTE_MS);
  fake.seed.moveChild(children[0], bus, fake.seed.bus(bus.school, { number: '8' }));
  phone.faults.liftAll();
  await phone.scan(bus);
  expect(phone.view.counts).toMatchObject({ total: 4, boarded: 1 });
  await phone.tap('sendNotSaved');
  expect(phone.board.students).toEqual(children);
  expectAgreement(phone, bus.trips[0]);
});

describe('two phones', () => {
  it('that both start offline end with one trip, the earlier start and every mark', async () => {
    const { phone, other, bus, children } = await offlineAtDepot();
    other.faults.until('offline');
    await phone.tap('start', 'to_school');
    await phone.mark(children[0]);
    sleep(MINUTE_MS);
    await other.tap('start', 'to_school');
    await other.mark(children[1]);
    await other.reconnect();
    await phone.reconnect();
    await phone.mark(children[2]);
    await other.reconnect();
    expect(bus.trips).toMatchObject([{ trip: { startedAt: minute(0) }, marks: { length: 3 } }]);
    for (const each of [phone, other]) expectAgreement(each, bus.trips[0]);
  });

  it('store whole a morning that arrives after the other has begun the afternoon', async () => {
    const { phone, other, bus, children } = await offlineAtDepot();
    await phone.tap('start', 'to_school');
    await phone.mark(children[0]);
    await phone.tap('end', true);
    sleep(8 * HOUR_MS);
    await other.tap('start', 'from_school');
    await phone.reconnect();
    expect(bus.trips[1]).toMatchObject({ trip: { busCheckedAt: minute(0) }, marks: { length: 1 } });
    expect(phone.board).toMatchObject({ trip: bus.trips[0].trip, rodeInIds: [children[0].id] });
  });

  it('keep a guest in view on a trip that the other’s mistaken Start had covered', async () => {
    const { phone, other } = await atDepot();
    await phone.tap('start', 'from_school');
    sleep(MINUTE_MS);
    await other.tap('start', 'to_school');
    phone.faults.until('offline', 'sendActions');
    await phone.tap('addGuest', 'Ola');
    await phone.tap('cancel');
    await phone.tap('start', 'from_school');
    expect(phone.view.counts).toMatchObject({ total: 5, boarded: 1 });
  });

  it('lose nothing to a Start whose run the other has completed', async () => {
    const { phone, other, bus, children } = await offlineAtDepot();
    await other.tap('start', 'to_school');
    await other.tap('end', false);
    await phone.tap('start', 'to_school');
    await phone.mark(children[0]);
    await phone.tap('end', true);
    await phone.reconnect();
    expect(phone.view.refusals).toMatchObject([
      { code: 'trip_already_run' },
      { reason: 'trip_ended' },
    ]);
    expect(outcomes(bus.trips[0])).toEqual(['trip_ended']);
    expect(bus.trips[0].trip.busCheckedAt).toBe(minute(0));
  });

  it.each(['before', 'after'])(
    'keep a bus check made %s hearing of the other’s End',
    async (when) => {
      const { phone, other, record } = await runningTrip();
      await other.tap('end', false);
      if (when === 'after') await phone.reconnect();
      sleep(MINUTE_MS);
      await phone.tap('end', true);
      expect(record.trip).toMatchObject({ endedAt: minute(0), busCheckedAt: minute(1) });
    },
  );
});

it('remembers the driver’s name until Exit, and records it with taps and the bus check', async () => {
  const { phone, record, children } = await runningTrip();
  await phone.tap('setDriverName', ' Dee Okafor ');
  await phone.relaunch();
  await phone.mark(children[0]);
  await phone.tap('end', true);
  expect([record.log[0].action.driverName, record.busCheckedBy]).toEqual([
    'Dee Okafor',
    'Dee Okafor',
  ]);

  phone.faults.until('offline');
  await phone.tap('resume');
  await phone.tripQueue.close();
  expect(phone.state).toMatchObject({ driverName: null, unsent: 1 });
  expect(phone.storage.contents()).not.toContain('Dee');
});

it('keeps the Start that new taps need when those from before the scan are discarded', async () => {
  const { phone, bus, children } = await offlineAtDepot();
  await phone.tap('start', 'to_school');
  await phone.mark(children[0]);
  await phone.tripQueue.close();
  phone.faults.liftAll();
  await phone.scan(bus);
  await phone.mark(children[1]);
  expect([bus.trips, phone.view.notSaved]).toEqual([[], 3]);
  await phone.tap('discardBeforeScan');
  expect(bus.trips[0].marks).toMatchObject([{ studentId: children[1].id }]);
});

it.each(['', '   ', 'x'.repeat(101), 'a\u0000b'])('queues no guest named %j', async (name) => {
  const { phone } = await runningTrip();
  expect(await phone.tap('addGuest', name)).toEqual({ outcome: 'not_stored' });
  expect(phone.view.counts.total).toBe(4);
});
