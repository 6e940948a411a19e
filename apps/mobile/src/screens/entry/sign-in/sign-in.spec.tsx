import { MINUTE_MS } from '@school-transport/rules';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { device } from '../../../../test/device';
import { launchApp } from '../../../../test/launch';
import { pickSchool, see, submitPassword, tap, type } from '../../../../test/user';
import { twoSchools } from '../../../../test/world';

let world: ReturnType<typeof twoSchools>;

const seeBusList = () => see(/North Loop/);

async function answer(code: string) {
  await type('6-digit code', code);
  await tap('Verify');
}

beforeEach(async () => {
  world = twoSchools();
  await launchApp(world.fake);
  await pickSchool('Hillside');
  await tap('Transporter');
});

describe('by password', () => {
  test('the email may have capitals and spaces, and the tokens go to the keychain', async () => {
    await submitPassword({ ...world.user, email: ` ${world.user.email.toUpperCase()} ` });
    await seeBusList();
    expect(device.keychain.contents()).toContain('refresh-');
    expect(device.disk.contents()).not.toMatch(/refresh-|access-|right-password/);
  });

  test('an incomplete form shows each error and sends nothing', async () => {
    await submitPassword({ email: 'nobody', password: '' });
    await see(/^Enter an email address/);
    await see('Enter your password.');
    expect(world.callsTo('signIn')).toEqual([]);
  });

  test.each([
    ['offline', /^No connection/],
    ['locked', /^Account locked after 5 failed attempts/],
    [500, /^Something went wrong on the server/],
  ] as const)('%s is said as such, and what was typed stays', async (fault, message) => {
    world.fake.faults.once(fault, 'signIn');
    await submitPassword(world.user);
    await see(message);
    await tap('Sign in');
    await seeBusList();
  });

  test('a wrong password is refused with no refresh', async () => {
    await submitPassword({ ...world.user, password: 'wrong-1' });
    await see('Wrong email or password.');
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(world.user.email);
    expect(world.callsTo('refresh')).toEqual([]);
  });

  test('the Go key does not spend a second guess while the first is out', async () => {
    const deliver = world.fake.faults.once('held', 'signIn');
    await submitPassword(world.user);
    await see(/connection is slow/);
    await act(async () => fireEvent(screen.getByLabelText('Password'), 'submitEditing'));
    await act(async () => deliver());
    await seeBusList();
    expect(world.callsTo('signIn')).toHaveLength(1);
  });
});

describe('with two-factor', () => {
  let user: typeof world.user;

  beforeEach(() => {
    user = world.fake.seed.transporter([world.hillside], { twoFactor: true });
  });

  test('a wrong code is refused, and the right one may be pasted with a space', async () => {
    await submitPassword(user);
    await answer('12');
    await see('Enter the 6-digit code.');
    await see(/Your transport office can turn two-factor off/);
    await answer('000000');
    await see(/^That code is not right/);
    await answer(world.fake.seed.oneTimeCode(user).replace(/^.../, '$& '));
    await seeBusList();
  });

  test('taking too long returns to the filled form with the reason', async () => {
    await submitPassword(user);
    await see('Two-factor code');
    world.advanceServer(60 * MINUTE_MS);
    await answer(world.fake.seed.oneTimeCode(user));
    await waitFor(() => expect(screen.getByLabelText('Email')).toHaveDisplayValue(user.email));
    await see('That took too long. Sign in again.');
  });

  test('a relaunch at the code starts again from Sign-in', async () => {
    await submitPassword(user);
    await see('Two-factor code');
    await launchApp(world.fake);
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('');
  });

  test('a code whose reply was lost is sent again, and opens the same session', async () => {
    await submitPassword(user);
    world.fake.faults.once('lost_reply', 'answerChallenge');
    await answer(world.fake.seed.oneTimeCode(user));
    await see(/^No connection/);
    await tap('Verify');
    await seeBusList();
    expect(world.fake.state.signedIn.size).toBe(1);
  });
});
