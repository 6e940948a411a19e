import { parse } from 'csv-parse/sync';
import { startCli } from '../../scripts/lib/built-cli';
import type { SeededSchool } from './school';
import type { ServerAddress } from './server';

/** Today's register, from the built command. */
export async function exported(
  { url, officeKey }: ServerAddress,
  school: SeededSchool,
): Promise<Record<string, string>[]> {
  const { today } = (await school.transporter.api.today.read(school.id)).school;
  const { stdout } = await startCli(
    ['office', 'export', '--school', school.code, '--from', today, '--to', today],
    { env: { OFFICE_URL: url, OFFICE_KEY: officeKey } },
  );
  return parse<Record<string, string>>(String(stdout), { columns: true, bom: true });
}
