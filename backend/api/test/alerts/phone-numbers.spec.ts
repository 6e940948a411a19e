import { eq } from 'drizzle-orm';
import { expect, it, vi } from 'vitest';
import { log } from '../../src/common/log';
import { buses, students } from '../../src/infra/database/schema';
import { schoolWithAlerts } from './support';

it("a flag offers the driver's number, else the bus's, else one given that day", async () => {
  const { api, school, token, phones } = await schoolWithAlerts({});
  const { bus } = await phones[7].start('from_school');
  const askForHelp = async (driverPhone?: string) => {
    api.clock.advance(1000);
    const id = crypto.randomUUID();
    await api.post(`/buses/${bus.id}/help`, { id, driverPhone }, phones[7].token).expect(204);
    return (await api.get(`/schools/${school.id}/flags`, token())).body.flags.at(-1).driverPhone;
  };

  expect(await askForHelp()).toBeNull();
  await phones[7].onTrip('still-driving', { driverPhone: '555 0101' }).expect(200);
  expect(await askForHelp()).toBe('555 0101');
  await api.database.db.update(buses).set({ phone: '555 0102' }).where(eq(buses.id, bus.id));
  expect(await askForHelp()).toBe('555 0102');
  expect(await askForHelp('555 0103')).toBe('555 0103');
});

it("a guardian's number reaches no driver, log or other school, and goes with the child", async () => {
  const { api, school, token, phones, rideHome, openFlags } = await schoolWithAlerts({});
  const logged = (['debug', 'info', 'warn', 'error'] as const).map((level) => vi.spyOn(log, level));
  const stranger = await api.seed.transporter([(await api.seed.school()).id]);
  await rideHome(8);
  const [{ id, busId }] = (await openFlags()) as [{ id: string; busId: string }];
  const ofSchool = ['today', 'flags', `flags/${id}`].map((end) => `/schools/${school.id}/${end}`);
  const paths = [...ofSchool, `/buses/${busId}/board`, `/buses/${busId}/roster`];
  const seenBy = async (bearer: string) =>
    (await Promise.all(paths.map((path) => api.get(path, bearer)))).map(({ text }) => text).join();

  expect(await seenBy(token())).toContain('555 0199');
  expect(await seenBy(phones[8].token)).toContain('Zuleikha');
  expect(await seenBy(phones[8].token)).not.toContain('555 0199');
  expect(await seenBy(stranger.token)).not.toContain('555 0199');
  expect(JSON.stringify(logged.map(({ mock }) => mock.calls))).not.toContain('555 0199');

  await school.office.erase(school.code, { studentId: '3', confirm: true });
  expect(await seenBy(token())).not.toContain('555 0199');
  expect(await api.database.db.$count(students, eq(students.guardianPhone, '555 0199'))).toBe(2);
});
