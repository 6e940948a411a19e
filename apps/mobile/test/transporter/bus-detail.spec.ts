import { DAY_MS, MINUTE_MS } from '@school-transport/rules';
import { screen } from '@testing-library/react-native';
import { see, tap } from '../user';
import { drive, hint, pass, row, setScene } from './scene';

const child = (number: number) => row('student-row', `Child ${number}`);

it('tells "No trip yet" from "Not marked", and follows the driver live', async () => {
  const { fake, bus, open } = setScene();
  await open();
  await tap(/^Bus 7/);
  await see('No driver’s phone has been heard from');
  await see('Hillside School · North Loop');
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
  await tap(/^Bus 7/);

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
  await tap(/^Bus 7/);

  await see('2 of 4 boarded');
  expect(row('flag', 'Marks arrived after the end').getByText('Child 2 · Dropped')).toBeVisible();
  expect(child(1).getByText('Dropped 07:30 · From school')).toBeVisible();
  expect(
    child(2).getByText(
      'Act now: Boarded 07:30, no drop recorded · a late mark is waiting · From school',
    ),
  ).toBeVisible();
  expect(
    child(2).getByText(
      '“Dropped”, tapped at 07:30 (From school), was refused: it arrived after the trip had ended.',
    ),
  ).toBeVisible();
});

it('does not show a plain drop while a late mark about the child is waiting', async () => {
  const { fake, bus, open } = setScene();
  const driver = await drive(fake, bus, 'from_school');
  const first = bus.students.slice(0, 1);
  await driver.mark(first);
  await driver.mark(first, 'dropped');
  await driver.end();
  await driver.mark(first);
  await open();
  await tap(/^Bus 7/);
  await see('Dropped 07:30 · a late mark is waiting · From school');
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
  await tap(/^Bus 7/);

  await see('Today’s status');
  expect(row('flag', 'Child 3').getByText('Boarded, and not dropped')).toBeVisible();
  const noDrop = 'Boarded, and not dropped · From school · Tue 5 Jan';
  expect(child(1).queryByText(noDrop)).toBeNull();
  expect(child(2).getByText(noDrop)).toBeVisible();
});

it('fetches again when a mark lands while a reply is on its way', async () => {
  const { fake, bus, open } = setScene();
  const driver = await drive(fake, bus, 'to_school');
  await open();
  const release = fake.faults.once('held', 'roster');
  await tap(/^Bus 7/);
  await driver.mark(bus.students.slice(0, 1));
  await hint(bus);
  release();

  await pass(500);
  expect(child(1).getByText('Boarded 07:30 · To school')).toBeVisible();
});

it('keeps the morning in view during the afternoon, with explanations, guests and drivers', async () => {
  const { fake, school, open } = setScene();
  const bus = fake.seed.bus(school, { number: '2', students: [{}, {}, { only: 'to_school' }] });
  const morning = await drive(fake, bus, 'to_school', 'Sam');
  await morning.mark(bus.students.slice(0, 1));
  await morning.explain(bus.students[1]!, 'absent');
  await morning.end();
  const afternoon = await drive(fake, bus, 'from_school', 'Ngozi');
  await afternoon.explain(bus.students[0]!, 'collected');
  await afternoon.addGuest('Ivo');
  await open();
  await tap(/Bus 2/);

  await see('Sam confirmed the bus empty at 07:30');
  expect(row('trip', 'From school').getByText('Driver: Ngozi')).toBeVisible();
  expect(child(1).getByText('Boarded 07:30 · To school')).toBeVisible();
  expect(child(1).getByText('Collected by an adult 07:30 · From school')).toBeVisible();
  expect(child(2).getByText('Absent 07:30 · To school')).toBeVisible();
  expect(child(3).getByText('From school: No ride')).toBeVisible();
  expect(child(3).queryByText(/· From school/)).toBeNull();
  expect(row('student-row', 'Ivo').getByText('Guest')).toBeVisible();
});

it('still has a week’s unanswered flags, without burying today under them', async () => {
  const { fake, bus, open } = setScene();
  for (let day = 0; day < 5; day++) {
    const driver = await drive(fake, bus, 'from_school');
    await driver.mark(bus.students.slice(0, 1));
    await driver.mark(bus.students.slice(0, 1), 'dropped');
    await driver.end(false);
    jest.setSystemTime(Date.now() + DAY_MS);
  }
  await open();
  await tap(/^Bus 7/);
  await see('Today’s status');
  expect(screen.getAllByTestId('flag')).toHaveLength(3);
  await tap('Show all 5 flags');
  await see('Flags (5)');
  expect(screen.getAllByTestId('flag')).toHaveLength(5);
});
