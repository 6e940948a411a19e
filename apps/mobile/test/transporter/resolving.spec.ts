import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { see, tap, type } from '../user';
import {
  choose,
  colleague,
  drive,
  hint,
  pass,
  requests,
  row,
  setScene,
  twoNotDropped,
} from './scene';

const NOTE = 'Note (optional)';
const DROPPED = 'Rode home and was dropped';

async function resolving() {
  const scene = await twoNotDropped();
  await scene.open();
  await choose('checkbox', 'Needs attention (1)');
  await tap('Resolve');
  await see('Which children?');
  return scene;
}

async function chooseBoth() {
  await choose('checkbox', /Child 2/);
  await choose('checkbox', /Child 3/);
  await choose('radio', DROPPED);
}

it('resolves one child of two, and shows who did, when and how', async () => {
  const { user } = await resolving();
  await tap('Save');
  await see('Choose at least one child.');
  await choose('checkbox', /Child 2/);
  await tap('Save');
  await see('Choose what happened.');
  await choose('radio', DROPPED);
  await type(NOTE, '<b>Mum</b> confirmed');
  await tap('Save');

  await see('Resolved and corrected');
  const correction = row('correction', DROPPED);
  for (const text of [
    'Child 2 (was: Boarded, no drop recorded)',
    `By ${user.email}, 07:30`,
    'Note: <b>Mum</b> confirmed',
  ])
    expect(correction.getByText(text)).toBeVisible();
  const flag = row('flag', 'Ended with a child not dropped');
  expect(flag.getByText('Child 3')).toBeVisible();
  expect(flag.queryByText('Child 2')).toBeNull();
});

it('refuses a note that is too long, and asks before one is lost', async () => {
  const { fake } = await resolving();
  await chooseBoth();
  await type(NOTE, 'x'.repeat(501));
  await tap('Save');
  await see('Use at most 500 characters.');
  expect(requests(fake, 'addResolution')).toEqual([]);

  await tap('Back');
  await see('Discard this note?');
  await tap('Keep writing');
  expect(screen.getByLabelText(NOTE).props.value).toHaveLength(501);
});

it('finds out that a resolution was saved when its reply is lost', async () => {
  const { fake } = await resolving();
  await chooseBoth();
  await type(NOTE, 'Both home');
  fake.faults.once('lost_reply', 'addResolution');
  await tap('Save');
  await see('No bus needs attention');
  expect(screen.getAllByTestId('correction')).toHaveLength(1);
});

it('cannot be saved while the server is out of reach', async () => {
  const { fake } = await resolving();
  await chooseBoth();
  const reconnect = fake.faults.until('offline');
  await pass(11_000);
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  reconnect();
  await pass(11_000);
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});

it('shows that a colleague has got there first, and keeps the typed note', async () => {
  const { fake, school, bus } = await resolving();
  await type(NOTE, 'Phoning now');
  const { today } = colleague(fake, school);
  const { id: flagId, children } = (await today.read(school.id)).flags[0]!;
  await today.resolve(bus.id, { id: randomUUID(), flagId, finding: 'dropped', children });
  await hint(bus);

  await see('This flag is no longer open');
  expect(screen.getByText('By colleague@example.org, 07:30')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  expect(screen.getByLabelText(NOTE).props.value).toBe('Phoning now');
});

it('counts a phone’s late marks with one tap', async () => {
  const { bus, driver, open } = await twoNotDropped();
  await driver.mark(bus.students.slice(1, 3), 'dropped');
  await open();
  await see('2 unaccounted');
  await tap(/Bus 7/);
  await tap('Count late marks');
  await see('3/3 dropped');
  expect(screen.queryByTestId('flag')).toBeNull();
  expect(
    row('student-row', 'Child 2').getByText('Dropped 07:30 · corrected · From school'),
  ).toBeVisible();
  await tap(/^Child 2/);
  await see('Dropped 07:30 · marked by Sam · put on the record by a transporter');
});

it('reopens a bus check that a colleague resolved by mistake, though the first try fails', async () => {
  const { fake, school, bus, open } = setScene();
  await (await drive(fake, bus, 'to_school')).end(false);
  const { today } = colleague(fake, school);
  const { id: flagId } = (await today.read(school.id)).flags[0]!;
  await today.resolve(bus.id, { id: randomUUID(), flagId, finding: 'bus_searched' });
  await open();
  await choose('checkbox', 'Needs attention (0)');
  await tap('Reopen');
  await see(/“The bus was searched and is empty” will be taken back/);
  fake.faults.once('offline', 'addReopening');
  await tap('Reopen the flag');
  await see(/No connection/);
  await tap('Reopen the flag');

  await see('Have someone walk to the back of the bus now.');
  await see('Reopened: Ended without the empty-bus check');
  expect(screen.queryByRole('button', { name: /Reopen/ })).toBeNull();
});

it('changes nothing offline', async () => {
  const { fake, bus, open } = await twoNotDropped();
  await open();
  await choose('checkbox', 'Needs attention (1)');
  fake.faults.until('offline');
  await hint(bus);
  await see(/You are offline/);
  expect(screen.getByRole('button', { name: 'Resolve' })).toBeDisabled();
});

it('matches a guest to a child of this school only, and takes the match back', async () => {
  const { fake, school, user, bus, open } = setScene();
  fake.seed.bus(school, { number: '2', students: [{ name: 'Ivo Novak' }] });
  user.schools.push(fake.seed.school({ name: 'Riverside Academy' }));
  fake.seed.bus(user.schools[1]!, { students: [{ name: 'Ivo Rossi' }] });
  await (await drive(fake, bus, 'to_school')).addGuest('Ivo');
  await open();
  await tap(/Bus 7/);
  await tap('Match Ivo');
  await see('Ivo Novak');
  expect(screen.queryByText('Ivo Rossi')).toBeNull();
  await tap(/Ivo Novak/);
  await tap('Match');

  await tap(/Matched to Ivo Novak/);
  await see('Rode as the guest “Ivo”');
  await tap('Take the match back');
  await tap('Take it back');
  await pass(100);
  expect(screen.queryByText('Rode as the guest “Ivo”')).toBeNull();
});
