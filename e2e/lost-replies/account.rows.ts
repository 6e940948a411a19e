import { expect, officeOf, signIn as signInByApi, type Phone } from '../support';
import { enterCode, pickSchool, seeBusList, signIn, turnTwoFactorOn } from '../support/entry';
import { fill } from '../support/fleet';
import type { Row, Scene } from './row';

const NEXT = 'another horse 43';
const NEW_PASSWORD = { 'New password': NEXT, 'Confirm new password': NEXT };

async function openAccount({ school, phone }: Scene) {
  await signIn(phone, school);
  await phone.tap('Account');
}

const flip = (phone: Phone, checked: boolean) =>
  phone.page.getByRole('switch', { name: 'Two-factor', checked }).tap();

const shownKey = async (phone: Phone) =>
  (await phone.page.getByTestId('two-factor-key').innerText()).replaceAll(' ', '');

const isOn = async ({ school }: Scene) =>
  (await school.transporter.api.account.read()).twoFactorEnabled;

export const accountRows: Row[] = [
  {
    route: 'POST /account/password',
    outcome: 'the change is said to be in doubt, and then to be saved',
    async play(scene) {
      const { server, school, phone, losingReply } = scene;
      await openAccount(scene);
      await phone.tap('Change password');
      await fill(phone, { 'Current password': school.transporter.password, ...NEW_PASSWORD });
      await losingReply(() => phone.tap('Save password'));
      await phone.see('The password may be saved already.');
      await phone.tap('Save password');
      await phone.see('Password saved.');
      await signInByApi(server.url, { email: school.transporter.email, password: NEXT });
    },
  },
  {
    route: 'POST /account/password',
    outcome: 'a first password is found to be saved',
    async play({ server, school, phone, losingReply }) {
      const email = `new-${school.transporter.email}`;
      await phone.showCamera((await officeOf(server).invite({ email, schools: [school.code] })).qr);
      await pickSchool(phone, school);
      await phone.tap('Transporter');
      await phone.tap('Scan school QR');
      await fill(phone, NEW_PASSWORD);
      await losingReply(() => phone.tap('Save password'));
      await phone.see('Password saved.');
      await seeBusList(phone);
      await signInByApi(server.url, { email, password: NEXT });
    },
  },
  {
    route: 'POST /account/password/keep',
    outcome: 'the choice is found to be saved',
    async play({ server, school, phone, losingReply }) {
      const { email } = school.transporter;
      await phone.showCamera((await officeOf(server).invite({ email, schools: [school.code] })).qr);
      await pickSchool(phone, school);
      await phone.tap('Transporter');
      await phone.tap('Scan school QR');
      await losingReply(() => phone.tap('Keep my current password'));
      await seeBusList(phone);
    },
  },
  {
    route: 'POST /account/two-factor',
    outcome: 'Try again shows the one key',
    async play(scene) {
      const { school, phone, losingReply } = scene;
      const { secret } = await school.transporter.api.account.setUpTwoFactor();
      await openAccount(scene);
      await losingReply(() => flip(phone, false));
      await phone.tap('Try again');
      expect(await shownKey(phone)).toBe(secret);
    },
  },
  {
    route: 'POST /account/two-factor/confirm',
    outcome: 'two-factor is found to be on',
    async play(scene) {
      const { phone, losingReply } = scene;
      await openAccount(scene);
      await flip(phone, false);
      await enterCode(phone, await shownKey(phone));
      await losingReply(() => phone.tap(/^Turn on$/));
      await phone.see('Two-factor is on.');
      expect(await isOn(scene)).toBe(true);
    },
  },
  {
    route: 'POST /account/two-factor/disable',
    outcome: 'two-factor is found to be off',
    async play(scene) {
      const { school, phone, losingReply } = scene;
      await signIn(phone, school);
      await seeBusList(phone);
      const secret = await turnTwoFactorOn(school.transporter);
      await phone.tap('Account');
      await flip(phone, true);
      await fill(phone, { Password: school.transporter.password });
      await enterCode(phone, secret);
      await losingReply(() => phone.tap(/^Turn off$/));
      await phone.see('Two-factor is off.');
      expect(await isOn(scene)).toBe(false);
    },
  },
  {
    route: 'POST /account/check-mail',
    outcome: 'the switch is found to be off',
    async play(scene) {
      const { school, phone, losingReply } = scene;
      const mail = (checked: boolean) =>
        phone.page.getByRole('switch', { name: 'Mail about Check', checked, disabled: false });
      await openAccount(scene);
      await losingReply(() => mail(true).tap());
      await mail(false).waitFor();
      expect(await school.transporter.api.alerts.checkMail()).toEqual({ on: false });
    },
  },
  {
    route: 'POST /feedback',
    outcome: 'the message is not called unsent, and arrives once',
    async play(scene) {
      const { server, school, phone, losingReply } = scene;
      const text = 'Bus 7 needs a new stop.';
      await openAccount(scene);
      await phone.tap('Feedback');
      await fill(phone, { 'Your message': text });
      await losingReply(() => phone.tap('Send'));
      await phone.see('The message may be sent already.');
      await phone.tap(/^Back$/);
      await phone.see('It may or may not have reached your transport office.');
      await phone.tap('Keep writing');
      await phone.tap('Send');
      await phone.see('Feedback sent. Thank you.');
      expect(await officeOf(server).feedback({ school: school.code })).toMatchObject([{ text }]);
    },
  },
];
