import { existsSync } from 'node:fs';
import { readFile, rm } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { MOBILE, ROOT, WORK } from '../lib/paths';
import { tool } from '../lib/tools';
import { totalsOf, type Report, type Totals } from './totals';

// On two cores the runners would take one worker, though the tests mostly wait.
// Beyond four, the servers and browsers that they start use up a laptop's memory.
const WORKERS = Math.min(4, availableParallelism());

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
  const common = [`--maxWorkers=${WORKERS}`, `--outputFile=${file}`];
  const { failed } = await tool(runner, [...options, ...common], {
    cwd,
    stdio: 'inherit',
    reject: false,
  });
  const report = existsSync(file) ? (JSON.parse(await readFile(file, 'utf8')) as Report) : null;
  return totalsOf(report, failed);
}
