import { randomUUID } from 'node:crypto';
import { HOUR_MS, weekdayOf } from '@school-transport/rules';
import { expect, seedSchool, test } from './support';
import { field, signIn } from './support/entry';
import { flagNames, seeLevel } from './support/fleet';
import { serverWithMovingClock } from './support/moving-clock';
import { largeSchool, playSloppyDay } from './support/sloppy-day';

const WANDERER = 44;
const AT_GATE = 12;

test('on a sloppy day with plans and the gate list, the child who wandered off is the only name under Check', async ({
  openPhone,
  onTestFinished,
}) => {
  const clock = await serverWithMovingClock(Date.now() - 10 * HOUR_MS);
  const { server } = clock;
  onTestFinished(() => server.dispose());
  const [school, phone] = await Promise.all([
    seedSchool(server, largeSchool()),
    openPhone({ server, small: true, dark: true }),
  ]);
  const { plans } = school.transporter.api;
  clock.set(Date.now() - 2 * HOUR_MS);

  const { collected } = await playSloppyDay(school, async (notRiding) => {
    const known = notRiding.filter((_, n) => n !== WANDERER);
    const { today } = await plans.gateList(school.id);
    for (const { id } of known.slice(AT_GATE)) {
      await plans.add(school.id, id, {
        id: randomUUID(),
        reason: 'staying',
        from: today,
        days: [weekdayOf(today)],
      });
    }
    await signIn(phone, school);
    await phone.tap('Gate list');
    for (const { name } of known.slice(0, AT_GATE)) {
      await field(phone, 'Child’s name').fill(name);
      const row = phone.page.getByRole('group', { name });
      await row.getByRole('button', { name: 'Collected' }).tap();
      await row.getByRole('button', { name: 'Undo' }).waitFor();
    }
    await phone.tap('Clear');
    await phone.see('543 children still due');
    await phone.screenshot('plans/gate-list-dark');
    expect(await phone.accessibilityFaults()).toEqual([]);
    clock.set(Date.now());
  });

  await phone.relaunch();
  await seeLevel(phone, '5 Act now');
  await phone.tap('2 Check');
  await phone.see(collected[WANDERER]!.name);
  // The other is the bus that was not checked.
  expect((await flagNames(phone)).sort()).toEqual(['Bus 7', collected[WANDERER]!.name].sort());
});
