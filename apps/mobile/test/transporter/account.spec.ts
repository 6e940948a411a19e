import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Switch } from 'react-native';
import { device } from '../device';
import { launchApp } from '../launch';
import { pickSchool, scan, see, tap, type } from '../user';
import { pass, requests, setScene } from './scene';

async function onAccount() {
  const scene = setScene();
  await scene.open();
  await tap('Account');
  await see(scene.user.email);
  return scene;
}

const twoFactorSwitch = () => screen.UNSAFE_getByType(Switch);
const flip = (on: boolean) => act(async () => fireEvent(twoFactorSwitch(), 'valueChange', on));

async function savePassword(current: string | null, next: string, confirm = next) {
  if (current !== null) await type('Current password', current);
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
    await see('No connection. Check your internet and try again.');

    await tap('Save password');
    await see('Password saved.');
    expect(user.password).toBe('another-one-2');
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

it('prompts for a password after enrolment by QR, and asks for no current one', async () => {
  const { fake, school, user } = setScene();
  await launchApp(fake);
  await pickSchool(school.name);
  await tap('Transporter');
  await tap('Scan school QR');
  await scan(fake.seed.enrolmentQr(user));

  await tap('Set a password');
  expect(screen.queryByLabelText('Current password')).toBeNull();
  await savePassword(null, 'my-first-one-1');
  await see('Bus 7');
  expect(user.password).toBe('my-first-one-1');
  await waitFor(() => expect(screen.queryByText('Set a password')).toBeNull());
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
