import { allRecords, childStates } from '@school-transport/rules';
import type { Board } from '@school-transport/types';
import { expect, it } from 'vitest';
import { expectRefusal, type World } from './world';

function statuses(board: Board) {
  const states = childStates(board.trip!, board.students, allRecords(board));
  return Object.fromEntries(board.students.map(({ id, name }) => [name, states.get(id)?.status]));
}

export function explainingContract(world: World) {
  it('keeps an explanation apart from the marks, and lets it be changed or undone', async () => {
    const { line, send, asha, ben } = await world.onTrip('from_school');
    const [absent, mistake] = [world.explain(asha, 'absent'), world.explain(ben, 'staying')];
    expect(await send(absent, mistake, world.explain(asha, 'absent'))).toEqual([
      'applied',
      'applied',
      'duplicate',
    ]);
    await send(world.undo(mistake));
    world.wait(60);
    expect(await send(world.explain(asha, 'collected'), absent)).toEqual(['applied', 'applied']);

    const board = await line.board();
    expect(statuses(board)).toEqual({ Asha: 'collected', Ben: 'not_marked', Chen: 'not_marked' });
    expect(board.marks).toEqual([]);
    expect(board.explanations.filter(({ undone }) => undone)).toHaveLength(2);
  });

  it('shows a child who boarded, whichever of two phones is heard first', async () => {
    const { line, send, asha, ben } = await world.onTrip('to_school');
    expect(await send(world.explain(asha, 'absent'), world.mark(ben))).toEqual([
      'applied',
      'applied',
    ]);
    const refused = world.explain(ben, 'absent');
    expect(await send(world.mark(asha), refused)).toEqual(['applied', 'already_boarded']);
    expect(await send(refused)).toEqual(['already_boarded']);
    expect(statuses(await line.board())).toMatchObject({ Asha: 'on_bus', Ben: 'on_bus' });
  });

  it('refuses what does not fit the child or the direction, with the reason', async () => {
    const { line, send, asha, ben, chen } = await world.onTrip('from_school');
    const boarding = world.mark(ben);
    await send(world.mark(asha), world.mark(asha, 'dropped'), boarding);
    expect(
      await send(
        world.explain(chen, 'returned'),
        world.explain(asha, 'returned'),
        world.explain(ben, 'transferred'),
        world.explain(ben, 'returned'),
        world.mark(ben, 'dropped'),
        world.undo(boarding),
      ),
    ).toEqual([
      'not_boarded',
      'already_dropped',
      'applied',
      'applied',
      'already_left',
      'explanation_stands',
    ]);
    expect(statuses(await line.board())).toMatchObject({ Asha: 'dropped', Ben: 'returned' });

    const morning = await world.onTrip('to_school');
    expect(await morning.send(world.explain(morning.asha, 'staying'))).toEqual(['not_to_school']);
    await expectRefusal(morning.send(world.explain(morning.asha, 'asleep')), 'invalid_request');
  });

  it('boards a guest for that trip only, who must be dropped like anyone else', async () => {
    const { line, trip, send } = await world.onTrip('from_school');
    const name = '=1+1 <b>Ola</b> "李"';
    const [ola, kim, mistyped] = [world.guest(` ${name} `), world.guest('Kim'), world.guest('x')];
    await send(ola, ola, kim, mistyped, world.undo(mistyped), world.mark(kim.id, 'dropped'));

    const ended = await line.endTrip(trip.id, true);
    expect(ended.students.filter(({ guest }) => guest).map(({ id }) => id)).toEqual([
      ola.id,
      kim.id,
    ]);
    expect(statuses(ended)).toMatchObject({ [name]: 'not_dropped', Kim: 'dropped' });
    expect(await send(world.guest('Too late'))).toEqual(['trip_ended']);
    expect((await line.startTrip('to_school')).students).toHaveLength(3);
  });

  it("takes a guest's name of 1 to 100 characters", async () => {
    const { send } = await world.onTrip('to_school');
    expect(await send(world.guest('李'), world.guest('a'.repeat(100)))).toEqual([
      'applied',
      'applied',
    ]);
    for (const name of [' ', 'a'.repeat(101)]) {
      await expectRefusal(send(world.guest(name)), 'invalid_request');
    }
  });
}
