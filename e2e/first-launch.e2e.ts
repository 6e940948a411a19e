import { expect, officeOf, seedSchool, test, type Phone } from './support';
import { field, pickSchool, seeWelcome, step } from './support/entry';
import { database } from './support/storage';
import { TripBoard } from './support/trip-board';

const SEARCH = 'School name or code';

/** Notes whether Welcome is ever drawn, from the next launch on. */
const WATCH_FOR_WELCOME = `(function look() {
  window.welcomeWasDrawn ||= document.body?.innerText.includes('Your role') ?? false;
  requestAnimationFrame(look);
})()`;

/** The screen changes before the choice is stored, and a kill between the two would undo it. */
async function untilRoleStored(phone: Phone, { chosen }: { chosen: boolean }) {
  const role = async () => JSON.parse((await database(phone)).session ?? '{}').role;
  await expect.poll(role).toEqual(chosen ? expect.any(String) : null);
}

async function relaunchWithoutWelcome(phone: Phone, resumesAt: string) {
  await untilRoleStored(phone, { chosen: true });
  await phone.context.addInitScript(WATCH_FOR_WELCOME);
  await phone.relaunch();
  await step(phone, resumesAt).waitFor();
  expect(await phone.page.evaluate('window.welcomeWasDrawn')).toBe(false);
}

async function expectBothCardsInView(phone: Phone) {
  for (const name of ['Transporter', 'Driver']) {
    const card = (await phone.page.getByRole('button', { name }).boundingBox())!;
    expect(card.y).toBeGreaterThan(0);
    expect(card.y + card.height).toBeLessThanOrEqual(phone.page.viewportSize()!.height);
  }
}

test('check 1: Driver opens the camera scanner, and a relaunch skips Welcome', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.tap('Driver');
  await phone.page.locator('video').waitFor();

  await relaunchWithoutWelcome(phone, '3 Scan your bus');
  await phone.page.locator('video').waitFor();
});

test.for([
  { chosen: true, role: 'Transporter', leadsTo: '3 Sign in' },
  { chosen: true, role: 'Driver', leadsTo: '3 Scan your bus' },
  { chosen: false, role: 'Transporter', leadsTo: '1 Your school' },
  { chosen: false, role: 'Driver', leadsTo: '3 Scan your bus' },
])(
  'school chosen: $chosen, $role leads to $leadsTo, also after an offline relaunch',
  async ({ chosen, role, leadsTo }, { server, openPhone }) => {
    const school = await seedSchool(server);
    const phone = await openPhone();
    if (chosen) await pickSchool(phone, school);
    await phone.tap(role);
    await phone.see('Change role');
    await step(phone, leadsTo).waitFor();
    expect(await phone.accessibilityFaults()).toEqual([]);

    await phone.setOffline(true);
    await relaunchWithoutWelcome(phone, leadsTo);
    expect(await phone.text(school.name).count()).toBe(chosen ? 1 : 0);

    await phone.tap('Change role');
    await seeWelcome(phone);
    await untilRoleStored(phone, { chosen: false });
    await phone.relaunch();
    await seeWelcome(phone);
  },
);

test('the browser’s Back and Forward walk the steps, also after a reload', async ({
  server,
  openPhone,
}) => {
  const school = await seedSchool(server);
  const phone = await openPhone();
  await phone.tap('Transporter');
  await phone.see('Change role');
  await pickSchool(phone, school);
  await phone.tap('Scan school QR');
  await step(phone, '3 Scan school QR').waitFor();

  await phone.page.goBack();
  await step(phone, '3 Sign in').waitFor();
  await phone.page.goBack();
  await seeWelcome(phone);
  await phone.page.goForward();
  await step(phone, '3 Sign in').waitFor();

  await untilRoleStored(phone, { chosen: true });
  await phone.page.reload();
  await step(phone, '3 Sign in').waitFor();
  await phone.page.goBack();
  await seeWelcome(phone);
  await untilRoleStored(phone, { chosen: false });
  await phone.relaunch();
  await seeWelcome(phone);
  expect(await phone.text(school.name).count()).toBe(1);
});

test.for([{}, { small: true, dark: true }])(
  'both role cards stay in view in every state of Welcome, on a phone with %j',
  async (options, { server, openPhone }) => {
    const { code } = await seedSchool(server);
    for (const n of [1, 2, 3, 4, 5, 6]) {
      const school = { code: `${code}-${n}`, name: `École Sainte-Thérèse ${n}` };
      await officeOf(server).addSchool({ ...school, city: 'Lyon', timezone: 'Europe/Paris' });
    }
    const phone = await openPhone(options);
    await phone.see('Internet access is needed.');

    const states: [typed: string, shows: string][] = [
      ['', 'School Transport'],
      ['ec', 'Type at least 3 characters.'],
      [`${code}%`, 'No school matches'],
      [`ECOLE ${code}`, 'École Sainte-Thérèse 1'],
    ];
    for (const [typed, shows] of states) {
      await field(phone, SEARCH).fill(typed);
      await phone.see(shows);
      await expectBothCardsInView(phone);
      expect(await phone.accessibilityFaults()).toEqual([]);
    }

    await phone.tap('Thérèse 2');
    await phone.see('School Transport');
    await expectBothCardsInView(phone);
  },
);

test('at 200% text both role cards are in view', async ({ openPhone }) => {
  const phone = await openPhone({ small: true, largeText: true });
  await seeWelcome(phone);
  await expectBothCardsInView(phone);
});

test('both role cards are in view under "Access revoked"', async ({ server, openPhone }) => {
  const school = await seedSchool(server);
  const phone = await openPhone({ small: true });
  await TripBoard.open(phone, await school.driverCode('7'));
  await school.transporter.api.fleet.regenerateCode((await school.bus('7')).id);
  await phone.see('Access revoked');
  await seeWelcome(phone);
  await expectBothCardsInView(phone);
});

test('a search made offline says so, and works once the connection is back', async ({
  server,
  openPhone,
}) => {
  const school = await seedSchool(server);
  const phone = await openPhone();
  await seeWelcome(phone);
  await phone.setOffline(true);
  await phone.see('You are offline');
  await field(phone, SEARCH).fill(school.code);
  await phone.see('No connection');

  await phone.setOffline(false);
  await phone.see(school.name);
  expect(await phone.text('You are offline').count()).toBe(0);
});
