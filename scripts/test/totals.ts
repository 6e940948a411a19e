export interface Totals {
  passed: number;
  failed: number;
  skipped: number;
}

/** The JSON report of Jest, which Vitest writes too. */
export interface Report {
  testResults: { status: string; assertionResults: { status: string }[] }[];
}

/** A file or a whole run that breaks outside any test still counts as one failure. */
export function totalsOf(report: Report | null, runFailed: boolean): Totals {
  const totals = { passed: 0, failed: 0, skipped: 0 };
  for (const file of report?.testResults ?? []) {
    const statuses = file.assertionResults.map(({ status }) => status);
    if (file.status === 'failed' && !statuses.includes('failed')) statuses.push('failed');
    for (const status of statuses) {
      totals[status === 'passed' || status === 'failed' ? status : 'skipped'] += 1;
    }
  }
  if (runFailed && totals.failed === 0) totals.failed = 1;
  return totals;
}

export function sum(all: Totals[]): Totals {
  const add = (key: keyof Totals): number => all.reduce((total, each) => total + each[key], 0);
  return { passed: add('passed'), failed: add('failed'), skipped: add('skipped') };
}

export function summaryLine({ passed, failed, skipped }: Totals): string {
  return `${passed} passed, ${failed} failed${skipped > 0 ? `, ${skipped} skipped` : ''}`;
}
