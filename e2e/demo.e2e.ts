import { readdir } from 'node:fs/promises';
import { officeRoleSchema } from '@school-transport/types';
import type { ResultPromise } from 'execa';
import { TOTP } from 'otpauth';
import { afterAll, beforeAll } from 'vitest';
import { printed, startCli } from '../scripts/lib/built-cli';
import { makeScratch, removeFolder } from '../scripts/lib/scratch';
import { expect, signIn, test } from './support';
import { readTour } from './support/demo';
import { Driver } from './support/driver';
import { submitPassword } from './support/entry';
import { SCHOOL_ZONE } from './support/morning';

/** A demo that read any of these would not start. */
const REAL_SETTINGS = {
  DATABASE_URL: 'not an address',
  SERVER_SECRET: 'short',
  OFFICE_KEY: 'short',
};

// A first run makes a database and a month of history, so the tests share one.
let folder: string;
let program: ResultPromise | undefined;
let demo: Awaited<ReturnType<typeof runDemo>>;

async function stopDemo() {
  program?.kill();
  await program;
}

async function runDemo() {
  await stopDemo();
  const env = { TZ: SCHOOL_ZONE, ...REAL_SETTINGS };
  program = startCli(['demo', '--port', '0'], { cwd: folder, env });
  const link = printed(program, /http\S+&flag=\S+(?=\n)/).catch(() => []);
  return { ...(await readTour(program)), link };
}

beforeAll(async () => {
  folder = await makeScratch('demo');
  demo = await runDemo();
});

afterAll(() => stopDemo().then(() => removeFolder(folder)));

test("the demo ignores a real server's settings and leaves its folder alone", async () => {
  expect(await readdir(folder)).toEqual(['demo-data']);
});

test('it loads two schools, and a driver can scan the saved picture', async ({ openPhone }) => {
  const { url, api, picture, password, output } = demo;
  expect(output).toContain(`Office: open ${url}/office/`);
  const clerk = await signIn(url, { email: 'office@demo.example', password });
  expect(await clerk.api.signedIn.get('/office/staff/me', officeRoleSchema)).toMatchObject({
    allSchools: true,
  });
  expect(new URL(url).hostname).toBe('127.0.0.1');
  const { schools } = await api.account.read();
  expect(schools.map(({ code }) => code)).toEqual(['GREENFIELD', 'RIVERSIDE']);
  const buses = await api.fleet.buses(schools[0].id);
  expect(buses.map((bus) => `${bus.number}: ${bus.studentCount}/${bus.capacity}`)).toEqual([
    '3: 18/40',
    '7: 20/40',
    '12: 26/24',
  ]);
  const { students } = await api.fleet.roster(buses[1].id);
  expect(new Set(students.map(({ stopName }) => stopName)).size).toBe(5);

  const phone = await openPhone({ server: { url } });
  await phone.tap(/^Driver/);
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap('Scan from a photo');
  await (await chooser).setFiles(picture);
  await phone.see('Bus 7');
});

test('the link in an alert that it prints opens that flag, after sign-in', async ({
  openPhone,
}) => {
  const { url, email, password, link } = demo;
  const phone = await openPhone({ server: { url } });
  await phone.page.goto((await link)[0]);
  await submitPassword(phone, { email, password });
  await phone.see('Call the driver: 07700 900012');
  expect(await phone.page.getByTestId('bus-row').filter({ visible: true }).count()).toBe(0);
  await phone.screenshot('demo-flag');
});

test('running it again keeps the marks, the code and the sign-in', async () => {
  const first = demo;
  const driver = await Driver.scan(first.api, first.qr);
  await driver.mark((await driver.start('to_school')).students.slice(0, 3));

  demo = await runDemo();
  const second = demo;
  expect(second).toMatchObject({ qr: first.qr, password: first.password });
  expect(second.output).not.toContain('had been changed');
  const board = await second.api.driver.forBus(driver.token, driver.busId).board();
  expect(board.marks).toHaveLength(3);
  expect(board.students).toHaveLength(20);
});

test('what it prints works after the user changed all that they can', async () => {
  const { api, url, email, password, qr } = demo;
  const regenerated = await api.fleet.regenerateCode(JSON.parse(qr).b);
  await api.account.changePassword({ current: password, next: 'something else 1' });
  const { secret } = await api.account.setUpTwoFactor();
  await api.account.confirmTwoFactor({ code: new TOTP({ secret }).generate() });
  for (let guess = 0; guess < 5; guess++) await signIn(url, { email, password }).catch(() => {});
  await expect(signIn(url, { email, password })).rejects.toThrow('locked');

  demo = await runDemo();
  const again = demo;
  expect(again.output).toContain('had been changed');
  expect(again.qr).toBe(regenerated.qr);
  expect((await (await Driver.scan(again.api, again.qr)).board()).bus.number).toBe('7');
});

test("it refuses a real server's folder", async ({ ownServer }) => {
  await ownServer.stop();
  const before = await readdir(ownServer.dataFolder);
  const { exitCode, stderr } = await startCli(['demo', '--data', ownServer.dataFolder]);
  expect(exitCode).toBe(1);
  expect(stderr).toContain("holds a real server's data");
  expect(await readdir(ownServer.dataFolder)).toEqual(before);
});
