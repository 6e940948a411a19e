import { MINUTE_MS } from '@school-transport/rules';
import { isNull } from 'drizzle-orm';
import { alertSettingsSchema } from '../../src/config/alert-settings';
import { flags } from '../../src/infra/database/schema';
import { AlertPlanner } from '../../src/modules/alerts/alert-planner';
import { AlertSender } from '../../src/modules/alerts/alert-sender';
import { child, schoolWith } from '../office/support';
import { ownApi } from '../operations/support';
import type { TestApi } from '../support';

export const HEAD = 'head@school.test';

/** Plans and sends all that is due, as the server does every few seconds. */
export async function sendAlerts(...instances: TestApi[]) {
  // A round that the timer has begun may hold the school's turn, and a second plan waits for none.
  const [{ database }] = instances as [TestApi];
  await Promise.all(instances.map(({ app }) => app.get(AlertPlanner).plan()));
  await database.transaction((tx) => tx.runOnce('select from alert_rounds for update'));
  await Promise.all(instances.map(({ app }) => app.get(AlertPlanner).plan()));
  await Promise.all(instances.map(({ app }) => app.get(AlertSender).idle()));
}

/** A server with these settings, and a school with two buses in its afternoon. */
export async function schoolWithAlerts(env: object) {
  const api = await ownApi(alertSettingsSchema.parse(env));
  api.clock.advance(8 * 60 * MINUTE_MS);
  const onlyHome = { direction: 'from_school', guardian_phone: '555 0199' };
  const rows = [1, 2, 3].map((id) =>
    child(id, { ...onlyHome, name: `Zuleikha ${id}`, bus: id < 3 ? 7 : 8 }),
  );
  const school = await schoolWith(api, rows);
  await school.office.editSchool(school.code, { name: 'Hill School', escalationEmails: [HEAD] });
  const token = () => api.seed.accessToken(school.transporter.sessionId);
  const look = () => api.get(`/schools/${school.id}/today`, token()).expect(200);
  const phones = { 7: await school.phoneOn('7'), 8: await school.phoneOn('8') };

  return {
    api,
    school,
    token,
    phones,
    email: school.transporter.email,
    openFlags: () => api.database.db.select().from(flags).where(isNull(flags.closedAt)),
    /** Everyone boards, and the trip ends. */
    async rideHome(bus: 7 | 8, { dropped = false, busChecked = true } = {}) {
      const phone = phones[bus];
      const { students } = await phone.start('from_school');
      await phone.send(...students.map((student) => phone.mark(student)));
      if (dropped) await phone.send(...students.map((student) => phone.mark(student, 'dropped')));
      await phone.end(busChecked);
      await look();
    },
    async dropThemAfterAll(bus: 7 | 8) {
      const phone = phones[bus];
      const { students } = (await phone.onTrip('resume').expect(200)).body;
      await phone.send(
        ...students.map((student: { id: string }) => phone.mark(student, 'dropped')),
      );
      api.clock.advance(1000);
      await phone.end();
      await look();
    },
    async after(minutes: number) {
      api.clock.advance(minutes * MINUTE_MS);
      await look();
      await sendAlerts(api);
    },
    status: async () => (await api.get(`/schools/${school.id}/alerts`, token()).expect(200)).body,
  };
}
