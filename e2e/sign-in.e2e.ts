import { expect, officeOf, seedSchool, test } from './support';
import {
  expireTokens,
  field,
  pickSchool,
  seeBusList,
  seeWelcome,
  signIn,
  step,
  submitPassword,
} from './support/entry';
import { database } from './support/storage';

test('check 2: a transporter signs in, and Bus List shows 3 rows with their counts', async ({
  server,
  openPhone,
}) => {
  const school = await seedSchool(server, {
    buses: [
      { number: '2', students: 18, capacity: 40 },
      { number: '7', students: 20, capacity: 30 },
      { number: '10', students: 5, capacity: 12 },
    ],
  });
  const phone = await openPhone();
  await phone.tap('Transporter');
  await phone.see('Change role');
  await pickSchool(phone, school);
  await submitPassword(phone, school.transporter);

  await expect
    .poll(() => phone.page.getByTestId('bus-row').allInnerTexts())
    .toEqual(['18/40', '20/30', '5/12'].map((count) => expect.stringContaining(count)));

  await phone.relaunch();
  await phone.see('18/40');
});

test('a school QR signs in once, and is refused the second time', async ({ server, openPhone }) => {
  const school = await seedSchool(server);
  const { qr } = await officeOf(server).invite({
    email: `new-${school.code}@school.test`,
    schools: [school.code],
  });
  async function scanIt() {
    const phone = await openPhone();
    await phone.showCamera(qr);
    await pickSchool(phone, school);
    await phone.tap('Transporter');
    await phone.tap('Scan school QR');
    return phone;
  }

  await step(await scanIt(), '4 Set a password').waitFor();
  const second = await scanIt();
  await second.see('This school code is invalid or has expired.');
  expect(await second.accessibilityFaults()).toEqual([]);
});

test('five wrong passwords lock the account, even to the right one', async ({
  server,
  openPhone,
}) => {
  const school = await seedSchool(server);
  const { email } = school.transporter;
  const phone = await openPhone();
  await pickSchool(phone, school);
  await phone.tap('Transporter');
  for (let attempt = 1; attempt <= 5; attempt++) {
    const answered = phone.page.waitForResponse('**/auth/sign-in');
    await submitPassword(phone, { email, password: `wrong-${attempt}` });
    await answered;
    await phone.see(attempt < 5 ? 'Wrong email or password.' : 'Account locked');
  }

  await submitPassword(phone, school.transporter);
  await phone.see('Account locked after 5 failed attempts. Try again in 15 minutes.');
  expect(await field(phone, 'Email').inputValue()).toBe(email);
  expect(await phone.accessibilityFaults()).toEqual([]);
});

test('the form works from the keyboard, in the room that a keyboard leaves', async ({
  server,
  openPhone,
}) => {
  const school = await seedSchool(server);
  const phone = await openPhone({ small: true });
  await pickSchool(phone, school);
  await phone.tap('Transporter');
  await step(phone, '3 Sign in').waitFor();
  await phone.page.setViewportSize({ width: 320, height: 300 });

  await field(phone, 'Email').fill(school.transporter.email);
  await phone.page.keyboard.press('Enter');
  await phone.page.locator('input[type=password]:focus').waitFor();
  await phone.page.keyboard.type(school.transporter.password);
  const password = (await field(phone, 'Password').boundingBox())!;
  const button = (await phone.page.getByRole('button', { name: 'Sign in' }).boundingBox())!;
  expect(password.y + password.height / 2).toBeLessThan(button.y);
  expect(button.y + button.height).toBeLessThanOrEqual(300);

  await phone.page.keyboard.press('Enter');
  await phone.page.getByRole('button', { name: 'Switch school' }).waitFor();
});

test('signing in under another school offers the account’s own, with the reason', async ({
  server,
  openPhone,
}) => {
  const [own, other] = await Promise.all([seedSchool(server), seedSchool(server)]);
  const phone = await openPhone();
  await signIn(phone, { code: other.code, transporter: own.transporter });
  await phone.see(`This account is not linked to ${other.name}.`);
  expect(await phone.accessibilityFaults()).toEqual([]);

  await phone.tap(own.name);
  await seeBusList(phone);
});

test('an expired token is refreshed silently; a refused refresh leads to Welcome', async ({
  server,
  openPhone,
}) => {
  const school = await seedSchool(server);
  const phone = await openPhone();
  await signIn(phone, school);
  await seeBusList(phone);
  const answered: string[] = [];
  phone.context.on('response', (response) => {
    const name = /\/(refresh|buses)$/.exec(response.url())?.[1];
    if (name && response.ok()) answered.push(name);
  });

  await expireTokens(phone, 'accessToken');
  await phone.relaunch();
  await expect
    .poll(() => answered.slice(answered.indexOf('refresh')).slice(0, 2))
    .toEqual(['refresh', 'buses']);
  await seeBusList(phone);

  await expireTokens(phone, 'accessToken', 'refreshToken');
  await phone.relaunch();
  await seeWelcome(phone);
  await phone.see('Your session has ended. Sign in again.');
  await expect.poll(async () => (await database(phone))['session.secret']).toBeUndefined();
});
