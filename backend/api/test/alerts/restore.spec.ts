import { DAY_MS } from '@school-transport/rules';
import { expect, it } from 'vitest';
import { forgetOldAlerts } from '../../src/infra/backup/forget-old-alerts';
import { ownMailServer } from './receivers';
import { schoolWithAlerts } from './support';

it("after a restore, nothing is sent about the backup's old day, and news is", async () => {
  const inbox = await ownMailServer();
  const { api, email, phones, rideHome, after, openFlags } = await schoolWithAlerts(inbox.env);
  inbox.onMail = () => Promise.reject(new Error('Down'));
  const { students } = await phones[8].start('from_school');
  await phones[8].send(phones[8].mark(students[0]!));
  await rideHome(7);
  await after(0);

  // The backup holds an undelivered mail, repeats to come, and a trip that is still running.
  await forgetOldAlerts(api.database, api.clock.now() + 2 * DAY_MS);
  api.clock.advance(2 * DAY_MS);
  inbox.onMail = async () => undefined;
  await after(0);
  await after(15);
  expect((await openFlags()).map(({ kind }) => kind)).toContain('aboard_overdue');
  expect(inbox.take()).toEqual([]);

  await rideHome(7);
  await after(0);
  expect(inbox.take()).toEqual([`${email} Act now: Hill School, Bus 7, 2 children`]);
});
