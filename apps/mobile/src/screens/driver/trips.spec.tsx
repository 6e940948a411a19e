import { DAY_MS, HOUR_MS, MINUTE_MS } from '@school-transport/rules';
import { act, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { device } from '../../../test/device';
import {
  choose,
  openBoard,
  pass,
  row,
  rowNames,
  seeCount,
  SHOWN_MS,
  tapRows,
} from '../../../test/trip-board';
import { scan, see, tap } from '../../../test/user';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const option = (name: string) => screen.getByRole('radio', { name });
const button = (name: string) => screen.getByRole('button', { name });

describe('before a trip', () => {
  it('shows the list, marks nobody, and keeps the screen awake only once started', async () => {
    jest.mocked(useKeepAwake).mockClear();
    const { bus } = await openBoard();
    await tapRows(1);
    await see('Start the trip first');
    expect(rowNames()).toHaveLength(6);
    expect(useKeepAwake).not.toHaveBeenCalled();

    await tap('Start trip');
    await pass(SHOWN_MS);
    await seeCount('0/6');
    expect(bus.trips).toMatchObject([{ trip: { direction: 'to_school' }, marks: [] }]);
    expect(useKeepAwake).toHaveBeenCalled();
  });

  it('turns to From school at the school’s noon', async () => {
    await openBoard({ at: '2027-03-02T06:29:00Z', utcOffsetMinutes: 330 });
    expect(option('To school')).toBeChecked();
    await pass(2 * MINUTE_MS);
    expect(option('From school')).toBeChecked();
  });

  it('says when the bus has no children', async () => {
    await openBoard({ students: 0 });
    expect(screen.getByText('No children on this bus')).toBeVisible();
  });
});

describe('an ended trip', () => {
  it('claims only what was recorded, and leads to the next', async () => {
    const { attendant } = await openBoard({ trip: 'to_school' });
    await tapRows(1);
    await attendant.end(false);

    await seeCount('1/6 boarded');
    await see('No empty-bus check was recorded');
    expect(screen.queryByText(/on board/)).toBeNull();
    expect(button('To school is done')).toBeDisabled();
    await tapRows(2);
    await see('The trip has ended');

    await choose('radio', 'From school');
    await tap('Start trip');
    await pass(SHOWN_MS);
    await seeCount('0/0');
    await attendant.end();
    await see('Both trips are done for today');
  });

  it('is not shown as today’s from yesterday’s cache', async () => {
    const { attendant, fake, relaunch } = await openBoard({ trip: 'to_school' });
    await tapRows(1);
    await attendant.end();
    fake.faults.until('offline');

    await relaunch(DAY_MS);

    await see('No trip running');
    await see('List as of Tue 2 Mar, 07:30');
    expect(row(1)).toHaveAccessibleName('Child 1, 4A');
    expect(button('Start trip')).toBeEnabled();
  });
});

describe('Cancel trip', () => {
  it('frees the direction, and is offered only while nobody is marked', async () => {
    const { bus } = await openBoard({ trip: 'to_school' });
    await tap('Menu');
    await tap('Cancel trip');
    await tap('Cancel trip');
    await see('No trip running');
    await tap('Start trip');
    await pass(SHOWN_MS);
    await seeCount('0/6');
    expect(bus.trips.map(({ trip }) => trip.state)).toEqual(['void', 'in_progress']);

    await tapRows(1);
    await tap('Menu');
    expect(screen.queryByText('Cancel trip')).toBeNull();
  });
});

describe('a forgotten trip', () => {
  it('is asked about before any row is shown, also offline', async () => {
    const { fake, relaunch, bus } = await openBoard({ trip: 'from_school' });
    await tapRows(1);
    const reconnect = fake.faults.until('offline');
    await relaunch(DAY_MS);

    await see('From school, started Tue 2 Mar, 07:30, was never ended.');
    expect(screen.getByLabelText('Still on the bus')).toHaveTextContent(/^Child 1/);
    expect(rowNames()).toEqual([]);
    expect(screen.queryByText('Still running')).toBeNull();

    reconnect();
    await tap('End the earlier trip');
    expect(screen.queryByRole('button', { name: /^Child 1/ })).toBeNull();
    await tap('Confirm and end');
    await see('No trip running');
    expect(bus.trips[0]!.marks).toMatchObject([{ kind: 'boarded' }]);
  });

  it('mentions unsent taps, and keeps another day’s date in view if it is still running', async () => {
    const { fake, relaunch } = await openBoard({ trip: 'from_school', at: '2027-03-02T21:00:00Z' });
    fake.faults.until('offline');
    await tapRows(1, 2);
    await relaunch(10 * HOUR_MS);
    await see(/does not have 2 taps from this phone/);

    await tap('Still running');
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
    expect(screen.getByText('End the earlier trip')).toBeVisible();
  });

  it('goes on after "Still running", and is asked about again three hours later', async () => {
    const { recorded, relaunch } = await openBoard({ trip: 'to_school' });
    await relaunch(4 * HOUR_MS);
    await tap('Still running');
    await tapRows(1);
    expect(recorded()).toEqual(['Child 1 boarded']);

    await pass(3 * HOUR_MS + MINUTE_MS);
    await see('End the earlier trip');
  });
});
