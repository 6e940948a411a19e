import { expect, it } from 'vitest';
import { sum, summaryLine, totalsOf } from './totals';

const file = (status, ...tests) => ({
  status,
  assertionResults: tests.map((test) => ({ status: test })),
});

it.each([
  ['a clean run', [file('passed', 'passed', 'passed')], false, '2 passed, 0 failed'],
  ['a failed test', [file('failed', 'passed', 'failed')], true, '1 passed, 1 failed'],
  ['skips', [file('passed', 'pending', 'skipped')], false, '0 passed, 0 failed, 2 skipped'],
  ['files that do not load', [file('failed'), file('failed')], true, '0 passed, 2 failed'],
  ['an error outside any file', [file('passed', 'passed')], true, '1 passed, 1 failed'],
])('reports %s', (_case, testResults, runFailed, line) => {
  expect(summaryLine(totalsOf({ testResults }, runFailed))).toBe(line);
});

it('counts a runner that crashed before reporting', () => {
  const clean = totalsOf({ testResults: [file('passed', 'passed')] }, false);
  expect(summaryLine(sum([clean, totalsOf(null, true)]))).toBe('1 passed, 1 failed');
});
