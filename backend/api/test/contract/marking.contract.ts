import { MAX_BATCH_ACTIONS } from '@school-transport/types';
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { expectRefusal, type World } from './world';

export function markingContract(world: World) {
  it('records a mark under its action’s id, in the version that the reply names', async () => {
    const { line, trip, asha } = await world.onTrip('to_school');
    const before = await line.board();
    world.wait(5);
    const action = world.mark(asha, 'boarded', world.at(-2));
    const { id, at } = action;

    const reply = await line.sendActions(trip.id, [action]);
    expect(reply.results).toEqual([{ id, outcome: 'applied' }]);
    expect(reply.version).toBeGreaterThan(before.version);
    const { marks, version } = await line.board();
    expect(version).toBe(reply.version);
    expect(marks).toEqual([
      {
        id,
        tripId: trip.id,
        studentId: asha,
        kind: 'boarded',
        markedAt: at,
        tappedAt: at,
        undone: false,
      },
    ]);
  });

  it('keeps a wrong clock’s time between the start and the receipt', async () => {
    const { line, trip, send, asha, ben } = await world.onTrip('to_school');
    world.wait(5);
    await send(
      world.mark(asha, 'boarded', world.at(-15)),
      world.mark(ben, 'boarded', world.at(15)),
    );
    expect((await line.board()).marks).toEqual(
      expect.arrayContaining([
        expect.objectContaining({ markedAt: trip.startedAt, tappedAt: world.at(-15) }),
        expect.objectContaining({ markedAt: world.at(), tappedAt: world.at(15) }),
      ]),
    );
  });

  it('marks a child once when two phones tap at once, and lets only the winner undo', async () => {
    const { bus, line, send, asha } = await world.onTrip('to_school');
    const second = await world.start((await world.driver(bus)).line, 'to_school');
    const taps = [world.mark(asha), world.mark(asha)] as const;
    const outcomes = (await Promise.all([send(taps[0]), second.send(taps[1])])).flat();
    expect(outcomes.toSorted()).toEqual(['applied', 'duplicate']);

    const loser = taps[outcomes.indexOf('duplicate')]!;
    expect(await send(world.undo(loser))).toEqual(['marked_on_another_phone']);
    expect((await line.board()).marks).toMatchObject([{ undone: false }]);
  });

  it('drops only a child who boarded, and only from school', async () => {
    const afternoon = await world.onTrip('from_school');
    const [boarding, drop] = [world.mark(afternoon.asha), world.mark(afternoon.asha, 'dropped')];
    expect(await afternoon.send(world.mark(afternoon.asha, 'dropped'), boarding, drop)).toEqual([
      'not_boarded',
      'applied',
      'applied',
    ]);
    expect(
      await afternoon.send(world.undo(boarding), world.undo(drop), world.undo(boarding)),
    ).toEqual(['drop_stands', 'applied', 'applied']);

    const { send, asha } = await world.onTrip('to_school');
    expect(await send(world.mark(asha), world.mark(asha, 'dropped'))).toEqual([
      'applied',
      'no_drops_to_school',
    ]);
  });

  it('refuses strangers and unknown marks without blocking the rest', async () => {
    const { line, send, asha } = await world.onTrip('to_school');
    const other = await world.onTrip('to_school');
    const foreign = world.mark(other.asha);
    await other.send(foreign);
    expect(
      await send(
        world.mark(other.ben),
        world.mark(randomUUID()),
        world.undo(foreign),
        world.mark(asha),
      ),
    ).toEqual(['not_on_this_bus', 'not_on_this_bus', 'unknown_mark', 'applied']);
    expect((await line.board()).marks).toMatchObject([{ studentId: asha }]);
    expect((await other.line.board()).marks).toMatchObject([{ undone: false }]);
  });

  it('times an undo from tap to tap, however late both arrive', async () => {
    const { send, asha, ben } = await world.onTrip('to_school');
    const [first, second] = [world.mark(asha), world.mark(ben)];
    const undos = [world.undo(first, world.at(10)), world.undo(second, world.at(10.1))];
    world.wait(35);
    expect(await send(first, second)).toEqual(['applied', 'applied']);
    expect(await send(...undos)).toEqual(['applied', 'undo_too_late']);
    expect(await send(world.mark(asha), world.mark(ben))).toEqual(['applied', 'duplicate']);
  });

  it('gives a repeat its first outcome, even after an undo and the end', async () => {
    const { line, trip, send, asha, ben } = await world.onTrip('from_school');
    const mark = world.mark(asha);
    const batch = [mark, mark, world.mark(asha), world.mark(ben, 'dropped'), world.undo(mark)];
    const outcomes = ['applied', 'applied', 'duplicate', 'not_boarded', 'applied'];
    expect(await send(...batch)).toEqual(outcomes);
    await send(world.mark(ben));
    const before = await line.board();

    expect(await send(...batch)).toEqual(outcomes);
    expect(await line.board()).toEqual(before);
    await line.endTrip(trip.id, true);
    expect(await send(...batch)).toEqual(outcomes);
  });

  it('refuses new actions on an ended trip', async () => {
    const { line, trip, send, asha, ben } = await world.onTrip('to_school');
    const mark = world.mark(asha);
    await send(mark);
    const { marks } = await line.endTrip(trip.id, true);
    expect(await send(world.mark(ben), world.undo(mark))).toEqual(['trip_ended', 'trip_ended']);
    expect((await line.board()).marks).toEqual(marks);
  });

  it('takes 500 actions at once, and none of a larger or malformed batch', async () => {
    const { line, send, asha } = await world.onTrip('to_school');
    const full = Array.from({ length: MAX_BATCH_ACTIONS }, () => world.mark(asha));
    await expectRefusal(send(...full, world.mark(asha)), 'invalid_request');
    await expectRefusal(send(full[0]!, world.mark(asha, 'boarded', 'noon')), 'invalid_request');
    expect(await send()).toEqual([]);
    expect((await line.board()).marks).toEqual([]);

    expect(await send(...full)).toEqual(['applied', ...Array(499).fill('duplicate')]);
  });
}
