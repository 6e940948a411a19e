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
