import { randomUUID } from 'node:crypto';
import { createApi } from '@school-transport/api-client';
import { screen } from '@testing-library/react-native';
import {
  explain,
  hint,
  holdRow,
  openBoard,
  openChoices,
  row,
  seeCount,
  start,
  strip,
  tapRows,
} from '../../../test/trip-board';
import { see, tap } from '../../../test/user';
import { notesOf } from './child-words';

async function twoBuses(scene = {}) {
  const board = await openBoard({ students: 2, ...scene });
  const other = board.fake.seed.bus(board.school, {
    number: '4',
    students: [{ name: 'Abe', medicalNote: 'Asthma' }],
  });
  const { fake, school } = board;
  const tokens = fake.seed.session(fake.seed.transporter([school]));
  const credentials = { read: () => tokens, save() {}, onSessionEnded() {} };
  const { plans } = createApi({
    baseUrl: 'http://fake',
    adapter: fake.connect().adapter,
    credentials,
  });
  const date = '2027-03-02';
  return {
    ...board,
    other,
    plan: ({ id }, reason) =>
      plans
        .add(school.id, id, {
          id: randomUUID(),
          reason,
          from: date,
          direction: 'to_school',
        })
        .then(hint),
    move: (from, to) =>
      plans
        .move(from.id, {
          id: randomUUID(),
          date,
          direction: 'from_school',
          toBusId: to.id,
          childIds: [from.students[0].id],
        })
        .then(hint),
  };
}

it('shows a plan’s reason, has nothing to undo, and still boards with one tap', async () => {
  const { bus, plan, recorded } = await twoBuses();
  await plan(bus.students[0], 'absent');
  await start('To school');
  expect(row(1)).toHaveAccessibleName('Child 1, 4A, Absent · Planned');
  await see('1 not riding · 1 to go');

  await holdRow(1);
  expect(strip().getByText('Nothing to undo')).toBeVisible();
  await openChoices(1);
  expect(screen.queryByText(/^Undo “/)).toBeNull();
  await tap('Close');
  await tapRows(1);
  expect(recorded()).toEqual(['Child 1 boarded']);
});

it.each([
  [{ toBus: '4' }, ['On Bus 4 today']],
  [{ fromBus: '2', otherStop: true }, ['On this bus today only', 'Different stop today']],
  [{ fromBus: '' }, ['On this bus today only']],
])('says of the office’s plan %j: %j', (plan, notes) => {
  expect(notesOf({ plan }).map(({ text }) => text)).toEqual(notes);
});

describe('after a breakdown', () => {
  it('the old driver sees where a child goes, who stays aboard until the move is recorded', async () => {
    const { bus, other, move } = await twoBuses({ trip: 'from_school' });
    await tapRows(1);
    await move(bus, other);
    expect(row(1)).toHaveAccessibleName('Child 1, 4A, Boarded 07:30, Moved to Bus 4');
    await explain(1, 'Moved to another bus');
    await see('1 left the bus · 1 to go');
    // The row and its note are now both blue.
    expect(screen.getByText('Moved to Bus 4')).toHaveStyle({
      borderWidth: 1,
      borderColor: '#1E3A8A',
    });
  });

  it('a driver who has ended is told to resume, and finds the child with their notes', async () => {
    const { bus, other, move, attendant } = await twoBuses({ trip: 'from_school' });
    await attendant.end();
    await move(other, bus);
    expect(strip().getByText('1 child was moved to this bus')).toBeVisible();
    await tap('Resume trip');
    await tap('Resume');
    await hint();
    expect(row('Abe')).toHaveTextContent(/Medical: Asthma.*Moved here from Bus 4/);
    await tapRows('Abe');
    await seeCount('0/1');
  });
});
