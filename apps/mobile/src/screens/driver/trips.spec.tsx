import { DAY_MS, HOUR_MS, MINUTE_MS } from '@school-transport/rules';
import { act, screen, waitFor } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { device } from '../../../test/device';
import {
  choose,
  openBoard,
  pass,
  row,
  rowNames,
  seeCount,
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

  it('says that starting needs a connection', async () => {
    const { fake } = await openBoard();
    fake.faults.until('offline');
    await tap('Start trip');
    expect(await see(/^No connection/)).toBeVisible();
  });
});

describe('End trip', () => {
  it('lists who is still on the bus first, follows other phones, and stores the check', async () => {
    const { attendant, bus } = await openBoard({ trip: 'from_school', students: 3 });
    await tapRows(1, 2);
    await tap('End trip');
    const lists = screen.getAllByLabelText(/^(Still on the bus|Not marked)$/);
    expect(lists[0]).toHaveTextContent(/^Child 1.*Child 2/);
    expect(lists[1]).toHaveTextContent(/^Child 3/);

    await attendant.mark([1], 'dropped');
    expect(screen.getByLabelText('Still on the bus')).toHaveTextContent(/^Child 2/);

    expect(screen.getByRole('checkbox', { name: /bus is empty/ })).not.toBeChecked();
    await choose('checkbox', /bus is empty/);
    await tap('Confirm and end');
    await see('1 child not marked as dropped');
    expect(row(2)).toHaveAccessibleName(/Not dropped$/);
    expect(bus.trips[0]!.trip).toMatchObject({
      state: 'completed',
      busCheckedAt: expect.any(String),
    });
  });

  it('shows its summary offline, and waits for unsent taps', async () => {
    const { fake } = await openBoard({ trip: 'to_school', students: 2 });
    const reconnect = fake.faults.until('offline');
    await tapRows(1);
    await tap('End trip');
    expect(screen.getByLabelText('Not marked')).toHaveTextContent(/^Child 2/);
    expect(button('Confirm and end')).toBeDisabled();

    reconnect();
    await tap('Send now');
    await waitFor(() => expect(button('Confirm and end')).toBeEnabled());
  });

  it('keeps the trip open and says why when the server cannot be reached', async () => {
    const { fake, bus } = await openBoard({ trip: 'to_school' });
    fake.faults.until(500, 'endTrip');
    await tap('End trip');
    await tap('Confirm and end');
    await screen.findByText(/Try again\.$/);
    expect(bus.trips[0]!.trip.state).toBe('in_progress');
  });

  it('does not carry its question over to the next trip', async () => {
    const { attendant } = await openBoard({ trip: 'to_school' });
    await tap('End trip');
    await attendant.end();
    await attendant.start('from_school');
    await see('Boarding');
    expect(screen.queryByText('Confirm and end')).toBeNull();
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

    reconnect();
    await tap('End the earlier trip');
    await tap('Confirm and end');
    await see('No trip running');
    expect(bus.trips[0]!.marks).toMatchObject([{ kind: 'boarded' }]);
  });

  it('is asked about after a sleep that began before the board opened', async () => {
    const { fake, qr } = await openBoard({ trip: 'to_school' });
    await tap('Menu');
    await tap(/Exit driver mode/);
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
