import { act, screen, waitFor } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { device } from '../../../../test/device';
import { launchApp } from '../../../../test/launch';
import { leaveAndReturn, see, tap } from '../../../../test/user';
import { twoSchools } from '../../../../test/world';

const { camera } = device;
const cameraComesOn = () => waitFor(() => expect(camera.view).not.toBeNull());

beforeEach(() => launchApp(twoSchools().fake));

test('the camera is asked for only on the scanner, and once', async () => {
  expect(camera.prompts).toBe(0);
  await tap('Driver');
  await cameraComesOn();
  await leaveAndReturn();
  expect(camera.prompts).toBe(1);
});

test('the torch goes on and off', async () => {
  await tap('Driver');
  await tap('Turn torch on');
  expect(camera.view!.enableTorch).toBe(true);
  await tap('Turn torch off');
  expect(camera.view!.enableTorch).toBe(false);
});

test('a camera that will not start is said so, and can be tried again', async () => {
  await tap('Driver');
  await cameraComesOn();
  await act(async () => camera.view!.onMountError!({ message: 'In use' }));
  await see('No camera available');
  await tap('Try again');
  await cameraComesOn();
});

test('access taken away while the app was behind is noticed', async () => {
  await tap('Driver');
  await cameraComesOn();
  await leaveAndReturn(() => (camera.permission = 'denied'));
  await see('Camera access is off');
  expect(camera.view).toBeNull();
});

describe('when permission is denied', () => {
  beforeEach(async () => {
    jest.mocked(openSettings).mockClear();
    camera.answer = 'denied';
    await tap('Driver');
    await see('Camera access is off');
  });

  test('it explains, opens the settings, and looks again on return', async () => {
    expect(screen.getByText(/used only to read QR codes/)).toBeOnTheScreen();
    await tap('Open settings');
    expect(openSettings).toHaveBeenCalledTimes(1);
    await leaveAndReturn(() => (camera.permission = 'granted'));
    await cameraComesOn();
  });

  test.each([
    { permission: 'undetermined', asksAgain: false },
    { permission: 'denied', asksAgain: true },
  ])('"Ask every time", reported as $permission, brings the prompt back', async (setting) => {
    await tap('Open settings');
    await leaveAndReturn(() => Object.assign(camera, setting, { answer: 'granted' }));
    await cameraComesOn();
  });

  test('merely coming back to the front does not prompt again', async () => {
    camera.asksAgain = true;
    await leaveAndReturn();
    expect(camera.prompts).toBe(1);
  });

  test('settings that will not open are explained instead', async () => {
    jest.mocked(openSettings).mockRejectedValueOnce(new Error('Unavailable'));
    await tap('Open settings');
    await see(/^Settings cannot be opened from here/);
  });
});
