import { expect, seedSchool, test, type Phone } from './support';
import { centreOf, Finger } from './support/finger';
import type { ServerAddress } from './support/server';
import { TripBoard } from './support/trip-board';

async function runningTrip(server: ServerAddress, phone: Phone, students = 20) {
  const school = await seedSchool(server, { buses: [{ number: '7', students, capacity: 100 }] });
  const attendant = await school.drive('7');
  const { students: children } = await attendant.start('to_school');
  const board = await TripBoard.open(phone, await school.driverCode('7'));
  await board.row(children[3]!).waitFor();
  const scrolled = () => board.list.evaluate((list) => list.scrollTop);
  return { board, children, attendant, scrolled, finger: await Finger.on(phone.page) };
}

test('a drag scrolls the rows under their stop, past a counter that stays', async ({
  server,
  openPhone,
}) => {
  const { board, children, finger, scrolled } = await runningTrip(server, await openPhone());
  const fixed = [board.phone.page.getByTestId('trip-count'), board.phone.text('Oak Lane').last()];
  const before = await Promise.all(fixed.map(centreOf));

  await finger.down(await centreOf(board.row(children[3]!)));
  for (let step = 0; step < 6; step++) await finger.moveBy(0, -20);
  await expect.poll(scrolled).toBeGreaterThan(80);
  expect(await Promise.all(fixed.map(centreOf))).toEqual(before);
  await finger.up();

  await board.seeCount('0/20');
});

test('a touch that stops a fling marks nobody', async ({ server, openPhone }) => {
  const trip = await runningTrip(server, await openPhone(), 100);
  const { board, children, finger, scrolled, attendant } = trip;
  const spot = await centreOf(board.row(children[3]!));

  // Left alone, the same throw carries the list far beyond the finger.
  await finger.fling(spot);
  await expect.poll(scrolled).toBeGreaterThan(400);
  await finger.flingAndCatch(spot);

  // A later tap is queued behind any that the touch made, so once it is saved there were none.
  await board.phone.tap('Search by name');
  await board.phone.page.getByRole('textbox').fill(children[0]!.name);
  await board.tap([children[0]!]);
  await board.seeCount('1/100 on board');
  expect((await attendant.board()).marks).toMatchObject([{ studentId: children[0]!.id }]);
});

for (const [name, drift] of [
  ['a still finger', 0],
  ['a drifting finger', 7],
] as const) {
  test(`${name} undoes by a long press, and lifting it does not mark again`, async ({
    server,
    openPhone,
  }) => {
    const { board, children, finger, attendant } = await runningTrip(server, await openPhone());
    await board.tap([children[0]!]);
    await board.seeCount('1/20 on board');

    await finger.down(await centreOf(board.row(children[0]!)));
    await finger.moveBy(drift, 0);
    await finger.moveBy(drift, 0);
    await board.phone.see('Mark undone');
    await finger.up();

    await board.tap([children[1]!]);
    await board.seeState(children[1]!, 'Boarded');
    await board.seeCount('1/20 on board');
    const { marks } = await attendant.board();
    expect(marks.filter(({ undone }) => !undone)).toMatchObject([{ studentId: children[1]!.id }]);
  });
}

test('each finger marks its own row, and a resting thumb blocks nothing', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({ steerableClock: true });
  const { board, children, finger, attendant } = await runningTrip(server, phone);
  const spots = await Promise.all(children.slice(0, 4).map((child) => centreOf(board.row(child))));
  const [first, second, third] = spots.map((spot, id) => ({ ...spot, id }));
  const end = { ...(await centreOf(phone.text('End trip'))), id: 5 };
  await phone.pauseClock();

  await finger.touch('touchStart', [first]);
  await finger.touch('touchStart', [first, second]);
  await phone.page.clock.runFor(30);
  await finger.touch('touchEnd', [first]);
  await finger.touch('touchEnd', [second]);
  await board.seeCount('2/20');

  // It rests on a marked row, for longer than a hold.
  const thumb = { x: 14, y: first.y, id: 4 };
  await finger.touch('touchStart', [thumb]);
  await phone.page.clock.runFor(1000);
  for (const tapping of [third, end]) {
    await finger.touch('touchStart', [thumb, tapping]);
    await finger.touch('touchEnd', [tapping]);
    await board.seeCount('3/20');
  }
  await phone.page.clock.resume();
  await phone.see('End this trip?');
  await finger.touch('touchEnd', [thumb]);

  await board.seeCount('3/20 on board');
  const { marks } = await attendant.board();
  expect(marks.map(({ studentId, undone }) => !undone && studentId).sort()).toEqual(
    children
      .slice(0, 3)
      .map(({ id }) => id)
      .sort(),
  );
});

test('a mouse marks by a click, and undoes by a hold', async ({ server, openPhone }) => {
  const { board, children } = await runningTrip(server, await openPhone());
  const { mouse } = board.phone.page;
  await board.row(children[0]!).click();
  await board.seeCount('1/20 on board');
  await mouse.down();
  await board.phone.see('Mark undone');
  await mouse.up();
  await board.row(children[1]!).click();
  await board.seeState(children[1]!, 'Boarded');
  await board.seeCount('1/20 on board');
});

