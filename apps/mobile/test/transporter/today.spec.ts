import { DAY_MS, HOUR_MS, MINUTE_MS } from '@school-transport/rules';
import { act, screen, within } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';
import { see, tap } from '../user';
import { drive, hint, level, pass, press, row, setScene, twoNotDropped, wholeDay } from './scene';

const names = () => screen.getAllByText(/^Child \d+$/).map((name) => name.props.children);

it('follows the day live, and opens the names behind each number', async () => {
  const { fake, school, bus, open } = setScene();
  fake.seed.bus(school, { number: '2', students: [{ name: 'Child 9' }] });
  await open();
  const driver = await drive(fake, bus, 'to_school');
  await driver.mark(bus.students.slice(0, 2));
  await driver.explain(bus.students[2]!, 'absent');
  await hint(bus);
  await pass(2000);
  await see('Buses are running');

  await tap('2 on a bus');
  await see('On a bus now (2)');
  expect(names()).toEqual(['Child 1', 'Child 2']);
  await tap('Back');
  await tap('1 explained');
  await see('Absent 07:30');
  expect(names()).toEqual(['Child 3']);
  await tap('Back');
  await driver.end();
  await pass(11_000);
  await tap('1 did not board');
  await see('Did not board (1)');
  expect(names()).toEqual(['Child 4']);
  await tap('Back');
  await tap('1 not started');
  await see('Buses not started');
  expect(screen.queryByText('Bus 7')).toBeNull();
  await tap('Bus 2');
  expect(await see('Child 9')).toBeVisible();
});

it('names Act now’s children on Today, in red, and keeps a Check behind its own number', async () => {
  const { fake, bus, open } = setScene();
  const morning = await drive(fake, bus, 'to_school');
  await morning.mark(bus.students);
  await morning.end();
  jest.setSystemTime(Date.now() + 8 * HOUR_MS);
  const afternoon = await drive(fake, bus, 'from_school');
  await afternoon.mark(bus.students.slice(1));
  await afternoon.mark(bus.students.slice(2), 'dropped');
  await afternoon.end();
  await open();

  await see('Not all clear');
  expect(names()).toEqual(['Child 2']);
  const ink = (title: string) => StyleSheet.flatten(screen.getByText(title).props.style).color;
  const red = ink('Act now');
  expect(ink('Boarded, and not dropped')).toBe(red);
  await press(await level('1 Check'));
  await see('Ask the class teacher and the gate, then phone home.');
  expect(names()).toEqual(['Child 1']);
  expect(ink('Not on the ride home')).not.toBe(red);
});

it('is all clear only while the screen is live', async () => {
  const { fake, open } = await wholeDay();
  await open();
  await see('All clear');

  const recover = fake.faults.until('timeout');
  await pass(14_500);
  expect(screen.queryByText('All clear')).toBeNull();
  expect(screen.getByText('Not live')).toBeVisible();
  recover();
  await pass(30_000);
  expect(screen.getByText('All clear')).toBeVisible();
});

it('reads what a later server sends as unknown, and never as safe', async () => {
  const { fake, open } = await twoNotDropped();
  const { adapter } = fake;
  const later = /"(child_not_dropped|act_now|not_dropped|flags|with_nobody)"(?!:)/g;
  fake.adapter = async (request) => {
    const reply = await adapter(request);
    const text = typeof reply.data === 'string' ? reply.data : JSON.stringify(reply.data);
    return { ...reply, data: text?.replace(later, '"new_in_a_later_release"') };
  };
  await open();

  await see('Not all clear');
  expect(row('flag', 'Child 2').getByText(/too old to explain/)).toBeVisible();
  await press(row('flag', 'Child 2').getByText('Child 2'));
  expect(await see(/^Unknown level: Whereabouts unknown/)).toBeVisible();
});

it('shows a long list a page at a time', async () => {
  const { fake, school, open } = setScene();
  const bus = fake.seed.bus(school, { number: '2', students: 30 });
  const driver = await drive(fake, bus, 'from_school');
  await driver.mark(bus.students);
  await driver.end();
  await open();
  await level('30 Act now');
  expect(names()).toHaveLength(5);

  await tap('Show all 30 in Act now');
  await see('Act now (30)');
  const listed = () => screen.getByTestId('flags').props.data.length;
  expect(listed()).toBe(25);
  await tap('Show more');
  await pass(100);
  expect(listed()).toBe(30);
  expect(screen.queryByText('Show more')).toBeNull();
});

it('does not pass off an earlier day’s numbers as today’s', async () => {
  const { fake, open } = await wholeDay();
  await open();
  await see('All clear');
  fake.faults.until('offline');
  jest.setSystemTime(Date.now() + DAY_MS);
  await pass(MINUTE_MS);
  expect(screen.getByText('Tue 5 Jan, not today')).toBeVisible();
  expect(screen.queryByText('All clear')).toBeNull();
});

it('says so when Today alone cannot be loaded, and still lists the buses', async () => {
  const { fake, open } = setScene();
  const recover = fake.faults.until(500, 'today');
  await open();
  await see('Today’s numbers could not be loaded');
  expect(screen.getByText('Bus 7')).toBeVisible();
  recover();
  await tap('Try again');
  await level('0 Act now');
});

it('asks one quiet question when no bus starts on a day that they usually do', async () => {
  const { open } = await wholeDay();
  jest.setSystemTime(Date.now() + 7 * DAY_MS - 6 * HOUR_MS);
  await open();
  await see('No buses today?');
  await level('0 Check');
  await tap('No buses today');
  expect(await see('No buses today. This ends if one starts.')).toBeVisible();
});

it('says when nobody is told with the app closed, and since when alerts have failed', async () => {
  const { school, open } = setScene();
  await open();
  await see(/Nobody is told while this app is closed/);

  school.alerts = { setUp: true, failingSince: '2027-01-05T11:05:00.000Z' };
  await pass(11_000);
  expect(screen.getByText('Alerts are not getting through, since 06:05')).toBeVisible();
  school.alerts = { setUp: true, failingSince: null };
  await pass(11_000);
  expect(screen.queryByText(/Nobody is told|not getting through/)).toBeNull();
});

it('puts Today beside the buses at a desk', async () => {
  const { open } = await twoNotDropped();
  await open();
  const inBusList = () => within(screen.getByTestId('bus-list')).queryByText('Child 2');
  await see('Child 2');
  expect(inBusList()).not.toBeNull();

  const window = Dimensions.get('window');
  await act(async () => Dimensions.set({ window: { ...window, width: 768 } }));
  const atDesk = inBusList();
  expect(screen.getByText('Child 2')).toBeVisible();
  await act(async () => Dimensions.set({ window }));
  expect(atDesk).toBeNull();
});
