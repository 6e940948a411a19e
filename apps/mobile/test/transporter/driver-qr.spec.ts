import { screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import QRCode from 'react-native-qrcode-svg';
import { captureRef } from 'react-native-view-shot';
import { device } from '../device';
import { see, tap } from '../user';
import { hint, pass, press, requests, setScene } from './scene';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => '/cache/code.png') }));

const picture = () => screen.findByLabelText('Driver QR code for Bus 7');
const drawnText = (nth = 0) =>
  String.fromCharCode(...screen.UNSAFE_getAllByType(QRCode)[nth]!.props.value[0].data);

async function showingCode() {
  const scene = setScene();
  const qr = scene.fake.seed.driverCode(scene.bus);
  await scene.open();
  await tap(/Bus 7/);
  await tap('Driver QR');
  await picture();
  return { ...scene, qr };
}

it('offers Generate when there is no code, and says when that fails', async () => {
  const { fake, bus, open } = setScene();
  await open();
  await tap(/Bus 7/);
  await tap('Driver QR');
  await see('This bus has no driver code yet');
  fake.faults.once('offline', 'generateCode');
  await tap('Generate');
  await see('No connection. Check your internet and try again.');

  await tap('Generate');
  await see('Issued Tue 5 Jan, 07:30');
  expect(drawnText()).toBe(bus.code!.qr);
  expect(drawnText(1)).toBe('https://server.test');
  await see('https://server.test');
});

it('never stores the code on the phone', async () => {
  const { qr } = await showingCode();
  await pass(6000);
  expect(device.disk.contents()).toContain('North Loop');
  expect(device.disk.contents()).not.toContain(JSON.parse(qr).k);
});

it('regenerates only after the confirmation', async () => {
  const { fake, school, bus, qr } = await showingCode();
  await tap('Regenerate QR');
  await see(`Regenerate the QR code for Bus 7, ${school.name}?`);
  await see('The current driver will be signed out of this bus.');
  await tap('Cancel');
  expect(requests(fake, 'regenerateCode')).toEqual([]);

  await tap('Regenerate QR');
  await tap('Regenerate');
  await waitFor(() => expect(drawnText()).not.toBe(qr));
  expect(drawnText()).toBe(bus.code!.qr);
});

it('finds the new code when the reply to Regenerate is lost', async () => {
  const { fake, bus, qr } = await showingCode();
  fake.faults.once('lost_reply', 'regenerateCode');
  await tap('Regenerate QR');
  await tap('Regenerate');
  await waitFor(() => expect(drawnText()).not.toBe(qr));
  expect(drawnText()).toBe(bus.code!.qr);
  expect(screen.queryByText(/No connection|signed out/)).toBeNull();
});

it('says that the driver may be signed out while it cannot find out, and replaces one code', async () => {
  const { fake, bus, qr } = await showingCode();
  const answer = fake.faults.once('held', 'driverCode');
  fake.faults.once('lost_reply', 'regenerateCode');
  const reconnect = fake.faults.until('offline');
  await tap('Regenerate QR');
  await tap('Regenerate');
  answer();
  await see('The code may have been replaced, and the driver signed out');
  const second = bus.code!.qr;
  expect(second).not.toBe(qr);

  reconnect();
  await press(screen.getAllByText('Try again').at(-1)!);
  await waitFor(() => expect(drawnText()).toBe(second));

  await tap('Regenerate QR');
  await tap('Regenerate');
  await waitFor(() => expect(drawnText()).not.toBe(second));
  expect(requests(fake, 'regenerateCode')).toHaveLength(2);
});

it('shares no code that the server has not just confirmed', async () => {
  const { fake, bus } = await showingCode();
  const next = fake.seed.regenerateCode(bus);
  await tap('Share');
  await see(/That code had just been replaced/);
  expect(drawnText()).toBe(next);

  fake.faults.until('offline');
  await tap('Share');
  await see(/Nothing was shared/);
  expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
  expect(shareAsync).not.toHaveBeenCalled();
});

it('follows a colleague’s Regenerate', async () => {
  const { fake, bus } = await showingCode();
  const next = fake.seed.regenerateCode(bus);
  await hint(bus);
  await waitFor(() => expect(drawnText()).toBe(next));
});

it('shares a picture of a view that is not collapsable (react-native-view-shot#139)', async () => {
  await showingCode();
  await tap('Share');
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(
      'file:///cache/code.png',
      expect.objectContaining({ mimeType: 'image/png' }),
    ),
  );
  const [captured] = jest.mocked(captureRef).mock.lastCall!;
  expect(captured).toMatchObject({
    current: { props: { testID: 'code-card', collapsable: false } },
  });
});

it('says when the picture cannot be shared', async () => {
  await showingCode();
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('No app can take it'));
  await tap('Share');
  expect(await see(/The picture could not be shared/)).toBeVisible();
});

it('draws without a global TextEncoder (react-native-qrcode-svg#199)', async () => {
  const { fake, bus, open } = setScene();
  const qr = fake.seed.driverCode(bus);
  await open();
  await tap(/Bus 7/);
  const { TextEncoder } = globalThis;
  Object.assign(globalThis, { TextEncoder: undefined });
  try {
    await tap('Driver QR');
    await picture();
    expect(drawnText()).toBe(qr);
  } finally {
    Object.assign(globalThis, { TextEncoder });
  }
});
