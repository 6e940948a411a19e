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

/** Ends Bus 7's trip to school with no empty-bus check, and closes that flag as searched. */
export async function resolveBusCheck(school: SeededSchool): Promise<void> {
  const driver = await school.drive('7');
  await driver.start('to_school');
  await driver.end(false);
  const { id: busId, flags } = await school.bus('7');
  const flagId = flags[0]?.id ?? '';
  const resolution = { id: randomUUID(), flagId, finding: 'bus_searched' as const };
  await school.transporter.api.today.resolve(busId, resolution);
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
