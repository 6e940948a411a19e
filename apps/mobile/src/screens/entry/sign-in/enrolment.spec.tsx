import { MINUTE_MS } from '@school-transport/rules';
import { act, screen, waitFor } from '@testing-library/react-native';
import { device } from '../../../../test/device';
import { launchApp } from '../../../../test/launch';
import { pickSchool, scan, see, seeWelcome, tap, type } from '../../../../test/user';
import { twoSchools } from '../../../../test/world';

let world: ReturnType<typeof twoSchools>;

const seeBusList = () => see(/North Loop/);
const seePasswordStep = () => screen.findByRole('heading', { name: '4 Set a password' });

function invite(plan = {}) {
  const user = world.fake.seed.transporter([world.hillside], plan);
  return { user, qr: world.fake.seed.enrolmentQr(user) };
}

async function scanSchoolQr(qr: string) {
  await tap('Scan school QR');
  await scan(qr);
}

async function savePassword(password: string) {
  await type('New password', password);
  await type('Confirm new password', password);
  await tap('Save password');
}

beforeEach(async () => {
  world = twoSchools();
  await launchApp(world.fake);
  await pickSchool('Hillside');
  await tap('Transporter');
});

test('an expired code, a bus code and a stranger are each named; a good one signs in', async () => {
  const expired = invite().qr;
  world.advanceServer(73 * 60 * MINUTE_MS);
  await scanSchoolQr(expired);
  await see(/^This school code is invalid or has expired/);
  await scan(world.code);
  await see('This is a bus code');
  await scan('hello');
  await see('This is not a school sign-in code.');
  await scan(invite().qr);
  await seePasswordStep();
  expect(world.callsTo('enrol')).toHaveLength(2);
});

describe('a newcomer', () => {
  let newcomer: ReturnType<typeof invite>;

  beforeEach(() => {
    newcomer = invite({ password: null });
  });

  test('reaches the Bus List only by setting a password, also after a relaunch', async () => {
    await scanSchoolQr(newcomer.qr);
    await seePasswordStep();
    await launchApp(world.fake);
    await see(new RegExp(`sign in with ${newcomer.user.email}`));
    expect(screen.queryByText('Keep my current password')).toBeNull();
    expect(screen.queryByLabelText('Current password')).toBeNull();

    await savePassword('my-first-one-1');
    await see('Password saved.');
    await seeBusList();
    expect(newcomer.user.password).toBe('my-first-one-1');
    await tap('Account');
    await tap('Sign out');
    await seeWelcome();
  });

  test('is warned before signing out with no password', async () => {
    await scanSchoolQr(newcomer.qr);
    await seePasswordStep();
    await tap('Sign out');
    await see('Sign out without a password?');
    await tap('Stay signed in');
    await seePasswordStep();
    await tap('Sign out');
    await tap('Sign out anyway');
    await seeWelcome();
  });

  test('is warned too, and keeps the session, if the connection drops just after the scan', async () => {
    const reconnect = world.fake.faults.until('lost_reply', 'account');
    await scanSchoolQr(newcomer.qr);
    await see(/^No connection/);
    await tap('Sign out');
    await see(/you will need your password or a new school QR/);
    reconnect();
    await launchApp(world.fake);
    await seePasswordStep();
  });

  test('can scan again when the reply came after Change role', async () => {
    const deliver = world.fake.faults.once('held', 'enrol');
    await scanSchoolQr(newcomer.qr);
    await tap('Change role');
    await act(async () => deliver());
    await waitFor(() => expect(world.fake.state.signedIn.size).toBe(0));
    await seeWelcome();

    await tap('Transporter');
    await scanSchoolQr(newcomer.qr);
    await seePasswordStep();
  });
});

describe('an account with a password', () => {
  test('may keep it, and then needs it to set another', async () => {
    await scanSchoolQr(invite().qr);
    await tap('Keep my current password');
    await tap('Account');
    await tap(/Change password/);
    expect(await screen.findByLabelText('Current password')).toBeTruthy();
  });

  test('keeps its QR through a relaunch and a long wait at the two-factor step', async () => {
    const { user, qr } = invite({ twoFactor: true });
    async function answer() {
      await type('6-digit code', world.fake.seed.oneTimeCode(user));
      await tap('Verify');
    }
    await scanSchoolQr(qr);
    await see('Two-factor code');
    expect(device.camera.view).toBeNull();
    await launchApp(world.fake);

    await scanSchoolQr(qr);
    await see('Two-factor code');
    world.advanceServer(6 * MINUTE_MS);
    await answer();
    await see('That took too long. Scan your school QR again.');

    await scanSchoolQr(qr);
    await answer();
    await seePasswordStep();
  });
});
