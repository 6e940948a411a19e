import { dirname } from 'node:path';
import { DAY_MS } from '@school-transport/rules';
import { act, screen } from '@testing-library/react-native';
import { device } from '../../../../test/device';
import { hintListeners } from '../../../../test/launch';
import { hint, openBoard, pass, seeCount, strip, tapRows } from '../../../../test/trip-board';
import { enterAsDriver, see, tap } from '../../../../test/user';

async function queueOffline(...children: number[]) {
  const scene = await openBoard({ trip: 'to_school' });
  const reconnect = scene.fake.faults.until('offline');
  await tapRows(...children);
  return { ...scene, reconnect };
}

async function exit() {
  await tap('Menu');
  await tap(/Exit driver mode/);
  await tap('Exit now');
  await see('Your role');
}

/** expo-keep-awake's native side keeps the screen on while it holds any tag. */
function watchAwakeTags() {
  const tags = new Set<string>();
  const native = require(`${dirname(require.resolve('expo-keep-awake'))}/ExpoKeepAwake`).default;
  jest.spyOn(native, 'activate').mockImplementation(async (tag) => tags.add(tag));
  jest.spyOn(native, 'deactivate').mockImplementation(async (tag) => tags.delete(tag));
  return tags;
}

it('keeps the screen on during a trip, and again on a return to the app', async () => {
  const tags = watchAwakeTags();
  await openBoard({ trip: 'to_school' });
  await pass(0);
  expect(tags.size).toBe(1);
  await act(async () => device.appState.moveTo('background'));
  // As a browser does when its page is hidden.
  tags.clear();
  await act(async () => device.appState.moveTo('active'));
  expect(tags.size).toBe(1);
});

describe('after End with taps unsent', () => {
  async function endOffline() {
    const tags = watchAwakeTags();
    const scene = await queueOffline(1);
    await tap('End trip');
    await tap('Confirm and end');
    await pass(0);
    return { ...scene, tags };
  }

  it('the board says so and keeps the screen on until they are sent', async () => {
    const { tags, reconnect, recorded } = await endOffline();
    expect(strip().getByText('Keep the app open')).toBeVisible();
    expect(tags.size).toBe(1);

    await act(async () => device.appState.moveTo('background'));
    await act(async () => device.appState.moveTo('active'));
    expect(tags.size).toBe(1);

    reconnect();
    await hint();
    expect(screen.queryByText('Keep the app open')).toBeNull();
    expect([recorded(), tags.size]).toEqual([['Child 1 boarded'], 0]);
  });

  it('Exit lets the screen sleep, stops listening and wipes the names', async () => {
    const { tags } = await endOffline();
    await exit();
    expect([tags.size, hintListeners.size]).toEqual([0, 0]);
    expect(device.disk.contents()).not.toContain('Child 1');
  });
});

describe('after a new scan', () => {
  async function scanAgain(afterMs = 0) {
    const scene = await queueOffline(1, 2);
    await exit();
    scene.reconnect();
    jest.setSystemTime(Date.now() + afterMs);
    await enterAsDriver(scene.qr);
    return scene;
  }

  it('unsent taps are offered, with the buttons above their list', async () => {
    const { recorded } = await scanAgain();
    await see(/before the last scan/);
    const order = screen.getAllByText(/^(Send now|Discard|Child \d · Boarding.*)$/);
    expect(order.map(({ props }) => String(props.children).slice(0, 7))).toEqual([
      'Send no',
      'Discard',
      'Child 1',
      'Child 2',
    ]);
    expect(recorded()).toEqual([]);
    await tap('Send now');
    await seeCount('2/6 on board');
    expect(recorded()).toHaveLength(2);
  });

  it('Discard asks first', async () => {
    const { recorded } = await scanAgain();
    await tap('Discard');
    await see('Discard 2 taps?');
    await tap('Keep them');
    await tap('Discard');
    await tap('Discard for good');
    await seeCount('0/6 on board');
    expect(recorded()).toEqual([]);
  });

  it('taps are still offered after a month', async () => {
    const { recorded } = await scanAgain(30 * DAY_MS);
    await tap('Send now');
    await pass(1000);
    expect(recorded()).toHaveLength(2);
  });
});

it('taps for another bus are kept until the driver discards them', async () => {
  const { fake, school, reconnect, relaunch } = await queueOffline(1, 2);
  await exit();
  reconnect();
  await enterAsDriver(fake.seed.driverCode(fake.seed.bus(school, { number: '8', students: 1 })));
  await relaunch(30 * DAY_MS);
  await tap(/^2 taps for another bus/);
  await see(/Scan that bus to send them/);
  await tap('Discard');
  await see('Discard 2 taps?');
  await tap('Discard for good');
  await pass(0);
  expect(screen.queryByText(/for another bus/)).toBeNull();
});

it('"Access revoked" tells of the unsent taps, also after a relaunch', async () => {
  const { fake, bus, reconnect, relaunch } = await queueOffline(1, 2);
  fake.seed.regenerateCode(bus);
  reconnect();
  await hint();
  await see(/^2 taps are not sent/);
  await relaunch();
  await see('Access revoked');
  await see(/^2 taps are not sent/);
});
