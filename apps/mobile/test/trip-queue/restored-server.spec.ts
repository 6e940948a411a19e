import { DAY_MS, MINUTE_MS } from '@school-transport/rules';
import { POLL_MS } from '../../src/services/trip-queue/sender';
import { atDepot, backUp, expectAgreement, minute, outcomes, pass, runningTrip } from './handset';

const standing = ({ marks }) =>
  marks
    .filter(({ undone }) => !undone)
    .map(({ id, kind, markedAt }) => [id, kind, markedAt])
    .sort();

describe.each([
  ['with its versions lifted', true],
  ['with its old versions', false],
])('a server restored %s', (_, lifted) => {
  it.each(['a poll', 'a tap'])(
    'is sent the running trip again when %s finds it gone',
    async (by) => {
      const { phone, other, bus, children } = await atDepot();
      const restore = backUp(bus);
      await phone.tap('start', 'from_school');
      await phone.mark(children[0]);
      await phone.tap('addGuest', 'Ola');
      await phone.tap('explain', children[1].id, 'collected');
      await phone.mark(children[2]);
      await other.reconnect();
      await pass(MINUTE_MS);
      await phone.undo(children[2]);
      await phone.mark(children[0], 'dropped');
      const [before] = bus.trips;

      restore(lifted);
      const counts = new Set();
      phone.tripQueue.state.subscribe(({ view }) => counts.add(view.counts.boarded >= 2));
      if (by === 'a tap') await phone.mark(children[3]).then(() => phone.undo(children[3]));
      await pass(2 * POLL_MS);
      expect(bus.trips).toMatchObject([{ trip: { id: before.trip.id, startedAt: minute(0) } }]);
      expect(standing(bus.trips[0])).toEqual(standing(before));
      expect([[...counts], phone.view.refusals]).toEqual([[true], []]);
      for (const each of [phone, other]) expectAgreement(each, bus.trips[0]);
    },
  );

  it('is sent the marks, undos and End that its backup of the trip lacks', async () => {
    const { phone, bus, record, children } = await runningTrip();
    await phone.mark(children[0]);
    const restore = backUp(bus);
    await phone.undo(children[0]);
    await phone.mark(children[1]);
    await phone.tap('end', true);

    restore(lifted);
    await pass(POLL_MS);
    expect([bus.trips[0].trip, standing(bus.trips[0])]).toEqual([record.trip, standing(record)]);
  });

  it.each([
    ['a drop', (phone, child) => phone.mark(child, 'dropped')],
    ['an End', (phone) => phone.tap('end', true)],
  ])('is sent the boarding that it lost before %s that was waiting', async (_, tap) => {
    const { phone, bus, children } = await runningTrip({ direction: 'from_school' });
    const restore = backUp(bus);
    await phone.mark(children[0]);
    phone.faults.until('offline');
    await tap(phone, children[0]);
    restore(lifted);
    await phone.reconnect();
    expect([...new Set(outcomes(bus.trips[0])), phone.state.unsent]).toEqual(['applied', 0]);
  });
});

it.each(['the Start', 'a Resume', 'the last tap'])(
  'offers the trip at the next scan when a backup from before %s also lacks the session',
  async (lacking) => {
    const { phone, bus, children } = await atDepot();
    const backups = { 'the Start': backUp(bus) };
    await phone.tap('start', 'from_school');
    await phone.mark(children[0]);
    await phone.mark(children[1]);
    await phone.tap('end', true);
    backups['a Resume'] = backUp(bus);
    await pass(MINUTE_MS);
    await phone.tap('resume');
    await phone.undo(children[1]);
    await phone.tap('addGuest', 'Ola');
    backups['the last tap'] = backUp(bus);
    await phone.mark(children[0], 'dropped');
    const [before] = bus.trips;

    backups[lacking]();
    await phone.loseSession();
    await pass(POLL_MS);
    expect([phone.revoked, phone.state.board]).toEqual([true, null]);
    expect(phone.storage.contents()).not.toMatch(/Child|Stop/);
    await phone.relaunch();
    await phone.scan(bus);
    expect(phone.view.counts).toMatchObject({ boarded: 2, dropped: 1 });
    await phone.tap('sendNotSaved');
    expect(bus.trips).toMatchObject([{ trip: { id: before.trip.id, state: 'in_progress' } }]);
    expect([standing(bus.trips[0]), phone.view.refusals]).toEqual([standing(before), []]);
    expectAgreement(phone, bus.trips[0]);
  },
);

it('does not go on showing as saved a tap that only its reply had told of', async () => {
  const { phone, other, bus, children } = await runningTrip();
  const restore = backUp(bus);
  await other.mark(children[1]);
  phone.faults.until('offline', 'board');
  await phone.mark(children[0]);
  restore(false);
  await phone.reconnect();
  expect(bus.trips[0].marks).toMatchObject([{ studentId: children[0].id }]);
});

it('does not bring back a guest whom the office has erased from an ended trip', async () => {
  const { phone, bus, record } = await runningTrip();
  await phone.tap('addGuest', 'Ola');
  await phone.tap('end', true);
  Object.assign(record, { marks: [], log: [], riders: bus.students });
  bus.version++;
  await pass(2 * POLL_MS);
  expect([record.log, phone.storage.contents().includes('Ola')]).toEqual([[], false]);
});

it("sends yesterday's trips again to a server that is restored overnight", async () => {
  const { phone, bus, children } = await atDepot();
  const restore = backUp(bus);
  for (const direction of ['to_school', 'from_school']) {
    await phone.tap('start', direction);
    await phone.mark(children[0]);
    await pass(MINUTE_MS);
    await phone.tap('end', true);
  }
  const whole = () => bus.trips.map((it) => [it.trip, standing(it)]);
  const before = whole();
  restore();
  jest.setSystemTime(Date.now() + DAY_MS);
  await phone.relaunch();
  expect(whole()).toEqual(before);
});

it('does not revive a trip that another phone has cancelled', async () => {
  const { phone, other, bus } = await runningTrip();
  await other.tap('cancel');
  await pass(POLL_MS);
  expect([phone.board.trip, phone.view.refusals, bus.trips.length]).toEqual([null, [], 1]);
  expect(phone.requests.filter(({ route }) => route === 'startTrip')).toHaveLength(1);
});

it('keeps as late marks those of a trip that another phone has ended since', async () => {
  const { phone, other, bus, children } = await runningTrip();
  const restore = backUp(bus);
  await phone.mark(children[0]);
  restore();
  await other.tap('end', true);
  await other.tap('start', 'from_school');
  await phone.reconnect();
  expect(outcomes(bus.trips[0])).toEqual(['trip_ended']);
  expect(phone.view.refusals).toHaveLength(1);
});

it('sends once the marks of a trip gone from the board, though its own Start is still unsent', async () => {
  const { phone, other, bus, children } = await atDepot();
  await other.tap('start', 'to_school');
  await other.mark(children[0]);
  phone.faults.until('lost_reply');
  await phone.tap('start', 'to_school');
  await phone.tripQueue.close();
  phone.faults.liftAll();
  await phone.scan(bus);
  await other.tap('end', true);
  jest.setSystemTime(Date.now() + DAY_MS);
  await phone.reconnect();
  expect(phone.requests.filter(({ input }) => input?.actions?.length)).toHaveLength(1);
});
