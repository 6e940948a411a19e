import { DAY_MS } from '@school-transport/rules';
import { POLL_MS } from '../../src/services/trip-queue/sender';
import { expectAgreement, outcomes, pass, runningTrip } from './handset';

const ANOTHER_PHONE = { outcome: 'refused', reason: 'marked_on_another_phone' };

describe('two phones', () => {
  it('mark the same child once, and neither can then undo what the other saw', async () => {
    const { phone, other, record, children } = await runningTrip();
    await Promise.all([phone.mark(children[0]), other.mark(children[0])]);
    expect(outcomes(record)).toEqual(['applied', 'duplicate']);
    expectAgreement(other, record);

    expect(await other.undo(children[0])).toEqual(ANOTHER_PHONE);
    await phone.undo(children[0]);
    await pass(POLL_MS);
    expect(outcomes(record).at(-1)).toBe('marked_on_another_phone');
    expect([phone.view.counts.boarded, phone.view.refusals.length]).toEqual([1, 1]);
    expectAgreement(other, record);
  });

  it('show a queued undo as refused when its mark turns out a duplicate', async () => {
    const { phone, other, record, children } = await runningTrip();
    other.faults.until('offline');
    await other.mark(children[0]);
    await other.undo(children[0]);
    await phone.mark(children[0]);
    await other.reconnect();
    expect(other.view.refusals).toMatchObject([{ reason: ANOTHER_PHONE.reason }]);
    expect(other.view.counts.boarded).toBe(1);
    expectAgreement(other, record);
  });

  it('show a queue as refused when the other has ended the trip and begun the next', async () => {
    const { phone, other, bus, record, children } = await runningTrip();
    other.faults.until('offline');
    await other.mark(children[0]);
    await phone.tap('end', true);
    await phone.tap('start', 'from_school');
    await other.reconnect();
    expect(outcomes(record)).toEqual(['trip_ended']);
    expect(other.view.refusals).toMatchObject([{ studentId: children[0].id }]);
    expect(other.view.counts.boarded).toBe(0);
    expectAgreement(other, bus.trips[1]);
  });
});

it('keeps a child who is moved to another bus mid-trip', async () => {
  const { fake, phone, bus, record, children } = await runningTrip();
  fake.seed.moveChild(children[0], bus, fake.seed.bus(bus.school, { number: '8' }));
  await pass(POLL_MS);
  await phone.mark(children[0]);
  expect(phone.view.counts).toMatchObject({ boarded: 1, total: 4 });
  expectAgreement(phone, record);
});

describe('revocation with a queue', () => {
  async function revoked() {
    const world = await runningTrip();
    world.phone.faults.until('offline');
    await world.phone.mark(world.children[0]);
    world.fake.seed.regenerateCode(world.bus);
    await world.phone.reconnect();
    return world;
  }

  it('wipes the roster, keeps the tap and stops calling', async () => {
    const { phone } = await revoked();
    expect([phone.revoked, phone.state.board]).toEqual([true, null]);
    expect(phone.storage.contents()).toContain(phone.lastId);
    expect(phone.storage.contents()).not.toMatch(/Child|Stop|driver-/);
    phone.requests.length = 0;
    await pass(3 * POLL_MS);
    expect(phone.requests).toEqual([]);
  });

  it('gives another bus nothing, and offers the tap when its own bus is scanned', async () => {
    const { fake, phone, bus, record } = await revoked();
    phone.requests.length = 0;
    await phone.scan(fake.seed.bus(bus.school, { number: '8' }));
    await phone.tripQueue.sendNotSaved();
    await pass(POLL_MS);
    expect(phone.view).toMatchObject({ waiting: 0, notSaved: 0 });

    await phone.tripQueue.close();
    await phone.scan(bus);
    expect(phone.view.beforeScan).toBe(1);
    expect(phone.requests.map(({ route }) => route)).not.toContain('sendActions');
    await phone.tripQueue.sendNotSaved();
    await pass();
    expect(outcomes(record)).toEqual(['applied']);
    expectAgreement(phone, record);
  });

  it('lets the driver decline the offer', async () => {
    const { phone, bus, record } = await revoked();
    await phone.scan(bus);
    await phone.tripQueue.discardBeforeScan();
    await pass();
    expect(record.log).toEqual([]);
    expectAgreement(phone, record);
  });

  it('keeps an unsent tap for a month, through the scan of another bus, and then sends it', async () => {
    const { fake, phone, bus, record } = await revoked();
    jest.setSystemTime(Date.now() + 30 * DAY_MS);
    await phone.scan(fake.seed.bus(bus.school, { number: '8' }));
    expect(phone.state.otherBuses).toHaveLength(1);
    await phone.scan(bus);
    await phone.tap('sendNotSaved');
    expect(record.marks).toHaveLength(1);
  });
});

it('does not store a roster that arrives after the exit', async () => {
  const { phone } = await runningTrip();
  const release = phone.faults.once('held', 'board');
  await pass(POLL_MS);
  await phone.tripQueue.close();
  release();
  await pass();
  expect([phone.state.board, phone.storage.contents()]).toEqual([null, '']);
});
