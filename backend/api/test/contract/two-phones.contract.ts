import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { expectRefusal, type World } from './world';

/** What one phone did with no signal, arriving after the other has carried on. */
export function twoPhonesContract(world: World) {
  async function joined(direction) {
    const running = await world.onTrip(direction);
    const { line: other } = await world.driver(running.bus);
    const sendOther = async (...actions) =>
      (await other.sendActions(running.trip.id, actions)).results.map(({ outcome }) => outcome);
    return { ...running, other, sendOther };
  }

  it('keeps a child aboard whom both phones marked, when the first undoes its tap', async () => {
    const { line, send, sendOther, asha, ben } = await joined('from_school');
    const [seconded, slip] = [world.mark(asha), world.mark(ben)];
    await send(seconded, slip, world.mark(ben));
    expect(await sendOther(world.mark(asha))).toEqual(['duplicate']);
    expect(await send(world.undo(seconded), world.undo(slip))).toEqual([
      'marked_on_another_phone',
      'applied',
    ]);
    const standing = (await line.board()).marks.filter(({ undone }) => !undone);
    expect(standing).toMatchObject([{ studentId: asha }]);
  });

  it('lets no End or bus check stand from before a later boarding on the other phone', async () => {
    const { trip, other, line, send, asha, ben } = await joined('to_school');
    const early = { at: world.at(1) };
    world.wait(35);
    await send(world.mark(asha));
    await expectRefusal(other.endTrip(trip.id, true, early), 'trip_went_on');
    expect(await send(world.mark(ben))).toEqual(['applied']);

    await line.endTrip(trip.id, false);
    expect((await other.endTrip(trip.id, true, early)).trip).toMatchObject({
      busCheckedAt: null,
      otherBusChecks: [early.at],
    });
  });

  it('takes an End beside a last tap on the other phone, or behind its own whatever the clock', async () => {
    const { trip, line, send, sendOther, asha, ben, chen } = await joined('to_school');
    const at = world.at(10);
    world.wait(30);
    await send(world.mark(asha));
    await sendOther(world.mark(ben, 'boarded', world.at(-18)), world.explain(chen, 'absent'));
    expect((await line.endTrip(trip.id, true, { at })).trip?.busCheckedAt).toBe(at);
  });

  it("lets a phone undo the check that it added long after the other's End", async () => {
    const { trip, line, other } = await joined('to_school');
    await line.endTrip(trip.id, false);
    world.wait(35);
    await other.endTrip(trip.id, true);
    world.wait(1);
    expect((await other.resumeTrip(trip.id)).trip).toMatchObject({
      state: 'in_progress',
      busCheckedAt: null,
    });
  });

  it.each(['has just begun', 'is marked', 'has ended'])(
    'leaves a run that %s as it was, when a Start and Cancel from hours before arrive',
    async (how) => {
      const [slip, cancelledAt] = [{ id: randomUUID(), at: world.at() }, world.at(1)];
      world.wait(7 * 60);
      const { trip, line, other, send, asha } = await joined('from_school');
      if (how !== 'has just begun') await send(world.mark(asha));
      if (how === 'has ended') await line.endTrip(trip.id, true);
      const before = (await line.board()).trip;

      await other.startTrip('from_school', slip).catch(() => undefined);
      await expectRefusal(other.cancelTrip(slip.id, { at: cancelledAt }), 'trip_went_on');
      await expectRefusal(other.cancelTrip(slip.id, { at: cancelledAt }), 'trip_went_on');
      expect((await line.board()).trip).toEqual(before);
    },
  );

  it('keeps the start of a trip that had a child aboard before the other phone joined', async () => {
    const { trip, line, other, send, asha } = await joined('to_school');
    const cancelledAt = world.at(1);
    await send(world.mark(asha));
    world.wait(10);
    await other.startTrip('to_school', { id: randomUUID(), at: world.at() });
    await expectRefusal(line.cancelTrip(trip.id, { at: cancelledAt }), 'trip_has_marks');
    expect((await line.board()).trip).toEqual(trip);
  });
}
