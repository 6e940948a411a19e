import { listOn } from '@school-transport/rules';
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { dropSchema, migrateBetween } from '../../src/infra/backup/schema-steps';
import { connectDatabase } from '../../src/infra/database/open';
import { driverSessions } from '../../src/infra/database/schema';
import { serve } from '../backup/support';
import { freshSettings, Phone } from '../support';

/** How many migrations release 0.2.0 had. */
const RELEASED = 7;
const [school, seven, four, ann, ben, cal] = Array.from({ length: 6 }, () => randomUUID());

// Ann goes home on another bus. At 01:00 Ben was moved from Bus 7 to Bus 4, and Cal was removed.
const AS_RELEASED = `
  insert into schools (id, code, name, city, timezone, search_key)
    values ('${school}', 'A', 'Hill', 'Leeds', 'UTC', 'hill');
  insert into buses (id, school_id, number, route_name, capacity, version)
    values ('${seven}', '${school}', '7', 'Lake', 40, 6), ('${four}', '${school}', '4', 'Mill', 40, 2);
  insert into students (id, school_id, external_id, name, search_key, class_section, active,
    bus_id, stop_name, stop_order, pm_bus_id, pm_stop_name, pm_stop_order, bus_since)
  values
    ('${ann}', '${school}', '1', 'Ann', 'ann', '1', true, '${seven}', 'Oak', 1, '${four}', 'Gran', 5, null),
    ('${ben}', '${school}', '2', 'Ben', 'ben', '1', true, '${four}', 'Elm', 2, null, '', 0, '2026-03-02T01:00Z'),
    ('${cal}', '${school}', '3', 'Cal', 'cal', '1', false, '${seven}', 'Ash', 3, null, '', 0, null);
  insert into former_rides (bus_id, direction, student_id, stop_name, stop_order, version, until)
  values ('${seven}', 'to_school', '${ben}', 'Yew', 2, 5, '2026-03-02T01:00Z'),
    ('${seven}', 'to_school', '${cal}', 'Ash', 3, 5, '2026-03-02T01:00Z')`;

const stops = (children: { name: string; stopName: string }[]) =>
  children.map(({ name, stopName }) => `${name} ${stopName}`);

it("release 0.2.0's rides keep their buses and stops, and its former ones reach a late Start", async () => {
  const settings = await freshSettings({ blank: true });
  const database = await connectDatabase(settings);
  await database.transaction(async (tx) => {
    await dropSchema(tx, 0);
    await migrateBetween(tx, 0, RELEASED);
    for (const insert of AS_RELEASED.split(';')) await tx.runOnce(insert);
  });
  await database.close();
  const api = await serve(settings);
  api.clock.set('2026-03-02T08:00:00.000Z');
  const [phone, other] = [await Phone.on(api, seven!), await Phone.on(api, four!)];
  await api.database.db.update(driverSessions).set({ startedAt: '2026-03-01T12:00:00.000Z' });

  const lists = [await phone.board(), await other.board()].flatMap((board) =>
    (['to_school', 'from_school'] as const).map((way) => stops(listOn(board, '2026-03-02', way))),
  );
  expect(lists).toEqual([['Ann Oak'], [], ['Ben Elm'], ['Ann Gran']]);
  const start = { direction: 'to_school', listVersion: 5 };
  const { body } = await api.post(`/buses/${seven}/trips`, start, phone.token).expect(200);
  expect(stops(body.students)).toEqual(['Ann Oak', 'Ben Yew', 'Cal Ash']);
});
