import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { see, tap, type } from '../user';
import {
  choose,
  colleague,
  drive,
  hint,
  level,
  pass,
  press,
  requests,
  row,
  setScene,
  twoNotDropped,
} from './scene';

const NOTE = 'Note (optional)';
const DROPPED = 'Rode home and was dropped';

async function answer(name: string) {
  await see(name);
  await press(row('flag', name).getByText('Answer'));
  await see('What happened?');
}

async function answering() {
  const scene = await twoNotDropped();
  await scene.open();
  await answer('Child 2');
  return scene;
}

it('answers for one child of two, and shows who did, when and how', async () => {
  const { user } = await answering();
  await tap('Save');
  await see('Choose what happened.');
  await choose('radio', DROPPED);
  await type(NOTE, '<b>Mum</b> confirmed');
  await tap('Save');

  await level('1 Act now');
  expect(screen.getByText('Child 3')).toBeVisible();
  expect(screen.queryByText('Child 2')).toBeNull();
  await tap('Answered and corrected');
  const correction = row('correction', DROPPED);
  for (const text of [
    'Child 2 (was: Boarded, no drop recorded)',
    `By ${user.email}, 07:30`,
    'Note: <b>Mum</b> confirmed',
  ])
    expect(correction.getByText(text)).toBeVisible();
});

it('names the tap that an answer takes back, before it is saved', async () => {
  await answering();
  await choose('radio', '“Boarded 07:30” was a mistake');
  await see('This takes back “Boarded 07:30”. The record will say: Not marked.');
  await choose('radio', 'Collected by an adult');
  await see('This takes back “Boarded 07:30”. The record will say: Collected by an adult.');
  await choose('radio', DROPPED);
  expect(await see('The record will say: Dropped.')).toBeVisible();
});

it('refuses a note that is too long, and asks before one is lost', async () => {
  const { fake } = await answering();
  await choose('radio', DROPPED);
  await type(NOTE, 'x'.repeat(501));
  await tap('Save');
  await see('Use at most 500 characters.');
  expect(requests(fake, 'addResolution')).toEqual([]);

  await tap('Back');
  await see('Discard this note?');
  await tap('Keep writing');
  expect(screen.getByLabelText(NOTE).props.value).toHaveLength(501);
});

it('never takes a changed answer for saved because the first one was', async () => {
  const { fake } = await answering();
  await choose('radio', DROPPED);
  fake.faults.once('lost_reply', 'addResolution');
  const stalled = [fake.faults.once('held', 'flag'), fake.faults.once('held', 'today')];
  await tap('Save');
  await see(/It may have been saved already/);

  await choose('radio', 'Brought back to school');
  await tap('Save');
  stalled.forEach((release) => release());
  await see(new RegExp(`^${DROPPED} · By`));
  expect(screen.queryByText('Saved.')).toBeNull();
});

it('cannot be saved while the server is out of reach', async () => {
  const { fake } = await answering();
  const reconnect = fake.faults.until('offline');
  await pass(11_000);
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  reconnect();
  await pass(11_000);
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});

it('shows that a colleague has got there first, and keeps the typed note', async () => {
  const { fake, school, bus } = await answering();
  await type(NOTE, 'Phoning now');
  const { today } = colleague(fake, school);
  const { id: flagId } = (await today.read(school.id)).flags[0]!;
  await today.resolve(bus.id, { id: randomUUID(), flagId, finding: 'dropped' });
  await hint(bus);

  await see(`${DROPPED} · By colleague@example.org, 07:30`);
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  expect(screen.getByLabelText(NOTE).props.value).toBe('Phoning now');
});

