import type { Credentials, School } from '@school-transport/types';
import { TOTP } from 'otpauth';
import type { Locator } from 'playwright-core';
import type { Phone } from './phone';
import { database } from './storage';
import type { Session } from './transporter';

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

export function seeBusList(phone: Phone): Promise<void> {
  return phone.page.getByTestId('bus-row').first().waitFor();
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

/** Gives the authenticator's secret. */
export async function turnTwoFactorOn({ api }: Session): Promise<string> {
  const { secret } = await api.account.setUpTwoFactor();
  await api.account.confirmTwoFactor({ code: new TOTP({ secret }).generate() });
  return secret;
}

/** Types the next step's code, since this step's may have been used to turn two-factor on. */
export async function enterCode(phone: Phone, secret: string): Promise<void> {
  const input = field(phone, '6-digit code');
  await input.waitFor();
  await input.fill(new TOTP({ secret }).generate({ timestamp: Date.now() + 30_000 }));
}

/** Replaces stored tokens with ones that the server will refuse, as if they had expired. */
export async function expireTokens(
  phone: Phone,
  ...names: ('accessToken' | 'refreshToken')[]
): Promise<void> {
  const secret = JSON.parse((await database(phone))['session.secret']!);
  for (const name of names) secret.tokens[name] = 'expired';
  await database(phone, { 'session.secret': JSON.stringify(secret) });
}
