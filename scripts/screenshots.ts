// Takes the README's pictures of the built demo, as it goes through a school day.
import { join } from 'node:path';
import type { MarkKind } from '@school-transport/types';
import type { Driver } from '../e2e/support/driver';
import { seeWelcome, signIn } from '../e2e/support/entry';
import { Phone } from '../e2e/support/phone';
import { TripBoard } from '../e2e/support/trip-board';
import { ensureBuilt } from './build/parts';
import { ROOT } from './lib/paths';
import { makeScratch, removeFolder } from './lib/scratch';
import { atDesk } from './screenshots/office';
import { SchoolDay } from './screenshots/school-day';

await ensureBuilt();
const folder = await makeScratch('screenshots');
const day = await SchoolDay.open(folder, '07:30');

async function save({ page }: Pick<Phone, 'page'>, name: string): Promise<void> {
  const path = join(ROOT, 'docs/images', `${name}.png`);
  await page.waitForLoadState('networkidle');
  await page.screenshot({ path, animations: 'disabled' });
  console.log(path);
}

async function onPhone(time: string, use: (phone: Phone) => Promise<void>): Promise<void> {
  const phone = await Phone.open(day.tour.url);
  try {
    await phone.context.clock.setSystemTime(await day.at(time));
    await phone.relaunch();
    await use(phone);
  } finally {
    await phone.close();
  }
}

/** Marks the children of the bus's first stops, each stop at its own time. */
async function callAtStops(driver: Driver, kind: MarkKind, times: string[]): Promise<void> {
  const { students } = await driver.board();
  for (const [index, time] of times.entries()) {
    await day.at(time);
    const atStop = students.filter(({ stopOrder }) => stopOrder === index + 1);
    await driver.mark(atStop, kind);
  }
}

/** Puts a child's row just under the stop's heading, which sticks to the top of the list. */
async function scrollTo(board: TripBoard, name: string): Promise<void> {
  const drawn = await board.reach({ name });
  await drawn.evaluate((row) => {
    row.style.scrollMarginTop = '30px';
    row.scrollIntoView();
  });
}

async function morning(bus7: Driver): Promise<void> {
  await bus7.start('to_school');
  await callAtStops(bus7, 'boarded', ['07:33', '07:38', '07:44']);

  await onPhone('07:45', async (phone) => {
    await seeWelcome(phone);
    await save(phone, 'welcome');
    const board = await TripBoard.open(phone, day.tour.qr);
    await board.seeCount('12/20');
    await scrollTo(board, 'Mei Murphy');
    await save(phone, 'trip-board');
  });
  await onPhone('07:47', async (phone) => {
    await signIn(phone, { code: 'GREENFIELD', transporter: day.tour });
    await phone.see('12/20 on board');
    await save(phone, 'bus-list');
  });
  await bus7.end();
}

async function afternoon(bus7: Driver): Promise<void> {
  await day.at('15:20');
  const { students } = await bus7.start('from_school');
  await bus7.mark(students);
  await callAtStops(bus7, 'dropped', ['15:41', '15:47']);

  await onPhone('15:49', async (phone) => {
    const board = await TripBoard.open(phone, day.tour.qr);
    await board.choose('Drop-off');
    await board.seeCount('9/20');
    await scrollTo(board, 'Omar Walker');
    await save(phone, 'drop-off');
  });
}

try {
  const bus7 = await day.driver('7');
  await morning(bus7);
  await afternoon(bus7);
  await atDesk(day.tour, (desk) => save(desk, 'office'));
} finally {
  await day.close();
  await removeFolder(folder);
}
