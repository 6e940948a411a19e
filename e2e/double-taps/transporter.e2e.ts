import { TOTP } from 'otpauth';
import { expect, officeOf, seedSchool, test, type SeededSchool } from '../support';
import { enterCode, pickSchool, signIn, turnTwoFactorOn } from '../support/entry';
import { answerBusCheck, choose, dropGuest, fill, leaveOneOnBus } from '../support/fleet';
import { walk, WALKER, type Row } from './walk';

const BUS_LIST = 'Find a child';
const ACCOUNT = 'Linked schools';
const WELCOME = 'Know who is on every bus.';
const PASSWORD = 'a new password 7';

async function findings({ id, transporter }: SeededSchool) {
  const { corrections } = await transporter.api.today.read(id);
  return corrections.map(({ finding }) => finding).reverse();
}

test('a transporter’s double tap is one tap, among the buses', async ({ server, openPhone }) => {
  const school = await seedSchool(server);
  const { email, password } = school.transporter;
  const secret = await turnTwoFactorOn(school.transporter);
  const phone = await openPhone(WALKER);

  await walk(phone, [
    [/^Transporter/, 'Scan school QR', () => pickSchool(phone, school)],
    ['Sign in', '6-digit code', () => fill(phone, { Email: email, Password: password })],
    ['Verify', BUS_LIST, () => enterCode(phone, secret)],
    ['Find a child', 'Search all your schools'],
    ['Back', BUS_LIST],
    [/^Bus 7 /, 'Students ('],
    ['Driver QR', 'no driver code yet'],
    ['Generate', 'Issued'],
    ['Share', 'Issued'],
    ['Regenerate QR', 'will be signed out'],
    ['Cancel', 'Issued'],
    ['Back', 'Students ('],
    ['Regenerate QR', 'will be signed out'],
    ['Regenerate', 'Issued'],
  ]);
});

test('so it is while answering flags and correcting records', async ({ server, openPhone }) => {
  const [school, phone] = await Promise.all([seedSchool(server), openPhone(WALKER)]);
  const { driver, child } = await leaveOneOnBus(school);
  const other = (await school.children('7'))[1]!;
  await signIn(phone, school);
  await phone.see(BUS_LIST);
  const write = () => fill(phone, { 'Note (optional)': 'Phoned home' });
  async function sendLateMark() {
    await driver.mark([other]);
    await phone.see('Marks arrived after the end');
  }

  await walk(phone, [
    ['1 ended', 'Buses ended'],
    ['Back', BUS_LIST],
    [/^Act now: .* Bus 7$/, 'What happened?'],
    ['I’m on it', 'is on it'],
    ['Back', BUS_LIST],
    ['1 Act now', 'Act now (1)'],
    [new RegExp(`^${child.name}`), 'To and from school'],
    ['Answer', 'What happened?'],
    ['Back', 'Discard this note?', write],
    ['Keep writing', 'What happened?'],
    ['Save', '· answered', () => choose(phone, 'radio', 'Confirmed safe')],
    ['Correct', 'What happened?'],
    ['Save', 'set aside by a correction', () => choose(phone, 'radio', 'Absent')],
    [/^Bus 7/, 'Students ('],
    ['Count late marks', 'Boarded, and not dropped', sendLateMark],
  ]);
  expect(await findings(school)).toEqual(['confirmed_safe', 'absent', 'counted']);
});

test('so it is with a guest, paperwork and a mistaken trip', async ({ server, openPhone }) => {
  const plan = { buses: [{ number: '7', students: 2 }] };
  const [school, phone] = await Promise.all([seedSchool(server, plan), openPhone(WALKER)]);
  const { name } = (await school.children('7'))[0]!;
  await dropGuest(school, name);
  await signIn(phone, school);
  await phone.see(BUS_LIST);
  const named = new RegExp(`^${name}`);
  const matched = new RegExp(`Matched to ${name}`);
  const takeBack: Row[] = [
    [matched, 'Rode as the guest'],
    ['Take the match back', 'someone else?'],
    ['Take it back', 'To and from school'],
    ['Back', 'A guest to match'],
  ];

  await walk(phone, [
    [/^Bus 7 /, 'Students ('],
    [/^This is /, matched],
    ...takeBack,
    ['Another child', 'Match a guest'],
    [named, 'will count as this child’s'],
    ['Match', matched],
    ...takeBack,
    ['Back', BUS_LIST],
    ['1 Paperwork', 'Paperwork (1)'],
    ['Close all paperwork', 'The register will say'],
    ['Close as not followed up', 'No flag is open here'],
    ['Back', BUS_LIST],
    [/^Bus 7 /, 'Students ('],
    ['Started by mistake?', 'Its taps stay on record'],
    ['Void the trip', 'No trip yet'],
  ]);
  expect((await findings(school)).join(' ')).toBe(
    'matched unmatched matched unmatched not_followed_up voided',
  );
});

