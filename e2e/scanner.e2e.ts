import { expect, officeOf, qrPicture, seedSchool, test, type Phone } from './support';
import { pickSchool, seeWelcome } from './support/entry';

const INVALID = 'This bus code is no longer valid. Ask your transporter for a new one.';

/** Keeps every camera stream that the page opens. */
const WATCH_CAMERA = `{
  const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  window.cameraTracks = [];
  navigator.mediaDevices.getUserMedia = async (wanted) => {
    const stream = await open(wanted);
    cameraTracks.push(...stream.getTracks());
    await window.cameraWarmUp;
    return stream;
  };
}`;
const CAMERA_STATES = '[...new Set(cameraTracks.map((track) => track.readyState))]';

const seeTripBoard = (phone: Phone) => phone.page.getByTestId('trip-board').waitFor();

/** The calls of the driver-session requests made from now on. */
function sessionRequests(phone: Phone) {
  const calls: string[] = [];
  phone.context.on('request', (request) => {
    if (request.url().endsWith('/driver/sessions')) calls.push('open');
    if (request.url().endsWith('/auth/end-session')) calls.push('end');
  });
  return calls;
}

async function scanPhoto(phone: Phone, buffer: Buffer) {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap('Scan from a photo');
  await (await chooser).setFiles({ name: 'code.png', mimeType: 'image/png', buffer });
}

test('check 4: one tap and a scan of Bus 7’s code show only Bus 7’s students', async ({
  server,
  openPhone,
}) => {
  const school = await seedSchool(server, {
    buses: [
      { number: '7', students: ['Amara Okafor', 'Ben Whitlock'] },
      { number: '8', students: ['Chloe Dubois'] },
    ],
  });
  const phone = await openPhone();
  const requests = sessionRequests(phone);
  await phone.page.evaluate(WATCH_CAMERA);
  await phone.showCamera(await school.driverCode('7'));

  await phone.tap('Driver');
  await phone.see('Amara Okafor');
  await phone.see('Ben Whitlock');
  await phone.see('Bus 7');
  expect(await phone.text('Chloe Dubois').count()).toBe(0);
  expect(requests).toEqual(['open']);
  await expect.poll(() => phone.page.evaluate(CAMERA_STATES)).toEqual(['ended']);

  await phone.setOffline(true);
  await phone.relaunch();
  await phone.see('Amara Okafor');
});

test('check 9: a denied camera shows an explanation and a settings button', async ({
  openPhone,
}) => {
  const phone = await openPhone({ camera: 'denied' });
  await phone.tap('Driver');
  await phone.see('The camera is used only to read QR codes.');
  expect(await phone.accessibilityFaults()).toEqual([]);
  await phone.tap('Open settings');
  await phone.see('press the icon beside the address');

  await phone.setCameraPermission('granted');
  await phone.tap('Try again');
  await phone.page.locator('video').waitFor();
});

test('each wrong code is named, and scanning goes on until the right one', async ({
  server,
  openPhone,
}) => {
  const school = await seedSchool(server);
  const revoked = await school.driverCode('7');
  const { api, email } = school.transporter;
  const { qr: valid } = await api.fleet.regenerateCode((await school.bus('7')).id);
  const enrolment = await officeOf(server).invite({ email, schools: [school.code] });
  const unknown = JSON.stringify({ ...JSON.parse(valid), k: 'made-up' });
  const phone = await openPhone();
  const requests = sessionRequests(phone);
  await phone.tap('Driver');

  const results: [code: string, message: string][] = [
    [revoked, INVALID],
    ['https://example.org/menu', 'This is not a bus code.'],
    [unknown, INVALID],
    [enrolment.qr, 'This is a transporter code'],
  ];
  for (const [code, message] of results) {
    await phone.showCamera(code);
    await phone.see(message);
  }
  expect(requests).toEqual(['open', 'open']);
  expect(await phone.accessibilityFaults()).toEqual([]);
  expect(await api.auth.enrol({ qr: enrolment.qr })).toHaveProperty('accessToken');

  await phone.setOffline(true);
  await phone.showCamera(valid);
  await phone.see('No connection');
  await phone.showCamera(null);
  await phone.setOffline(false);
  await phone.tap('Try again');
  await seeTripBoard(phone);
});

test('a code from another school names both schools and asks first', async ({
  server,
  openPhone,
}) => {
  const [chosen, other] = await Promise.all([seedSchool(server), seedSchool(server)]);
  const code = await other.driverCode('7');
  const phone = await openPhone();
  const requests = sessionRequests(phone);
  await pickSchool(phone, chosen);
  await phone.tap('Driver');
  await scanPhoto(phone, await qrPicture(code));
  await phone.see(`You chose ${chosen.name}. This code is for Bus 7 at ${other.name}.`);
  expect(await phone.accessibilityFaults()).toEqual([]);

  await phone.tap('Scan another code');
  await expect.poll(() => requests).toEqual(['open', 'end']);

  await phone.showCamera(code);
  await phone.tap('Open this bus');
  await seeTripBoard(phone);
});

test('a code from the chosen school opens its bus without a question', async ({
  server,
  openPhone,
}) => {
  const school = await seedSchool(server);
  const phone = await openPhone();
  await phone.showCamera(await school.driverCode('7'));
  await pickSchool(phone, school);
  await phone.tap('Driver');
  await seeTripBoard(phone);
  expect(await phone.text('another school').count()).toBe(0);
});

test('a laptop with no camera scans from a photo', async ({ server, openPhone }) => {
  const school = await seedSchool(server);
  const phone = await openPhone();
  await phone.page.evaluate('navigator.mediaDevices.enumerateDevices = async () => []; null');
  await phone.tap('Driver');
  await phone.see('No camera available');
  expect(await phone.accessibilityFaults()).toEqual([]);

  await scanPhoto(phone, await phone.page.screenshot());
  await phone.see('No QR code was found in that photo.');
  await scanPhoto(phone, Buffer.from('not a picture'));
  await phone.see('That photo could not be read.');
  await scanPhoto(phone, await qrPicture(await school.driverCode('7')));
  await seeTripBoard(phone);
});

test('a decoder that failed to download is fetched again', async ({ server, openPhone }) => {
  const school = await seedSchool(server);
  const phone = await openPhone();
  await phone.context.route('**/*.wasm', (route) => route.abort());
  await phone.showCamera(await school.driverCode('7'));
  await phone.tap('Driver');
  await phone.see('No connection');

  await phone.context.unroute('**/*.wasm');
  await phone.tap('Try again');
  await seeTripBoard(phone);
});

test('the camera is off once the scanner is left, even while it was starting', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.page.evaluate(WATCH_CAMERA);
  await phone.page.evaluate('cameraWarmUp = new Promise((done) => (warmedUp = done)); null');
  await phone.tap('Driver');
  await expect.poll(() => phone.page.evaluate(CAMERA_STATES)).toEqual(['live']);
  await phone.page.goBack();
  await seeWelcome(phone);
  await phone.page.evaluate('warmedUp()');
  await expect.poll(() => phone.page.evaluate(CAMERA_STATES)).toEqual(['ended']);
});
