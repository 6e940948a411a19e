import { TOTP } from 'otpauth';
import { expect, officeOf, seedSchool, test } from '../support';
import { enterCode, pickSchool, signIn, turnTwoFactorOn } from '../support/entry';
import { choose, fill, leaveOneOnBus, resolveBusCheck } from '../support/fleet';
import { walk, WALKER } from './walk';

const BUS_LIST = 'Find a child';
const ACCOUNT = 'Linked schools';
const WELCOME = 'Know who is on every bus.';
const PASSWORD = 'a new password 7';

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

test('so it is while resolving flags and correcting records', async ({ server, openPhone }) => {
  const [school, phone] = await Promise.all([seedSchool(server), openPhone(WALKER)]);
  const { driver, child } = await leaveOneOnBus(school);
  await signIn(phone, school);
  await phone.see(BUS_LIST);
  const named = new RegExp(`^${child.name}`);
  const write = () => fill(phone, { 'Note (optional)': 'Phoned home' });
  async function sendLateGuest() {
    await driver.addGuest(child.name);
    await phone.see('Marks arrived after the end');
  }

  await walk(phone, [
    ['1 ended', 'Buses ended'],
    ['Back', BUS_LIST],
    ['1 unaccounted', 'Unaccounted (1)'],
    [named, 'To and from school'],
    ['Resolve', 'What happened?'],
    ['Back', 'Discard this note?', write],
    ['Keep writing', 'What happened?'],
    ['Save', 'resolved', () => choose(phone, 'radio', 'Confirmed safe')],
    ['Correct', 'What happened?'],
    ['Save', 'set aside by a correction', () => choose(phone, 'radio', 'Absent')],
    [/^Bus 7/, 'Students ('],
    ['Count late marks', 'A guest to match', sendLateGuest],
    [`Match ${child.name}`, 'Match a guest'],
    [named, 'will count as this child’s'],
    ['Match', 'Students ('],
    ['Back', 'Rode as the guest'],
    ['Take the match back', 'someone else?'],
    ['Take it back', 'To and from school'],
  ]);
  const { corrections } = await school.transporter.api.today.read(school.id);
  expect(corrections.map(({ finding }) => finding).reverse()).toEqual([
    'confirmed_safe',
    'absent',
    'counted',
    'matched',
    'unmatched',
  ]);
});

test('so it is while reopening a flag', async ({ server, openPhone }) => {
  const [school, phone] = await Promise.all([seedSchool(server), openPhone(WALKER)]);
  await resolveBusCheck(school);
  await signIn(phone, school);
  await phone.see(BUS_LIST);
  await walk(phone, [
    ['Reopen', 'will be taken back', () => choose(phone, 'checkbox', 'Needs attention')],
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
  const twoFactor = () => phone.page.getByRole('switch');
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
