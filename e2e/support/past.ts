import { DAY_MS, HOUR_MS } from '@school-transport/rules';
import { serverWithMovingClock } from './moving-clock';
import { seedSchool, type SchoolPlan, type SeededSchool } from './school';
import type { BuiltServer } from './server';

export interface OwnSchool {
  /** The test must dispose of it. */
  server: BuiltServer;
  school: SeededSchool;
}

/**
 * A school that was made some time ago, on a server of its own. A tap can be dated in the past, but a
 * roster and a bus's habits go by the server's clock, which is therefore set back and then put right.
 */
export async function seedSchoolAgo(
  ms: number,
  plan: SchoolPlan,
  backThen?: (school: SeededSchool) => Promise<void>,
): Promise<OwnSchool> {
  const { server, set } = await serverWithMovingClock(Date.now() - ms);
  try {
    const school = await seedSchool(server, plan);
    await backThen?.(school);
    set(Date.now());
    return { server, school };
  } catch (error) {
    await server.dispose();
    throw error;
  }
}

/** A school whose one bus had started by this time last week, and has not today. */
export function onHoliday(): Promise<OwnSchool> {
  return seedSchoolAgo(7 * DAY_MS + HOUR_MS, {}, async (school) => {
    const driver = await school.drive('7');
    const { students } = await driver.start('to_school');
    await driver.mark(students);
    await driver.end();
    await driver.start('from_school');
    for (const kind of ['boarded', 'dropped'] as const) await driver.mark(students, kind);
    await driver.end();
  });
}
