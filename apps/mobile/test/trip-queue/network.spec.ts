import { MINUTE_MS } from '@school-transport/rules';
import { POLL_MS } from '../../src/services/trip-queue/sender';
import { MORNING, expectAgreement, outcomes, pass, runningTrip } from './handset';

it.each(['offline', 'lost_reply', 'timeout', 500, 429, 'html'])(
  'keeps a tap through %s and sends it once, with no prompt from NetInfo',
  async (fault) => {
    const { phone, record, children } = await runningTrip();
    phone.faults.until(fault);
    await phone.mark(children[0]);
    expect(phone.view).toMatchObject({ counts: { boarded: 1 }, waiting: 1 });
    expect(phone.view.children.get(children[0].id).delivery).toBe('waiting');

    await pass(2 * MINUTE_MS);
    expect(phone.state).toMatchObject({ sendFailing: true, view: { waiting: 1 } });

    phone.faults.liftAll();
    await pass(MINUTE_MS);
    expect(outcomes(record)).toEqual(['applied']);
    expect(phone.state).toMatchObject({ sendFailing: false, offline: false });
    expectAgreement(phone, record);
  },
);

it('backs off while the server is down', async () => {
  const { phone, children } = await runningTrip();
  phone.faults.until(500);
  await phone.mark(children[0]);
  await pass(MINUTE_MS);
  const attempts = phone.requests.filter(({ route }) => route === 'sendActions').length;
  expect(attempts).toBeGreaterThanOrEqual(6);
  expect(attempts).toBeLessThanOrEqual(8);
});

it('takes a double tap as one', async () => {
  const { phone, record, children } = await runningTrip();
  const results = await Promise.all([phone.mark(children[0]), phone.mark(children[0])]);
  expect(results).toEqual([{ outcome: 'queued' }, { outcome: 'no_effect' }]);
  expect(outcomes(record)).toEqual(['applied']);
});

it('sends a long queue in order, 500 actions to a request, then fetches once', async () => {
  const { phone, record, children } = await runningTrip();
  phone.faults.until('offline');
  for (let round = 0; round < 251; round++) {
    await phone.mark(children[0]);
    await phone.undo(children[0]);
  }
  phone.requests.length = 0;
  await phone.reconnect();
  expect(phone.requests.map(({ route, input }) => input?.actions?.length ?? route)).toEqual([
    500,
    2,
    'board',
  ]);
  expect(outcomes(record)).toEqual(Array(502).fill('applied'));
});

it('does not make a tap wait for a slow board, nor let that board take the tap back', async () => {
  const { phone, record, children } = await runningTrip();
  const release = phone.faults.once('held', 'board');
  await pass(POLL_MS);
  await phone.mark(children[0]);
  expect(outcomes(record)).toEqual(['applied']);

  const counts = new Set();
  phone.tripQueue.state.subscribe(({ view }) => counts.add(view.counts.boarded));
  release();
  await pass();
  expect([...counts]).toEqual([1]);
});

it('does not let an older snapshot replace a newer one', async () => {
  const { phone } = await runningTrip();
  const release = phone.faults.once('held', 'board');
  await pass(POLL_MS);
  await phone.tap('end', true);
  release();
  await pass();
  expect(phone.state.board.trip.state).toBe('completed');
});

it('shows a 403 as a refusal of that batch, and goes on', async () => {
  const { phone, record, children } = await runningTrip();
  phone.faults.once(403, 'sendActions');
  await phone.mark(children[0]);
  await phone.mark(children[1]);
  expect(phone.view.refusals).toMatchObject([{ studentId: children[0].id, code: 'other_bus' }]);
  expect(phone.view.counts.boarded).toBe(1);
  expectAgreement(phone, record);

  await phone.relaunch();
  expect(phone.view.children.get(children[0].id).delivery).toBe('refused');
  await phone.tripQueue.dismiss(phone.view.refusals);
  expect(phone.view.refusals).toEqual([]);
});

it('forgets a refusal once the child is marked again', async () => {
  const { phone, children } = await runningTrip();
  phone.faults.once(403, 'sendActions');
  await phone.mark(children[0]);
  await phone.mark(children[0]);
  expect(phone.view.children.get(children[0].id).delivery).toBe('saved');
  await phone.undo(children[0]);
  await phone.relaunch();
  expect(phone.view.refusals).toEqual([]);
});

