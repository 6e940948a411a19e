import { expect, seedSchool, test } from './support';
import { seeWelcome } from './support/entry';
import { storedText } from './support/storage';
import { TripBoard } from './support/trip-board';

test('check 6: marking 12 of 20 as boarded shows 12/20', async ({ server, openPhone }) => {
  const school = await seedSchool(server);
  const children = await school.children('7');
  const board = await TripBoard.open(await openPhone(), await school.driverCode('7'));
  await board.start('to_school');
  await board.seeCount('0/20');

  await board.tap(children.slice(0, 12));
  await board.tap(children.slice(11, 12));
  await board.phone.see('Already marked');

  await board.seeCount('12/20 on board');
  const { marks } = await (await school.drive('7')).board();
  expect(marks.map(({ studentId }) => studentId).sort()).toEqual(
    children
      .slice(0, 12)
      .map(({ id }) => id)
      .sort(),
  );
});

test('check 7: 4 drops of 10 boarded show 4/10, and an unboarded drop is refused', async ({
  server,
  openPhone,
}) => {
  const school = await seedSchool(server);
  const children = await school.children('7');
  const board = await TripBoard.open(await openPhone(), await school.driverCode('7'));
  await board.start('from_school');
  await board.tap(children.slice(0, 10));
  await board.phone.see('10 of 20 boarded');

  await board.choose('Drop-off');
  await board.tap(children.slice(0, 4));
  await board.seeCount('4/10');
  await board.phone.see('6 still on the bus');

  await board.tap([children[15]!]);
  await board.phone.see('Mark boarding first');
  await board.seeCount('4/10 dropped');
  const { marks } = await (await school.drive('7')).board();
  expect(marks.filter(({ kind }) => kind === 'dropped')).toHaveLength(4);
});

test('check 8: End trip lists the 2 unmarked children before it asks', async ({
  server,
  openPhone,
}) => {
  const school = await seedSchool(server);
  const children = await school.children('7');
  const attendant = await school.drive('7');
  await attendant.start('to_school');
  await attendant.mark(children.slice(2));
  const { phone } = await TripBoard.open(await openPhone(), await school.driverCode('7'));

  await phone.tap('End trip');
  const unmarked = phone.page.getByRole('list', { name: 'Not marked' }).getByRole('listitem');
  await expect
    .poll(() => unmarked.allTextContents())
    .toEqual(children.slice(0, 2).map(({ name }) => expect.stringContaining(name)));
  expect((await attendant.board()).trip?.state).toBe('in_progress');

  await phone.tap('Confirm and end');
  await phone.see('Trip ended at');
  await expect
    .poll(async () => (await attendant.board()).trip)
    .toMatchObject({ state: 'completed', busCheckedAt: null });
});

test('check 10: a mark made in airplane mode is pending until the connection returns', async ({
  server,
  openPhone,
}) => {
  const school = await seedSchool(server);
  const child = (await school.children('7'))[0]!;
  const attendant = await school.drive('7');
  const board = await TripBoard.open(await openPhone(), await school.driverCode('7'));
  await board.start('to_school');

  await board.phone.setOffline(true);
  await board.tap([child]);
  await board.seeCount('1/20 · 1 waiting');
  await board.phone.see('Not saved – check connection');
  expect(await board.row(child).getByTestId('icon-pending').count()).toBe(1);
  expect((await attendant.board()).marks).toEqual([]);

  await board.phone.setOffline(false);
  await board.pending.waitFor({ state: 'detached' });
  await board.phone.seeNo('Not saved – check connection');
  expect((await attendant.board()).marks).toMatchObject([{ studentId: child.id }]);
});

test('check 12: Exit clears the driver token and returns to Welcome', async ({
  server,
  openPhone,
}) => {
  const school = await seedSchool(server);
  const child = (await school.children('7'))[0]!;
  const phone = await openPhone();
  const scanned = phone.page.waitForResponse('**/driver/sessions');
  const board = await TripBoard.open(phone, await school.driverCode('7'));
  const { token } = await (await scanned).json();
  const stored = () => storedText(phone);
  await expect.poll(stored).toContain(token);

  await board.exit();
  await seeWelcome(phone);
  await expect.poll(stored).not.toContain(token);
  await expect.poll(stored).not.toContain(child.name);

  await phone.relaunch();
  await seeWelcome(phone);
});

test('a second phone sees marks and the end of the trip live', async ({ server, openPhone }) => {
  const school = await seedSchool(server);
  const children = await school.children('7');
  const qr = await school.driverCode('7');
  const driver = await TripBoard.open(await openPhone(), qr);
  const attendant = await TripBoard.open(await openPhone(), qr);
  await withoutPolling(attendant);

  await driver.start('to_school');
  await driver.tap(children.slice(0, 2));
  await attendant.seeCount('2/20');
  await attendant.seeState(children[1]!, 'Boarded');

  await driver.end();
  await attendant.phone.see('Trip ended at');
});

test('revocation reaches a board that nobody is touching', async ({ server, openPhone }) => {
  const school = await seedSchool(server);
  const board = await TripBoard.open(await openPhone(), await school.driverCode('7'));
  await withoutPolling(board);

  await school.transporter.api.fleet.regenerateCode((await school.bus('7')).id);

  await board.phone.see('Access revoked');
  await seeWelcome(board.phone);
});

/** Relaunches without long timers, so that only the socket, and not the slow poll, can bring news. */
async function withoutPolling({ phone }: TripBoard) {
  await phone.context.addInitScript(`{
    const start = setTimeout;
    setTimeout = (run, ms, ...rest) => (ms >= 10_000 ? 0 : start(run, ms, ...rest));
  }`);
  await phone.relaunch();
  await phone.see('Start trip');
}
