import { randomUUID } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { onTestFinished } from 'vitest';
import { backup } from '../../src/cli/backup/backup';
import { restore } from '../../src/cli/backup/restore';
import type { Place, Settings } from '../../src/config/settings';
import { outbox, students, tripRiders } from '../../src/infra/database/schema';
import { guardedMember, member, PASSWORD, signIn } from '../accounts/support';
import { Phone, scratchFolder, SERVER_SECRET, TestApi } from '../support';

export const AWKWARD_NAME = 'Zoë "Z" O\'Neil\\, {null}\n\u2028李 🚌';

export const newFile = () => join(scratchFolder(), 'night.backup');

export function backUp({ dataDir, databaseUrl }: Place, file: string) {
  return backup(file, { data: dataDir }, { DATABASE_URL: databaseUrl });
}

export function restoreTo({ dataDir, databaseUrl }: Place, file: string, secret = SERVER_SECRET) {
  return restore(file, { data: dataDir }, { DATABASE_URL: databaseUrl, SERVER_SECRET: secret });
}

export function serve(settings: Settings) {
  const api = new TestApi();
  onTestFinished(() => api.close());
  return api.start(settings);
}

/** A copy of a backup with its bytes changed. */
export function withBytes(file: string, change: (bytes: Buffer) => Buffer): string {
  const copy = newFile();
  writeFileSync(copy, change(readFileSync(file)));
  return copy;
}

/** A copy with its text changed, under a good checksum. */
export function withText(file: string, change: (text: string) => string): string {
  return withBytes(file, (bytes) => gzipSync(change(gunzipSync(bytes).toString())));
}

/** Uses the product widely enough that a column of every type holds a value. */
export async function useEverything(api: TestApi) {
  const user = await guardedMember(api);
  const { school, token } = user;
  await user.challenge();
  await user.invite();
  const newcomer = await member(api);
  const change = { current: PASSWORD, next: 'green bus 43' };
  await api.post('/account/password', change, newcomer.token).expect(204);
  await api.post('/auth/enrol', { qr: await newcomer.invite() }).expect(200);
  await signIn(api, user.email, 'wrong password 1').expect(401);
  await api.seed.transporter([], { disabledAt: api.clock.instant() });

  const bus = await api.seed.bus(school.id, [AWKWARD_NAME, 'Ben Ito']);
  const [ann, ben] = bus.students;
  const earlier = await Phone.on(api, bus.id);
  await api.delete('/driver/session', earlier.token).expect(204);
  await api.post(`/buses/${bus.id}/driver-code/regenerate`, {}, token).expect(200);

  const phone = await Phone.on(api, bus.id);
  await phone.start();
  const mistake = phone.mark(ben!);
  await phone.send(phone.mark(ann!), mistake, phone.undo(mistake), phone.mark(ben!, 'dropped'));
  const named = { at: api.clock.instant(), driverName: 'Sam Reed' };
  await phone.end();
  await phone.send({ id: randomUUID(), type: 'guest', name: 'Ola Berg', ...named });
  await phone.onTrip('resume').expect(200);
  await phone.onTrip('end', { busChecked: true, ...named }).expect(200);
  await phone.start('from_school');
  await api.seed.changeRides(ben!.id, () => ({ stopName: 'Mill Lane' }));
  await api.database.db
    .update(students)
    .set({ driverNote: 'Waits inside', metBy: ['Gran "Bea", {Senior}', 'NULL'] });
  await api.database.db.update(tripRiders).set({ plan: { toBus: '4' } });

  const mail = {
    channel: 'mail',
    recipient: user.email,
    subject: 'Check',
    body: 'A\n\nB',
  } as const;
  // A restore goes by the real time, and keeps only the last day's messages.
  const createdAt = new Date().toISOString();
  const waiting = { whileOpen: [randomUUID()], createdAt, dueAt: named.at };
  await api.database.db
    .insert(outbox)
    .values({ id: randomUUID(), schoolId: school.id, ...mail, ...waiting });

  const feedback = { text: 'The stop order is wrong.', category: 'Idea', schoolId: school.id };
  for (const sender of [token, phone.token])
    await api.post('/feedback', feedback, sender).expect(204);
  return { user, bus, phone };
}
