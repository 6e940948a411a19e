import { DAY_MS, HOUR_MS, MINUTE_MS } from '@school-transport/rules';
import { MORNING, atDepot, expectAgreement, minute, outcomes, pass, runningTrip } from './handset';

describe.each([15, -15])('a phone whose clock is off by %i minutes', (error) => {
  it('records true times, also after a relaunch with no network', async () => {
    const { phone, bus, record, children } = await runningTrip();
    phone.clockError = error * MINUTE_MS;
    phone.storage.reset();
    await phone.relaunch();
    await phone.scan(bus);
    phone.faults.until('offline');
    await pass(20 * MINUTE_MS);
    await phone.relaunch();
    await phone.mark(children[0]);
    await pass(20 * MINUTE_MS);
    await phone.reconnect();
    expect(record.marks).toMatchObject([{ markedAt: minute(20) }]);
    expectAgreement(phone, record);
  });

  it('keeps true times and the undo window when that happens mid-trip, offline', async () => {
    const { phone, record, children } = await runningTrip();
    phone.faults.until('offline');
    await phone.mark(children[0]);
    await phone.mark(children[1]);
    phone.clockError = error * MINUTE_MS;
    await pass(9 * MINUTE_MS);
    expect(await phone.undo(children[0])).toEqual({ outcome: 'queued' });
    await phone.relaunch();
    await pass(11 * MINUTE_MS);
    expect(await phone.undo(children[1])).toEqual({ outcome: 'refused', reason: 'undo_too_late' });
    await phone.mark(children[2]);
    await phone.reconnect();
    expect(record.log.map(({ action }) => action.at)).toEqual([0, 0, 9, 20].map(minute));
    expectAgreement(phone, record);
  });

  it('is put right by the server when it was changed in the background', async () => {
    const { phone } = await runningTrip();
    phone.tripQueue.setForeground(false);
    phone.clockError = error * MINUTE_MS;
    phone.tripQueue.setForeground(true);
    await pass();
    expect(phone.tripQueue.now()).toBe(MORNING);
  });
});

it('does not mistake sleep for a change of the clock', async () => {
  const { phone } = await runningTrip();
  phone.faults.until('offline');
  phone.tripQueue.setForeground(false);
  jest.setSystemTime(MORNING + 15 * MINUTE_MS);
  phone.slept = 15 * MINUTE_MS;
  phone.tripQueue.setForeground(true);
  expect(phone.tripQueue.now()).toBe(MORNING + 15 * MINUTE_MS);
});

it('is not set back by a slow reply', async () => {
  const { phone } = await runningTrip();
  const release = phone.faults.once('held', 'board');
  phone.tripQueue.sync();
  await pass(12_000);
  release();
  await pass();
  expect(phone.tripQueue.now()).toBe(Date.now());
});

it('still marks after restarting offline with its clock reset to 1970', async () => {
  const { phone, record, children } = await runningTrip();
  phone.faults.until('offline');
  phone.clockError = -MORNING - 1;
  await phone.relaunch();
  await phone.mark(children[0]);
  await phone.reconnect();
  expect(record.marks).toMatchObject([{ markedAt: minute(0) }]);
});

it('keeps a trip and its date across midnight', async () => {
  const { phone, record, children } = await runningTrip({ now: Date.parse('2027-03-01T23:55Z') });
  await phone.mark(children[0]);
  await pass(10 * MINUTE_MS);
  await phone.mark(children[1]);
  expect(phone.state.board).toMatchObject({
    school: { today: '2027-03-02' },
    trip: { date: '2027-03-01', state: 'in_progress' },
  });
  expect(outcomes(record)).toEqual(['applied', 'applied']);
  expectAgreement(phone, record);
});

describe('a trip that is run with no signal, on the morning after the last contact', () => {
  const TUESDAY = MORNING + DAY_MS;

  /** Monday's two trips have run, and the phone has been off all night. */
  async function nextMorning(clockError: number) {
    const world = await atDepot();
    const { phone } = world;
    for (const direction of ['to_school', 'from_school']) {
      await phone.tap('start', direction);
      await phone.tap('end', true);
      await pass(1000);
    }
    phone.faults.until('offline');
    jest.setSystemTime(TUESDAY);
    await phone.setClockUnseen(clockError);
    return world;
  }

  async function runTrip({ phone, children }) {
    if (phone.board.directionsRun.length > 0) await phone.tap('setToday', '2027-03-02');
    expect(await phone.tap('start', 'to_school')).toEqual({ outcome: 'queued' });
    await pass(5 * MINUTE_MS);
    await phone.relaunch();
    await phone.mark(children[0]);
    await phone.tap('end', true);
  }

  const sleep = async (phone, hours, clockError = phone.clockError) => {
    jest.setSystemTime(Date.now() + hours * HOUR_MS);
    await phone.setClockUnseen(clockError);
  };
  const stored = ({ trips }) => [trips[2].trip, trips[2].marks[0]];

  it.each([
    ['24 hours fast', DAY_MS],
    ['12 hours fast', 12 * HOUR_MS],
    ['12 hours slow', -12 * HOUR_MS],
    ['24 hours slow', -DAY_MS],
    ['reset to 1970', -TUESDAY],
  ])('is filed with its true times, by a clock that is %s', async (_, error) => {
    const world = await nextMorning(error);
    await runTrip(world);
    await sleep(world.phone, 1);
    await world.phone.reconnect();
    expect(stored(world.bus)).toMatchObject([
      { date: '2027-03-02', startedAt: expect.stringContaining('03-02T07:00'), state: 'completed' },
      { markedAt: expect.stringContaining('03-02T07:05') },
    ]);
  });

  it('is left alone if the clock went wrong only afterwards', async () => {
    const world = await nextMorning(0);
    await runTrip(world);
    await sleep(world.phone, 8, 2 * DAY_MS);
    await world.phone.reconnect();
    expect(stored(world.bus)[0].startedAt).toBe('2027-03-02T07:00:00.000Z');
  });

  it.each([
    ['was fast, and has been put right', 2 * DAY_MS],
    ['was reset, and has been put right', -TUESDAY],
  ])('waits for the driver to give its day, if the clock %s', async (_, error) => {
    const world = await nextMorning(error);
    const { phone, bus } = world;
    await runTrip(world);
    await sleep(phone, 8, 0);
    await phone.reconnect();
    await phone.relaunch();
    expect(phone.view.dayQuestion).toEqual({
      direction: 'to_school',
      days: ['2027-03-01', '2027-03-02'],
    });
    expect(bus.trips).toHaveLength(2);
    expect(bus.phones.get(phone.deviceId).held).toMatchObject([{ count: 3 }]);
    await phone.tap('answerDay', '2027-03-02');
    expect(stored(bus)[0]).toMatchObject({ date: '2027-03-02', state: 'completed' });
  });
});
