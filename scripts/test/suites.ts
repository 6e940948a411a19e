import { existsSync } from 'node:fs';
import { mkdir, readFile, rm } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { ensureBuilt } from '../build/parts';
import { MOBILE, WORK } from '../lib/paths';
import { tool } from '../lib/tools';
import { totalsOf, type Report, type Totals } from './totals';

export const SUITE_NAMES = ['node', 'app', 'browser'] as const;
export type SuiteName = (typeof SUITE_NAMES)[number];

// With more, the servers and browsers that the workers start use up a laptop's memory.
const CORES = Math.min(4, availableParallelism());

interface Runner {
  program: 'jest' | 'vitest';
  options: string[];
  cwd?: string;
  /** Its output is printed once this has ended, so that the two are not mixed. */
  printAfter?: Promise<unknown>;
}

async function run({ program, options, cwd, printAfter }: Runner): Promise<Totals> {
  const file = join(WORK, `${program}-report.json`);
  await mkdir(WORK, { recursive: true });
  await rm(file, { force: true });
  const { failed, all } = await tool(program, [...options, `--outputFile=${file}`], {
    ...(cwd && { cwd }),
    ...(printAfter ? { all: true } : { stdio: 'inherit' }),
    reject: false,
  });
  await printAfter?.then(() => console.log(all));
  const report = existsSync(file) ? (JSON.parse(await readFile(file, 'utf8')) as Report) : null;
  return totalsOf(report, failed);
}

async function runVitest(suites: SuiteName[]): Promise<Totals> {
  await ensureBuilt();
  const options = ['run', '--reporter=default', '--reporter=json', `--maxWorkers=${CORES + 1}`];
  if (!suites.includes('node')) options.push('--project=browser');
  if (!suites.includes('browser')) options.push('--project=!browser');
  return run({ program: 'vitest', options });
}

/** Vitest's workers spend much of their time waiting for a server or a browser; Jest's use it. */
export function runSuites(suites: SuiteName[]): Promise<Totals[]> {
  const vitest = suites.some((suite) => suite !== 'app') ? runVitest(suites) : undefined;
  const runs = vitest ? [vitest] : [];
  if (suites.includes('app')) {
    const options = ['--json', `--maxWorkers=${vitest ? Math.ceil(CORES / 2) : CORES}`];
    runs.push(run({ program: 'jest', options, cwd: MOBILE, printAfter: vitest }));
  }
  return Promise.all(runs);
}
