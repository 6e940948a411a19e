import { expectAgreement, outcomes, pass, runningTrip } from './handset';

async function queuedOffline(count = 2) {
  const world = await runningTrip();
  world.phone.faults.until('offline');
  for (const child of world.children.slice(0, count)) await world.phone.mark(child);
  return world;
}

it('reopens with the whole queue and no network after being killed', async () => {
  const { phone, record } = await queuedOffline(4);
  const before = phone.view;
  await phone.relaunch();
  expect(phone.view).toEqual(before);
  await phone.reconnect();
  expect(record.marks).toHaveLength(4);
  expectAgreement(phone, record);
  expect([...phone.storage.items.keys()]).toEqual(['register/board']);
});

it('shows a row as marked only once its tap is on disk', async () => {
  const { phone, children } = await runningTrip();
  const release = phone.storage.hold();
  const tap = phone.mark(children[0]);
  await pass();
  expect(phone.view.counts.boarded).toBe(0);
  release();
  await tap;
  expect(phone.view.counts.boarded).toBe(1);
});

it('says so when a tap cannot be written, and counts nothing', async () => {
  const { phone, record, children } = await runningTrip();
  phone.storage.fail('write');
  expect(await phone.mark(children[0])).toEqual({ outcome: 'not_stored' });
  expect([phone.view.counts.boarded, record.log]).toEqual([0, []]);
  phone.storage.mend();
  expect(await phone.mark(children[0])).toEqual({ outcome: 'queued' });
});

it('never sends a tap that it said was not stored, though iOS keeps such a value', async () => {
  const { phone, record, children } = await runningTrip();
  const { items } = phone.storage;
  jest.spyOn(items, 'set').mockImplementationOnce((key, value) => {
    Map.prototype.set.call(items, key, value);
    throw new Error('Failed to write manifest file.');
  });
  expect(await phone.mark(children[0])).toEqual({ outcome: 'not_stored' });
  await phone.relaunch();
  expect([phone.view.counts.boarded, record.log]).toEqual([0, []]);
});

it('does not send a refused tap behind later ones when its refusal could not be written', async () => {
  const { phone, record, children } = await queuedOffline(1);
  phone.faults.liftAll();
  phone.faults.once(403, 'sendActions');
  phone.storage.fail('write');
  phone.tripQueue.sync();
  await pass();
  phone.storage.mend();
  await phone.mark(children[0]);
  await phone.undo(children[0]);
  await phone.relaunch();
  expect(phone.view).toMatchObject({ counts: { boarded: 0 }, refusals: [] });
  expectAgreement(phone, record);
});

it('does not bring back a discarded tap behind later ones', async () => {
  const { phone, bus, record, children } = await queuedOffline(1);
  await phone.tripQueue.close();
  phone.faults.liftAll();
  phone.storage.fail('write', /entry/);
  await phone.scan(bus);
  await phone.tripQueue.discardBeforeScan();
  phone.storage.mend();
  await phone.mark(children[1]);
  await phone.relaunch();
  expect(record.marks).toMatchObject([{ studentId: children[1].id }]);
  expectAgreement(phone, record);
});

it('keeps counting an acknowledged tap while its snapshot cannot be stored', async () => {
  const { phone, children } = await runningTrip();
  phone.storage.fail('write', /board/);
  await phone.mark(children[0]);
  phone.faults.until('offline');
  await phone.relaunch();
  expect(phone.view).toMatchObject({ counts: { boarded: 1 }, waiting: 0 });
});

it('does not lose the stored queue to a tap made while it is still being read', async () => {
  const { phone, record, children } = await queuedOffline();
  const release = phone.storage.hold();
  const launch = phone.relaunch();
  const tap = phone.mark(children[2]);
  release();
  await Promise.all([launch, tap]);
  await phone.reconnect();
  expect(record.marks.map(({ studentId }) => studentId)).toEqual(
    children.slice(0, 3).map(({ id }) => id),
  );
});

it.each([
  ['is damaged', (storage) => storage.items.set('register/board', '{"format":1,"val')],
  ['throws on reading', (storage) => storage.fail('read', /board/)],
  ['cannot be read, like all else', (storage) => storage.fail('read')],
])('leaves the queue whole when the cached board %s', async (_, damage) => {
  const { phone, bus, record } = await queuedOffline();
  damage(phone.storage);
  await phone.relaunch();
  expect(phone.state.board).toBeNull();

  phone.storage.mend();
  phone.faults.liftAll();
  await phone.scan(bus);
  await phone.tripQueue.sendNotSaved();
  await pass();
  expect(outcomes(record)).toEqual(['applied', 'applied']);
});

it('reports a damaged tap and keeps the others', async () => {
  const { phone } = await queuedOffline();
  phone.storage.items.set(`register/entry/${phone.lastId}`, 'garbage');
  await phone.relaunch();
  expect(phone.state).toMatchObject({ unreadable: 1, view: { waiting: 1 } });
  await phone.tripQueue.dismissUnreadable();
  await phone.relaunch();
  expect(phone.state).toMatchObject({ unreadable: 0, view: { waiting: 1 } });
});

it('refuses what a newer app stored, and leaves it untouched', async () => {
  const { phone, children } = await queuedOffline();
  phone.storage.items.set('register/entry/x', '{"format":4,"value":{}}');
  const stored = phone.storage.contents();
  await phone.relaunch();
  expect(phone.state).toMatchObject({ newerFormat: true, board: null });
  expect(await phone.mark(children[2])).toEqual({ outcome: 'not_stored' });
  await expect(phone.tripQueue.close()).rejects.toThrow();
  expect(phone.storage.contents()).toBe(stored);
});
