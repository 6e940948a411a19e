import { expect } from '../support';
import { signIn } from '../support/entry';
import {
  answerBusCheck,
  choose,
  dropGuest,
  fill,
  leaveOneOnBus,
  openBus,
  seeLevel,
} from '../support/fleet';
import { onHoliday } from '../support/past';
import type { Row, Scene } from './row';

async function findings({ school }: Scene) {
  const { corrections } = await school.transporter.api.today.read(school.id);
  return corrections.map(({ finding }) => finding);
}

export const fleetRows: Row[] = [
  {
    route: 'POST /buses/{busId}/driver-code',
    outcome: 'the code is found and shown',
    async play({ school, phone, losingReply }) {
      await signIn(phone, school);
      await openBus(phone, '7');
      await phone.tap('Driver QR');
      await losingReply(() => phone.tap('Generate'));
      await phone.see('Issued');
      await phone.seeNo('No connection');
    },
  },
  {
    route: 'POST /buses/{busId}/driver-code/regenerate',
    outcome: 'the new code is found and shown',
    async play({ school, phone, losingReply }) {
      const old = await school.driverCode('7');
      await signIn(phone, school);
      await openBus(phone, '7');
      await phone.tap('Regenerate QR');
      await losingReply(() => phone.tap(/^Regenerate$/));
      await phone.see('Issued');
      await phone.seeNo('No connection');
      expect(await school.driverCode('7')).not.toBe(old);
    },
  },
  {
    route: 'POST /buses/{busId}/resolutions',
    outcome: 'the flag is found to be answered',
    async play(scene) {
      const { school, phone, losingReply } = scene;
      await leaveOneOnBus(school);
      await signIn(phone, school);
      await phone.tap('Answer');
      await choose(phone, 'radio', 'Rode home and was dropped');
      await losingReply(() => phone.tap('Save'));
      await seeLevel(phone, '0 Act now');
      expect(await findings(scene)).toEqual(['dropped']);
    },
  },
  {
    route: 'POST /buses/{busId}/reopenings',
    outcome: 'the flag is found to be open again',
    async play(scene) {
      const { school, phone, losingReply } = scene;
      await answerBusCheck(school);
      await signIn(phone, school);
      await phone.tap('Answered and corrected');
      await phone.tap('Reopen');
      await losingReply(() => phone.tap('Reopen the flag'));
      await phone.see('Reopened:');
      await phone.seeNo('will be taken back');
      expect(await findings(scene)).toEqual(['reopened', 'bus_searched']);
    },
  },
  {
    route: 'POST /buses/{busId}/corrections',
    outcome: 'the correction is found on the record',
    async play(scene) {
      const { school, phone, losingReply } = scene;
      const { child } = await leaveOneOnBus(school);
      await signIn(phone, school);
      await phone.tap(new RegExp(`^${child.name}`));
      await phone.page.getByRole('button', { name: 'Correct' }).last().tap();
      await choose(phone, 'radio', 'Absent');
      await losingReply(() => phone.tap('Save'));
      await phone.see('set aside by a correction');
      expect(await findings(scene)).toEqual(['absent']);
    },
  },
  {
    route: 'POST /buses/{busId}/guest-matches',
    outcome: 'the guest is found to be matched',
    async play(scene) {
      const { school, phone, losingReply } = scene;
      const driver = await school.drive('7');
      const { name } = (await driver.start('to_school')).students[0]!;
      await driver.addGuest(name);
      await signIn(phone, school);
      await openBus(phone, '7');
      await losingReply(() => phone.tap(`This is ${name}`));
      await phone.seeNo('A guest to match');
      expect(await findings(scene)).toEqual(['matched']);
    },
  },
  {
    route: 'POST /schools/{schoolId}/flags/{flagId}/acknowledge',
    outcome: 'the flag is found to be in hand',
    async play({ school, phone, losingReply }) {
      await leaveOneOnBus(school);
      await signIn(phone, school);
      await losingReply(() => phone.tap('I’m on it'));
      await phone.see(`${school.transporter.email} is on it`);
      await phone.page.getByTestId('act-now-banner').waitFor({ state: 'detached' });
    },
  },
  {
    route: 'POST /schools/{schoolId}/paperwork/close',
    outcome: 'the paperwork is found to be closed',
    async play(scene) {
      const { school, phone, losingReply } = scene;
      await dropGuest(school, 'Kim');
      await signIn(phone, school);
      await phone.tap('1 Paperwork');
      await phone.tap('Close all paperwork');
      await losingReply(() => phone.tap('Close as not followed up'));
      await phone.see('No flag is open here');
      await phone.seeNo('The register will say');
      expect(await findings(scene)).toEqual(['not_followed_up']);
    },
  },
  {
    route: 'POST /schools/{schoolId}/no-buses',
    outcome: 'the question is found to be answered',
    ownServer: onHoliday,
    async play({ school, phone, losingReply }) {
      await signIn(phone, school);
      await losingReply(() => phone.tap('No buses today'));
      await phone.see('This ends if one starts.');
    },
  },
  {
    route: 'POST /buses/{busId}/voidings',
    outcome: 'the trip is found to be void',
    async play(scene) {
      const { school, phone, losingReply } = scene;
      await (await school.drive('7')).start('from_school');
      await signIn(phone, school);
      await openBus(phone, '7');
      await phone.tap('Started by mistake?');
      await losingReply(() => phone.tap('Void the trip'));
      await phone.see('No trip yet');
      await phone.seeNo('Its taps stay on record');
      expect(await findings(scene)).toEqual(['voided']);
    },
  },
  {
    route: 'POST /children/search',
    outcome: 'the search is not taken to have found nobody',
    async play({ school, phone, losingReply }) {
      const { name } = (await school.children('7'))[0]!;
      await signIn(phone, school);
      await phone.tap('Find a child');
      await losingReply(() => fill(phone, { 'Child’s name': name }));
      await phone.seeNo('No child with that name');
      // The screen's own poll may try again first.
      await Promise.any([phone.tap('Try again'), phone.see(name)]);
      await phone.see(name);
    },
  },
];
