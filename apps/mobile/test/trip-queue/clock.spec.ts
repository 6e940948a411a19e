import { MINUTE_MS } from '@school-transport/rules';
import { MORNING, expectAgreement, minute, outcomes, pass, runningTrip } from './handset';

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
