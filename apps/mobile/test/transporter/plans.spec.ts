import { screen } from '@testing-library/react-native';
import { see, tap, type } from '../user';
import { choose, colleague, drive, pass, press, row, setScene } from './scene';

const chip = async (name: string) => press(await screen.findByLabelText(name));

async function onChild() {
  const scene = setScene();
  await scene.open();
  await tap(/^Bus 7/);
  await tap(/^Child 1/);
  await see('Nothing is planned.');
  return scene;
}

it('plans an illness and a club, asks which stands, and ends one', async () => {
  await onChild();
  await tap('Add a plan');
  await tap('Save plan');
  await see('Choose what is planned.');
  await choose('radio', 'Absent');
  await chip('Fri 8 Jan');
  await tap('Save plan');
  await see('Absent from Tue 5 Jan until Fri 8 Jan');

  await tap('Add a plan');
  await choose('radio', 'Collected by an adult');
  await choose('radio', 'Every week');
  await chip('Tue');
  await tap('Save plan');
  await see(/^This overlaps "Absent from Tue 5 Jan/);
  await tap('The earlier plan');
  const club = 'Collected on Tuesdays from Tue 5 Jan';
  await see(club);
  expect(row('plan', club).getByText(/^Another plan stands/)).toBeVisible();

  await press(row('plan', club).getByRole('button', { name: 'End' }));
  await tap('End plan');
  await see('Plan ended');
  expect(screen.getAllByTestId('plan')).toHaveLength(1);
});

it('keeps the gate list’s rows in place while children board, and undoes a tap', async () => {
  const { fake, bus, open } = setScene();
  const driver = await drive(fake, bus, 'from_school');
  await open();
  await tap('Gate list');
  await see('4 children still due');

  await driver.mark(bus.students.slice(0, 1));
  await press(row('gate-row', 'Child 2').getByRole('button', { name: 'Collected' }));
  await see('2 children still due');
  expect(screen.getAllByTestId('gate-row')[0]).toHaveTextContent(/^Child 1.*No longer due/);
  expect((await driver.board()).students[1]!.plan).toEqual({ reason: 'collected' });

  await tap('Undo');
  await see('3 children still due');
  await type('Child’s name', 'child 4');
  expect(screen.getAllByTestId('gate-row')).toHaveLength(1);

  await driver.mark(bus.students.slice(0, 1), 'dropped');
  await pass(10_000);
  await see('The bus has left');
});

it('takes a second Collected at the gate after the first was ended elsewhere', async () => {
  const { fake, school, open } = setScene();
  await open();
  await tap('Gate list');
  await see('4 children still due');
  const collect = () =>
    press(row('gate-row', 'Child 2').getByRole('button', { name: 'Collected' }));
  await collect();
  await see('3 children still due');

  const { plans } = colleague(fake, school);
  await plans.end(school.id, (await plans.gateList(school.id)).children[1]!.plan!.id);
  await pass(10_000);
  await see('4 children still due');
  await collect();
  await see('3 children still due');
});

it('moves only the chosen children, and warns of too few seats', async () => {
  const { fake, school, bus, open } = setScene();
  const spare = fake.seed.bus(school, { number: '4', capacity: 3, students: [{ name: 'Dev' }] });
  await drive(fake, bus, 'to_school');
  await open();
  await tap(/^Bus 7/);
  await tap(/^Breakdown/);
  await tap(/^All 4 children/);
  await choose('checkbox', /^Child 1/);
  await tap('Done');
  await tap('Move 3 children');
  await see('Choose a bus.');
  await choose('radio', /^Bus 4/);
  await see('Bus 4 will be over capacity by 1.');
  await tap('Move 3 children');

  await see('Moved to Bus 4');
  const { students } = await (await drive(fake, spare, 'to_school')).board();
  expect(students.map(({ name }) => name)).toEqual(['Child 2', 'Child 3', 'Child 4', 'Dev']);
});
