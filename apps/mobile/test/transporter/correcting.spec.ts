import { DAY_MS } from '@school-transport/rules';
import { screen } from '@testing-library/react-native';
import { see, tap, type } from '../user';
import { choose, drive, hint, pass, press, requests, row, setScene } from './scene';

async function openChild(number: number) {
  await tap(/Bus 7/);
  await tap(new RegExp(`Child ${number}`));
  await see('To and from school');
}

it('corrects a ride of last week, keeps the original, and corrects the correction', async () => {
  const { fake, bus, user, open } = setScene();
  const driver = await drive(fake, bus, 'to_school', 'Sam');
  await driver.mark(bus.students.slice(0, 1));
  await driver.end();
  jest.setSystemTime(Date.now() + 7 * DAY_MS);
  await open();
  await openChild(1);
  await see('Tue 5 Jan');
  const ride = () => row('ride', 'Bus 7 · To school · trip ended');

  await press(ride().getByText('Correct'));
  await choose('radio', 'Absent');
  await type('Note (optional)', 'Her twin rode');
  await tap('Save');
  await see('Absent · corrected');
  for (const text of [
    'Boarded 07:30 · marked by Sam · set aside by a correction',
    `By ${user.email}, 07:30`,
    'Note: Her twin rode',
  ])
    expect(ride().getByText(text)).toBeVisible();

  await press(ride().getByText('Correct'));
  await choose('radio', 'Rode to school');
  await tap('Save');
  await see(/^Boarded.* · corrected$/);
  expect(ride().getByText('Note: Her twin rode')).toBeVisible();
});

it('reopens a flag that was closed for the wrong child', async () => {
  const { fake, bus, open } = setScene();
  const driver = await drive(fake, bus, 'from_school');
  await driver.mark(bus.students.slice(0, 1));
  await driver.end();
  await open();
  await tap('1 unaccounted');
  await tap(/Child 1/);
  await tap('Resolve');
  await choose('radio', 'Confirmed safe in another way');
  await tap('Save');
  await see(/no drop recorded · resolved$/);

  await tap('Correct');
  await choose('radio', 'Resolved by mistake: reopen the flag');
  await tap('Save');
  await see('Phone the driver and have the bus searched.');
});

async function explainingOnRunningTrip() {
  const scene = setScene();
  const driver = await drive(scene.fake, scene.bus, 'to_school');
  await scene.open();
  await openChild(2);
  await press(row('ride', 'Bus 7 · To school · trip not ended').getByText('Explain'));
  await choose('radio', 'Absent');
  return { ...scene, driver };
}

it('explains a child on a running trip, for the driver to see', async () => {
  const { bus, driver } = await explainingOnRunningTrip();
  expect(screen.getByRole('heading', { name: 'Explain' })).toBeVisible();
  expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName('Absent');
  await tap('Save');
  await see('Saved.');
  expect((await driver.board()).explanations).toMatchObject([
    { studentId: bus.students[1]!.id, kind: 'absent' },
  ]);
});

it('never hides a child who boards while the form is open', async () => {
  const { fake, bus, driver } = await explainingOnRunningTrip();
  await driver.mark(bus.students.slice(1, 2));
  await tap('Save');
  await see('This record has just changed. Check it, and choose again.');
  await hint(bus);
  await pass(100);

  await tap('Save');
  await see('Choose what happened.');
  expect(screen.getByText('Boarded 07:30')).toBeVisible();
  expect(requests(fake, 'correctRide')).toHaveLength(1);
  expect((await driver.board()).explanations).toEqual([]);
});