it('asks which bus took a child, and whether it dropped them', async () => {
  const { fake, school, bus, open } = setScene();
  const second = fake.seed.bus(school, { number: '2', students: [{ name: 'Child 9' }] });
  const other = await drive(fake, second, 'from_school');
  const driver = await drive(fake, bus, 'from_school');
  await driver.mark(bus.students.slice(0, 1));
  await driver.explain(bus.students[0]!, 'transferred');
  await driver.end();
  await other.end();
  await open();
  await answer('Child 1');

  await choose('radio', 'Another bus took them');
  await tap('Save');
  await see('Choose the bus that took them.');
  await choose('checkbox', 'Bus 2');
  await tap('Save');
  await see('Say whether they were dropped.');
  await choose('radio', 'Yes, they were dropped');
  await tap('Save');
  await tap('1 dropped');
  expect(await see(/Bus 2 · From school/)).toBeVisible();
});

it('counts a phone’s late marks with one tap', async () => {
  const { bus, driver, open } = await twoNotDropped();
  await driver.mark(bus.students.slice(1, 3), 'dropped');
  await open();
  await press(await level(/^\d+ Check$/));
  await see('Child 2 · Dropped');
  await tap('Count late marks');
  await see('No flag is open here');
  await tap('Back');
  await see('From school, ended · 3/3 dropped');
  expect(screen.queryByTestId('flag')).toBeNull();
});

it('reopens a bus check that a colleague answered by mistake, though the first try fails', async () => {
  const { fake, school, bus, open } = setScene();
  const driver = await drive(fake, bus, 'to_school');
  await driver.mark(bus.students);
  await driver.end(false);
  const { today } = colleague(fake, school);
  const { id: flagId } = (await today.read(school.id)).flags[0]!;
  await today.resolve(bus.id, { id: randomUUID(), flagId, finding: 'bus_searched' });
  await open();
  await tap('Answered and corrected');
  await tap('Reopen');
  await see(/“The bus was searched and is empty” will be taken back/);
  fake.faults.once('offline', 'addReopening');
  await tap('Reopen the flag');
  await see(/No connection/);
  await tap('Reopen the flag');

  await see('Reopened: No empty-bus check after the last child');
  await tap('Back');
  expect(await level('1 Check')).toBeVisible();
});

async function withGuests(direction: 'to_school' | 'from_school', ...guests: string[]) {
  const scene = setScene();
  const { fake, school, bus } = scene;
  const students = [{ name: 'Ivo Novak' }, { name: 'Ada Abbott' }];
  fake.seed.bus(school, { number: '2', students });
  const driver = await drive(fake, bus, direction);
  for (const name of guests) await driver.addGuest(name);
  return { ...scene, driver };
}

it('matches a guest in one tap when one child has that name, and can take it back', async () => {
  const { open } = await withGuests('to_school', 'ivo novak');
  await open();
  await tap(/^Bus 7/);
  await tap('This is Ivo Novak, 4A');

  await tap(/Matched to Ivo Novak/);
  await see('Rode as the guest “ivo novak”');
  await tap('Take the match back');
  await tap('Take it back');
  await pass(100);
  expect(screen.queryByText(/Rode as the guest/)).toBeNull();
});

it('searches only this school for any other guest', async () => {
  const { fake, user, open } = await withGuests('to_school', 'Iv');
  const second = fake.seed.school({ name: 'Riverside Academy' });
  fake.seed.bus(second, { students: [{ name: 'Ivo Rossi' }] });
  user.schools.push(second);
  await open();
  await press(await level('1 Check'));
  await tap('Match Iv');
  await see('Ivo Novak');
  expect(screen.queryByText('Ivo Rossi')).toBeNull();
  await tap(/Ivo Novak/);
  await tap('Match');
  expect(await see('No flag is open here')).toBeVisible();
});

it('closes paperwork together, but none that opened after the question was asked', async () => {
  const { bus, driver, open } = await withGuests('from_school', 'Kim', 'Lee');
  await open();
  await press(await level('2 Paperwork'));
  await tap('Close all paperwork');
  await see('Close these 2 flags?');
  await pass(5000);
  await driver.addGuest('Max');
  await hint(bus);
  await pass(2000);

  await tap('Close as not followed up');
  await see('Paperwork (1)');
  expect(screen.getByText('Max')).toBeVisible();
});
