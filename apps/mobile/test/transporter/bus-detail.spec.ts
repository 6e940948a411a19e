import { DAY_MS, MINUTE_MS } from '@school-transport/rules';
import { screen } from '@testing-library/react-native';
import { see, tap, type } from '../user';
import { drive, hint, pass, row, setScene } from './scene';

const child = (number: number) => row('student-row', `Child ${number}`);

it('tells "No trip yet" from "Not marked", and follows the driver live', async () => {
  const { fake, bus, open } = setScene();
  await open();
  await tap(/Bus 7/);
  await see('No driver’s phone has been heard from');
  expect(child(1).getByText('4A · Stop 1')).toBeVisible();
  expect(child(1).getByText('No trip yet')).toBeVisible();

  const driver = await drive(fake, bus, 'to_school');
  await driver.mark(bus.students.slice(0, 1));
  await hint(bus);
  await see('Driver’s phone last heard from: 07:30');
  expect(child(1).getByText('Boarded 07:30 · To school')).toBeVisible();
  expect(child(2).getByText('Not marked · To school')).toBeVisible();
});

it('claims no more than was recorded of an ended morning trip', async () => {
  const { fake, school, bus, open } = setScene();
  const driver = await drive(fake, bus, 'to_school');
  await driver.mark(bus.students);
  jest.setSystemTime(Date.now() + 40 * MINUTE_MS);
  await driver.end();
  const other = fake.seed.bus(school, { number: '2', students: [{ name: 'Child 9' }] });
  fake.seed.moveChild(other.students[0]!, other, bus);
  await open();
  await tap(/Bus 7/);

  await see('Started 07:30 · Ended 08:10');
  await see('Driver confirmed the bus empty at 08:10');
  expect(screen.queryByText(/on board|at school/)).toBeNull();
  expect(child(9).getByText('Added after this trip · To school')).toBeVisible();
});

it('shows a drop that came too late beside the child, who is not counted as dropped', async () => {
  const { fake, bus, open } = setScene();
  const driver = await drive(fake, bus, 'from_school');
  await driver.mark(bus.students.slice(0, 2));
  await driver.mark(bus.students.slice(0, 1), 'dropped');
  await driver.end();
  await driver.mark(bus.students.slice(1, 2), 'dropped');
  await open();
  await tap(/Bus 7/);

  await see('2 of 4 boarded');
  expect(row('concern', 'A tap arrived after the end').getByText('Child 2')).toBeVisible();
  expect(child(1).getByText('Dropped 07:30 · From school')).toBeVisible();
  expect(child(2).getByText('Boarded 07:30, no drop recorded · From school')).toBeVisible();
  expect(
    child(2).getByText(
      'Drop tapped at 07:30 (From school) was refused: it arrived after the trip had ended.',
    ),
  ).toBeVisible();
});

it('names the children of yesterday’s flag, though today’s trip is running', async () => {
  const { fake, school, bus, open } = setScene();
  const yesterday = await drive(fake, bus, 'from_school');
  await yesterday.mark(bus.students.slice(0, 3));
  await yesterday.mark(bus.students.slice(0, 1), 'dropped');
  fake.seed.moveChild(bus.students[2]!, bus, fake.seed.bus(school, { number: '2', students: 0 }));
  jest.setSystemTime(Date.now() + DAY_MS);
  await yesterday.end();
  await (await drive(fake, bus, 'to_school')).mark(bus.students);
  await open();
  await tap(/Bus 7/);

  await see('Today’s status');
  const flag = row('concern', 'Ended with a child not dropped · From school · Tue 5 Jan');
  expect(flag.getByText('Child 2, Child 3')).toBeVisible();
  const noDrop = 'Boarded Tue 5 Jan, 07:30, no drop recorded · From school';
  expect(child(1).queryByText(noDrop)).toBeNull();
  expect(child(2).getByText(noDrop)).toBeVisible();
  expect(child(3).getByText(noDrop)).toBeVisible();
  expect(child(3).getByText('No longer on this bus’s list')).toBeVisible();
});

it('fetches again when a mark lands while a reply is on its way', async () => {
  const { fake, bus, open } = setScene();
  const driver = await drive(fake, bus, 'to_school');
  await open();
  const release = fake.faults.once('held', 'roster');
  await tap(/Bus 7/);
  await driver.mark(bus.students.slice(0, 1));
  await hint(bus);
  release();

  await pass(500);
  expect(child(1).getByText('Boarded 07:30 · To school')).toBeVisible();
});

describe('Find a child', () => {
  it('searches every linked school, dates an old event, and leads to the bus', async () => {
    const { fake, user, open } = setScene();
    const second = fake.seed.school({ name: 'Riverside Academy' });
    const bus = fake.seed.bus(second, { number: '21', students: [{ name: 'Zoë Peña' }] });
    user.schools.push(second);
    await (await drive(fake, bus, 'to_school')).mark(bus.students);
    jest.setSystemTime(Date.parse('2027-01-06T12:00:00Z'));
    await open();
    await tap('Find a child');
    await type('Child’s name', 'zoe');

    await see('Bus 21 · Stop 1');
    await see('Boarded Tue 5 Jan, 12:30 · To school');
    await tap(/Zoë Peña/);
    expect(await see('Status on Tue 5 Jan, not today')).toBeVisible();
  });

  it('does not take a failed search for "no such child"', async () => {
    const { fake, open } = setScene();
    await open();
    await tap('Find a child');
    const reconnect = fake.faults.until('offline');
    await type('Child’s name', 'nobody');
    await see('You are offline');
    expect(screen.queryByText('No child with that name')).toBeNull();

    reconnect();
    await tap('Try again');
    await see('No child with that name');
  });
});
