import type { Locator } from 'playwright-core';
import { expect, seedSchool, test } from './support';
import { TripBoard } from './support/trip-board';

async function bottomOf(target: Locator) {
  const { y, height } = (await target.boundingBox())!;
  return y + height;
}

const topOf = async (target: Locator) => (await target.boundingBox())!.y;

test('360 × 640 shows five children in the afternoon, and a message leaves their names in view', async ({
  server,
  openPhone,
}) => {
  const school = await seedSchool(server);
  const { students } = await (await school.drive('7')).start('from_school');
  const board = await TripBoard.open(await openPhone(), await school.driverCode('7'));
  const { phone } = board;
  await phone.see('Tap a child who boards');

  const strip = await topOf(phone.page.getByTestId('status-strip'));
  await expect.poll(() => bottomOf(phone.text(students[4]!.name))).toBeLessThanOrEqual(strip);
  expect(await bottomOf(board.row(students[4]!))).toBeLessThanOrEqual(await bottomOf(board.list));
});

test('320 × 568 with safe areas shows four children, and three names on the End sheet', async ({
  server,
  openPhone,
}) => {
  const school = await seedSchool(server);
  const attendant = await school.drive('7');
  const { students } = await attendant.start('from_school');
  await attendant.mark(students.slice(0, 6));
  const phone = await openPhone({ small: true });
  const devTools = await phone.context.newCDPSession(phone.page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 34 } });
  await phone.page.reload();
  const board = await TripBoard.open(phone, await school.driverCode('7'));
  await phone.see('Tap a child who boards');
  await phone.screenshot('driver/safe-areas-board');

  expect(await topOf(phone.text('Bus 7'))).toBeGreaterThanOrEqual(47);
  const fourth = board.row(students[3]!);
  const strip = await topOf(phone.page.getByTestId('status-strip'));
  expect(await bottomOf(fourth)).toBeLessThanOrEqual(await bottomOf(board.list));
  expect(await bottomOf(phone.text(students[3]!.name))).toBeLessThanOrEqual(strip);

  // At its fullest: with a warning, and the way out of a trip that is against the time of day.
  await phone.setOffline(true);
  await phone.tap('End trip');
  await phone.see('Offline since');
  const tick = phone.page.getByRole('checkbox', { name: 'the bus is empty' });
  await tick.tap({ trial: true });
  await phone.screenshot('driver/safe-areas-end');
  const third = phone.page.getByRole('listitem').getByText(students[2]!.name);
  expect(await bottomOf(third)).toBeLessThanOrEqual((await topOf(tick)) - 8);
});
