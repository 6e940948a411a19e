import { MINUTE_MS } from '@school-transport/rules';
import { screen } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { Linking } from 'react-native';
import { device } from '../device';
import { launchApp } from '../launch';
import { see, submitPassword, tap, type } from '../user';
import { colleague, drive, hint, level, pass, setScene, twoNotDropped } from './scene';

const banner = () => screen.queryByTestId('act-now-banner');

async function ringsIn(ms: number) {
  const before = device.speaker.played.length;
  await pass(ms);
  return device.speaker.played.length - before;
}

it('calls out a child on every screen, with sound, until someone is on it', async () => {
  const { fake, bus, user, open } = setScene();
  const driver = await drive(fake, bus, 'from_school');
  await driver.mark(bus.students.slice(0, 1));
  await open();
  await tap('Account');
  expect(await ringsIn(MINUTE_MS)).toBe(0);
  expect(banner()).toBeNull();

  await driver.end();
  await hint(bus);
  await pass(6000);
  expect(banner()).toHaveTextContent('Act now: Child 1 · Bus 7');
  expect(await ringsIn(MINUTE_MS)).toBe(6);

  await tap(/^Act now: Child 1/);
  await see(/Have the bus searched now/);
  await see('The app has no number for this driver.');
  await tap('I’m on it');
  await see(`${user.email} is on it, since 07:32`);
  expect(await ringsIn(MINUTE_MS)).toBe(0);
  expect(banner()).toBeNull();
});

it('falls silent when a colleague is on it, and says who', async () => {
  const { fake, school, bus, open } = await twoNotDropped();
  await open();
  await see('Act now: Child 2 · Bus 7, and 1 more');
  const { today } = colleague(fake, school);
  for (const { id } of (await today.read(school.id)).flags) await today.acknowledge(school.id, id);
  await hint(bus);
  await pass(6000);

  expect(screen.getAllByText('colleague@example.org is on it, since 07:30')).toHaveLength(2);
  expect(await level('2 Act now')).toBeVisible();
  expect(await ringsIn(MINUTE_MS)).toBe(0);
});

it('keeps the banner and the calls offline, where the alarm could not be stopped', async () => {
  const dial = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const { fake, school, open } = setScene();
  const students = [{ guardianPhone: '+44 7700 900123' }];
  const bus = fake.seed.bus(school, { number: '2', students });
  const driver = await drive(fake, bus, 'from_school', 'Sam', '0113 496 0000');
  await driver.mark(bus.students);
  await driver.end();
  await open();
  await see('Child 1');
  fake.faults.until('offline');
  await pass(11_000);
  expect(await ringsIn(MINUTE_MS)).toBe(0);

  await tap(/^Act now: Child 1/);
  expect(screen.queryByText(/no number for this driver/)).toBeNull();
  await tap('Call the driver: 0113 496 0000');
  await tap('Call home: +44 7700 900123');
  expect(dial.mock.calls.flat()).toEqual(['tel:01134960000', 'tel:+447700900123']);
  expect(screen.getByRole('button', { name: 'I’m on it' })).toBeDisabled();
});

it('calls out another school’s flag, and keeps a note that was being typed', async () => {
  const { fake, user, open } = setScene();
  const second = fake.seed.school({ name: 'Riverside Academy' });
  const bus = fake.seed.bus(second, { number: '21', students: 2 });
  user.schools.push(second);
  const driver = await drive(fake, bus, 'from_school');
  await driver.mark(bus.students);
  await driver.end();
  await open();

  await tap('Switch school: 2 flags at your other schools');
  await see('Act now: 2');
  await tap('Back');
  await tap('Account');
  await tap('Feedback');
  await type('Your message', 'Half a thought');
  await tap('Act now at Riverside Academy: Child 1 · Bus 21, and 1 more');
  await see('What happened?');
  await tap('Back');
  expect(screen.getByLabelText('Your message').props.value).toBe('Half a thought');
});

it('opens the flag of an alert’s link after sign-in, once, even if it has closed', async () => {
  const { fake, school, bus, user } = await twoNotDropped();
  const { today } = colleague(fake, school);
  const { id: flagId } = (await today.read(school.id)).flags[1]!;
  await today.resolve(bus.id, { id: crypto.randomUUID(), flagId, finding: 'dropped' });
  const link = `https://server.test/?school=${school.id}&flag=${flagId}`;
  jest.mocked(getLinkingURL).mockReturnValueOnce(link);
  await launchApp(fake);
  await submitPassword(user);

  await see('Rode home and was dropped · By colleague@example.org, 07:30');
  expect(screen.getByRole('heading', { name: 'Child 3' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  await tap('Back');
  expect(await see('Find a child')).toBeVisible();
});
