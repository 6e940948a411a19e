import { HOUR_MS, MINUTE_MS, otherPhonesOn } from '@school-transport/rules';
import { POLL_MS } from '../../src/services/trip-queue/sender';
import { atDepot, backUp, expectAgreement, MORNING, outcomes, pass, runningTrip } from './handset';

describe('taps that another phone holds', () => {
  const seenBy = ({ board }) => otherPhonesOn(board.trip, board.otherPhones, Date.now());

  it('are known to the driver while they are "Not saved", and no longer once sent', async () => {
    const { phone, other, children } = await runningTrip();
    other.faults.until('offline');
    await other.mark(children[0]);
    await other.tap('addGuest', 'Ola');
    await pass(31 * MINUTE_MS);
    await other.reconnect();
    await phone.reconnect();
    expect(seenBy(phone)).toEqual({ heldTaps: 2, isSilent: false });
    await other.tap('sendNotSaved');
    await phone.reconnect();
    expect(seenBy(phone)).toEqual({ heldTaps: 0, isSilent: false });
  });

  it('are known after a Regenerate has shut that phone out', async () => {
    const { fake, bus, phone, other, children } = await runningTrip();
    fake.seed.regenerateCode(bus);
    await other.mark(children[0]);
    await phone.scan(bus);
    expect([other.revoked, seenBy(phone).heldTaps]).toEqual([true, 1]);
  });
});

it('shows no refusal of a late tap that the other phone also made', async () => {
  const { phone, other, children } = await runningTrip();
  other.faults.until('offline');
  await other.mark(children[0]);
  await other.mark(children[1]);
  await phone.mark(children[0]);
  await phone.tap('end', true);
  await other.reconnect();
  expect(other.view.refusals).toMatchObject([{ studentId: children[1].id }]);
});

describe('Wrong direction', () => {
  it('works with no signal, and takes a double tap for one', async () => {
    const { phone, bus, children } = await atDepot();
    phone.faults.until('offline');
    await phone.tap('start', 'from_school');
    await phone.mark(children[0]);
    await Promise.all([phone.tripQueue.switchDirection(), phone.tripQueue.switchDirection()]);
    await phone.relaunch();
    await phone.mark(children[1]);
    expect(phone.board.trip.direction).toBe('to_school');
    expect(phone.view.counts).toMatchObject({ boarded: 2, total: 4 });
    await phone.reconnect();
    expect(bus.trips.map(({ trip }) => `${trip.direction} ${trip.state}`)).toEqual([
      'to_school in_progress',
      'from_school void',
    ]);
    expectAgreement(phone, bus.trips[0]);
  });

  it('says beforehand why it cannot be done', async () => {
    const { phone, children } = await runningTrip({ direction: 'from_school' });
    await phone.mark(children[0]);
    expect(phone.view.switchRefusal).toBeNull();
    await phone.mark(children[0], 'dropped');
    expect(phone.view.switchRefusal).toBe('trip_has_drops');
  });

  it('is sent again to a server that was restored to before it', async () => {
    const { phone, bus } = await runningTrip({ direction: 'from_school' });
    const restore = backUp(bus);
    await phone.tap('switchDirection');
    restore();
    await pass(2 * POLL_MS);
    expect(bus.trips[0].trip.direction).toBe('to_school');
  });
});

it('asks about a long trip with no signal, and again 20 minutes after "Still driving"', async () => {
  const { phone, other, children } = await runningTrip();
  phone.faults.until('offline');
  await phone.mark(children[0]);
  expect(phone.view.askAt).toBe(MORNING + 80 * MINUTE_MS);
  jest.setSystemTime(phone.view.askAt);
  await phone.relaunch();
  await phone.tap('stillDriving');
  await phone.relaunch();
  expect(phone.view.askAt).toBe(MORNING + 100 * MINUTE_MS);
  await phone.reconnect();
  await other.reconnect();
  expect(other.view.askAt).toBe(phone.view.askAt);
});

it.each(['offline', 'online'])('offers Resume and a bus check after midnight, %s', async (link) => {
  const { phone, record, children } = await runningTrip({ now: Date.parse('2027-03-01T23:50Z') });
  await phone.mark(children[0]);
  if (link === 'offline') phone.faults.until('offline');
  await pass(20 * MINUTE_MS);
  await phone.tap('end', false);
  await phone.relaunch();
  expect(phone.board).toMatchObject({ trip: { date: '2027-03-01' }, directionsRun: [] });
  expect(phone.view).toMatchObject({
    counts: { boarded: 1, total: 4 },
    busCheckDue: true,
    resumeUntil: Date.now() + 30 * MINUTE_MS,
  });
  await phone.tap('end', true);
  await phone.reconnect();
  expect([record.trip.busCheckedAt, phone.view.busCheckDue]).toEqual([expect.any(String), false]);
  jest.setSystemTime(Date.now() + 2 * HOUR_MS + 1);
  await phone.reconnect();
  expect(phone.board.trip).toBeNull();
});

describe('Need help', () => {
  it('works with no trip, says when it is unsent, and is sent once', async () => {
    const { phone, bus } = await atDepot();
    expect(await phone.tripQueue.setDriverPhone('call me')).toBe(false);
    await phone.tripQueue.setDriverPhone('0113 496 0000');
    phone.faults.until('lost_reply');
    await phone.tap('needHelp');
    expect(await phone.tap('needHelp')).toEqual({ outcome: 'no_effect' });
    await phone.relaunch();
    expect(phone.view.help.state).toBe('unsent');
    await phone.reconnect();
    expect(phone.view.help.state).toBe('sent');
    expect(bus.helpRequests).toMatchObject([{ driverPhone: '0113 496 0000' }]);
  });

  it('goes ahead of taps that cannot be sent', async () => {
    const { phone, bus, record, children } = await runningTrip();
    phone.faults.until(500, 'sendActions');
    await phone.mark(children[0]);
    await phone.tap('needHelp');
    expect([bus.helpRequests[0].tripId, outcomes(record)]).toEqual([record.trip.id, []]);
  });
});
