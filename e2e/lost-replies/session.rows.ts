import { API_PREFIX, type TokenPair } from '@school-transport/types';
import { expect, officeOf, type Phone } from '../support';
import {
  enterCode,
  expireTokens,
  pickSchool,
  seeBusList,
  seeWelcome,
  signIn,
  step,
  turnTwoFactorOn,
} from '../support/entry';
import { database, storedText } from '../support/storage';
import { TripBoard } from '../support/trip-board';
import type { Row, Scene } from './row';

/** The phone's secret, once it has been stored. */
async function secretOf(phone: Phone): Promise<{ tokens: TokenPair; driverToken: string }> {
  const read = async () => (await database(phone))['session.secret'];
  await expect.poll(read).toBeDefined();
  return JSON.parse((await read())!);
}

/** Gives a check that the server has ended the phone's session, and the phone keeps no trace. */
async function watchSession({ server, phone }: Scene) {
  const { tokens, driverToken } = await secretOf(phone);
  const token = driverToken ?? tokens.accessToken;
  const headers = { authorization: `Bearer ${token}` };
  const status = async () =>
    (await fetch(`${server.url}${API_PREFIX}/account`, { headers })).status;
  expect(await status()).not.toBe(401);
  return async () => {
    await seeWelcome(phone);
    expect(await status()).toBe(401);
    await phone.relaunch();
    await seeWelcome(phone);
    await expect.poll(() => storedText(phone)).not.toContain('ended-session');
    expect(await storedText(phone)).not.toContain(token);
    expect(await phone.text(/Access revoked|session has ended/).count()).toBe(0);
  };
}

export const sessionRows: Row[] = [
  {
    route: 'POST /auth/sign-in',
    outcome: 'a second tap signs in',
    async play({ school, phone, losingReply }) {
      await losingReply(() => signIn(phone, school));
      await phone.see('No connection');
      await phone.tap(/^Sign in$/);
      await seeBusList(phone);
    },
  },
  {
    route: 'POST /auth/enrol',
    outcome: 'the QR still lets one phone in',
    async play({ server, school, phone, losingReply }) {
      const email = `new-${school.transporter.email}`;
      const { qr } = await officeOf(server).invite({ email, schools: [school.code] });
      await phone.showCamera(qr);
      await pickSchool(phone, school);
      await phone.tap('Transporter');
      await losingReply(() => phone.tap('Scan school QR'));
      await phone.see('No connection');
      await phone.relaunch();
      await phone.tap('Scan school QR');
      await step(phone, '4 Set a password').waitFor();
      const again = school.transporter.api.auth.enrol({ qr });
      await expect(again).rejects.toHaveProperty('code', 'enrolment_invalid');
    },
  },
  {
    route: 'POST /auth/two-factor',
    outcome: 'a second tap signs in with the same code',
    async play({ school, phone, losingReply }) {
      const secret = await turnTwoFactorOn(school.transporter);
      await signIn(phone, school);
      await enterCode(phone, secret);
      await losingReply(() => phone.tap('Verify'));
      await phone.see('No connection');
      await phone.tap('Verify');
      await seeBusList(phone);
    },
  },
  {
    route: 'POST /auth/refresh',
    outcome: 'the session goes on',
    async play({ school, phone, losingReply }) {
      await signIn(phone, school);
      await seeBusList(phone);
      await expireTokens(phone, 'accessToken');
      await losingReply(() => phone.relaunch());
      await phone.tap('Account');
      await expect.poll(async () => (await secretOf(phone)).tokens.accessToken).not.toBe('expired');
      await phone.see(school.transporter.email);
    },
  },
  {
    route: 'POST /auth/sign-out',
    outcome: 'the user is signed out on both sides',
    async play(scene) {
      const { school, phone, losingReply } = scene;
      await signIn(phone, school);
      await phone.tap('Account');
      const expectEnded = await watchSession(scene);
      await losingReply(() => phone.tap('Sign out'));
      await expectEnded();
    },
  },
  {
    route: 'POST /driver/sessions',
    outcome: 'Try again opens the bus',
    async play({ school, phone, losingReply }) {
      await phone.showCamera(await school.driverCode('7'));
      await losingReply(() => phone.tap('Driver'));
      await phone.see('No connection');
      await phone.tap('Try again');
      await phone.page.getByTestId('trip-board').waitFor();
    },
  },
  {
    route: 'POST /auth/end-session',
    outcome: 'the driver is out on both sides',
    async play(scene) {
      const { school, phone, losingReply } = scene;
      const board = await TripBoard.open(phone, await school.driverCode('7'));
      const expectEnded = await watchSession(scene);
      await losingReply(() => board.exit());
      await expectEnded();
    },
  },
  {
    route: 'POST /auth/end-session',
    outcome: 'an exit made offline before a relaunch has still reached the server',
    async play(scene) {
      const { school, phone, losingReply } = scene;
      const board = await TripBoard.open(phone, await school.driverCode('7'));
      const expectEnded = await watchSession(scene);
      await phone.setOffline(true);
      await board.exit();
      await seeWelcome(phone);
      await phone.kill();
      await phone.setOffline(false);
      await losingReply(() => phone.relaunch());
      await expectEnded();
    },
  },
];
