import type { FakeApi } from '@school-transport/fake-api';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { device } from './device';

export const see = (text: string | RegExp) => screen.findByText(text);

export async function tap(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

export async function type(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** Holds a QR code in front of the camera, once the camera is on. */
export async function scan(qr: string) {
  await waitFor(() => expect(device.camera.view).not.toBeNull());
  await act(async () => device.camera.see(qr));
}

/** From Welcome to the Trip Board. */
export async function enterAsDriver(qr: string) {
  await tap('Driver');
  await scan(qr);
  await waitFor(() => expect(device.camera.view).toBeNull());
}

export async function pickSchool(name: string) {
  await type('School name or code', name);
  await tap(new RegExp(name));
}

type Transporter = ReturnType<FakeApi['seed']['transporter']>;

export async function submitPassword({ email, password }: Pick<Transporter, 'email' | 'password'>) {
  await type('Email', email);
  await type('Password', password);
  await tap('Sign in');
}

/** From Welcome to the Bus List of the transporter's first school, or to the two-factor step. */
export async function signIn(user: Transporter, school = user.schools[0]!) {
  await pickSchool(school.name);
  await tap('Transporter');
  await submitPassword(user);
}

export const seeTripBoard = () => screen.findByTestId('trip-board');

export const seeWelcome = () => screen.findByRole('heading', { name: '2 Your role' });

/** Leaves the app, as for the phone's settings, and comes back after `meanwhile`. */
export async function leaveAndReturn(meanwhile = () => {}) {
  await act(async () => device.appState.moveTo('background'));
  meanwhile();
  await act(async () => device.appState.moveTo('active'));
}