test('so it is while reopening a flag', async ({ server, openPhone }) => {
  const [school, phone] = await Promise.all([seedSchool(server), openPhone(WALKER)]);
  await answerBusCheck(school);
  await signIn(phone, school);
  await phone.see(BUS_LIST);
  await walk(phone, [
    ['Answered and corrected', 'The bus was searched'],
    ['Reopen', 'will be taken back'],
    ['Reopen the flag', 'Reopened:'],
  ]);
});

test('so it is from enrolment to sign-out', async ({ server, openPhone }) => {
  const school = await seedSchool(server);
  const email = `new-${school.transporter.email}`;
  const phone = await openPhone(WALKER);
  await phone.showCamera((await officeOf(server).invite({ email, schools: [school.code] })).qr);

  const setTo = (next: string) =>
    fill(phone, { 'New password': next, 'Confirm new password': next });
  const change = () =>
    fill(phone, { 'Current password': PASSWORD }).then(() => setTo('another one 8'));
  const write = () => fill(phone, { 'Your message': 'Bus 7 needs a second stop.' });
  const twoFactor = () => phone.page.getByRole('switch', { name: 'Two-factor' });
  const checkMail = () => phone.page.getByRole('switch', { name: 'Mail about Check' });
  let secret = '';
  async function enterFirstCode() {
    const key = await phone.text(/^[A-Z2-7 ]{32,}$/).innerText();
    secret = key.replaceAll(' ', '');
    await fill(phone, { '6-digit code': new TOTP({ secret }).generate() });
  }
  const prove = () => fill(phone, { Password: PASSWORD }).then(() => enterCode(phone, secret));

  await walk(phone, [
    [/^Transporter/, 'Scan school QR', () => pickSchool(phone, school)],
    ['Scan school QR', 'Confirm new password'],
    ['Sign out', 'Sign out without a password?'],
    ['Stay signed in', 'Confirm new password'],
    ['Save password', BUS_LIST, () => setTo(PASSWORD)],
    ['Account', ACCOUNT],
    [twoFactor, 'Or enter this key'],
    ['Turn on', ACCOUNT, enterFirstCode],
    [twoFactor, 'Your password alone'],
    ['Turn off', ACCOUNT, prove],
    [checkMail, ACCOUNT],
    ['Change password', 'Current password'],
    ['Save password', ACCOUNT, change],
    ['Feedback', 'Your message'],
    ['Back', 'Discard this message?', write],
    ['Discard', ACCOUNT],
    ['Feedback', 'Your message'],
    ['Send', ACCOUNT, write],
    ['Sign out', WELCOME],
  ]);
});

test('so it is for those who turn back on the way in', async ({ server, openPhone }) => {
  const [school, other] = [await seedSchool(server), await seedSchool(server)];
  const email = `new-${school.transporter.email}`;
  const { qr } = await officeOf(server).invite({ email, schools: [school.code] });
  const otherBus = await other.driverCode('7');
  const phone = await openPhone(WALKER);

  await walk(phone, [
    [/^Driver/, 'Scan from a photo', () => pickSchool(phone, school)],
    ['Scan from a photo', 'Scan your bus', async () => phone.page.on('filechooser', () => {})],
    ['Change role', WELCOME],
    [/^Transporter/, 'Scan school QR'],
    ['Scan school QR', 'Confirm new password', () => phone.showCamera(qr)],
    ['Sign out', 'Sign out without a password?'],
    ['Sign out anyway', WELCOME],
    [/^Driver/, 'from another school', () => phone.showCamera(otherBus)],
    ['Scan another code', 'Scan your bus'],
    ['Open this bus', 'No trip running', () => phone.relaunch()],
  ]);
});
