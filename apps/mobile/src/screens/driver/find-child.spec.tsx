import { screen } from '@testing-library/react-native';
import {
  choose,
  finger,
  hint,
  newSpot,
  openBoard,
  pass,
  SHOWN_MS,
  row,
  rowNames,
  seeCount,
  tapRows,
} from '../../../test/trip-board';
import { see, tap, type } from '../../../test/user';

it('forgives a slip, puts the best match first, and clears the search after a mark', async () => {
  const students = ['Hannah Roe', 'Mohammed Ali', 'Zed Annan'].map((name) => ({ name }));
  await openBoard({ trip: 'to_school', students });

  await tap('Search by name');
  await type('Search by name', ' ANN');
  expect(rowNames()).toEqual(['Zed Annan', 'Hannah Roe']);
  await type('Search by name', 'Mohamed');
  expect(rowNames()).toEqual(['Mohammed Ali']);
  expect(screen.getByRole('button', { name: 'Add as a guest' })).toBeVisible();

  // The second of a double tap falls on whichever row has come up.
  const spot = newSpot();
  await finger(row('Mohammed Ali'), spot).lift();
  await pass(SHOWN_MS);
  await finger(row('Hannah Roe'), spot).lift();
  await pass(SHOWN_MS);
  await seeCount('1/3');
  expect(screen.getByLabelText('Search by name')).toHaveDisplayValue('');
  expect(screen.getByTestId('status-strip')).toHaveTextContent('Mohammed AliBoarded');

  await type('Search by name', 'bob');
  await see('No child by that name');
  await tap('Done');
  expect(rowNames()).toHaveLength(3);
});

describe('Remaining', () => {
  it('keeps a row that is marked, by any phone, until the driver asks', async () => {
    const { attendant } = await openBoard({ trip: 'to_school', students: 4 });
    await tapRows(1);
    await choose('checkbox', 'Remaining');
    await tapRows(2);
    await attendant.mark([3]);
    expect(rowNames()).toEqual(['Child 2', 'Child 3', 'Child 4']);
    expect(screen.getByRole('heading', { name: 'Stop 1' })).toHaveTextContent(/3 of 4$/);

    await tap('Hide marked children');
    expect(rowNames()).toEqual(['Child 4']);
  });

  it('brings back a hidden child whose mark is undone, below the others', async () => {
    const { attendant } = await openBoard({ trip: 'to_school', students: 3 });
    await attendant.mark([1]);
    await choose('checkbox', 'Remaining');

    await attendant.undo(0);

    expect(rowNames()).toEqual(['Child 2', 'Child 3', 'Child 1']);
    expect(screen.getByTestId('status-strip')).toHaveTextContent(/Child 1.*at the end of the list/);
  });

  it('shows those still on the bus during Drop-off', async () => {
    await openBoard({ trip: 'from_school' });
    await tapRows(1, 2);
    await choose('radio', 'Drop-off');
    await tapRows(1);
    await choose('checkbox', 'Remaining');
    expect(rowNames()).toEqual(['Child 2']);
  });

  it('does not hide a marked child from a search', async () => {
    await openBoard({ trip: 'to_school', students: 1 });
    await tapRows(1);
    await choose('checkbox', 'Remaining');
    await see('Nobody is left to mark');
    await tap('Search by name');
    expect(row(1)).toBeChecked();
  });
});

it('keeps a child who boarded when the office moves them to another bus', async () => {
  const { fake, school, bus } = await openBoard({ trip: 'from_school', students: 2 });
  await tapRows(1);

  fake.seed.moveChild(bus.students[0]!, bus, fake.seed.bus(school, { number: '8', students: 0 }));
  await hint();

  await choose('radio', 'Drop-off');
  await see('1 still on the bus · 1 not marked');
  expect(row(1)).toHaveAccessibleName('Child 1, 4A, On the bus');
});

it('adds a child who joins mid-trip without moving the other rows', async () => {
  const { fake, school, bus } = await openBoard({ trip: 'to_school', students: 2 });
  const other = fake.seed.bus(school, { number: '8', students: [{ name: 'Abe' }] });

  fake.seed.moveChild(other.students[0]!, other, bus);
  await hint();

  await seeCount('0/3');
  expect(rowNames()).toEqual(['Child 1', 'Child 2', 'Abe']);
});