for (const options of [{}, { small: true, largeText: true }]) {
  test(`no mark or message moves a row, on ${JSON.stringify(options)}`, async ({
    server,
    openPhone,
  }) => {
    const { board, children, attendant } = await runningTrip(server, await openPhone(options));
    await board.phone.page.getByRole('checkbox', { name: 'Remaining' }).tap();
    const last = children.at(-1)!;
    await board.reach(last);
    await board.list.evaluate((list) => void (list.scrollTop = list.scrollHeight));
    await board.row(last).tap({ trial: true });
    const places = () =>
      Promise.all(children.slice(-8).map((child) => board.row(child).boundingBox()));
    const before = await places();
    expect(Math.min(...before.map((box) => box!.height))).toBeGreaterThanOrEqual(64);

    await attendant.mark(children.slice(0, 12));
    await board.seeCount('12/20');
    await board.phone.setOffline(true);
    await board.tap([last]);
    await board.phone.see('Not saved – check connection');
    expect(await places()).toEqual(before);

    await board.phone.setOffline(false);
    await board.phone.seeNo('Not saved – check connection');
    expect(await places()).toEqual(before);
  });
}

test('a row that has been reused for another child marks and undoes that child', async ({
  server,
  openPhone,
}) => {
  const trip = await runningTrip(server, await openPhone(), 100);
  const { board, children, finger, attendant } = trip;
  await board.tap([children[0]!, children[98]!, children[99]!]);
  await board.seeCount('3/100 on board');
  expect(await board.list.getByRole('checkbox').count()).toBeLessThan(40);

  await finger.down(await centreOf(board.row(children[98]!)));
  await board.phone.see('Mark undone');
  await finger.up();

  await board.seeCount('2/100 on board');
  const { marks } = await attendant.board();
  expect(marks.filter(({ undone }) => undone)).toMatchObject([{ studentId: children[98]!.id }]);
});

test('the list returns to the driver’s stop after a search', async ({ server, openPhone }) => {
  const { board, children } = await runningTrip(server, await openPhone(), 100);
  await board.tap([children[70]!]);
  await board.seeCount('1/100 on board');
  const place = await board.row(children[70]!).boundingBox();

  await board.phone.tap('Search by name');
  await board.phone.page.getByRole('textbox').fill(children[2]!.name);
  await board.tap([children[2]!]);
  await board.phone.tap('Done');

  await expect.poll(() => board.row(children[70]!).boundingBox()).toEqual(place);
});

test('a tap marks once: as it lifts from a still list, and by its click after a push', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({ steerableClock: true });
  const { board, children, finger } = await runningTrip(server, phone);
  const { page } = phone;
  const clicks = await page.evaluateHandle(() => {
    const seen: Event[] = [];
    addEventListener('click', (event) => seen.push(event), { capture: true });
    return seen;
  });
  await board.tap([children[0]!]);
  await board.seeCount('1/20 on board');
  expect(await clicks.evaluate(({ length }) => length)).toBe(0);

  // The clock stands still, so that the push stays recent on a busy machine.
  await phone.pauseClock();
  const touches = [{ identifier: 0 }];
  await board.list.dispatchEvent('touchmove', { touches, changedTouches: touches });
  await finger.down(await centreOf(board.row(children[1]!)));
  await finger.up();
  await board.seeCount('2/20');
  expect(await clicks.evaluate(({ length }) => length)).toBe(1);
});

test('a finger that slides across a row marks nobody', async ({ server, openPhone }) => {
  const phone = await openPhone({ steerableClock: true });
  const { board, children, finger, attendant } = await runningTrip(server, phone);
  await phone.pauseClock();
  await finger.down(await centreOf(board.row(children[1]!)));
  for (let step = 0; step < 4; step++) await finger.moveBy(15, 0);
  await finger.up();
  await phone.page.clock.resume();

  await board.row(children[0]!).press('Enter');
  await board.seeCount('1/20 on board');
  expect((await attendant.board()).marks).toMatchObject([{ studentId: children[0]!.id }]);
});

test('a keyboard marks with Enter and undoes with Delete', async ({ server, openPhone }) => {
  const { board, children } = await runningTrip(server, await openPhone());
  await board.row(children[0]!).press('Enter');
  await board.seeCount('1/20 on board');
  await board.row(children[0]!).press('Delete');
  await board.seeCount('0/20 on board');
});

test('a double tap that closes a dialog does not mark the row behind it', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({ steerableClock: true });
  const { board, children, attendant } = await runningTrip(server, phone);
  const { page } = phone;
  await phone.tap('Menu');
  await phone.tap('Cancel trip');
  await phone.see('Cancel this trip?');
  await phone.pauseClock();
  const { x, y } = await centreOf(page.getByRole('button', { name: 'Keep trip' }));

  await page.touchscreen.tap(x, y);
  await phone.seeNo('Cancel this trip?');
  await page.clock.runFor(250);
  await page.touchscreen.tap(x, y);
  await page.clock.runFor(1000);
  await page.clock.resume();

  await board.tap([children[0]!]);
  await board.seeCount('1/20 on board');
  expect((await attendant.board()).marks).toMatchObject([{ studentId: children[0]!.id }]);

  // There is a row behind that spot, and a tap that is meant marks it.
  await page.touchscreen.tap(x, y);
  await board.seeCount('2/20 on board');
});
