import { DAY_MS, MINUTE_MS } from '@school-transport/rules';
import { act, screen } from '@testing-library/react-native';
import { device } from '../device';
import { killApp, launchApp } from '../launch';
import { see, submitPassword, tap, type } from '../user';
import { drive, hint, pass, row, setScene } from './scene';

const STORED_WITHIN_MS = 6000;

/** A transporter who has looked at Bus 7 during its morning trip, with two children on board. */
async function withCache() {
  const scene = setScene();
  const { fake, bus, open } = scene;
  const driver = await drive(fake, bus, 'to_school');
  await driver.mark(bus.students.slice(0, 2));
  await open();
  await tap(/Bus 7/);
  await see('Child 1');
  await pass(STORED_WITHIN_MS);
  return { ...scene, driver };
}

async function relaunchAfter(ms: number, fake: Parameters<typeof launchApp>[0]) {
  killApp();
  jest.setSystemTime(Date.now() + ms);
  await launchApp(fake);
}

it('shows the cache after a relaunch, read-only and with its age, until the server is back', async () => {
  const { fake } = await withCache();
  const reconnect = fake.faults.until('offline');
  await relaunchAfter(20 * MINUTE_MS, fake);
  await see('You are offline. Last updated 20 minutes ago.');
  await tap(/Bus 7/);
  await see('Child 1');
  await pass(100);
  expect(screen.getByRole('button', { name: 'Driver QR' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Regenerate QR' })).toBeDisabled();

  reconnect();
  await act(async () => device.netInfo.report(true));
  await pass(1000);
  expect(screen.queryByText(/offline/)).toBeNull();
  expect(screen.getByRole('button', { name: 'Driver QR' })).toBeEnabled();
});

it('still counts another school’s flags after a relaunch offline', async () => {
  const { fake, user, open } = setScene();
  const second = fake.seed.school({ name: 'Riverside Academy' });
  user.schools.push(second);
  await (await drive(fake, fake.seed.bus(second), 'to_school')).addGuest('Ivo');
  await open();
  await pass(2 * STORED_WITHIN_MS);
  fake.faults.until('offline');
  await relaunchAfter(MINUTE_MS, fake);
  await see(/You are offline/);
  expect(screen.getByRole('button', { name: /1 flag at your other schools/ })).toBeVisible();
});

it('marks stored data as old while a slow request is still under way', async () => {
  const { fake } = await withCache();
  fake.faults.until('timeout');
  await relaunchAfter(5 * MINUTE_MS, fake);
  await see('Updating. Last updated 5 minutes ago.');
  await pass(15_000);
  expect(await see(/You are offline/)).toBeVisible();
});

it('stops looking live within 15 seconds when calls hang and no hint comes', async () => {
  const { fake } = await withCache();
  const recover = fake.faults.until('timeout');
  await pass(14_500);
  expect(screen.getByText(/^No answer from the server yet\. Last updated/)).toBeVisible();

  recover();
  await pass(30_000);
  expect(screen.queryByText(/Last updated/)).toBeNull();
});

it('does not blame the connection for the server’s failure', async () => {
  const { fake, bus } = await withCache();
  fake.faults.until(500);
  await hint(bus);
  await see('The server has a problem. Last updated a few seconds ago.');
  expect(screen.getByText('Child 1')).toBeVisible();

  await tap('Back');
  await tap('Find a child');
  await type('Child’s name', 'child');
  await see('The server has a problem');
  expect(screen.queryByText(/offline/)).toBeNull();
});

it('shows in the list what a bus’s detail learnt just before the signal went', async () => {
  const { fake, bus, driver } = await withCache();
  await driver.mark(bus.students.slice(2, 3));
  await hint(bus);
  await see('3/4 on board');
  fake.faults.until('offline');
  await tap('Back');
  await see(/You are offline/);
  expect(screen.getByText('To school · 3/4 on board')).toBeVisible();
});

it('says in a bus’s detail what the list learnt just before the signal went', async () => {
  const { fake, bus, driver } = await withCache();
  await tap('Back');
  await driver.end(false);
  await hint(bus);
  await pass(2000);
  fake.faults.until('offline');
  await tap(/Bus 7/);
  await see(
    'To school, ended · 2/4 boarded · Check: 1. The trips and names below are from before that.',
  );
});

it('drops a cache that version 0.1.0 stored, whose replies lack what the screens now read', async () => {
  const { fake, user } = await withCache();
  killApp();
  const added = ['flags', 'trips', 'rides', 'listing', 'corrections'];
  const stored = JSON.parse(device.disk.items.get('transporter.cache')!);
  const released = JSON.stringify({ ...stored, buster: user.id }, (key, value) =>
    added.includes(key) ? undefined : value,
  );
  device.disk.items.set('transporter.cache', released);
  const reconnect = fake.faults.until('offline');
  await launchApp(fake);
  await see('You are offline');
  expect(screen.queryByText('Bus 7')).toBeNull();

  reconnect();
  await tap('Try again');
  await see('To school · 2/4 on board');
});

it('never lets an earlier day pass for today', async () => {
  const { fake } = await withCache();
  fake.faults.until('offline');
  await relaunchAfter(DAY_MS, fake);
  await see('Tue 5 Jan · To school · 2/4 boarded');

  await tap(/Bus 7/);
  await see('Status on Tue 5 Jan, not today');
  expect(
    row('student-row', 'Child 1').getByText('Boarded Tue 5 Jan, 07:30 · To school'),
  ).toBeVisible();
  expect(
    row('student-row', 'Child 3').getByText('Not marked · Tue 5 Jan · To school'),
  ).toBeVisible();
  expect(screen.queryByText(/Today|on board/)).toBeNull();
});

it('turns the day at the school’s midnight, with the screen left open', async () => {
  const { fake, open } = setScene();
  await open();
  await see('No trip yet');
  fake.faults.until('offline');

  jest.setSystemTime(Date.parse('2027-01-06T04:58:00Z'));
  await pass(MINUTE_MS);
  expect(screen.getByText('No trip yet')).toBeVisible();
  await pass(2 * MINUTE_MS);
  expect(screen.getByText('Tue 5 Jan · No trip recorded')).toBeVisible();
});

it('wipes the cache at sign-out, so the next user sees none of it', async () => {
  const { fake, school } = await withCache();
  expect(device.disk.contents()).toContain('Child 1');
  await tap('Back');
  await tap('Account');
  await tap('Sign out');
  await pass(STORED_WITHIN_MS);
  expect(device.disk.contents()).not.toMatch(/Child 1|North Loop|@example/);

  fake.faults.until('offline', 'buses');
  await tap('Transporter');
  await submitPassword(fake.seed.transporter([school]));
  await see('You are offline');
  expect(screen.queryByText('Bus 7')).toBeNull();
});

it('forgets a school once the server says it is no longer theirs', async () => {
  const { fake, user, bus } = await withCache();
  await tap('Back');
  await pass(STORED_WITHIN_MS);
  user.schools = [fake.seed.school({ name: 'Riverside Academy' })];
  await hint(bus);
  await see('You do not have access to this school.');
  await pass(STORED_WITHIN_MS);
  expect(device.disk.contents()).not.toMatch(/Child 1|North Loop/);

  fake.faults.until('offline');
  await hint(bus);
  await see('You are offline');
  expect(screen.queryByText('Bus 7')).toBeNull();
});

it('forgets a roster that the server has refused, though the connection then drops', async () => {
  const { fake, user, bus } = await withCache();
  user.schools = [];
  await hint(bus);
  await see('You do not have access to this bus.');

  fake.faults.until('offline');
  await pass(STORED_WITHIN_MS);
  await hint(bus);
  await see('You are offline');
  await pass(STORED_WITHIN_MS);
  expect(screen.queryByText('Child 1')).toBeNull();
  expect(device.disk.contents()).not.toContain('Child 1');
});

it('starts normally when the cache cannot be read', async () => {
  const { fake } = await withCache();
  killApp();
  device.disk.items.set('transporter.cache', '{"timestamp":');
  const logs = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
  logs.forEach((log) => log.mockImplementation(() => {}));
  await launchApp(fake);
  expect(await see('To school · 2/4 on board')).toBeVisible();
  logs.forEach((log) => log.mockRestore());
});
