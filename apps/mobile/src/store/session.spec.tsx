import { MINUTE_MS } from '@school-transport/rules';
import { act, screen, waitFor } from '@testing-library/react-native';
import { device } from '../../test/device';
import { killApp, launchApp, startApp } from '../../test/launch';
import { enterAsDriver, see, seeTripBoard, seeWelcome, signIn, tap } from '../../test/user';
import { twoSchools } from '../../test/world';

let world: ReturnType<typeof twoSchools>;

const relaunch = () => launchApp(world.fake);
const secretIsStored = () =>
  waitFor(() => expect(device.disk.contents()).toContain('"hasSecret":true'));

async function expectNothingKept() {
  await waitFor(() => expect(device.keychain.items.size).toBe(0));
  await waitFor(() => expect(device.disk.contents()).not.toContain('Child 1'));
}

beforeEach(() => {
  world = twoSchools();
  return relaunch();
});

describe('a driver', () => {
  async function exit() {
    await tap('Menu');
    await tap(/Exit driver mode/);
    await seeWelcome();
  }

  beforeEach(async () => {
    await enterAsDriver(world.code);
    await secretIsStored();
  });

  test('relaunches to the cached board, with no Welcome and no wait for the network', async () => {
    world.fake.faults.until('timeout');
    const wake = device.disk.hold();
    startApp(world.fake);
    await act(async () => {});
    expect(screen.toJSON()).toBeNull();
    wake();
    await seeTripBoard();
    expect(screen.queryByText('Your role', { includeHiddenElements: true })).toBeNull();
  });

  test('exits offline: the secret and roster go, and the school stays', async () => {
    world.fake.faults.until('timeout');
    await exit();
    await expectNothingKept();
    expect(world.callsTo('endSession')).toHaveLength(1);
    await relaunch();
    await seeWelcome();
    await see('Hillside School');
    expect(screen.queryByText('Access revoked')).toBeNull();
  });

  test('stays out after an exit even if the keychain would not delete', async () => {
    device.keychain.fail('write');
    await exit();
    await tap('Driver');
    await relaunch();
    await see('Scan your bus');
  });

  test('sees "Access revoked" on Welcome until dismissed, across a relaunch', async () => {
    world.fake.seed.regenerateCode(world.bus);
    await relaunch();
    await see('Access revoked');
    await expectNothingKept();
    await relaunch();
    await see('Access revoked');
    await tap('Dismiss');
    await relaunch();
    await seeWelcome();
    expect(screen.queryByText('Access revoked')).toBeNull();
  });

  test('a secret left by an earlier install is wiped', async () => {
    killApp();
    device.disk.items.clear();
    await relaunch();
    await seeWelcome();
    await expectNothingKept();
  });

  test('updated from a release that used AsyncStorage, is back on the board offline', async () => {
    killApp();
    const { items } = device.disk;
    for (const [key, value] of [...items]) {
      items.delete(key);
      items.set(key.replace('database/', ''), value);
    }
    world.fake.faults.until('timeout');
    await relaunch();
    await seeTripBoard();
    expect([...items.keys()].filter((key) => !key.startsWith('database/'))).toEqual([]);
  });

  test('data from a newer version of the app is left whole, and an update asked for', async () => {
    killApp();
    const { items } = device.disk;
    items.forEach((value, key) => items.set(key, value.replace(/"format":\d+/, '"format":999')));
    const stored = [device.disk.contents(), device.keychain.contents()];
    await relaunch();
    await see('Update the app');
    expect([device.disk.contents(), device.keychain.contents()]).toEqual(stored);
  });

  const spoil = (items: Map<string, string>, holding: RegExp) =>
    items.forEach((value, key) => holding.test(value) && items.set(key, '{"half'));

  test("a secret for another bus is never used with this bus's board", async () => {
    killApp();
    const { items } = device.keychain;
    items.forEach((value, key) => items.set(key, value.replace(world.bus.id, 'another-bus')));
    const fetches = world.callsTo('board').length;
    await relaunch();
    await see('Scan your bus');
    expect(world.callsTo('board')).toHaveLength(fetches);
  });

  test.each([
    ['a missing secret', () => device.keychain.items.clear()],
    ['a spoilt secret', () => spoil(device.keychain.items, /./)],
    ['a spoilt board', () => spoil(device.disk.items, /Child 1/)],
  ])('%s leads to a fresh scan', async (_, damage) => {
    killApp();
    damage();
    await relaunch();
    await see('Scan your bus');
    expect(device.disk.contents()).not.toContain('Child 1');
  });

  describe.each([
    ['the secret', () => device.keychain.fail('read'), '3 Scan your bus'],
    ['the saved role', () => device.disk.fail('read', /^session/), '2 Your role'],
    ['the board', () => device.disk.fail('read', /board/), '3 Scan your bus'],
  ])('when reading %s throws', (_, failReads, step) => {
    beforeEach(async () => {
      killApp();
      failReads();
      await relaunch();
      await screen.findByRole('heading', { name: step });
    });

    test('a launch that can read again is back on the board, offline', async () => {
      [device.disk, device.keychain].forEach((storage) => storage.mend());
      world.fake.faults.until('timeout');
      await relaunch();
      await seeTripBoard();
    });

    test('the secret and roster go once another role is chosen', async () => {
      if (step !== '2 Your role') await tap('Change role');
      await tap('Transporter');
      await expectNothingKept();
    });
  });
});

describe('a transporter', () => {
  beforeEach(async () => {
    await signIn(world.user);
    await see(/North Loop/);
    await secretIsStored();
  });

  test('has an expired token refreshed silently, and the new one stored', async () => {
    const before = device.keychain.contents();
    world.advanceServer(20 * MINUTE_MS);
    world.fake.seed.bus(world.hillside, { number: '8', routeName: 'Added Since' });
    await relaunch();
    await see(/Added Since/);
    expect(world.callsTo('refresh')).toHaveLength(1);
    expect(device.keychain.contents()).not.toBe(before);
  });

  test('is returned to Welcome, with the reason, when the refresh is refused', async () => {
    world.advanceServer(20 * MINUTE_MS);
    world.fake.state.signedIn.clear();
    await relaunch();
    await seeWelcome();
    await see('Your session has ended. Sign in again.');
    await expectNothingKept();
  });

  test('whose secret cannot be read is asked to sign in', async () => {
    device.keychain.fail('read');
    await relaunch();
    expect(screen.getByRole('heading', { name: '3 Sign in' })).toBeOnTheScreen();
  });
});
