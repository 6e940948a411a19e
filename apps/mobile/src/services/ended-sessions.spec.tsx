import { act, waitFor } from '@testing-library/react-native';
import { device } from '../../test/device';
import { killApp, launchApp } from '../../test/launch';
import { enterAsDriver, leaveAndReturn, seeWelcome, signIn, tap } from '../../test/user';
import { twoSchools } from '../../test/world';

let world: ReturnType<typeof twoSchools>;

const sessions = () => [...world.fake.state.bearers.values()].map(({ session }) => session);

const driver = {
  enter: () => enterAsDriver(world.code),
  leave: () => tap('Menu').then(() => tap(/Exit driver mode/)),
  stands: () => sessions().some((session) => session.role === 'driver' && !session.closed),
};
const transporter = {
  enter: () => signIn(world.user).then(() => tap('Account')),
  leave: () => tap('Sign out'),
  stands: () => world.fake.state.signedIn.size > 0,
};

const relaunch = () => launchApp(world.fake);

beforeEach(() => {
  jest.useFakeTimers();
  world = twoSchools();
  return relaunch();
});
afterEach(() => jest.useRealTimers());

test.each([
  ['an exit', 'a relaunch', driver, relaunch],
  ['an exit', 'a return to the app', driver, () => leaveAndReturn()],
  ['a sign-out', 'a relaunch', transporter, relaunch],
  [
    'a sign-out',
    'news of a network',
    transporter,
    () => act(async () => device.netInfo.report(true)),
  ],
  [
    'a sign-out',
    'half a minute',
    transporter,
    () => act(() => jest.advanceTimersByTimeAsync(30_000)),
  ],
])(
  '%s made offline keeps no token, and reaches the server after %s',
  async (_, __, user, prompt) => {
    await user.enter();
    const reconnect = world.fake.faults.until('offline');
    await user.leave();
    await seeWelcome();
    await relaunch();
    expect(user.stands()).toBe(true);
    expect(device.keychain.items.size).toBe(0);
    expect(device.disk.contents() + [...device.disk.items.keys()]).not.toMatch(
      /(refresh|access|driver)-fa4e/,
    );

    reconnect();
    await prompt();
    expect(user.stands()).toBe(false);
    await waitFor(() =>
      expect([...device.disk.items.keys()].join()).not.toContain('ended-session'),
    );
  },
);

test('a session stored without an end key still opens, and ends when online', async () => {
  await driver.enter();
  await waitFor(() => expect(device.keychain.contents()).toContain('driverEndKey'));
  killApp();
  const { items } = device.keychain;
  items.forEach((value, key) => items.set(key, value.replace(/,"driverEndKey":"[^"]+"/, '')));
  await relaunch();
  await driver.leave();
  await waitFor(() => expect(driver.stands()).toBe(false));
});
