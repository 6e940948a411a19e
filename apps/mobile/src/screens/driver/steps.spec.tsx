import { screen } from '@testing-library/react-native';
import {
  choose,
  explain,
  holdRow,
  openBoard,
  row,
  rowNames,
  seeCount,
  strip,
  tapRows,
} from '../../../test/trip-board';
import { see, tap } from '../../../test/user';

const step = (name: string) => screen.getByRole('radio', { name });

it('never drops by a double tap, and refuses to drop a child who has not boarded', async () => {
  const { recorded } = await openBoard({ trip: 'from_school' });
  await tapRows(1, 1, 2, 4);
  await seeCount('0/3 dropped3 of 6 boarded3 still to board');
  expect(screen.getByTestId('progress')).toHaveStyle({ width: '50%' });

  await choose('radio', 'Drop-off');
  expect(row(1)).not.toBeChecked();
  expect(screen.getByTestId('progress')).toHaveStyle({ width: '0%' });
  await tapRows(1, 3);

  await seeCount('1/3 dropped2 still on the bus · 3 not marked');
  expect(screen.getByTestId('status-strip')).toHaveTextContent(/Child 3.*Mark boarding first/);
  expect(recorded().filter((record) => record.endsWith('dropped'))).toEqual(['Child 1 dropped']);

  await choose('radio', 'Boarding');
  await holdRow(1);
  await see('Nothing to undo');
  expect(recorded()).toHaveLength(4);
});

it('names those who rode in and have not boarded before it moves to Drop-off', async () => {
  const { attendant } = await openBoard({ trip: 'to_school' });
  await attendant.mark([1, 2]);
  await attendant.end();
  await attendant.start('from_school');
  await tapRows(1);
  expect(row(2)).toHaveAccessibleName('Child 2, 4A, Came by bus today');

  await choose('radio', 'Drop-off');
  expect(screen.getByLabelText('Came by bus today (1)')).toHaveTextContent('Child 24A · Stop 1');
  await tap('Keep boarding');
  expect(step('Boarding')).toBeChecked();

  await choose('radio', 'Drop-off');
  await tap(/^Child 2/);
  expect(screen.queryByText('Absent')).toBeNull();
  await tap('Collected by an adult');
  await see('Everyone who came by bus is marked.');
  await tap('Go to Drop-off');
  expect(step('Drop-off')).toBeChecked();
});

it('still looks for a child who rode in when another phone says Absent', async () => {
  const { attendant } = await openBoard({ trip: 'to_school', students: 1 });
  await attendant.mark([1]);
  await attendant.end();
  await attendant.start('from_school');
  await attendant.explain(1, 'absent');
  expect(row(1)).toHaveAccessibleName('Child 1, 4A, Came by bus today');
  await see('1 still to board');
});

it('is still in Drop-off after a relaunch before the first stop', async () => {
  const { relaunch, recorded } = await openBoard({ trip: 'from_school' });
  await tapRows(1);
  await choose('radio', 'Drop-off');
  await relaunch();
  await tapRows(1, 2);
  expect(recorded()).toEqual(['Child 1 boarded', 'Child 1 dropped']);
});

describe('a phone in Boarding when another begins to drop', () => {
  async function leftBehind() {
    const scene = await openBoard({ trip: 'from_school' });
    await tapRows(1, 2);
    await scene.attendant.mark([1], 'dropped');
    return scene;
  }

  it('keeps its step, says so, and offers to switch at a tap on a child on the bus', async () => {
    const { recorded } = await leftBehind();
    expect(step('Boarding')).toBeChecked();
    expect(strip().getByText('Drop-off has begun')).toBeVisible();

    await tapRows(2);
    await tap('Go to Drop-off');
    expect(recorded()).not.toContain('Child 2 dropped');
    await tapRows(2);
    await seeCount('2/2');
  });

  it('takes no child off the bus by a hold, unless its driver has chosen Boarding', async () => {
    const { recorded } = await leftBehind();
    await holdRow(2);
    await see('Brought back to school');
    expect(recorded()).toContain('Child 2 boarded');
    await tap('Close');

    await choose('radio', 'Drop-off');
    await choose('radio', 'Boarding');
    await holdRow(2);
    expect(recorded()).not.toContain('Child 2 boarded');
  });

  it('reopens on Drop-off', async () => {
    const { relaunch } = await leftBehind();
    await relaunch();
    expect(step('Drop-off')).toBeChecked();
  });
});

it('does not call everyone accounted for in Boarding once another phone has begun drops', async () => {
  const { attendant } = await openBoard({ trip: 'from_school', students: 2 });
  await tapRows(1, 2);
  await see('Everyone accounted for');
  await attendant.mark([1], 'dropped');
  await see('1 still on the bus');
});

it('puts those who did not board last in Drop-off, and points out one who then boards', async () => {
  const { attendant } = await openBoard({ trip: 'from_school', students: 4 });
  await explain(1, 'Absent');
  await tapRows(3, 4);
  await choose('radio', 'Drop-off');
  expect(rowNames()).toEqual(['Child 3', 'Child 4', 'Child 1', 'Child 2']);

  await attendant.mark([1]);
  expect(rowNames()).toEqual(['Child 3', 'Child 4', 'Child 1', 'Child 2']);
  expect(row(1)).toHaveAccessibleName('Child 1, 4A, On the bus · Stop 1');
  expect(screen.getByTestId('status-strip')).toHaveTextContent(/Child 1.*at the end of the list/);
  expect(screen.getByRole('heading', { name: /Did not board/ })).toHaveTextContent(
    /1 now on the bus$/,
  );
  expect(screen.getByRole('heading', { name: /Stop 1/ })).toHaveTextContent(/0 of 3$/);

  await tap('Put the list back in order');
  expect(rowNames()).toEqual(['Child 1', 'Child 3', 'Child 4', 'Child 2']);
});

it('remembers A–Z for each step', async () => {
  const students = [
    { name: 'Zoe', stopOrder: 1 },
    { name: 'Émile', stopOrder: 2 },
    { name: 'Fay', stopOrder: 3 },
  ];
  const { relaunch } = await openBoard({ trip: 'from_school', students });
  await choose('checkbox', 'A–Z');
  await tapRows('Zoe', 'Émile', 'Fay');
  await relaunch();
  expect(rowNames()).toEqual(['Émile', 'Fay', 'Zoe']);

  await choose('radio', 'Drop-off');
  expect(rowNames()).toEqual(['Zoe', 'Émile', 'Fay']);
});

it('stops showing a step’s hint once it has been learnt', async () => {
  const { relaunch } = await openBoard({ trip: 'from_school' });
  await tapRows(1, 2);
  expect(strip().getByText('Tap a child who boards')).toBeVisible();
  await tapRows(3);
  await relaunch();
  expect(screen.getByTestId('status-strip')).toBeEmptyElement();

  await choose('radio', 'Drop-off');
  expect(strip().getByText('Tap a child who gets off')).toBeVisible();
});
