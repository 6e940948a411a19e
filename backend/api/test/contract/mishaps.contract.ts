import { MAX_DAILY_HELP, MAX_DAILY_STARTS, otherPhonesOn } from '@school-transport/rules';
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { expectRefusal, type World } from './world';

export function mishapsContract(world: World): void {
  const now = () => Date.parse(world.at());

  it('turns a trip round with its boardings, once, and frees the run that it had taken', async () => {
    const { bus, line, trip, send, asha, ben, chen } = await world.onTrip('from_school');
    const guest = world.guest('Ola');
    await send(world.mark(asha), guest, world.explain(ben, 'staying'));
    const tap = { at: world.at() };
    const board = await line.switchTrip(trip.id, 'to_school', tap);
    expect(board).toMatchObject({
      trips: [{ id: trip.id, direction: 'to_school', state: 'in_progress' }],
      explanations: [{ studentId: ben, undone: true }],
    });
    expect(board.students).toHaveLength(4);
    expect(board.rodeInIds.toSorted()).toEqual([asha, guest.id].toSorted());
    expect((await line.switchTrip(trip.id, 'to_school', tap)).version).toBe(board.version);

    const { line: attendant } = await world.driver(bus);
    const { results } = await attendant.sendActions(trip.id, [world.mark(chen)]);
    expect(results).toMatchObject([{ outcome: 'applied' }]);
    await line.endTrip(trip.id, true);
    const home = await world.start(line, 'from_school');
    await expectRefusal(line.switchTrip(home.trip.id, 'to_school'), 'direction_taken');
  });

  it('keeps the latest "Still driving" for every phone', async () => {
    const { line, trip } = await world.onTrip('to_school');
    world.wait(80);
    await line.stillDriving(trip.id);
    const board = await line.stillDriving(trip.id, { at: world.at(-5) });
    expect(board.trip?.stillDrivingAt).toBe(world.at());
  });

  it('shows the riders of a forgotten trip for two hours after its End, and resumes it', async () => {
    const { line, trip, send, asha } = await world.onTrip('from_school');
    await send(world.mark(asha));
    world.wait(24 * 60);
    expect(await line.endTrip(trip.id, false)).toMatchObject({
      trip: null,
      trips: [{ id: trip.id }],
      justEnded: { tripId: trip.id, riders: { length: 3 } },
      otherTrips: { marks: [{ studentId: asha }] },
    });
    world.wait(1);
    expect((await line.resumeTrip(trip.id)).trip?.id).toBe(trip.id);
    await line.endTrip(trip.id, true);
    world.wait(121);
    expect((await line.board()).trips).toEqual([]);
  });

  it('stores who met a child with the drop, and with nothing else', async () => {
    const { line, send, asha } = await world.onTrip('from_school');
    const met = (kind) => ({ ...world.mark(asha, kind), metBy: 'Nani' });
    await send(met('boarded'), met('dropped'));
    const marks = (await line.board()).marks.map(({ kind, metBy }) => [kind, metBy]);
    expect(marks).toEqual([
      ['boarded', undefined],
      ['dropped', 'Nani'],
    ]);
  });

  it('takes a call for help with or without a trip, and its repeat, up to a limit', async () => {
    const { line } = await world.depot();
    const first = { id: randomUUID(), tripId: randomUUID(), driverPhone: '+44 113 496 0000' };
    await line.askForHelp(first);
    for (let sent = 1; sent < MAX_DAILY_HELP; sent++) await line.askForHelp({ id: randomUUID() });
    await line.askForHelp(first);
    await expectRefusal(line.askForHelp({ id: randomUUID() }), 'too_many_actions');
  });

  it('limits a day’s Starts', async () => {
    const { line, trip } = await world.onTrip('to_school');
    const start = () => line.startTrip('to_school', { id: randomUUID() });
    for (let sent = 1; sent < MAX_DAILY_STARTS; sent++) await start();
    await expectRefusal(start(), 'too_many_trips');
    expect((await line.startTrip('to_school', { id: trip.id })).trip?.id).toBe(trip.id);
  });

  async function withAttendant() {
    const running = await world.onTrip('to_school');
    const { line, trip } = running;
    const others = async () => otherPhonesOn(trip, (await line.board()).otherPhones, now());
    return { ...running, attendant: await world.driver(running.bus), others };
  }

  it('tells one phone of the taps that another holds, also behind an unsent Start', async () => {
    const { trip, attendant, others } = await withAttendant();
    const { date } = trip;
    await attendant.line
      .holding([
        { tripId: trip.id, count: 2 },
        { tripId: randomUUID(), date, direction: 'to_school', count: 3 },
        { tripId: randomUUID(), date, direction: 'from_school', count: 7 },
      ])
      .board();
    await attendant.line.board();
    expect(await others()).toEqual({ heldTaps: 5, isSilent: false });
    await attendant.line.holding([]).board();
    expect(await others()).toEqual({ heldTaps: 0, isSilent: false });
  });

  it('remembers a revoked phone, and takes its last word on what it holds once', async () => {
    const { school, bus, trip, attendant } = await withAttendant();
    await (await world.transporter(school)).api.fleet.regenerateCode(bus.id);
    world.wait(2);
    const { line } = await world.driver(bus);
    const others = async () => otherPhonesOn(trip, (await line.board()).otherPhones, now());
    expect(await others()).toEqual({ heldTaps: 0, isSilent: true });

    await attendant.api.auth.endSession(attendant.endKey!, [{ tripId: trip.id, count: 4 }]);
    await attendant.api.auth.endSession(attendant.endKey!, []);
    expect((await others()).heldTaps).toBe(4);
  });
}
