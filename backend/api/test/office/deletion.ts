import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { expect } from 'vitest';
import { corrections } from '../../src/infra/database/schema';
import { backUp, newFile } from '../backup/support';
import type { Phone, TestApi } from '../support';
import { child, schoolWith } from './support';

export const [MONDAY, TUESDAY] = ['2026-03-02', '2026-03-03'];

export type School = Awaited<ReturnType<typeof schoolWith>>;

/** The tables that hold this text anywhere, and the export and a new backup if they do. */
export async function holdersOf(api: TestApi, text: string, school: School) {
  const tables = await api.database.runOnce<{ name: string }>(
    `select tablename as name from pg_tables where schemaname = 'public' order by 1`,
  );
  const contents: Record<string, unknown> = {};
  for (const { name } of tables) contents[name] = await api.database.runOnce(`table "${name}"`);
  contents.export = await registerOf(school);
  const file = newFile();
  await backUp(api.settings, file);
  contents.backup = gunzipSync(readFileSync(file)).toString();
  const holds = (name: string) => new RegExp(text, 'i').test(JSON.stringify(contents[name]));
  return [...Object.keys(contents).filter(holds), ...filesHolding(api, text)];
}

function filesHolding(api: TestApi, text: string) {
  if (api.settings.databaseUrl) return [];
  return readdirSync(api.settings.dataDir, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name))
    .filter((file) => new RegExp(text, 'i').test(readFileSync(file, 'latin1')));
}

export async function registerOf({ office, code }: School) {
  const rows = [];
  for await (const batch of await office.register(code, { from: MONDAY, to: TUESDAY })) {
    rows.push(...batch);
  }
  return rows;
}

export function guest(api: TestApi, name: string) {
  return { id: randomUUID(), type: 'guest', name, at: api.clock.instant() } as const;
}

export async function asTransporter(
  api: TestApi,
  { transporter }: School,
  phone: Phone,
  route: string,
  body: object,
) {
  const request = { id: randomUUID(), tripId: phone.tripId, ...body };
  const token = api.seed.accessToken(transporter.sessionId);
  expect(
    (await api.post(`/buses/${phone.busId}/${route}`, request, token)).body.error,
  ).toBeUndefined();
}

/** A Monday on which a child's name gets everywhere that it can. */
export async function eventfulDay(api: TestApi, first: string, last: string) {
  const name = `${first} ${last}`;
  const others = [child(2, { driver_note: `Sits with ${name}` }), child(3, { bus: 8 })];
  const school = await schoolWith(api, [child(1, { name: `${first} Oldname${last}` }), ...others]);
  const [seven, eight] = [await school.phoneOn('7'), await school.phoneOn('8')];
  const { students } = await seven.start();
  const [friend, own] = [students[0]!, students[1]!];
  const mistake = seven.mark(own);
  await seven.send(mistake, seven.undo(mistake), seven.mark(own), seven.mark(friend));
  await seven.end();
  const id = randomUUID();
  await asTransporter(api, school, seven, 'corrections', {
    ...{ id, date: MONDAY, direction: 'to_school', riderId: own.id },
    ...{ was: 'boarded', status: 'absent', note: `${first} and a friend stayed at home` },
  });
  // As if a flag had been resolved for both of them at once.
  const [line] = await api.database.db.select().from(corrections).where(eq(corrections.id, id));
  await api.database.db
    .insert(corrections)
    .values({ ...line!, line: 9, riderId: friend.id, childId: friend.id });
  await school.load([child(1, { name }), ...others]);

  await eight.start();
  const matched = guest(api, first);
  await eight.send(matched, guest(api, `${last}, ${first}`.toUpperCase()), eight.mark(own));
  await eight.end();
  await eight.send(guest(api, name));
  const match = { guestId: matched.id, childId: own.id, note: `This was ${name}` };
  await asTransporter(api, school, eight, 'guest-matches', match);
  const text = `Nobody met ${name} today.`;
  await api.post('/feedback', { text, category: name }, eight.token).expect(204);
  return { school, seven, eight, own, others };
}
