import { describe, expect, it, vi } from 'vitest';
import { Hints } from '../../src/modules/hints/hints';
import { useApi } from '../support';
import { child, children, namesOn, schoolWith } from './support';

const api = useApi();
const onBus8 = [child(8, { bus: 8 })];

describe('an import during a trip', () => {
  it('adds new children to it, and removes no rider or mark', async () => {
    const school = await schoolWith(api, [...children(3), ...onBus8]);
    const phone = await school.phoneOn('7');
    const [first, second] = (await phone.start()).students;
    await phone.send(phone.mark(first!));

    await school.load([child(2, { bus: 8 }), child(3), child(4), ...onBus8], {
      allowRemovals: true,
    });

    const board = await phone.board();
    expect(namesOn(board)).toEqual(['Child 1', 'Child 2', 'Child 3', 'Child 4']);
    expect(board.marks).toMatchObject([{ studentId: first!.id }]);
    const taps = [phone.mark(second!), phone.mark(board.students[3]!)];
    expect(await phone.outcomes(...taps)).toEqual(['applied', 'applied']);
    await phone.end();
    expect(namesOn(await phone.start('from_school'))).toEqual(['Child 3', 'Child 4']);
  });

  it.each([
    ['to_school', ['Child 1', 'Child 2']],
    ['from_school', ['Child 1', 'Child 2', 'Child 3']],
  ] as const)('adds nobody to a trip %s whose End was on its way', async (direction, riders) => {
    const rest = [child(1), ...onBus8];
    const school = await schoolWith(api, [...rest, child(2), child(3, { bus: 8, pm_bus: 7 })]);
    const phone = await school.phoneOn('7');
    await phone.start(direction);
    const at = api.clock.instant();
    api.clock.advance(60_000);

    await school.load([...rest, child(2, { class: '4' }), child(3, { pm_bus: 7 }), child(4)]);

    expect(namesOn(await phone.board())).toHaveLength(4);
    const { body } = await phone.onTrip('end', { busChecked: true, at }).expect(200);
    expect(namesOn(body)).toEqual(riders);
  });

  it('leaves the trip and its driver to a bus that is gone from the file', async () => {
    const school = await schoolWith(api, [child(1), ...onBus8]);
    const phone = await school.phoneOn('7');
    const { students } = await phone.start();
    await school.load(onBus8, { allowRemovals: true });
    expect(await phone.outcomes(phone.mark(students[0]!))).toEqual(['applied']);
    expect((await phone.end()).trip?.state).toBe('completed');
  });

  it('raises the versions of just the boards it changes, and hints at them', async () => {
    const rest = [child(2), ...onBus8, child(9, { bus: 9 })];
    const school = await schoolWith(api, [child(1), ...rest]);
    const phones = await Promise.all(['7', '8', '9'].map(school.phoneOn));
    const versions = () => Promise.all(phones.map(async (phone) => (await phone.board()).version));
    const before = await versions();
    const hinted = vi.spyOn(api.app.get(Hints), 'busesChanged');

    await school.load([child(1, { bus: 8 }), ...rest]);

    expect((await versions()).map((version, bus) => version > before[bus]!)).toEqual([
      true,
      true,
      false,
    ]);
    expect(hinted.mock.lastCall?.[1].toSorted()).toEqual(
      [phones[0]!.busId, phones[1]!.busId].sort(),
    );
  });

  it("lists each direction's own children, and tells both buses of a change of bus home", async () => {
    const rest = [child(2, { pm_bus: 'none' }), ...onBus8, child(9, { bus: 9 })];
    const school = await schoolWith(api, [child(1, { pm_bus: 8 }), ...rest]);
    const [seven, eight, nine] = await Promise.all(['7', '8', '9'].map(school.phoneOn));
    expect(namesOn(await seven!.start('to_school'))).toEqual(['Child 1', 'Child 2']);
    expect(namesOn(await nine!.start('from_school'))).toEqual(['Child 9']);
    const hinted = vi.spyOn(api.app.get(Hints), 'busesChanged');

    const { children } = await school.load([child(1, { pm_bus: 9 }), ...rest]);

    expect(children.moved).toMatchObject([{ changes: [{ field: 'pm_bus', from: '8', to: '9' }] }]);
    expect(hinted.mock.lastCall?.[1]).toEqual(expect.arrayContaining([eight!.busId, nine!.busId]));
    expect(namesOn(await nine!.board())).toEqual(['Child 1', 'Child 9']);
  });

  it('misses no trip that starts at the same moment', async () => {
    const numbers = Array.from({ length: 12 }, (_, index) => `${index + 1}`);
    const rows = (each: number, zeros = '') =>
      children(each * 12, (id) => ({ bus: numbers[id % 12], student_id: `${zeros}${id}` }));
    const school = await schoolWith(api, rows(20, '00'));
    const phones = await Promise.all(numbers.map(school.phoneOn));

    // The ids change too, which takes the strongest lock on the rows that a Start refers to.
    const importing = school.load(rows(30));
    for (const phone of phones) await phone.start();
    await importing;

    for (const phone of phones) expect((await phone.board()).students).toHaveLength(30);
  });
});
