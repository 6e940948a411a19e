import { MINUTE_MS } from '@school-transport/rules';
import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { device } from '../../../test/device';
import {
  choose,
  explain,
  hint,
  openBoard,
  pass,
  row,
  seeCount,
  SHOWN_MS,
  start,
  tapRows,
} from '../../../test/trip-board';
import { see, tap } from '../../../test/user';

const button = (name: string) => screen.getByRole('button', { name });

describe('End trip', () => {
  it('is as bright as Start only once everyone is accounted for', async () => {
    const fill = (name: string) => StyleSheet.flatten(button(name).props.style).backgroundColor;
    await openBoard({ students: 2 });
    const bright = fill('Start trip');
    await tap('Start trip');
    await tapRows(1);
    expect(fill('End trip')).not.toBe(bright);
    await explain(2, 'Absent');
    expect(fill('End trip')).toBe(bright);
  });

  it('lists who is still on the bus first, follows other phones, and stores the check', async () => {
    const { attendant, bus } = await openBoard({ trip: 'from_school', students: 3 });
    await tapRows(1, 2);
    await tap('End trip');
    const lists = screen.getAllByLabelText(/^(Still on the bus|Not marked) \(/);
    expect(lists[0]).toHaveTextContent(/^Child 1.*Child 2/);
    expect(lists[1]).toHaveTextContent(/^Child 3/);

    await attendant.mark([1], 'dropped');
    expect(screen.getByLabelText('Still on the bus (1)')).toHaveTextContent(/^Child 2/);

    expect(screen.getByRole('checkbox', { name: /bus is empty/ })).not.toBeChecked();
    await choose('checkbox', /bus is empty/);
    await tap('Confirm and end');
    await pass(SHOWN_MS);
    await see('1 child not marked as dropped');
    expect(row(2)).toHaveAccessibleName(/Not dropped$/);
    expect(bus.trips[0]!.trip).toMatchObject({
      state: 'completed',
      busCheckedAt: expect.any(String),
    });
  });

  it('keeps the trip open, and says so, when the phone cannot store the End', async () => {
    await openBoard({ trip: 'to_school' });
    await tap('End trip');
    device.disk.fail('write');
    await tap('Confirm and end');
    await see(/could not store that/);
    await seeCount('0/6 on board');
  });

  it('does not carry its question over to the next trip', async () => {
    const { attendant } = await openBoard({ trip: 'to_school' });
    await tap('End trip');
    await attendant.end(false);
    await attendant.start('from_school');
    await see('Boarding');
    expect(screen.queryByText(/bus is empty/)).toBeNull();
  });
});

describe('when another phone ends the trip without the bus check', () => {
  it('an open End sheet stays, with its tick, and records the check', async () => {
    const { attendant, bus } = await openBoard({ trip: 'to_school' });
    await tap('End trip');
    await choose('checkbox', /bus is empty/);
    await attendant.end(false);
    await tap('Record the check');
    await pass(SHOWN_MS);
    expect(bus.trips[0]!.trip.busCheckedAt).not.toBeNull();
  });

  it('the check can be made afterwards, and only with the tick', async () => {
    const { attendant, bus } = await openBoard({ trip: 'to_school' });
    await attendant.end(false);
    await tap('Check bus');
    expect(button('Record the check')).toBeDisabled();
    await choose('checkbox', /bus is empty/);
    await tap('Record the check');
    await pass(SHOWN_MS);
    await see('Bus checked empty at 07:30');
    expect(bus.trips[0]!.trip.busCheckedAt).not.toBeNull();
  });
});

describe('with no signal', () => {
  it('starts, cancels, starts, ends and resumes at once, and says how old the list is', async () => {
    const { fake, bus, recorded } = await openBoard({ students: 2 });
    const reconnect = fake.faults.until('offline');
    await pass(10 * MINUTE_MS);
    await see('List as of 07:30');

    await start('From school');
    await tap('Menu');
    await tap('Cancel trip');
    await tap('Cancel trip');
    await choose('radio', 'To school');
    await tap('Start trip');
    await tapRows(1);
    await tap('End trip');
    await see('Offline since 07:30');
    await choose('checkbox', /bus is empty/);
    await tap('Confirm and end');
    await see('Trip ended at 07:40');

    await tap('Resume trip');
    await tap('Resume');
    await tapRows(2);
    await tap('End trip');
    expect(screen.getByRole('checkbox', { name: /bus is empty/ })).not.toBeChecked();
    expect(bus.trips).toEqual([]);

    reconnect();
    await hint();
    await seeCount('2/2 on board');
    expect(bus.trips.map(({ trip }) => trip.state)).toEqual(['void', 'in_progress']);
    expect(recorded()).toEqual(['Child 1 boarded', 'Child 2 boarded']);
  });

  it('still says that a child was not dropped while the End is unsent', async () => {
    const { fake } = await openBoard({ trip: 'from_school' });
    await tapRows(1);
    fake.faults.until('offline');
    await tap('End trip');
    await tap('Confirm and end');
    await see('Keep the app open');
    await see('Trip ended at 07:30 · 1 not dropped');
  });

  it('does not put held taps above the names on the End sheet, which sends them', async () => {
    const { fake } = await openBoard({ trip: 'to_school' });
    fake.faults.until('offline');
    await tapRows(1);
    await pass(31 * MINUTE_MS);
    await tap('End trip');
    expect(screen.queryByText('Details')).toBeNull();
    await tap('Confirm and end');
    await seeCount('1/6 · 2 waiting');
  });

  it('keeps its step when its Start turns out to join another phone’s trip', async () => {
    const { fake, attendant } = await openBoard({ at: '2027-03-02T15:30:00Z' });
    const reconnect = fake.faults.until('offline');
    await tap('Start trip');
    await tapRows(2);
    await choose('radio', 'Drop-off');
    await attendant.start('from_school');
    reconnect();
    await hint();
    await seeCount('0/1 dropped');
    expect(screen.getByRole('radio', { name: 'Drop-off' })).toBeChecked();
  });
});

it('does not show a stop as settled after the trip while a child of it is not marked', async () => {
  const { attendant } = await openBoard({ trip: 'from_school' });
  await attendant.mark([1, 5, 6]);
  await attendant.mark([1, 5, 6], 'dropped');
  await attendant.end();
  expect(screen.getByRole('heading', { name: 'Stop 1' })).toHaveTextContent(/3 not marked$/);
  expect(screen.getByRole('heading', { name: 'Stop 2' })).toHaveTextContent(/2 of 2$/);
});

it('offers Resume for 30 minutes', async () => {
  const { attendant } = await openBoard({ trip: 'to_school' });
  await attendant.end();
  await pass(29 * MINUTE_MS);
  expect(button('Resume trip')).toBeEnabled();
  await pass(2 * MINUTE_MS);
  expect(screen.queryByText('Resume trip')).toBeNull();
});

it('asks before Exit while children are on the bus', async () => {
  await openBoard({ trip: 'to_school' });
  await tapRows(1, 2);
  await tap('Menu');
  await tap(/Exit driver mode/);
  await see(/Exiting does not end it.\s+2 children are on the bus./);
  await tap('Stay');
  await seeCount('2/6');
});
