import { randomUUID } from 'node:crypto';
import type { Student } from '@school-transport/types';
import type { Driver } from './driver';
import { field } from './entry';
import type { Phone } from './phone';
import type { SeededSchool } from './school';

/** Types into fields, by their labels. */
export async function fill(phone: Phone, fields: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(fields)) {
    await field(phone, label).fill(text);
  }
}

/** From Bus List to Bus Detail. */
export async function openBus(phone: Phone, number: string): Promise<void> {
  await phone.tap(new RegExp(`^Bus ${number} `));
  await phone.see('Students (');
}

/** From Bus List to the bus's code. It returns the screen as a camera would see it. */
export async function openDriverQr(
  phone: Phone,
  school: SeededSchool,
  number: string,
): Promise<Buffer> {
  await school.driverCode(number);
  await openBus(phone, number);
  await phone.tap('Driver QR');
  await phone.see('Issued');
  return phone.page.screenshot();
}

/** Ticks a checkbox or a radio button. */
export function choose(
  phone: Phone,
  role: 'checkbox' | 'radio',
  name: string | RegExp,
): Promise<void> {
  return phone.page.getByRole(role, { name }).tap();
}

/** Taps a button on the flag that holds this text. */
export function tapOnFlag(phone: Phone, text: string, button: string): Promise<void> {
  const flag = phone.page.getByTestId('flag').filter({ hasText: text, visible: true });
  return flag.getByRole('button', { name: button }).tap();
}

/** Waits for one of Today's three numbers, such as "2 Act now". */
export function seeLevel(phone: Phone, name: string): Promise<void> {
  return phone.page.getByRole('button', { name, exact: true }).waitFor();
}

/** The child or bus at the head of each flag on the screen. */
export async function flagNames(phone: Phone): Promise<string[]> {
  const cards = await phone.page.getByTestId('flag').filter({ visible: true }).allInnerTexts();
  return cards.map((text) => text.split('\n')[0] ?? '');
}

/** Ends Bus 7's trip to school with no empty-bus check, and closes that flag as searched. */
export async function answerBusCheck(school: SeededSchool): Promise<void> {
  const driver = await school.drive('7');
  await driver.mark((await driver.start('to_school')).students);
  await driver.end(false);
  const { today } = school.transporter.api;
  const flagId = (await today.read(school.id)).flags[0]?.id ?? '';
  await today.resolve(driver.busId, { id: randomUUID(), flagId, finding: 'bus_searched' });
}

/** Starts Bus 7's trip from school and drops a guest, who is then paperwork. */
export async function dropGuest(school: SeededSchool, name: string): Promise<void> {
  const driver = await school.drive('7');
  await driver.start('from_school');
  await driver.addGuest(name);
  const guests = (await driver.board()).students.filter(({ guest }) => guest);
  await driver.mark(guests, 'dropped');
}

/** Ends Bus 7's trip from school with its first child on board. */
export async function leaveOneOnBus(
  school: SeededSchool,
): Promise<{ driver: Driver; child: Student }> {
  const driver = await school.drive('7');
  const [child] = (await driver.start('from_school')).students;
  if (!child) throw new Error('Bus 7 has no children.');
  await driver.mark([child]);
  await driver.end();
  return { driver, child };
}
