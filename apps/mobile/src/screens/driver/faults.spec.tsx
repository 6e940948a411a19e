import { MINUTE_MS } from '@school-transport/rules';
import { act, screen, waitFor, within } from '@testing-library/react-native';
import { device } from '../../../test/device';
import { hintListeners } from '../../../test/launch';
import {
  hint,
  MORNING,
  openBoard,
  pass,
  row,
  seeCount,
  SHOWN_MS,
  strip,
  tapRows,
} from '../../../test/trip-board';
import { see, tap } from '../../../test/user';

const CHECK_CONNECTION = 'Not saved – check connection';

async function queueOffline(...children: number[]) {
  const scene = await openBoard({ trip: 'to_school' });
  const reconnect = scene.fake.faults.until('offline');
  await tapRows(...children);
  return { ...scene, reconnect };
}

describe('the connection', () => {
  it('keeps marks pending while NetInfo says online and the server does not answer', async () => {
    const { recorded } = await queueOffline(1, 2);
    await act(async () => device.netInfo.report(true));

    await seeCount('2/6 · 2 waiting');
    expect(
      within(row(1)).getByTestId('icon-pending', { includeHiddenElements: true }),
    ).toBeTruthy();
    expect(row(1)).toHaveAccessibleName(/Boarded 07:30, Waiting$/);
    expect(strip().getByText(CHECK_CONNECTION)).toBeVisible();
    expect(recorded()).toEqual([]);
  });

  it('sends while NetInfo says offline and the server answers', async () => {
    const { recorded } = await openBoard({ trip: 'to_school' });
    await act(async () => device.netInfo.report(false));
    await tapRows(1);
    expect(recorded()).toEqual(['Child 1 boarded']);
  });

  it.each([
    ['NetInfo reports a network', () => device.netInfo.report(true)],
    ['the app returns to the front', () => device.appState.moveTo('active')],
    ['the socket reconnects', () => hintListeners.forEach(({ onGap }) => onGap())],
  ])('sends at once when %s', async (_, signal) => {
    const { recorded, reconnect } = await queueOffline(1);
    reconnect();
    await act(async () => signal());
    await pass(0);
    expect(recorded()).toEqual(['Child 1 boarded']);
    expect(screen.queryByText(CHECK_CONNECTION)).toBeNull();
  });

  it('gives the age of a cached board while the server has not answered yet', async () => {
    const { fake, relaunch } = await openBoard({ trip: 'to_school' });
    const answer = fake.faults.until('held', 'board');
    await relaunch(20 * MINUTE_MS);
    expect(screen.getByTestId('status-strip')).toHaveTextContent('Connecting…List as of 07:30');

    answer();
    await waitFor(() => expect(screen.queryByText('Connecting…')).toBeNull());
  });

  it('shows the server’s message when the board is refused', async () => {
    const { fake } = await openBoard({ trip: 'to_school' });
    fake.faults.until(403, 'board');
    await hint();
    expect(screen.getByTestId('status-strip')).toHaveTextContent(
      /cannot be updated.*not have access/,
    );
  });
});

describe('taps that did not get through', () => {
  it('still count after 30 minutes, and one tap sends them with their true times', async () => {
    const { bus, reconnect } = await queueOffline(1, 2);
    await pass(31 * MINUTE_MS);
    reconnect();
    await hint();
    await seeCount('2/6 · 2 not saved');
    expect(row(2)).toHaveAccessibleName(/Not saved$/);
    expect(bus.trips[0]!.marks).toEqual([]);

    await tap(/Show details/);
    await see('Child 2 · Boarding · 07:30');
    await tap('Close');
    await tap(/Tap to send/);

    await seeCount('2/6 on board');
    const lateness = Date.parse(bus.trips[0]!.marks[1]!.markedAt) - Date.parse(MORNING);
    expect(lateness).toBeLessThan(MINUTE_MS);
  });

  it('leave the count when refused, and are shown with child and reason until dismissed', async () => {
    const { attendant, reconnect, relaunch } = await queueOffline(1);
    await attendant.end();
    reconnect();
    await relaunch();

    await seeCount('0/6');
    expect(row(1)).toHaveAccessibleName(/Not marked, Refused$/);
    await tap(/Refused: Child 1/);
    await see('Child 1 · Boarding · 07:30 · The trip has ended');
    await tap('Dismiss');
    await pass(SHOWN_MS);
    expect(screen.queryByText(/refused/i)).toBeNull();
  });

  it('of the morning do not pass for the afternoon’s, nor hide its warning', async () => {
    const { fake, attendant, reconnect } = await queueOffline(1);
    await attendant.end();
    await pass(MINUTE_MS);
    reconnect();
    await attendant.start('from_school');
    expect(screen.getByTestId('status-strip')).toHaveTextContent('1 tap refusedOn an earlier trip');
    await attendant.mark([1]);
    await attendant.mark([1], 'dropped');
    expect(strip().getByText('Drop-off has begun')).toBeVisible();

    fake.faults.until('offline');
    await tapRows(2);
    expect(strip().getByText(CHECK_CONNECTION)).toBeVisible();
  });

  it('are said to be kept when their Start finds the trip already run', async () => {
    const { fake, attendant } = await openBoard();
    const reconnect = fake.faults.until('offline');
    await attendant.start('to_school');
    await attendant.end();
    await tap('Start trip');
    await tapRows(1);
    reconnect();
    await hint();
    await tap(/Another phone ended this trip/);
    await see(/Ask your transporter to count them/);
    await see('Child 1 · Boarding · 07:30 · The trip has ended');
  });

  it('are pointed out by the End trip summary, which covers the strip', async () => {
    const { fake, reconnect } = await queueOffline(1);
    reconnect();
    fake.faults.once(403, 'sendActions');
    await tap('End trip');
    await waitFor(() => expect(screen.getAllByText('Refused: Child 1')).toHaveLength(2));
    await tap('Details');
    await see(/^Child 1 · Boarding · 07:30 · You do not have access/);
  });

  it('are shown when the phone cannot write them, until that child is marked', async () => {
    await openBoard({ trip: 'to_school' });
    device.disk.fail('write');
    await tapRows(1);
    device.disk.mend();
    await tapRows(2);
    await pass(MINUTE_MS);
    expect(row(1)).not.toBeChecked();
    expect(screen.getByTestId('status-strip')).toHaveTextContent(/Child 1.*Not recorded/);

    await tapRows(1);
    expect(screen.queryByText(/Not recorded/)).toBeNull();
  });

  it('are reported when they cannot be read back', async () => {
    const { relaunch } = await queueOffline(1, 2);
    const key = [...device.disk.items.keys()].find((name) => name.includes('entry/'))!;
    device.disk.items.set(key, '{"format');
    await relaunch();

    await seeCount('1/6 · 1 waiting');
    await tap(/1 tap could not be read/);
    await tap('Dismiss');
    expect(screen.queryByText(/could not be read/)).toBeNull();
  });
});
