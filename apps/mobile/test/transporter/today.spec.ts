import { DAY_MS, HOUR_MS, MINUTE_MS } from '@school-transport/rules';
import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { see, tap, type } from '../user';
import { choose, drive, hint, pass, requests, row, setScene, twoNotDropped } from './scene';

const names = () => screen.getAllByText(/^Child \d+$/).map((name) => name.props.children);

it('follows the day live, and opens the names behind each number', async () => {
  const { fake, school, bus, open } = setScene();
  fake.seed.bus(school, { number: '2', students: [{ name: 'Child 9' }] });
  await open();
  await see('0 unaccounted');
  const driver = await drive(fake, bus, 'to_school');
  await driver.mark(bus.students.slice(0, 2));
  await driver.explain(bus.students[2]!, 'absent');
  await hint(bus);
  await pass(2000);

  await tap('2 on a bus');
  await see('On a bus now (2)');
  expect(names()).toEqual(['Child 1', 'Child 2']);
  await tap('Back');
  await tap('1 explained');
  await see('Absent 07:30');
  expect(names()).toEqual(['Child 3']);
  await tap('Back');
  await tap('1 not started');
  await see('Buses not started');
  expect(screen.queryByText('Bus 7')).toBeNull();
  await tap('Bus 2');
  expect(await see('Child 9')).toBeVisible();
});

it('names a child who rode in and has no ride home, though her bus reads "all dropped"', async () => {
  const { fake, bus, open } = setScene();
  const morning = await drive(fake, bus, 'to_school');
  await morning.mark(bus.students);
  await morning.end();
  const afternoon = await drive(fake, bus, 'from_school');
  for (const kind of ['boarded', 'dropped'] as const)
    await afternoon.mark(bus.students.slice(1), kind);
  await afternoon.end();
  await open();

  await see('From school, ended · 3/3 dropped');
  await tap('1 unaccounted');
  await see('Unaccounted: Not marked');
  expect(names()).toEqual(['Child 1']);
  await tap(/Child 1/);
  expect(await see('Ask the school where the child is, then phone home.')).toBeVisible();
});

it('gives no all-clear while a trip home stays open with children not dropped', async () => {
  const inkOf = async (text: string) => StyleSheet.flatten((await see(text)).props.style).color;
  const { fake, bus, open } = setScene();
  await (await drive(fake, bus, 'from_school')).mark(bus.students);
  await open();
  const allClear = await inkOf('0 unaccounted');

  jest.setSystemTime(Date.now() + 4 * HOUR_MS);
  await pass(MINUTE_MS);
  const ofFlag = await inkOf('Open for over 3 hours');
  expect(await inkOf('0 unaccounted')).not.toBe(allClear);

  jest.setSystemTime(Date.now() + DAY_MS);
  await pass(MINUTE_MS);
  expect(ofFlag).toBe(await inkOf('4 unaccounted'));
});

it('draws only a screenful of a long list, and searches within it', async () => {
  const { fake, school, open } = setScene();
  const bus = fake.seed.bus(school, { number: '2', students: 100 });
  await (await drive(fake, bus, 'to_school')).mark(bus.students);
  await open();
  await tap('100 on a bus');
  await see('On a bus now (100)');
  expect(names().length).toBeLessThan(30);

  await type('Search names', '97');
  await see('Child 97');
  expect(names()).toEqual(['Child 97']);
});

it('does not pass off an earlier day’s numbers as today’s', async () => {
  const { fake, open } = setScene();
  await open();
  await see('Today');
  fake.faults.until('offline');
  jest.setSystemTime(Date.now() + DAY_MS);
  await pass(MINUTE_MS);
  expect(screen.getByText('Tue 5 Jan, not today')).toBeVisible();
  await tap('0 unaccounted');
  expect(await see('That was at the last update.')).toBeVisible();
});

it('says so when Today alone cannot be loaded, and still lists the buses', async () => {
  const { fake, open } = setScene();
  const recover = fake.faults.until(500, 'today');
  await open();
  await see('Today’s numbers could not be loaded');
  expect(screen.getByText('Bus 7')).toBeVisible();
  recover();
  await tap('Try again');
  await see('0 unaccounted');
});

it('says what to do about a flag, names the driver, and leads to the child', async () => {
  const { open } = await twoNotDropped();
  await open();
  await choose('checkbox', 'Needs attention (1)');
  const flag = row('flag', 'Ended with a child not dropped');
  expect(flag.getByText('Phone the driver and have the bus searched.')).toBeVisible();
  expect(flag.getByText('Driver: Sam')).toBeVisible();
  expect(names()).toEqual(['Child 2', 'Child 3']);

  await tap(/Child 3/);
  expect(await see('Boarded 07:30 · marked by Sam')).toBeVisible();
});

it('shows another school’s flags on the switch control and in the School Picker', async () => {
  const { fake, user, open } = setScene();
  const second = fake.seed.school({ name: 'Riverside Academy' });
  const bus = fake.seed.bus(second, { number: '21', students: 2 });
  user.schools.push(second);
  await open();
  await screen.findByRole('button', { name: 'Switch school' });

  const driver = await drive(fake, bus, 'from_school');
  await driver.mark(bus.students);
  await driver.end();
  await hint(bus);
  await pass(6000);
  await tap('Switch school: 1 flag at your other schools');
  await see('1 flag · 2 unaccounted');
  await tap(/Riverside Academy/);
  await see('Bus 21');
  expect(screen.getByRole('button', { name: 'Switch school' })).toBeVisible();
});

it('does not watch other schools for a transporter who has only one', async () => {
  const { fake, bus, open } = setScene();
  await open();
  await pass(1000);
  const asked = requests(fake, 'flagCounts').length;
  await hint(bus);
  await pass(MINUTE_MS);
  expect(requests(fake, 'flagCounts')).toHaveLength(asked);
});
