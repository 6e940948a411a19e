import { screen } from '@testing-library/react-native';
import { see, tap, type } from '../user';
import { drive, row, setScene, twoNotDropped } from './scene';

async function find(name: string) {
  await tap('Find a child');
  await type('Child’s name', name);
}

it('searches every linked school, takes no old ride for today’s, and leads to the child', async () => {
  const { fake, user, open } = setScene();
  const second = fake.seed.school({ name: 'Riverside Academy' });
  const bus = fake.seed.bus(second, { number: '21', students: [{ name: 'Zoë Peña' }] });
  user.schools.push(second);
  const driver = await drive(fake, bus, 'from_school', 'Sam');
  await driver.mark(bus.students);
  await driver.mark(bus.students, 'dropped');
  await driver.end();
  jest.setSystemTime(Date.parse('2027-01-06T12:00:00Z'));
  await open();
  await find('zoe');

  await see('Bus 21 · Stop 1');
  await see('Not seen on a bus today');
  await tap(/Zoë Peña/);
  await see('Tue 5 Jan');
  expect(screen.getByText('4A · Riverside Academy')).toBeVisible();
  expect(screen.getByText('Dropped 12:30 · marked by Sam')).toBeVisible();
});

it('tells a child who was never dropped from one still riding, though the office moves or removes her', async () => {
  const { fake, school, bus, open } = await twoNotDropped();
  const other = fake.seed.bus(school, { number: '2', students: [{ name: 'Child 9' }] });
  await (await drive(fake, other, 'from_school')).mark(other.students);
  const [, moved, removed] = bus.students;
  fake.seed.moveChild(moved!, bus, fake.seed.bus(school, { number: '3', students: 0 }));
  fake.seed.removeChild(removed!, bus);
  await open();
  await find('child');

  await see('On the bus · Bus 2 · 07:30');
  for (const name of ['Child 2', 'Child 3']) {
    expect(
      row('found-child', name).getByText(/^Act now: Nobody is known to have them/),
    ).toBeVisible();
    expect(row('found-child', name).getByText('Bus 7 · From school · trip ended')).toBeVisible();
  }
  expect(row('found-child', 'Child 3').getByText('No longer on the school’s roster')).toBeVisible();
});

it('finds a name typed without its apostrophe, and a surname of one character', async () => {
  const { fake, school, open } = setScene();
  fake.seed.bus(school, { number: '2', students: [{ name: 'Aoife O’Brien' }, { name: '李 明' }] });
  await open();
  await find('obrien');
  expect(await see('Aoife O’Brien')).toBeVisible();
  await type('Child’s name', '李');
  expect(await see('李 明')).toBeVisible();
});

it('does not take a failed search for "no such child"', async () => {
  const { fake, open } = setScene();
  await open();
  const reconnect = fake.faults.until('offline');
  await find('nobody');
  await see('You are offline');
  expect(screen.queryByText('No child with that name')).toBeNull();

  reconnect();
  await tap('Try again');
  await see('No child with that name');
});
