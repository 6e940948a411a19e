import { expect } from '../support';
import { signIn } from '../support/entry';
import { openBus } from '../support/fleet';
import type { Row } from './row';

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
];
