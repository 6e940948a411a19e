import { atDepot, expectAgreement, pass } from './handset';
import first from './stored-by-0.1.0.json';
import second from './stored-by-0.2.0.json';
import wholeApp from './whole-app-0.2.0.json';

const NOW = Date.parse('2027-03-01T15:40:00Z');
const boardIn = (stored) => JSON.parse(stored['register/board']).value;

/** The phone as a release left it, mid-afternoon and offline, and the server that it had. */
async function updatedPhone(stored = first) {
  const board = boardIn(stored);
  const { fake, bus, phone } = await atDepot({ now: NOW });
  const trip = { ...board.trip, resumedAt: null };
  const record = {
    trip,
    riders: board.students,
    marks: [...board.marks, ...(board.explanations ?? [])],
    log: [],
    openings: [],
  };
  fake.state.buses.delete(bus.id);
  Object.assign(bus, board.bus, { students: board.students, version: board.version, code: null });
  bus.trips = [record];
  fake.state.buses.set(bus.id, bus);
  await phone.tripQueue.close();
  await phone.scan(bus);

  phone.faults.until('offline');
  phone.clockError = -90_000;
  phone.storage.reset();
  for (const [key, value] of Object.entries(stored)) phone.storage.items.set(key, value);
  await phone.relaunch();
  return { phone, bus, record };
}

it('shows the board and the queue that release 0.1.0 stored, with no network', async () => {
  const { phone } = await updatedPhone();
  expect([...phone.view.children.values()].map((it) => `${it.status} ${it.delivery}`)).toEqual([
    'dropped waiting',
    'on_bus not_saved',
    'not_marked refused',
    'on_bus not_saved',
    'not_marked waiting',
    'not_marked saved',
  ]);
  expect(phone.state).toMatchObject({ unreadable: 0, view: { waiting: 3, beforeScan: 1 } });
  expect(phone.board).toMatchObject({
    directionsRun: ['to_school'],
    rodeInIds: boardIn(first).rodeInIds,
  });
  expect(phone.tripQueue.now()).toBe(NOW);
});

it('ends that trip and sends every tap with its time', async () => {
  const { phone, record } = await updatedPhone();
  await phone.tap('end', true);
  await phone.relaunch();
  await phone.reconnect();
  await pass();
  expect(record.log.map(({ action, result }) => [action.at.slice(11, 16), result.outcome])).toEqual(
    ['15:02', '15:04', '15:36', '15:37', '15:38'].map((time) => [time, 'applied']),
  );
  expect(record.trip.state).toBe('completed');
  expectAgreement(phone, record);
});

it('shows and sends what release 0.2.0 stored, with the trip that it had given up on', async () => {
  const { phone, bus, record } = await updatedPhone(second);
  expect(phone.state).toMatchObject({
    unreadable: 0,
    driverName: 'Sam',
    view: { counts: { boarded: 3, dropped: 1, notRiding: 1 }, beforeScan: 3 },
  });
  expect(phone.tripQueue.now()).toBe(NOW);
  await phone.reconnect();
  await phone.tap('sendNotSaved');
  expect(bus.trips[1]).toMatchObject({
    trip: { date: '2027-02-19', state: 'completed' },
    marks: [{ markedAt: '2027-02-19T15:01:00.000Z' }],
  });
  expectAgreement(phone, record);
});

it('sends every tap of an afternoon that the whole app of 0.2.0 stored', async () => {
  const { phone, record } = await updatedPhone(wholeApp);
  await phone.reconnect();
  await phone.tap('sendNotSaved');
  await pass();
  expect(record.log.map(({ action, result }) => `${action.type} ${result.outcome}`).sort()).toEqual(
    ['explain', 'guest', 'mark', 'mark', 'mark', 'undo'].map((type) => `${type} applied`),
  );
  expectAgreement(phone, record);
});
