import { DAY_MS } from '@school-transport/rules';
import { TOTP } from 'otpauth';
import { expect, officeOf, seedSchool, test, type Phone } from './support';
import { pickSchool, signIn } from './support/entry';
import { choose, fill, leaveOneOnBus, openBus, tapOnFlag } from './support/fleet';
import { LOOKS, type Look } from './support/looks';
import { rosterRows } from './support/roster';

/** Text that runs off either side of the screen. */
function textOffScreen(phone: Phone) {
  return phone.page.evaluate(() =>
    [...document.querySelectorAll('[dir=auto]')]
      .filter((text) => {
        const { left, right } = text.getBoundingClientRect();
        return left < -1 || right > document.documentElement.clientWidth + 1;
      })
      .map((text) => text.textContent),
  );
}

/** Waits for a screen's text, and checks that it fits and passes axe. */
function checker(phone: Phone, look: Look) {
  return async (screen: string, text: string | RegExp) => {
    await phone.see(text);
    await phone.screenshot(`transporter/${look.name}/${screen}`);
    expect.soft(await phone.accessibilityFaults(look.axe), screen).toEqual([]);
    expect.soft(await textOffScreen(phone), screen).toEqual([]);
  };
}

for (const look of LOOKS) {
  test(`the transporter’s screens fit and pass axe: ${look.name}`, async ({
    server,
    openPhone,
  }) => {
    const school = await seedSchool(server, {
      buses: [
        { number: '2', students: 18, route: 'North Loop' },
        {
          number: '7',
          capacity: 2,
          route: 'Old Town, Harbour and Hospital Road',
          students: ['Maximiliana Wolfeschlegelsteinhausen', 'محمد عبد الرحمن', 'Mei Ito'],
          columns: { 'Maximiliana Wolfeschlegelsteinhausen': { guardian_phone: '0113 496 0123' } },
        },
        { number: '10', students: 6 },
        { number: '11', students: 6 },
      ],
    });
    const [morning, afternoon] = [await school.drive('2'), await school.drive('7')];
    afternoon.name = 'Ngozi Adeyemi-Richardson';
    await morning.start('to_school');
    await morning.mark((await school.children('2')).slice(0, 12));
    const riders = (await school.children('7')).slice(0, 2);
    await afternoon.line.startTrip('from_school', {
      driverName: afternoon.name,
      driverPhone: '+44 7700 900123',
    });
    await afternoon.mark(riders);
    await afternoon.end();
    await morning.addGuest('Mei');
    const second = await seedSchool(server, { transporter: school.transporter });
    await leaveOneOnBus(second);
    await afternoon.mark(riders.slice(0, 1), 'dropped');

    const phone = await openPhone(look.options);
    const check = checker(phone, look);

    await signIn(phone, school);
    await check('bus-list', '18/40');
    await phone.tap('1 flag at your other schools');
    await check('school-picker', 'Act now: 1');
    await phone.tap(/^Back$/);
    await phone.tap('13 on a bus');
    await check('on-a-bus', 'trip not ended');
    await phone.tap(/^Back$/);
    await phone.tap('1 ended');
    await check('buses', 'Buses ended');
    await phone.tap(/^Back$/);

    await phone.tap(/^2 Act now$/);
    await check('flags', 'Act now (2)');
    await tapOnFlag(phone, 'Maximiliana', 'Answer');
    await phone.tap('I’m on it');
    await phone.see('Call home: 0113 496 0123');
    await check('flag', 'is on it');
    await choose(phone, 'radio', 'Collected by an adult');
    await fill(phone, { 'Note (optional)': 'Her father came to the gate before the bus left.' });
    await check('answer', 'This takes back');
    await phone.tap('Save');
    await phone.see('Act now (1)');
    await phone.tap(/^Back$/);

    await openBus(phone, '2');
    await check('running-trip', 'Boarded');
    await phone.tap('Match Mei');
    await check('match-guest', 'Mei Ito');
    await phone.tap('Mei Ito');
    await check('match-guest-question', 'will count as this child’s');
    await phone.tap('Cancel');
    await phone.tap(/^Back$/);
    await phone.tap(/^Back$/);
    await openBus(phone, '7');
    await check('ended-trip', 'was refused');
    await phone.text('was refused').scrollIntoViewIfNeeded();
    await check('students', 'Answered and corrected');
    await phone.tap('Driver QR');
    await check('driver-qr', 'Issued');
    await phone.tap('Regenerate QR');
    await check('regenerate', 'will be signed out');
    await phone.tap('Cancel');
    await phone.tap(/^Back$/);
    await phone.tap(/^Back$/);

    await phone.tap('Find a child');
    await fill(phone, { 'Child’s name': 'ma' });
    await check('find-a-child', 'Maximiliana');
    await phone.tap(/^Maximiliana/);
    await check('child', 'Her father came to the gate');
    await phone.text('Her father came to the gate').scrollIntoViewIfNeeded();
    await check('corrected-ride', 'set aside by a correction');
    await phone.page.getByRole('button', { name: 'Correct' }).last().tap();
    await check('correct', 'What happened?');
    for (let screens = 3; screens > 0; screens--) await phone.tap(/^Back$/);

    await phone.tap('Account');
    await check('account', 'Linked schools');
    await phone.page.getByRole('switch', { name: 'Two-factor' }).tap();
    await check('two-factor', 'Or enter this key');
    await phone.tap(/^Back$/);
    await phone.tap('Change password');
    await phone.tap('Save password');
    await check('password', 'Enter your password.');
    await phone.tap(/^Back$/);
    await phone.tap('Feedback');
    await check('feedback', 'Your message');
    await phone.tap(/^Back$/);
    await phone.tap(/^Back$/);

    await phone.setOffline(true);
    await check('offline', 'You are offline');
  });

  test(`so do their rarer states: ${look.name}`, async ({ server, openPhone }) => {
    const school = await seedSchool(server, { buses: [] });
    const { email } = school.transporter;
    const phone = await openPhone({ ...look.options, steerableClock: true });
    const check = checker(phone, look);
    let failBusList!: () => void;
    const failure = new Promise<void>((resolve) => (failBusList = resolve));
    await phone.context.route('**/buses', (route) => failure.then(() => route.abort()));
    await phone.showCamera((await officeOf(server).invite({ email, schools: [school.code] })).qr);
    await pickSchool(phone, school);
    await phone.tap('Transporter');
    await phone.tap('Scan school QR');

    await check('password-step', 'A school QR works once');
    await phone.tap('Sign out');
    await check('sign-out-warning', 'you will need your password');
    await phone.tap('Stay signed in');
    await phone.tap('Keep my current password');
    await phone.page.getByLabel('Loading', { exact: true }).waitFor();
    await check('loading', school.name);
    failBusList();
    await check('not-loaded', 'You are offline');
    await phone.context.unroute('**/buses');
    await phone.relaunch();
    await check('no-buses', 'No buses for this school yet.');

    const rows = rosterRows([{ number: '7', students: 3 }]);
    await officeOf(server).importRoster(school.code, { rows });
    const driver = await school.drive('7');
    await driver.start('from_school');
    await driver.mark((await school.children('7')).slice(0, 2));
    await driver.end();
    await driver.start('to_school');
    await phone.see('Nobody is told while this app is closed');
    await check('flagged', 'Boarded, and not dropped');
    await openBus(phone, '7');
    await check('earlier-trip', 'no drop recorded');
    await phone.tap(/^Back$/);

    const { account } = school.transporter.api;
    const { secret } = await account.setUpTwoFactor();
    await account.confirmTwoFactor({ code: new TOTP({ secret }).generate() });
    await phone.tap('Account');
    await phone.page.getByRole('switch', { name: 'Two-factor', checked: true }).tap();
    await check('two-factor-off', 'Your password alone');
    await phone.tap(/^Back$/);
    await phone.tap(/^Back$/);

    await phone.setOffline(true);
    await phone.see('You are offline');
    await phone.context.clock.setSystemTime(Date.now() + DAY_MS);
    await check('earlier-day', /\w+ \d+ \w+ · To school/);
  });
}
