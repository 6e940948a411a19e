import { randomUUID } from 'node:crypto';
import { publishRosterChange } from '../../../../../packages/fake-api/src/riders';
import { screen } from '@testing-library/react-native';
import { explain, hint, holdRow, openBoard, openChoices, row, seeCount, start, strip, tapRows } from '../../../test/trip-board';
import { see, tap } from '../../../test/user';

async function twoBuses(scene = {}) {
  const board = await openBoard({ students: 2, ...scene });
  const other = board.fake.seed.bus(board.school, {
    number: '4',
    students: [{ name: 'Abe', medicalNote: 'Asthma' }],
  });
  const stopOn = ({ id, number }) => ({ busId: id, busNumber: number, stopName: 'Stop 1', stopOrder: 1 });
  async function plan(child, kind, bus?) {
    const { state } = board.fake;
    state.children.get(child.id)!.plans.push({
      ...{ id: randomUUID(), studentId: child.id, kind, stop: bus ? stopOn(bus) : null },
      ...{ firstDay: null, lastDay: null, weekdays: null, direction: null, lateChange: null },
      ...{ rank: 1, madeBy: 'Office', madeAt: new Date(Date.now() - 1).toISOString() },
      ...{ endedBy: null, endedAt: null },
    });
    for (const each of [board.bus, other]) publishRosterChange(state, each);
    await hint();
  }
  return { ...board, other, plan };
}

it('shows a plan’s reason, has nothing to undo, and still boards with one tap', async () => {
  const { bus, plan, recorded } = await twoBuses();
  await plan(bus.students[0], 'collected');
  await start('To school');
  expect(row(1)).toHaveAccessibleName('Child 1, 4A, Collected by an adult · Planned');
  await see('1 not riding · 1 to go');

  await holdRow(1);
  expect(strip().getByText('Nothing to undo')).toBeVisible();
  await openChoices(1);
  expect(screen.queryByText(/^Undo “/)).toBeNull();
  await tap('Close');
  await tapRows(1);
  expect(recorded()).toEqual(['Child 1 boarded']);
});

it('says which bus takes a child today, and who is here for today only', async () => {
  const { bus, other, plan } = await twoBuses();
  await plan(bus.students[0], 'assigned', other);
  await plan(other.students[0], 'assigned', bus);
  await start('To school');
  expect(row(1)).toHaveTextContent(/On Bus 4 today$/);
  expect(row('Abe')).toHaveTextContent(/Not marked.*On this bus today only/);
});

describe('after a breakdown', () => {
  it('the old driver sees where a child goes, who stays aboard until the move is recorded', async () => {
    const { bus, other, plan } = await twoBuses({ trip: 'from_school' });
    await tapRows(1);
    await plan(bus.students[0], 'moved', other);
    expect(row(1)).toHaveAccessibleName('Child 1, 4A, Boarded 07:30, Moved to Bus 4');
    await explain(1, 'Moved to another bus');
    await see('1 left the bus · 1 to go');
  });

  it('a driver who has ended is told to resume, and finds the child with their notes', async () => {
    const { bus, other, plan, attendant } = await twoBuses({ trip: 'from_school' });
    await attendant.end();
    await plan(other.students[0], 'moved', bus);
    expect(strip().getByText('1 child was moved to this bus')).toBeVisible();
    await tap('Resume trip');
    await tap('Resume');
    await hint();
    expect(row('Abe')).toHaveTextContent(/Medical: Asthma.*Moved here from Bus 4/);
    await tapRows('Abe');
    await seeCount('0/1');
  });
});
