import { DAY_MS, HOUR_MS, MINUTE_MS } from '@school-transport/rules';
import { act, screen } from '@testing-library/react-native';
import { device } from '../../../test/device';
import {
  choose,
  openBoard,
  pass,
  row,
  rowNames,
  seeCount,
  SHOWN_MS,
  strip,
  tapRows,
} from '../../../test/trip-board';
import { scan, see, tap } from '../../../test/user';

const QUESTION = 'Are you still driving?';

it('asks 10 minutes before a trip is overdue, with no signal, and rings until answered', async () => {
  const { fake, relaunch } = await openBoard({ trip: 'to_school' });
  fake.faults.until('offline');
  await tapRows(1);
  await relaunch(79 * MINUTE_MS);
  expect(screen.queryByText(QUESTION)).toBeNull();

  await pass(MINUTE_MS + 15_000);
  expect(screen.getByText(QUESTION)).toBeVisible();
  await pass(20_000);
  const rings = device.speaker.played.length;
  expect(rings).toBeGreaterThan(1);

  await tap('Still driving');
  await tapRows(2);
  await seeCount('2/6');
  await pass(MINUTE_MS);
  expect(device.speaker.played).toHaveLength(rings);

  await relaunch(17 * MINUTE_MS);
  expect(screen.queryByText(QUESTION)).toBeNull();
  await relaunch(13 * MINUTE_MS);
  await see(QUESTION);
});

it('is quiet while the driver ends the trip, and rings again if they do not', async () => {
  const { relaunch } = await openBoard({ trip: 'to_school' });
  await relaunch(4 * HOUR_MS);
  await tap('End the trip');
  await tap('Not yet');
  device.speaker.reset();
  await pass(4 * MINUTE_MS);
  expect(device.speaker.played).toEqual([]);
  await pass(90_000);
  await pass(0);
  expect(device.speaker.played).not.toEqual([]);
});

describe('a forgotten trip', () => {
  it('is asked about before any row is shown, and says that the phone is offline', async () => {
    const { fake, relaunch } = await openBoard({ trip: 'from_school' });
    await tapRows(1);
    fake.faults.until('offline');
    await relaunch(DAY_MS);

    await see(/It started on Tue 2 Mar, 07:30/);
    expect(strip().getByText('Offline')).toBeVisible();
    expect(screen.getByLabelText('Still on the bus (1)')).toHaveTextContent(/^Child 1/);
    expect(rowNames()).toEqual([]);
    expect(screen.queryByText('Still driving')).toBeNull();
  });

  it('once ended, still has its summary, Resume and Check bus', async () => {
    const { relaunch, bus } = await openBoard({ trip: 'from_school' });
    await tapRows(1);
    await relaunch(DAY_MS);
    await tap('End the trip');
    expect(screen.queryByRole('button', { name: /^Child 1/ })).toBeNull();
    await tap('Confirm and end');
    await pass(SHOWN_MS);

    await see('Tue 2 Mar · From school');
    expect(row(1)).toHaveAccessibleName(/Not dropped$/);
    await see('Resume trip');
    await tap('Check bus');
    await choose('checkbox', /bus is empty/);
    await tap('Record the check');
    await pass(SHOWN_MS);
    expect(bus.trips[0]!.trip.busCheckedAt).not.toBeNull();
  });

  it('keeps another day’s date in view if it is still running', async () => {
    const { relaunch } = await openBoard({ trip: 'from_school', at: '2027-03-02T21:00:00Z' });
    await tapRows(1, 2);
    await relaunch(10 * HOUR_MS);
    await tap('Still driving');
    await see('Tue 2 Mar · From school');
    await tap('Search by name');
    await see('Tue 2 Mar · From school');
  });

  it('is asked about after a sleep that began before the board opened', async () => {
    const { fake, qr } = await openBoard({ trip: 'to_school' });
    await tap('Menu');
    await tap(/Exit driver mode/);
    await tap('Exit now');
    const answer = fake.faults.once('held', 'openSession');
    await tap('Driver');
    await scan(qr);
    await act(async () => device.appState.moveTo('background'));
    answer();
    await seeCount('0/6');

    fake.faults.until('offline');
    jest.setSystemTime(Date.now() + 7 * HOUR_MS);
    await act(async () => device.appState.moveTo('active'));
    expect(screen.getByText('End the trip')).toBeVisible();
  });
});
