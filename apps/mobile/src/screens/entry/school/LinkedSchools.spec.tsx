import { screen } from '@testing-library/react-native';
import { launchApp } from '../../../../test/launch';
import { see, seeWelcome, signIn, submitPassword, tap } from '../../../../test/user';
import { twoSchools } from '../../../../test/world';

let world: ReturnType<typeof twoSchools>;

beforeEach(async () => {
  world = twoSchools();
  await launchApp(world.fake);
});

test('signing in under a school that is not theirs offers their own, with the reason', async () => {
  const reason = 'This account is not linked to Riverbank Academy. Choose one of your schools.';
  await signIn(world.user, world.riverbank);
  await see(reason);
  await launchApp(world.fake);
  await see(reason);
  expect(world.callsTo('buses')).toEqual([]);
  await tap(/Hillside School/);
  await see(/North Loop/);
});

test('an account with no schools is told whom to ask, and can look again', async () => {
  const user = world.fake.seed.transporter([]);
  await signIn(user, world.hillside);
  await see('No schools linked to this account. Contact your transport office.');
  user.schools.push(world.hillside);
  await tap('Try again');
  await see(/North Loop/);
});

test('the next person to sign in is not shown the schools of the last', async () => {
  await signIn(world.user, world.riverbank);
  await see('Hillside School');
  await tap('Sign out');
  await seeWelcome();
  await tap('Transporter');
  world.fake.faults.until('offline', 'account');
  await submitPassword(world.fake.seed.transporter([world.riverbank]));
  await see(/^No connection/);
  expect(screen.queryByText('Hillside School')).toBeNull();
});

test('switching marks the active school, and the choice outlives a relaunch', async () => {
  await signIn(world.fake.seed.transporter([world.hillside, world.riverbank]));
  await tap(/Switch school/);
  expect(await screen.findByRole('button', { name: /Hillside/ })).toHaveTextContent(/Active/);
  await tap(/Riverbank Academy/);
  await see(/Quay Road/);
  expect(screen.queryByText(/North Loop/)).toBeNull();
  await launchApp(world.fake);
  await see(/Quay Road/);
});
