import { onTestFinished } from 'vitest';
import storedBySecondRelease from '../apps/mobile/test/trip-queue/whole-app-0.2.0.json';
import { expect, seedSchool, test, type Phone } from './support';
import { seeBusList, seeWelcome, signIn, step } from './support/entry';
import { exported } from './support/register';
import { UpgradableServer } from './support/release';
import { TripBoard } from './support/trip-board';

const release = ({ page }: Phone) => page.locator('html').getAttribute('data-release');

const hasUpdateWaiting = ({ page }: Phone) =>
  page.evaluate(async () => !!(await navigator.serviceWorker.getRegistration())?.waiting);

/** Longer than the app waits for a quiet moment before it restarts on an update. */
const QUIET_MS = 7000;

test('an installed app runs a whole day with the server stopped and the browser killed, then updates', async ({
  installPhone,
}) => {
  const host = await UpgradableServer.launch();
  onTestFinished(() => host.dispose());
  const { server } = host;
  const school = await seedSchool(server, { buses: [{ number: '7', students: 3 }] });
  const [ann, ben, cy] = await school.children('7');

  const phone = await installPhone(server);
  const devTools = await phone.context.newCDPSession(phone.page);
  const requested: string[] = [];
  phone.context.on('request', (request) => requested.push(request.url()));
  const board = await TripBoard.open(phone, await school.driverCode('7'));
  await phone.see('Ready for no signal');
  await phone.screenshot('install-ready');
  expect(await devTools.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });
  expect(requested.filter((url) => url.includes('transporter'))).toEqual([]);

  await server.stop();
  phone.offline = true;
  async function tapAndKill(children: (typeof ann)[], count: string) {
    await board.tap(children as never);
    await board.seeCount(count);
    await phone.relaunch();
    await board.seeCount(count);
  }
  await board.start('to_school');
  await tapAndKill([ann], '1/3');
  await tapAndKill([ben, cy], '3/3');
  await board.end();
  await board.start('from_school');
  await board.tap([ann!, ben!, cy!]);
  await board.choose('Drop-off');
  await tapAndKill([ann, ben], '2/3');

  // Told that it is too old, it downloads the update, which waits for the trip and for a sheet.
  await host.upgrade('next');
  const tooOld = { status: 426, json: { error: { code: 'update_required', message: 'Too old.' } } };
  let isOld = true;
  await phone.context.route('**/api/v1/**', (route) =>
    isOld ? route.fulfill(tooOld) : route.continue(),
  );
  phone.page.once('domcontentloaded', () => (isOld = false));
  await server.start();
  await expect.poll(() => hasUpdateWaiting(phone)).toBe(true);
  await phone.page.waitForTimeout(QUIET_MS);
  expect(await release(phone)).toBeNull();
  await board.tap([cy!]);
  await board.end();
  await phone.tap('Menu');
  await phone.page.waitForTimeout(QUIET_MS);
  expect(await release(phone)).toBeNull();
  await phone.page.keyboard.press('Escape');
  await phone.page.locator('html[data-release=next]').waitFor();
  await board.seeCount('3/3');
  await phone.seeNo('Keep the app open');

  const rows = await exported(server, school);
  expect(
    rows.map((row) => [row.direction, row.name, !!row.boarded_at, !!row.dropped_at]).sort(),
  ).toEqual(
    [ann!, ben!, cy!]
      .flatMap(({ name }) => [
        ['to_school', name, true, false],
        ['from_school', name, true, true],
      ])
      .sort(),
  );
  expect(rows.filter((row) => !row.trip_ended_at || !row.bus_checked_at)).toEqual([]);
  const { marks, otherTrips } = await (await school.drive('7')).board();
  expect(marks.length + otherTrips.marks.length).toBe(9);
});

test('a transporter’s installed app opens with no server, and leaves other paths to the server', async ({
  ownServer,
  installPhone,
}) => {
  const school = await seedSchool(ownServer);
  const phone = await installPhone(ownServer);
  await signIn(phone, school);
  await seeBusList(phone);
  await phone.untilSaved();
  const kept = () =>
    phone.page.evaluate(async () => (await (await caches.open('later')).keys()).length);
  await expect.poll(kept).toBeGreaterThan(0);

  for (const path of ['/api/v1/health', '/office']) {
    expect((await phone.page.goto(ownServer.url + path))?.fromServiceWorker()).toBe(false);
  }
  await ownServer.stop();
  await phone.relaunch();
  await phone.tap('Account');
  await phone.see('Sign out');
});

test('what 0.2.0 left in localStorage opens on the board with no network', async ({
  openPhone,
}) => {
  const phone = await openPhone({ steerableClock: true });
  await seeWelcome(phone);
  await phone.page.evaluate((items) => Object.assign(localStorage, items), storedBySecondRelease);
  await phone.page.evaluate(() => void indexedDB.deleteDatabase('school-transport'));
  await phone.setOffline(true);
  await phone.context.clock.setSystemTime('2027-03-01T15:40:00Z');
  await phone.page.reload();

  const board = new TripBoard(phone);
  await board.seeCount('1/4');
  await phone.see('1 not saved · 5 waiting');
  await phone.page.getByRole('radio', { name: 'Drop-off', checked: true }).waitFor();
  await board.seeState({ name: 'Child 1' }, 'Dropped 15:35');
  await board.seeState({ name: 'Ola' }, 'On the bus');
  await board.seeState({ name: 'Child 6' }, 'Absent');
  expect(await phone.page.evaluate(() => localStorage.length)).toBe(0);
});

test('a second tab takes the queue over, and the first can take it back', async ({
  server,
  openPhone,
}) => {
  const school = await seedSchool(server, { buses: [{ number: '7', students: 2 }] });
  const [ann, ben] = await school.children('7');
  const phone = await openPhone();
  const board = await TripBoard.open(phone, await school.driverCode('7'));
  await board.start('to_school');
  await phone.seeNo('waiting');
  await phone.setOffline(true);
  await board.tap([ann!]);
  await board.seeCount('1/2');

  const [first, second] = [phone.page, await phone.context.newPage()];
  await second.goto(server.url);
  await phone.see('The app is open in another tab');
  await phone.screenshot('inactive-tab');
  phone.page = second;
  await board.tap([ben!]);
  await board.seeCount('2/2');

  phone.page = first;
  await phone.tap('Use it here');
  await board.seeCount('2/2');
  await second.getByText('The app is open in another tab').waitFor();
  await phone.setOffline(false);
  await expect.poll(async () => (await (await school.drive('7')).board()).marks.length).toBe(2);
});

test('an iPhone is shown how to install, on Welcome and before the scan', async ({ openPhone }) => {
  const phone = await openPhone({ iPhone: true, small: true });
  await seeWelcome(phone);
  await phone.screenshot('install-welcome');
  await phone.see('Install the app');
  await phone.tap(/^Driver/);
  await step(phone, '3 Scan your bus').waitFor();
  await phone.see('before you scan');
  await phone.screenshot('install-scanner');
  await phone.tap('Install the app');
  await phone.see('Add to Home Screen');
  await phone.screenshot('install-steps');
  expect(await phone.accessibilityFaults()).toEqual([]);
});

test('a browser’s own prompt is shown on a tap, and the offer goes once it is taken', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await seeWelcome(phone);
  await phone.page.evaluate(() => {
    const prompt = async () => dispatchEvent(new Event('appinstalled'));
    const offer = new Event('beforeinstallprompt', { cancelable: true });
    dispatchEvent(Object.assign(offer, { prompt: () => Promise.resolve().then(prompt) }));
  });
  await phone.tap('Install the app');
  await phone.seeNo('Install the app');
});
