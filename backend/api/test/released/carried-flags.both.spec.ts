import { DAY_MS } from '@school-transport/rules';
import type { OfficeToday } from '@school-transport/types';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { flags, trips } from '../../src/infra/database/schema';
import { restoreTo, serve } from '../backup/support';
import { freshSettings, OFFICE_KEY } from '../support';

// Release 0.2.0 wrote this backup early on Friday, and showed the flags below. Never make it again.
// It had resolved a child not dropped, a missing check, a missed ride and a bus not started. Monday's
// missed rides, bus not started, child on another bus and guest had lapsed.
const BACKUP = join(import.meta.dirname, 'flagged-week.backup');
const OPEN = [
  '2026-03-02 child_not_dropped 1 Asha',
  '2026-03-02 late_action 2 Eli',
  '2026-03-02 no_bus_check 1',
  '2026-03-05 no_ride_home 1 Chen',
  '2026-03-05 no_ride_home 3 Fay',
];

it('keeps open the flags that release 0.2.0 showed, and no others, as carried over', async () => {
  const settings = await freshSettings({ blank: true });
  await restoreTo(settings, BACKUP);
  const api = await serve(settings);
  api.clock.set('2026-03-06T01:00:00.000Z');
  async function open() {
    const today: OfficeToday = (
      await api.get('/office/schools/50d9c151/today', OFFICE_KEY).expect(200)
    ).body;
    return today.flags
      .map(({ date, kind, bus, names }) => [date, kind, bus, ...names].join(' '))
      .sort();
  }
  expect(await open()).toEqual(OPEN);

  api.clock.advance(2 * DAY_MS);
  await api.database.db.update(trips).set({ flagsStale: true });
  expect(await open()).toEqual(OPEN);
  expect(await api.database.db.select().from(flags)).toMatchObject(
    OPEN.map(() => ({ carriedOver: true })),
  );
});
