import { asyncStorageModule, FakeStorage } from '../../../test/fakes/storage';
import { moveOldData } from './move-old-data';

const OLD = {
  session: 'role and school',
  'session.secret': 'token',
  'device-id': 'id',
  'board-habits': 'habits',
  'ended-session.key': '1',
  'register/board': 'board',
  'register/entry/1': 'first tap',
  'register/entry/2': 'second tap',
};

function updatedPhone() {
  const [from, to] = [new FakeStorage(), new FakeStorage()];
  for (const [key, value] of Object.entries(OLD)) from.items.set(key, value);
  from.items.set('transporter.cache', 'cache');
  const open = (storage: FakeStorage) =>
    asyncStorageModule(storage.connect(async () => {})).default;
  const launch = () => moveOldData(open(from), open(to));
  const moved = () => ({ ...Object.fromEntries(to.items), 'copied-keys': undefined });
  return { from, to, launch, moved };
}

test('everything but the transporter’s cache is moved', async () => {
  const { from, launch, moved } = updatedPhone();
  await launch();
  expect(moved()).toEqual(OLD);
  expect([...from.items.keys()]).toEqual(['transporter.cache']);
});

test('nothing is removed until its copy is stored', async () => {
  const { to, launch, moved } = updatedPhone();
  to.fail('write');
  await expect(launch()).rejects.toThrow();
  to.mend();
  await launch();
  expect(moved()).toEqual(OLD);
});

test('originals that outlive the move bring back nothing, and a later tap among them is moved', async () => {
  const { from, to, launch } = updatedPhone();
  from.fail('write');
  await launch();
  from.mend();
  to.items.delete('register/entry/1');
  to.items.delete('session.secret');
  to.items.set('register/board', 'newer board');
  from.items.set('register/entry/3', 'tap in an old tab');

  await launch();
  expect(to.items.has('register/entry/1') || to.items.has('session.secret')).toBe(false);
  expect(to.items.get('register/board')).toBe('newer board');
  expect(to.items.get('register/entry/3')).toBe('tap in an old tab');
  expect(from.items.size).toBe(1);
});

test('what cannot be read is moved at a later launch, and replaces nothing newer', async () => {
  const { from, to, launch, moved } = updatedPhone();
  from.fail('read', /entry\/2|device-id/);
  await launch();
  from.mend();
  to.items.set('device-id', 'newer id');
  await launch();
  expect(moved()).toEqual({ ...OLD, 'device-id': 'newer id' });
});
