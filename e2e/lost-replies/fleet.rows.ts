import { expect } from '../support';
import { signIn } from '../support/entry';
import { choose, fill, leaveOneOnBus, openBus, resolveBusCheck } from '../support/fleet';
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
    outcome: 'the flag is found to be resolved',
    async play(scene) {
      const { school, phone, losingReply } = scene;
      await leaveOneOnBus(school);
      await signIn(phone, school);
      await openBus(phone, '7');
      await phone.tap('Resolve');
      await choose(phone, 'radio', 'Rode home and was dropped');
      await losingReply(() => phone.tap('Save'));
      await phone.see('1/1 dropped');
      expect(await findings(scene)).toEqual(['dropped']);
    },
  },
  {
    route: 'POST /buses/{busId}/reopenings',
    outcome: 'the flag is found to be open again',
    async play(scene) {
      const { school, phone, losingReply } = scene;
      await resolveBusCheck(school);
      await signIn(phone, school);
      await choose(phone, 'checkbox', 'Needs attention');
      await phone.tap('Reopen');
      await losingReply(() => phone.tap('Reopen the flag'));
      await phone.see('walk to the back');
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
      await phone.tap('1 unaccounted');
      await phone.tap(child.name);
      await phone.tap('Correct');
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
      await phone.tap(`Match ${name}`);
      await phone.see('Match a guest');
      await phone.tap(name);
      await losingReply(() => phone.tap(/^Match$/));
      await phone.see('Today’s status');
      expect(await findings(scene)).toEqual(['matched']);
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
