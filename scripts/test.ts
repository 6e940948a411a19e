import { Argument, Command } from 'commander';
import { findPgBouncer, findPostgres } from '../backend/api/test/support/postgres';
import { findChromium, NO_CHROMIUM } from '../e2e/support/chromium';
import { runSuites, SUITE_NAMES, type SuiteName } from './test/suites';
import { sum, summaryLine, type Totals } from './test/totals';

/** The tests among `suites` that this machine cannot run, each with its reason. */
function outOfReach(suites: SuiteName[]): string[] {
  const gaps = [];
  if (suites.includes('node') && !findPostgres()) {
    gaps.push('the API tests on PostgreSQL: its initdb and pg_ctl were not found');
  }
  if (suites.includes('node') && !findPgBouncer()) {
    gaps.push('the tests behind PgBouncer: it was not found');
  }
  if (suites.includes('browser') && !findChromium()) gaps.push(`the browser tests: ${NO_CHROMIUM}`);
  return gaps;
}

async function runTests(suites: SuiteName[]): Promise<void> {
  const gaps = outOfReach(suites);
  const totals: Totals[] = [];
  if (gaps.length > 0 && process.env.CI === 'true') {
    console.log('Nothing was run, because with CI=true a missing program is a failure.');
    totals.push({ passed: 0, failed: gaps.length, skipped: 0 });
  } else {
    totals.push(...(await runSuites(suites)));
  }

  const total = sum(totals);
  for (const gap of gaps) console.log(`Skipped ${gap}.`);
  console.log(summaryLine(total));
  process.exitCode = total.failed > 0 ? 1 : 0;
}

await new Command('npm test --')
  .addArgument(new Argument('[suites...]').choices(SUITE_NAMES).default(SUITE_NAMES))
  .action(runTests)
  .parseAsync();
