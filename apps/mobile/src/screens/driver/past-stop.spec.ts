import { pastTheirStop } from './past-stop';

/** "A1" is a child of stop A. They are dropped in the order given, and the rest are aboard. */
function named(dropped: string[], lastOrdered: number) {
  const students = ['A1', 'A2', 'B1', 'B2', 'C1', 'nowhere1', 'nowhere2'].map((id) => ({
    id,
    stopName: id.startsWith('nowhere') ? '' : id[0],
    stopOrder: 'ABC'.indexOf(id[0]) + 1,
  }));
  const states = new Map(
    students.map(({ id }) => {
      const turn = dropped.indexOf(id);
      const droppedAt = turn < 0 ? null : `2027-03-02T15:0${turn}:00.000Z`;
      return [id, { status: droppedAt ? 'dropped' : 'on_bus', droppedAt }];
    }),
  );
  return pastTheirStop(students, states, lastOrdered).map(({ id }) => id);
}

it.each([
  ['the bus is still at their stop', ['A1'], 3, []],
  ['their stop was served', ['A1', 'B1'], 0, ['A2']],
  ['the ride home runs backwards', ['C1', 'B1'], 0, []],
  ['it runs backwards, and their stop was served', ['C1', 'B1', 'A1'], 0, ['B2']],
  ['their stop was passed', ['B1'], 3, ['A1', 'A2']],
  ['a child got off at a stop that was only put last', ['C1'], 2, []],
  ['a guest, or a child with no stop, got off', ['A1', 'nowhere1'], 3, []],
  ['one of two children with no stop got off earlier', ['nowhere1', 'A1'], 3, []],
])('when %s', (_, dropped, lastOrdered, past) => {
  expect(named(dropped, lastOrdered)).toEqual(past);
});
