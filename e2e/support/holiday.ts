import { DAY_MS, HOUR_MS } from '@school-transport/rules';
import { seedSchool, type SeededSchool } from './school';
import { BuiltServer } from './server';

/**
 * A server of its own, with a school whose one bus had started by this time last week and has not
 * today. A bus's habits go by when the server heard of its trips, so the server's clock must move.
 */
export async function onHoliday(): Promise<{ server: BuiltServer; school: SeededSchool }> {
  const setBack = `const now = Date.now; Date.now = () => now() - ${7 * DAY_MS + HOUR_MS};`;
  const settings = { NODE_OPTIONS: `--import=data:text/javascript,${encodeURIComponent(setBack)}` };
  const server = await BuiltServer.launch(settings);
  const school = await seedSchool(server);
  const driver = await school.drive('7');
  await driver.mark((await driver.start('to_school')).students);
  await driver.end();
  await driver.mark((await driver.start('from_school')).students);
  await driver.mark((await driver.board()).students, 'dropped');
  await driver.end();
  settings.NODE_OPTIONS = '';
  await server.restart();
  return { server, school };
}
