import { readFile } from 'node:fs/promises';
import { expect, officeOf, seedSchool, test } from './support';
import { pickSchool, signIn, submitPassword } from './support/entry';
import { fill, openBus, openDriverQr } from './support/fleet';
import { storedText } from './support/storage';
import { TripBoard } from './support/trip-board';

test('the shared picture opens the bus (react-native-view-shot#139)', async ({
  server,
  openPhone,
}) => {
  const school = await seedSchool(server);
  const [desk, cab] = await Promise.all([openPhone({ dark: true, small: true }), openPhone()]);
  await signIn(desk, school);
  await openDriverQr(desk, school, '7');
  const [download] = await Promise.all([desk.page.waitForEvent('download'), desk.tap('Share')]);
  expect(download.suggestedFilename()).toBe('Driver QR code for Bus 7.png');

  await TripBoard.open(cab, await readFile(await download.path()));
  await cab.see('Bus 7');
});

test('offline, the cache is read-only and marked; sign-out wipes it', async ({
  server,
  openPhone,
}) => {
  const school = await seedSchool(server);
  const { name } = (await school.children('7'))[0]!;
  const phone = await openPhone();
  await signIn(phone, school);
  await openDriverQr(phone, school, '7');
  await expect.poll(() => storedText(phone)).toContain(name);
  expect(await storedText(phone)).not.toContain(JSON.parse(await school.driverCode('7')).k);

  await phone.setOffline(true);
  await phone.relaunch();
  await phone.see(/You are offline\. Last updated .+ ago\./);
  await openBus(phone, '7');
  await phone.see(name);
  await phone.page.getByRole('button', { name: 'Regenerate QR', disabled: true }).waitFor();

  await phone.setOffline(false);
  await phone.seeNo('You are offline');
  await phone.tap(/^Back$/);
  await phone.tap('Account');
  await phone.tap('Sign out');
  await phone.see('Your role');
  await expect.poll(() => storedText(phone)).not.toContain(name);
});

test('a newcomer enrols by QR, sets a password, changes it and signs in', async ({
  server,
  openPhone,
}) => {
  const school = await seedSchool(server);
  const email = `new-${school.transporter.email}`;
  const phone = await openPhone();
  await phone.showCamera((await officeOf(server).invite({ email, schools: [school.code] })).qr);
  await pickSchool(phone, school);
  await phone.tap('Transporter');
  await phone.tap('Scan school QR');

  await fill(phone, { 'New password': 'first one 1', 'Confirm new password': 'first one 1' });
  await phone.tap('Save password');
  await phone.tap('Account');
  await phone.tap('Change password');
  await fill(phone, {
    'Current password': 'not mine 1',
    'New password': 'second one 2',
    'Confirm new password': 'second one 2',
  });
  await phone.tap('Save password');
  await phone.see('That password is not right.');
  await fill(phone, { 'Current password': 'first one 1' });
  await phone.tap('Save password');

  await phone.tap('Sign out');
  await phone.tap('Transporter');
  await submitPassword(phone, { email, password: 'second one 2' });
  await phone.see('Bus 7');
});

test('feedback survives the browser’s Back, and reaches the server', async ({
  server,
  openPhone,
}) => {
  const school = await seedSchool(server);
  const phone = await openPhone();
  await signIn(phone, school);
  await phone.tap('Account');
  await phone.tap('Feedback');
  await fill(phone, { 'Your message': 'Bus 7 needs a new stop.' });
  await phone.page.evaluate(() => history.back());
  await phone.tap('Keep writing');

  const [reply] = await Promise.all([phone.page.waitForResponse(/feedback$/), phone.tap('Send')]);
  expect(reply.ok()).toBe(true);
  expect(reply.request().postDataJSON()).toMatchObject({ text: 'Bus 7 needs a new stop.' });
  await phone.see('Feedback sent. Thank you.');
  await phone.see('Linked schools');
});
