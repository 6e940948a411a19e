import { REQUEST_TIMEOUT_MS } from '@school-transport/api-client';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Switch } from 'react-native';
import { device } from '../device';
import { see, tap, type } from '../user';
import { colleague, pass, requests, setScene } from './scene';

async function onAccount() {
  const scene = setScene();
  await scene.open();
  await tap('Account');
  await see(scene.user.email);
  return scene;
}

const twoFactorSwitch = () => screen.UNSAFE_getAllByType(Switch)[0]!;
const flip = (on: boolean) => act(async () => fireEvent(twoFactorSwitch(), 'valueChange', on));

async function savePassword(current: string, next: string, confirm = next) {
  await type('Current password', current);
  await type('New password', next);
  await type('Confirm new password', confirm);
  await tap('Save password');
}

it('lists the linked schools, and is read-only offline', async () => {
  const { fake } = await onAccount();
  await see('Leeds · Active');
  fake.faults.until('offline');
  await act(async () => device.netInfo.report(false));

  await see(/You are offline/);
  expect(twoFactorSwitch().props.disabled).toBe(true);
  expect(screen.queryByRole('button', { name: /Change password/ })).toBeNull();
});

describe('changing the password', () => {
  it.each([
    ['', 'another-one-2', 'another-one-2', 'Enter your password.'],
    ['right-password-1', 'no digits here', 'no digits here', /^Use 8 to 64 characters/],
    ['right-password-1', 'right-password-1', 'right-password-1', /must differ/],
    ['right-password-1', 'another-one-2', 'another-one-3', 'The two passwords do not match.'],
  ])('refuses %j, %j, %j without asking the server', async (current, next, confirm, error) => {
    const { fake } = await onAccount();
    await tap(/Change password/);
    await savePassword(current, next, confirm);
    expect(await screen.findByRole('alert', { name: error })).toBeVisible();
    expect(requests(fake, 'changePassword')).toEqual([]);
  });

  it('keeps what was typed through a refusal and an outage', async () => {
    const { fake, user } = await onAccount();
    await tap(/Change password/);
    await savePassword('wrong-password-1', 'another-one-2');
    await see('That password is not right.');

    await type('Current password', user.password);
    fake.faults.once('offline', 'changePassword');
    await tap('Save password');
    await see(/^No connection/);

    await tap('Save password');
    await see('Password saved.');
    expect(user.password).toBe('another-one-2');
  });

  it('says that a change with no reply may stand, holds it as typed, and settles it', async () => {
    const { fake, user } = await onAccount();
    await tap(/Change password/);
    fake.faults.once('lost_reply', 'changePassword');
    await savePassword(user.password, 'another-one-2');
    await see(/^No connection.* The password may be saved already\.$/);
    expect(screen.getByLabelText('New password')).toHaveProp('readOnly', true);

    await tap('Save password');
    await see('Password saved.');
    expect(user.password).toBe('another-one-2');
  });

  it('takes no edit while the change is on its way, so the repeat is the same change', async () => {
    const { fake, user } = await onAccount();
    await tap(/Change password/);
    fake.faults.once('held', 'changePassword');
    await savePassword(user.password, 'another-one-2');
    await type('New password', 'another-one-');
    await pass(REQUEST_TIMEOUT_MS);
    await see(/may be saved already/);

    await tap('Save password');
    await see('Password saved.');
    expect(user.password).toBe('another-one-2');
  });

  it('stays in doubt when a lock keeps the server from looking at the repeat', async () => {
    const { fake, school, user } = await onAccount();
    const old = { email: user.email, password: user.password };
    await tap(/Change password/);
    fake.faults.once('lost_reply', 'changePassword');
    await savePassword(old.password, 'another-one-2');
    await see(/^No connection/);
    const { auth } = colleague(fake, school);
    for (let tries = 0; tries < 5; tries++) await expect(auth.signIn(old)).rejects.toThrow();

    await tap('Save password');
    await see(/^Account locked.* The password may be saved already\.$/);
    expect(screen.getByLabelText('New password')).toHaveProp('readOnly', true);
  });

  it('says once that the session has ended', async () => {
    const { fake, user } = await onAccount();
    await tap(/Change password/);
    const release = fake.faults.until('held', 'changePassword');
    await savePassword(user.password, 'another-one-2');
    fake.state.signedIn.clear();
    await tap('Back');
    await see('Signed out');
    await act(async () => release());
    await pass(100);
    expect(screen.getAllByText(/^Your session has ended/)).toHaveLength(1);
  });

  it('tells a user who has left the form that the change was refused', async () => {
    const { fake } = await onAccount();
    await tap(/Change password/);
    const release = fake.faults.until('held', 'changePassword');
    await savePassword('wrong-password-1', 'another-one-2');
    await tap('Back');
    await act(async () => release());
    await see('That password is not right.');
  });

  it('sends once, however often Return is pressed', async () => {
    const { fake, user } = await onAccount();
    await tap(/Change password/);
    const release = fake.faults.until('held', 'changePassword');
    await savePassword(user.password, 'another-one-2');
    await act(async () =>
      fireEvent(screen.getByLabelText('Confirm new password'), 'submitEditing'),
    );
    release();
    await see('Password saved.');
    expect(requests(fake, 'changePassword')).toHaveLength(1);
  });
});

it('turns two-factor on only after a right code, and off with the password and a code', async () => {
  const { fake, user } = await onAccount();
  await flip(true);
  const key = (await screen.findByTestId('two-factor-key')).props.children.replaceAll(' ', '');
  await type('6-digit code', '000000');
  await tap('Turn on');
  await see(/That code is not right/);
  await pass(6000);
  expect(user.twoFactor).not.toBe('on');
  expect(device.disk.contents()).not.toContain(key);

  await type('6-digit code', fake.seed.oneTimeCode(user).replace(/^.../, '$& '));
  await tap('Turn on');
  await see('Two-factor is on.');
  await see('On');

  await flip(false);
  await type('Password', 'wrong-password-1');
  await type('6-digit code', fake.seed.oneTimeCode(user));
  await tap('Turn off');
  await see('That password is not right.');
  await type('Password', user.password);
  await type('6-digit code', fake.seed.oneTimeCode(user));
  await tap('Turn off');
  await see('Off');
  expect(user.twoFactor).toBe('off');
});

it('finds out that two-factor was turned on once the connection is back', async () => {
  const { fake, user } = await onAccount();
  await flip(true);
  await type('6-digit code', fake.seed.oneTimeCode(user));
  fake.faults.until('lost_reply');
  await tap('Turn on');
  await see(/Two-factor may be on already/);

  await act(async () => device.netInfo.report(false));
  fake.faults.liftAll();
  await act(async () => device.netInfo.report(true));
  await see('Two-factor is on.');
  await see('On');
});

it('asks for a password before two-factor, in a session that never set one', async () => {
  const { user } = await onAccount();
  user.password = null;
  await tap('Back');
  await tap('Account');
  await see('Set a password first');
  expect(twoFactorSwitch().props.disabled).toBe(true);
});

it('turns off one’s own Check mail, and shows the truth if the change fails', async () => {
  const { fake } = await onAccount();
  const mail = () => screen.getByLabelText('Mail about Check flags');
  const turn = (on: boolean) => act(async () => fireEvent(mail(), 'valueChange', on));
  await see('Mail about Act now cannot be turned off.');
  await turn(false);
  await pass(11_000);
  expect(mail().props.value).toBe(false);

  fake.faults.once('offline', 'setCheckMail');
  await turn(true);
  await see(/No connection/);
  expect(mail().props.value).toBe(false);
});
