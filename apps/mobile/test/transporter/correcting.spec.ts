import { DAY_MS } from '@school-transport/rules';
import { see, tap, type } from '../user';
import { choose, drive, hint, pass, press, requests, row, setScene } from './scene';

async function openChild(number: number) {
  await tap(/^Bus 7/);
  await see('Today’s status');
  await press(row('student-row', `Child ${number}`).getByText(`Child ${number}`));
  await see('To and from school');
}

async function oneOnBus(direction: 'to_school' | 'from_school') {
  const scene = setScene();
  const driver = await drive(scene.fake, scene.bus, direction, 'Sam');
  const first = scene.bus.students.slice(0, 1);
  await driver.mark(first);
  return { ...scene, driver, first };
}

it('corrects a ride of last week, keeps the original, and corrects the correction', async () => {
  const { driver, user, open } = await oneOnBus('to_school');
  await driver.end();
  jest.setSystemTime(Date.now() + 6 * DAY_MS);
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

async function correctingADrop() {
  const scene = await oneOnBus('from_school');
  await pass(60_000);
  await scene.driver.mark(scene.first, 'dropped');
  await scene.open();
  await openChild(1);
  await press(row('ride', 'Bus 7 · From school · trip not ended').getByText('Correct'));
  await choose('radio', '“Dropped 07:31” was a mistake');
  return scene;
}

it('takes back a mistaken drop alone, so that the child is on the bus again', async () => {
  await correctingADrop();
  await see('This takes back “Dropped 07:31”. The record will say: Boarded.');
  await tap('Save');
  expect(await see('On the bus · Bus 7 · 07:30')).toBeVisible();
});

it('does not save a choice that was made against an older record', async () => {
  const { fake, bus, driver } = await correctingADrop();
  await driver.undoLast();
  await tap('Save');
  await see('This record has just changed. Check it, and choose again.');
  await hint(bus);
  await pass(100);

  await tap('Save');
  await see('Choose what happened.');
  expect(requests(fake, 'correctRide')).toHaveLength(1);
});

it('reopens a flag that was closed for the wrong child', async () => {
  const { driver, open } = await oneOnBus('from_school');
  await driver.end();
  await open();
  await tap(/^Child 1/);
  await tap('Answer');
  await choose('radio', 'Confirmed safe in another way');
  await tap('Save');
  await see(/no drop recorded · answered$/);

  await press(row('ride', 'Bus 7 · From school · trip ended').getByText('Correct'));
  await choose('radio', 'Answered by mistake: reopen the flag');
  await tap('Save');
  await see(/Have the bus searched now/);
});

it('voids a trip that was started by mistake, once nobody is aboard', async () => {
  const { bus, driver, open } = await oneOnBus('from_school');
  await open();
  await tap(/^Bus 7/);
  await tap('Started by mistake?');
  await see(/1 child is recorded as aboard/);

  await driver.undoLast();
  await hint(bus);
  await pass(500);
  await tap('Started by mistake?');
  await tap('Void the trip');
  await see('Trip voided');
  expect(row('trip', 'No trip yet').getByText('No trip yet')).toBeVisible();
});
