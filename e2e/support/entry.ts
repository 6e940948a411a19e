import type { Credentials, School } from '@school-transport/types';
import type { Locator } from 'playwright-core';
import type { Phone } from './phone';

export function field(phone: Phone, label: string): Locator {
  return phone.page.getByLabel(label, { exact: true }).filter({ visible: true });
}

/** A step's marker, such as "3 Sign in". */
export function step(phone: Phone, name: string): Locator {
  return phone.page.getByRole('heading', { name });
}

export function seeWelcome(phone: Phone): Promise<void> {
  return step(phone, '2 Your role').waitFor();
}

/** On Welcome or in the School Picker. */
export async function pickSchool(phone: Phone, { code }: Pick<School, 'code'>): Promise<void> {
  await field(phone, 'School name or code').fill(code);
  await phone.tap(code);
}

export async function submitPassword(
  phone: Phone,
  { email, password }: Credentials,
): Promise<void> {
  await field(phone, 'Email').fill(email);
  await field(phone, 'Password').fill(password);
  await phone.tap(/^Sign in$/);
}

/** From a fresh Welcome to the Bus List, or to the two-factor step. */
export async function signIn(
  phone: Phone,
  school: Pick<School, 'code'> & { transporter: Credentials },
): Promise<void> {
  await pickSchool(phone, school);
  await phone.tap('Transporter');
  await submitPassword(phone, school.transporter);
}
