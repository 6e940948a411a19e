import { pastTheirStop } from './past-stop';

/** "A1" is a child of stop A. They are dropped in the order given, and the rest are aboard. */
function named(dropped: string[], inOrder: boolean) {
  const students = ['A1', 'A2', 'B1', 'B2', 'C1', 'guest'].map((id) => ({
    id,
    guest: id === 'guest',
    stopName: id === 'guest' ? '' : id[0],
    stopOrder: 'ABC'.indexOf(id[0]) + 1,
  }));
  const states = new Map(
    students.map(({ id }) => {
      const turn = dropped.indexOf(id);
      const droppedAt = turn < 0 ? null : `2027-03-02T15:0${turn}:00.000Z`;
      return [id, { status: droppedAt ? 'dropped' : 'on_bus', droppedAt }];
    }),
  );
  return pastTheirStop(students, states, inOrder).map(({ id }) => id);
}

it.each([
  ['the bus is still at their stop', ['A1'], true, []],
  ['their stop was served', ['A1', 'B1'], false, ['A2']],
  ['the ride home runs backwards', ['C1', 'B1'], false, []],
  ['it runs backwards, and their stop was served', ['C1', 'B1', 'A1'], false, ['B2']],
  ['their stop was passed', ['B1'], true, ['A1', 'A2']],
  ['a guest got off', ['A1', 'guest'], true, []],
])('when %s', (_, dropped, inOrder, past) => {
  expect(named(dropped, inOrder)).toEqual(past);
});
