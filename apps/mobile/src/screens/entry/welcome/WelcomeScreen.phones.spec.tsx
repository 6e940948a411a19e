import NetInfo from '@react-native-community/netinfo';
import { act, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { device } from '../../../../test/device';
import { launchApp } from '../../../../test/launch';
import { pickSchool, see, seeWelcome, tap, type } from '../../../../test/user';
import { twoSchools } from '../../../../test/world';

const SEARCH = 'School name or code';

let world: ReturnType<typeof twoSchools>;

beforeEach(async () => {
  world = twoSchools();
  await launchApp(world.fake);
});

test('shows the two steps in order, then the internet note', async () => {
  const headings = screen.getAllByRole('heading', { name: /^\d/ });
  expect(headings.map(({ props }) => props['aria-label'])).toEqual([
    '1 Your school',
    '2 Your role',
  ]);
  expect(screen.getByText('Internet access is needed.')).toBeOnTheScreen();
});

test('says when the phone is offline, and the role cards still work', async () => {
  await act(async () => device.netInfo.report(false));
  await see('You are offline. Internet access is needed.');
  await tap('Driver');
  await see('Scan your bus');
});

test('NetInfo is told never to call a host of its own', () => {
  const [settings] = jest.mocked(NetInfo.configure).mock.lastCall!;
  expect(settings.reachabilityShouldRun!()).toBe(false);
});

describe('school search', () => {
  test('starts at three characters and shows name and city', async () => {
    await type(SEARCH, ' hi ');
    await see('Type at least 3 characters.');
    await type(SEARCH, 'hil');
    await see('Hillside School');
    await see(/Leeds/);
    expect(world.callsTo('searchSchools').map(({ input }) => input)).toEqual([{ q: 'hil' }]);
  });

  test('says when nothing matches', async () => {
    await type(SEARCH, 'nowhere');
    await see('No school matches “nowhere”');
  });

  test('ignores a late reply to earlier text', async () => {
    const deliver = world.fake.faults.once('held', 'searchSchools');
    await type(SEARCH, 'hill');
    await screen.findByLabelText('Searching for schools');
    await type(SEARCH, 'river');
    await see('Riverbank Academy');
    await act(async () => deliver());
    expect(screen.queryByText('Hillside School')).toBeNull();
    expect(screen.getByText('Riverbank Academy')).toBeOnTheScreen();
  });

  test('offers to try again when there is no connection', async () => {
    world.fake.faults.once('offline');
    await type(SEARCH, 'hill');
    await see(/^No connection/);
    await tap('Try again');
    await see('Hillside School');
  });

  test('says so when the reply is slow', async () => {
    const deliver = world.fake.faults.once('held');
    await type(SEARCH, 'hill');
    await see(/connection is slow/);
    await act(async () => deliver());
    await see('Hillside School');
    expect(screen.queryByText(/connection is slow/)).toBeNull();
  });

  test('the choice outlives a relaunch and can be changed', async () => {
    await pickSchool('Hillside');
    await launchApp(world.fake);
    await see('Hillside School');
    await tap('Change school');
    expect(screen.getByLabelText(SEARCH)).toHaveDisplayValue('');
  });
});

describe.each([
  { school: true, role: 'Transporter', step: '3 Sign in' },
  { school: true, role: 'Driver', step: '3 Scan your bus' },
  { school: false, role: 'Transporter', step: '1 Your school' },
  { school: false, role: 'Driver', step: '3 Scan your bus' },
])('$role, school chosen: $school', ({ school, role, step }) => {
  function expectStep() {
    expect(screen.getByRole('heading', { name: step })).toBeOnTheScreen();
    expect(screen.queryAllByText('Hillside School')).toHaveLength(school ? 1 : 0);
    expect(screen.queryByText('Your role')).toBeNull();
  }

  beforeEach(async () => {
    if (school) await pickSchool('Hillside');
    await tap(role);
  });

  test(`leads to ${step}, and a relaunch with no network resumes there`, async () => {
    expectStep();
    world.fake.faults.until('timeout');
    await launchApp(world.fake);
    expectStep();
  });

  const hardwareBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  const waysBack = {
    Back: () => tap('Back'),
    'Change role': () => tap('Change role'),
    ...(Platform.OS === 'android' && { 'the Back key': hardwareBack }),
  };

  test.each(Object.entries(waysBack))('%s returns to Welcome for good', async (_, goBack) => {
    await launchApp(world.fake);
    await goBack();
    await seeWelcome();
    await waitFor(() => expect(device.camera.view).toBeNull());
    await launchApp(world.fake);
    await seeWelcome();
  });
});

test('the picker gives way to Sign-in, so Back from there is Welcome', async () => {
  await tap('Transporter');
  await pickSchool('Hillside');
  await screen.findByRole('heading', { name: '3 Sign in' });
  await tap('Back');
  await seeWelcome();
  await see('Hillside School');
});

test('what was typed on Welcome is carried to the picker, with its matches', async () => {
  await type(SEARCH, 'hill');
  await tap('Transporter');
  await screen.findByRole('button', { name: 'Change role' });
  expect(screen.getByLabelText(SEARCH)).toHaveDisplayValue('hill');
  await tap(/Hillside School/);
  await screen.findByRole('heading', { name: '3 Sign in' });
});