describe('thin signal', () => {
  const routes = (phone) =>
    phone.requests.splice(0).map(({ route, input }) => input?.since ?? route);

  it('fetches nothing after an own tap, nor at the hint that echoes it', async () => {
    const { phone, bus, record, children } = await runningTrip();
    routes(phone);
    await phone.mark(children[0]);
    await phone.tap('addGuest', 'Ola');
    await phone.tap('sync', bus.version);
    expect(routes(phone)).toEqual(['sendActions', 'sendActions']);
    expectAgreement(phone, record);
  });

  it('fetches when the reply shows that another phone has been at work', async () => {
    const { phone, other, record, children } = await runningTrip();
    await other.mark(children[1]);
    await phone.mark(children[0]);
    expect(phone.view.counts.boarded).toBe(2);
    expectAgreement(phone, record);
  });

  it('polls by version, and reads the whole board every 15 minutes', async () => {
    const { phone, bus } = await runningTrip();
    routes(phone);
    await pass(15 * MINUTE_MS);
    expect(routes(phone)).toEqual([...Array(44).fill(String(bus.version)), 'board']);
    expect(Date.parse(phone.board.serverTime)).toBe(Date.now());
  });
});

it('changes only the tapped child, with hundreds of taps queued', async () => {
  const { phone, children } = await runningTrip({ students: 100 });
  phone.faults.until('offline');
  for (const child of children.slice(1)) {
    for (const command of ['mark', 'undo', 'mark']) await phone[command](child);
  }
  const { board, view } = phone.state;
  await phone.mark(children[0]);
  const changed = children.filter(
    ({ id }) => phone.view.children.get(id) !== view.children.get(id),
  );
  expect(changed).toEqual([children[0]]);
  expect(phone.board).toBe(board);
});

describe('a long time offline', () => {
  it('sends a mark and its undo 25 minutes later', async () => {
    const { phone, record, children } = await runningTrip();
    phone.faults.until('offline');
    await phone.mark(children[0]);
    await pass(9 * MINUTE_MS);
    await phone.undo(children[0]);
    await pass(16 * MINUTE_MS);
    await phone.reconnect();
    expect(outcomes(record)).toEqual(['applied', 'applied']);
    expect(phone.view.counts.boarded).toBe(0);
  });

  it('holds a tap after 30 minutes, still counted, until the driver sends it', async () => {
    const { phone, record, children } = await runningTrip({ direction: 'from_school' });
    phone.faults.until('offline');
    await phone.mark(children[0]);
    await pass(31 * MINUTE_MS);
    await phone.mark(children[0], 'dropped');
    await phone.mark(children[1]);
    await phone.relaunch();
    await phone.reconnect();
    expect(phone.view).toMatchObject({ counts: { boarded: 2, dropped: 1 }, notSaved: 2 });
    expect(phone.view.children.get(children[0].id).delivery).toBe('not_saved');
    expect(record.marks).toMatchObject([{ studentId: children[1].id }]);

    await phone.tripQueue.sendNotSaved();
    await pass();
    const minutes = record.marks.map((mark) => (Date.parse(mark.markedAt) - MORNING) / MINUTE_MS);
    expect(minutes).toEqual([31, 0, 31]);
    expectAgreement(phone, record);
  });

  it('stops calling a tap "not saved" once the board shows that only its reply was lost', async () => {
    const { phone, record, children } = await runningTrip();
    phone.faults.until('lost_reply');
    await phone.mark(children[0]);
    await pass(31 * MINUTE_MS);
    expect(phone.view.notSaved).toBe(1);
    await phone.reconnect();
    expectAgreement(phone, record);
  });
});

it('sends 100 marks at 8 kbit/s, in batches that the link can carry', async () => {
  const { phone, record, children } = await runningTrip({ students: 100 });
  phone.faults.until('offline');
  for (const child of children) await phone.mark(child);
  phone.bytesPerSecond = 1000;
  await phone.reconnect();
  await pass(MINUTE_MS);
  expect(outcomes(record)).toEqual(Array(100).fill('applied'));
  expectAgreement(phone, record);
});

it('says that the app is too old, and keeps marking until it is not', async () => {
  const { phone, bus, record, children } = await runningTrip();
  phone.faults.until(426);
  await phone.mark(children[0]);
  await phone.mark(children[1]);
  await pass(MINUTE_MS);
  expect(phone.state).toMatchObject({ updateRequired: true, view: { waiting: 2, refusals: [] } });
  expect(bus.phones.get(phone.deviceId).held).not.toEqual([]);
  await phone.reconnect();
  expect(phone.state.updateRequired).toBe(false);
  expectAgreement(phone, record);
});
