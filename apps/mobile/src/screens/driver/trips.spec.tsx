import { DAY_MS, MINUTE_MS } from '@school-transport/rules';
import { screen } from '@testing-library/react-native';
import {
  choose,
  hint,
  openBoard,
  pass,
  row,
  rowNames,
  seeCount,
  SHOWN_MS,
  start,
  tapRows,
} from '../../../test/trip-board';
import { see, tap } from '../../../test/user';

const option = (name: string) => screen.getByRole('radio', { name });
const button = (name: string) => screen.getByRole('button', { name });

describe('before a trip', () => {
  it('shows the list and marks nobody', async () => {
    const { bus } = await openBoard();
    await tapRows(1);
    await see('Start the trip first');
    expect(rowNames()).toHaveLength(6);

    await tap('Start trip');
    await pass(SHOWN_MS);
    await seeCount('0/6');
    expect(bus.trips).toMatchObject([{ trip: { direction: 'to_school' }, marks: [] }]);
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
    await see('The bus was not checked');
    expect(screen.queryByText(/on board/)).toBeNull();
    expect(button('To school is done')).toBeDisabled();
    await tapRows(2);
    await see('The trip has ended');

    await start('From school');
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

describe('a wrong direction', () => {
  it('is asked about once at a Start against the time of day', async () => {
    const { bus } = await openBoard();
    await choose('radio', 'From school');
    await tap('Start trip');
    await see('It is 07:30. Most buses go the other way now.');
    await tap('Go back');
    await pass(SHOWN_MS);
    expect(bus.trips).toEqual([]);

    await tap('Start trip');
    await tap('Yes, from school');
    await see('Boarding');
  });

  it.each(['Menu', 'End trip'])('is put right from %s, with its boardings', async (way) => {
    const { fake, bus } = await openBoard({ trip: 'from_school' });
    const reconnect = fake.faults.until('offline');
    await tapRows(1);
    await tap(way);
    await tap('Wrong direction?');
    await tap('Change to “To school”');
    await seeCount('1/6');
    await tapRows(2);

    reconnect();
    await hint();
    await seeCount('2/6 on board');
    const notVoid = bus.trips.filter(({ trip }) => trip.state !== 'void');
    expect(notVoid).toMatchObject([
      { trip: { direction: 'to_school' }, marks: [{ undone: false }, { undone: false }] },
    ]);
  });

  it('is for the transporter to mend once a child is dropped', async () => {
    const { attendant } = await openBoard({ trip: 'from_school' });
    await attendant.mark([1]);
    await attendant.mark([1], 'dropped');
    await tap('Menu');
    await tap('Wrong direction?');
    await see('A child is already dropped. Ask your transporter to correct the trip.');
    expect(screen.queryByText(/^Change to/)).toBeNull();
  });
});

it('offers Resume, Check bus and the summary for a trip that ended after midnight', async () => {
  await openBoard({ trip: 'from_school', at: '2027-03-02T23:50:00Z' });
  await tapRows(1);
  await pass(15 * MINUTE_MS);
  await tap('End trip');
  await tap('Confirm and end');
  await pass(SHOWN_MS);

  await see('Tue 2 Mar · From school');
  expect(row(1)).toHaveAccessibleName(/Not dropped$/);
  expect(button('Resume trip')).toBeEnabled();
  await tap('Check bus');
  expect(screen.getByLabelText('Still on the bus (1)')).toHaveTextContent(/^Child 1/);
});
