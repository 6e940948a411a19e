import { existsSync } from 'node:fs';
import { readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { MOBILE, ROOT, WORK } from '../lib/paths';
import { tool } from '../lib/tools';
import { totalsOf, type Report, type Totals } from './totals';

const VITEST = ['run', '--reporter=default', '--reporter=json'];

const SUITES = {
  node: { cwd: ROOT, runner: 'vitest', options: [...VITEST, '--project=!browser'] },
  app: { cwd: MOBILE, runner: 'jest', options: ['--json'] },
  browser: { cwd: ROOT, runner: 'vitest', options: [...VITEST, '--project=browser'] },
};

export type SuiteName = keyof typeof SUITES;
export const SUITE_NAMES = Object.keys(SUITES) as SuiteName[];

export async function runSuite(name: SuiteName): Promise<Totals> {
  const { cwd, runner, options } = SUITES[name];
  const file = join(WORK, `${name}-tests.json`);
  await rm(file, { force: true });
  const { failed } = await tool(runner, [...options, `--outputFile=${file}`], {
    cwd,
    stdio: 'inherit',
    reject: false,
  });
  const report = existsSync(file) ? (JSON.parse(await readFile(file, 'utf8')) as Report) : null;
  return totalsOf(report, failed);
}
