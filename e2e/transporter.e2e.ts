import { Secret, TOTP } from 'otpauth';
import { expect, seedSchool, test, type Phone } from './support';
import { signIn, submitPassword } from './support/entry';
import { fill, openBus, openDriverQr } from './support/fleet';
import { TripBoard } from './support/trip-board';

const TWO_BUSES = {
  buses: [
    { number: '7', students: 4 },
    { number: '12', students: 3 },
  ],
};

const busRows = (phone: Phone) => phone.page.getByTestId('bus-row').allInnerTexts();

test('check 3: switching school changes the header and the bus list', async ({
  server,
  openPhone,
}) => {
  const first = await seedSchool(server, TWO_BUSES);
  const second = await seedSchool(server, {
    transporter: first.transporter,
    buses: [{ number: '21', students: 5 }],
  });
  const phone = await openPhone();
  await signIn(phone, first);
  await phone.see('Bus 12');

  await phone.tap('Switch school');
  await phone.tap(second.name);
  await phone.page.getByRole('heading', { name: second.name }).waitFor();
  await phone.see('Bus 21');
  expect(await busRows(phone)).toEqual([expect.stringContaining('5/40')]);
  expect(await phone.text(first.name).count()).toBe(0);
});

test('check 4: a driver scans the generated code and sees only that bus', async ({
  server,
  openPhone,
}) => {
  const school = await seedSchool(server, TWO_BUSES);
  const [desk, cab] = await Promise.all([openPhone({ dark: true }), openPhone()]);
  await signIn(desk, school);
  await openBus(desk, '7');
  await desk.tap('Driver QR');
  await desk.tap('Generate');
  await desk.see('Issued');

  const board = await TripBoard.open(cab, await desk.page.screenshot());
  await cab.page.getByRole('heading', { name: 'Bus 7' }).waitFor();
  for (const child of await school.children('7')) await board.row(child).waitFor();
  for (const child of await school.children('12')) expect(await board.row(child).count()).toBe(0);
});

test('check 5: regenerating signs the driver out, and the old code fails', async ({
  server,
  openPhone,
}) => {
  const school = await seedSchool(server, TWO_BUSES);
  const [child] = await school.children('7');
  const [desk, cab] = await Promise.all([openPhone(), openPhone()]);
  // With no socket, it is the driver's next action that meets the revocation.
  await cab.context.routeWebSocket(/hints/, () => {});
  await cab.relaunch();
  await signIn(desk, school);
  const board = await TripBoard.open(cab, await openDriverQr(desk, school, '7'));
  await board.start('to_school');

  await desk.tap(/^Back$/);
  await desk.tap('Regenerate QR');
  await desk.see('The current driver will be signed out of this bus.');
  await desk.tap(/^Regenerate$/);
  await desk.see('Issued');

  // The board's slow poll may get there first on a busy machine.
  await Promise.any([board.tap([child!]), cab.see('Access revoked')]);
  await cab.see('Access revoked');
  await cab.tap('Driver');
  await cab.see('This bus code is no longer valid. Ask your transporter for a new one.');

  await cab.showCamera(await desk.page.screenshot());
  await board.row(child!).waitFor();
});

test('check 10: a mark made offline reaches Bus Detail when the connection returns', async ({
  server,
  openPhone,
}) => {
  const school = await seedSchool(server, TWO_BUSES);
  const [child] = await school.children('7');
  const [desk, cab] = await Promise.all([openPhone(), openPhone()]);
  await signIn(desk, school);
  const board = await TripBoard.open(cab, await openDriverQr(desk, school, '7'));
  await desk.tap(/^Back$/);
  await board.start('to_school');
  const row = desk.page.getByTestId('student-row').filter({ hasText: child!.name });

  await cab.setOffline(true);
  await board.tap([child!]);
  await board.pending.waitFor();
  await row.getByText('Not marked · To school').waitFor();

  await cab.setOffline(false);
  await board.pending.waitFor({ state: 'detached' });
  await row.getByText(/^Boarded \d\d:\d\d · To school$/).waitFor();
  expect(await desk.text('1/4 on board').count()).toBe(1);
});

test('check 11: with two-factor on, a wrong code is rejected and a right one signs in', async ({
  server,
  openPhone,
}) => {
  const school = await seedSchool(server);
  const phone = await openPhone();
  await signIn(phone, school);
  await phone.tap('Account');
  await phone.page.getByRole('switch', { name: 'Two-factor authentication' }).tap();
  const key = await phone.page.getByTestId('two-factor-key').innerText();
  const authenticator = new TOTP({ secret: Secret.fromBase32(key) });
  const codeIn = (steps: number) =>
    authenticator.generate({ timestamp: Date.now() + steps * 30_000 });
  await fill(phone, { '6-digit code': codeIn(0) });
  await phone.tap(/^Turn on$/);
  await phone.see('Two-factor is on.');
  await phone.tap('Sign out');

  await phone.tap('Transporter');
  await submitPassword(phone, school.transporter);
  await fill(phone, { '6-digit code': codeIn(5) });
  await phone.tap('Verify');
  await phone.see('That code is not right');
  expect(await busRows(phone)).toEqual([]);

  // A code works once, and the current one may be the one that confirmed the setup.
  await fill(phone, { '6-digit code': codeIn(1) });
  await phone.tap('Verify');
  await phone.see('Bus 7');
});
