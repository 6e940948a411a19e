import { boardAfter, boardAsOf, otherPhonesOn } from '@school-transport/rules';
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { expectRefusal, type World } from './world';

/** Trips as a phone's queue sends them: late, repeated, and with the time of each tap. */
export function queuedTripsContract(world: World) {
  const tapped = (minutes: number) => ({ id: randomUUID(), at: world.at(minutes) });
  const outcomes = async (line, tripId: string, ...actions) =>
    (await line.sendActions(tripId, actions)).results.map((it) => it.reason ?? it.outcome);

  async function twoPhones() {
    const depot = await world.depot();
    const { line: other } = await world.driver(depot.bus);
    world.wait(60);
    return { ...depot, other };
  }

  it('stores a trip that arrives hours later with the times of its taps', async () => {
    const { line, asha } = await world.depot();
    const [start, boarded, ended] = [tapped(0), world.at(5), world.at(20)];
    world.wait(7 * 60);
    await line.startTrip('to_school', start);
    await line.sendActions(start.id, [world.mark(asha, 'boarded', boarded)]);
    const board = await line.endTrip(start.id, true, { at: ended });
    expect(board).toMatchObject({
      trip: { id: start.id, startedAt: start.at, endedAt: ended, busCheckedAt: ended },
      marks: [{ markedAt: boarded }],
    });
    expect(await line.startTrip('to_school', start)).toEqual(board);
  });

  it('dates a trip by its tap, but never in the future or absurdly far back', async () => {
    const { line } = await world.depot();
    await expectRefusal(line.startTrip('to_school', tapped(-91 * 24 * 60)), 'start_too_old');
    const { trip: past } = await line.startTrip('to_school', tapped(-24 * 60));
    expect(past?.date).toBe('2026-03-01');
    const { trip } = await line.startTrip('to_school', tapped(24 * 60));
    expect(trip).toMatchObject({ date: '2026-03-02', startedAt: world.at() });
  });

  it("makes one trip of two phones' Starts, with the earlier start and every mark", async () => {
    const { line, other, asha, ben } = await twoPhones();
    const [first, second] = [tapped(-20), tapped(-30)];
    await line.startTrip('to_school', first);
    await other.startTrip('to_school', second);
    await line.sendActions(first.id, [world.mark(asha)]);
    await other.sendActions(second.id, [world.mark(ben, 'boarded', world.at(-25))]);

    const board = await other.endTrip(second.id, true);
    expect(board.trips).toMatchObject([{ id: first.id, startedAt: second.at, state: 'completed' }]);
    expect(board.tripAliases).toEqual({ [second.id]: first.id });
    expect(board.marks.map(({ markedAt }) => markedAt).sort()).toEqual([world.at(-25), world.at()]);
    expect((await other.startTrip('to_school', second)).version).toBe(board.version);
  });

  it('stores a morning trip whole while the afternoon runs on another phone', async () => {
    const { line, other, asha } = await twoPhones();
    const morning = tapped(-30);
    world.wait(7 * 60);
    const { trip: afternoon } = await other.startTrip('from_school');

    expect((await line.startTrip('to_school', morning)).trip).toEqual(afternoon);
    expect(await outcomes(line, morning.id, world.mark(asha))).toEqual(['applied']);
    expect(await line.endTrip(morning.id, true, { at: world.at(-7 * 60) })).toMatchObject({
      trip: afternoon,
      marks: [],
      rodeInIds: [asha],
      directionsRun: ['to_school'],
    });
  });

  it('refuses a Start whose run is over, and still keeps its marks and its bus check', async () => {
    const { line, other, asha } = await twoPhones();
    const { trip } = await other.startTrip('to_school');
    await other.endTrip(trip!.id, false);

    const late = tapped(-10);
    await expectRefusal(line.startTrip('to_school', late), 'trip_already_run');
    await expectRefusal(line.startTrip('to_school', late), 'trip_already_run');
    expect(await outcomes(line, late.id, world.mark(asha))).toEqual(['trip_ended']);
    expect((await line.endTrip(late.id, true)).trip).toMatchObject({
      id: trip!.id,
      busCheckedAt: world.at(),
    });
  });

  it('does not bring a cancelled trip back when its Start is repeated', async () => {
    const { line } = await world.depot();
    const start = tapped(0);
    await line.startTrip('to_school', start);
    await line.cancelTrip(start.id, { at: start.at });
    expect((await line.startTrip('to_school', start)).trip).toBeNull();
  });

  it.each([
    ['after the tap', -10, false],
    ["before the tap, unknown to the phone's list", 0, true],
  ])('lets a child ride whom the office moved %s', async (_, minutes, namesItsList) => {
    const { school, bus, line, board, asha } = await twoPhones();
    await world.backend.moveChild(asha, bus.id, (await world.bus(school, { number: '8' })).id);
    world.wait(1);
    const start = { ...tapped(minutes), listVersion: namesItsList ? board.version : undefined };
    await line.startTrip('to_school', start);
    expect(await outcomes(line, start.id, world.mark(asha))).toEqual(['applied']);

    const { version: listVersion } = await line.endTrip(start.id, true);
    const next = await line.startTrip('from_school', { ...tapped(0), listVersion });
    expect(next.students.map(({ name }) => name)).toEqual(['Ben', 'Chen']);
  });

  it('does not list on a late trip a child who joined the bus after it had ended', async () => {
    const { school, bus, line, asha } = await world.depot();
    const other = await world.bus(school, { number: '8', names: ['Dev', 'Eli', 'Fay'] });
    const [during, after, marked] = other.childIds;
    const start = tapped(0);
    world.wait(10);
    await world.backend.moveChild(during!, other.id, bus.id);
    const end = { at: world.at(10) };
    world.wait(60);
    for (const id of [after!, marked!]) await world.backend.moveChild(id, other.id, bus.id);
    await world.backend.moveChild(asha, bus.id, other.id);
    await world.backend.moveChild(asha, other.id, bus.id);

    await line.startTrip('to_school', start);
    await line.sendActions(start.id, [world.explain(marked!, 'absent')]);
    const { students } = await line.endTrip(start.id, true, end);
    expect(students.map(({ name }) => name)).toEqual(['Asha', 'Ben', 'Chen', 'Dev', 'Fay']);
  });

  it('refuses every call that has seen a version which a restore has taken away', async () => {
    const { line, trip, asha } = await world.onTrip('to_school');
    const before = await line.board();
    const seenVersion = before.version + 1;
    for (const call of [
      () => line.startTrip('from_school', { ...tapped(0), seenVersion }),
      () => line.sendActions(trip.id, [world.mark(asha)], { seenVersion }),
      () => line.endTrip(trip.id, true, { seenVersion }),
      () => line.cancelTrip(trip.id, { seenVersion }),
      () => line.resumeTrip(trip.id, { seenVersion }),
    ]) {
      await expectRefusal(call(), 'server_restored');
    }
    expect(await line.board()).toEqual(before);
  });

  it('resumes an ended trip, whatever is repeated, until it is too late', async () => {
    const { line, trip, send, asha } = await world.onTrip('to_school');
    const end = { at: world.at(1) };
    world.wait(2);
    await line.endTrip(trip.id, true, end);
    const resumedAt = world.at();
    expect((await line.resumeTrip(trip.id, { at: resumedAt })).trip).toEqual({
      ...trip,
      resumedAt,
      otherBusChecks: [end.at],
    });
    await line.endTrip(trip.id, true, end);
    expect(await send(world.mark(asha))).toEqual(['applied']);

    world.wait(1);
    const ended = await line.endTrip(trip.id, false);
    expect(await line.resumeTrip(trip.id, { at: resumedAt })).toEqual(ended);
    await line.startTrip('from_school', tapped(0));
    await expectRefusal(line.resumeTrip(trip.id), 'later_trip_started');

    const next = await world.onTrip('to_school');
    await next.line.endTrip(next.trip.id, true);
    world.wait(31);
    await expectRefusal(next.line.resumeTrip(next.trip.id), 'too_late_to_resume');
  });

  it('answers a poll in a few fields until the board changes or the day turns', async () => {
    const { line, send, asha } = await world.onTrip('to_school');
    const board = await line.board();
    world.wait(1);
    const pulse = await line.boardSince(board.version);
    expect(JSON.stringify(pulse).length).toBeLessThan(200);
    expect(boardAsOf(board, pulse)).toEqual(await line.board());

    world.wait(24 * 60);
    expect(boardAsOf(board, await line.boardSince(board.version))).toBeUndefined();
    await send(world.mark(asha));
    expect(await line.boardSince(board.version)).toEqual(await line.board());
  });

  it("tells a batch's changes, which make the next board unless another came between", async () => {
    const { line, trip, send, asha, ben, chen } = await world.onTrip('to_school');
    const [mark, guest] = [world.mark(ben), world.guest('Ola')];
    const inOrder = (board) => ({
      ...board,
      marks: board.marks.toSorted((a, b) => a.id.localeCompare(b.id)),
      rodeInIds: board.rodeInIds.toSorted(),
    });
    let board = await line.board();
    for (const batch of [
      [world.explain(asha, 'absent'), mark, guest],
      [world.undo(mark), world.undo(guest), world.mark(asha), world.mark(asha)],
    ]) {
      board = boardAfter(board, trip.id, await line.sendActions(trip.id, batch))!;
      expect(inOrder(board)).toEqual(inOrder(await line.board()));
    }
    await send(world.mark(chen));
    const reply = await line.sendActions(trip.id, [world.mark(ben)]);
    expect(boardAfter(board, trip.id, reply)).toBeUndefined();
  });

  it('tells when another phone on the trip has gone quiet', async () => {
    const { bus, line, trip } = await world.onTrip('to_school');
    const isSilent = async () =>
      otherPhonesOn(trip, (await line.board()).otherPhones, Date.parse(world.at())).isSilent;
    const { line: other } = await world.driver(bus);
    world.wait(1.9);
    expect(await isSilent()).toBe(false);
    world.wait(0.1);
    expect(await isSilent()).toBe(true);
    await other.board();
    expect(await isSilent()).toBe(false);
    await other.closeSession();
    world.wait(5);
    expect(await isSilent()).toBe(false);
  });
}
