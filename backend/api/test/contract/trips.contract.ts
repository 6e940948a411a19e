import type { Board, Direction } from '@school-transport/types';
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { expectRefusal, type World } from './world';

const names = ({ students }: Board) => students.map(({ name }) => name);

export function tripsContract(world: World) {
  it('starts a trip, which a second phone sees and joins', async () => {
    const { bus, board, line } = await world.depot();
    const started = await line.startTrip('to_school');
    expect(started.trip).toMatchObject({
      busId: bus.id,
      date: '2026-03-02',
      direction: 'to_school',
      state: 'in_progress',
      startedAt: world.at(),
      endedAt: null,
      busCheckedAt: null,
    });
    expect(started.version).toBeGreaterThan(board.version);

    world.wait(5);
    const second = await world.driver(bus);
    expect(second.board.trip).toEqual(started.trip);
    expect((await second.line.startTrip('to_school')).trip).toEqual(started.trip);
    await expectRefusal(second.line.startTrip('from_school'), 'other_trip_running');
    await expectRefusal(second.line.startTrip('sideways' as Direction), 'invalid_request');
  });

  it('ends a trip once, and keeps a later empty-bus check', async () => {
    const { line, trip } = await world.onTrip('to_school');
    const running = await line.board();
    world.wait(30);
    const endedAt = world.at();
    const ended = await line.endTrip(trip.id, false);
    expect(ended.trip).toEqual({ ...trip, state: 'completed', endedAt, busCheckedAt: null });
    expect(ended.directionsRun).toEqual(['to_school']);
    expect(ended.version).toBeGreaterThan(running.version);

    world.wait(1);
    expect((await line.endTrip(trip.id, false)).trip).toEqual(ended.trip);
    const checked = await line.endTrip(trip.id, true);
    expect(checked.trip).toEqual({ ...ended.trip, busCheckedAt: world.at() });
    expect(checked.version).toBeGreaterThan(ended.version);
    await expectRefusal(line.cancelTrip(trip.id), 'trip_closed');
  });

  it('runs each direction once a day, and tells the afternoon who rode in', async () => {
    const { line, trip, send, asha, ben } = await world.onTrip('to_school');
    const mistake = world.mark(ben);
    await send(world.mark(asha), mistake, world.undo(mistake));
    await line.endTrip(trip.id, true);
    await expectRefusal(line.startTrip('to_school'), 'trip_already_run');

    world.wait(7 * 60);
    expect(await line.startTrip('from_school')).toMatchObject({ marks: [], rodeInIds: [asha] });
  });

  it('starts afresh at the school’s midnight', async () => {
    const { line, trip, send, asha } = await world.onTrip('to_school');
    await send(world.mark(asha));
    await line.endTrip(trip.id, true);

    world.backend.clock.set('2026-03-02T23:59:00+05:30');
    expect((await line.board()).trip?.id).toBe(trip.id);
    world.wait(1);
    const afresh = { trip: null, marks: [], rodeInIds: [], directionsRun: [] };
    expect(await line.board()).toMatchObject(afresh);
    expect((await line.startTrip('to_school')).trip?.date).toBe('2026-03-03');
  });

  it('keeps the date of a trip that runs past midnight', async () => {
    world.backend.clock.set('2026-03-02T23:50:00+05:30');
    const { line, trip, send, asha } = await world.onTrip('from_school');
    world.wait(20);
    expect(await send(world.mark(asha))).toEqual(['applied']);
    expect(await line.board()).toMatchObject({
      trip: { id: trip.id, date: '2026-03-02' },
      school: { today: '2026-03-03' },
    });
    expect((await line.endTrip(trip.id, true)).trip).toBeNull();
  });

  it('needs a forgotten trip ended before another starts, and drops nobody', async () => {
    const { line, trip, send, asha } = await world.onTrip('from_school');
    await send(world.mark(asha));
    world.wait(24 * 60);
    await expectRefusal(line.startTrip('from_school'), 'earlier_trip_open');
    await expectRefusal(line.startTrip('to_school'), 'earlier_trip_open');
    expect(await line.board()).toMatchObject({ trip, marks: [{ kind: 'boarded' }] });

    await line.endTrip(trip.id, false);
    expect((await line.startTrip('from_school')).trip?.date).toBe('2026-03-03');
  });

  it('cancels only a trip with no standing marks, which frees that run', async () => {
    const { line, trip, send, asha, ben } = await world.onTrip('from_school');
    const mark = world.mark(asha);
    await send(mark);
    await expectRefusal(line.cancelTrip(trip.id), 'trip_has_marks');
    await send(world.undo(mark));
    const { version } = await line.board();

    const cancelled = await line.cancelTrip(trip.id);
    expect(cancelled).toMatchObject({ trip: null, marks: [], directionsRun: [] });
    expect(cancelled.version).toBeGreaterThan(version);
    expect((await line.cancelTrip(trip.id)).trip).toBeNull();
    await expectRefusal(line.endTrip(trip.id, true), 'trip_closed');

    const next = await world.start(line, 'from_school');
    expect(next.trip.id).not.toBe(trip.id);
    expect(await send(world.mark(ben))).toEqual(['trip_cancelled']);
    expect((await line.board()).marks).toEqual([]);
  });

  it('knows no trip of another bus', async () => {
    const { line, asha } = await world.depot();
    const other = await world.onTrip('to_school');
    for (const tripId of [other.trip.id, randomUUID(), 'no-id']) {
      await expectRefusal(line.sendActions(tripId, [world.mark(asha)]), 'unknown_trip');
      await expectRefusal(line.endTrip(tripId, true), 'unknown_trip');
      await expectRefusal(line.cancelTrip(tripId), 'unknown_trip');
    }
    expect((await other.line.board()).trip).toEqual(other.trip);
  });

  it('keeps a moved child on the running trip, and shows them on the new bus’s', async () => {
    const { school, bus, line, trip, send, asha } = await world.onTrip('to_school');
    const other = await world.bus(school, { number: '8', names: ['Dev'] });
    const otherLine = (await world.driver(other)).line;
    const before = await otherLine.startTrip('to_school');
    await world.backend.moveChild(asha, bus.id, other.id);

    expect(names(await line.board())).toEqual(['Asha', 'Ben', 'Chen']);
    expect(await send(world.mark(asha))).toEqual(['applied']);
    const after = await otherLine.board();
    expect(names(after)).toEqual(['Asha', 'Dev']);
    expect(after.version).toBeGreaterThan(before.version);

    expect(names(await line.endTrip(trip.id, true))).toEqual(['Asha', 'Ben', 'Chen']);
    expect(names(await line.startTrip('from_school'))).toEqual(['Ben', 'Chen']);
  });
}
