import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { STOP_DEADLINE_MS } from './serve';

const read = (path: string) =>
  readFileSync(new URL(`../../../../../${path}`, import.meta.url), 'utf8');

it.each([
  ['docker/compose.yaml', /stop_grace_period: (\d+)s/],
  ['docs/deployment.md', /TimeoutStopSec=(\d+)/],
])('%s gives the server time to stop', (path, setting) => {
  expect(Number(setting.exec(read(path))?.[1]) * 1000).toBeGreaterThan(STOP_DEADLINE_MS);
});

it('the systemd unit never stops restarting the server', () => {
  expect(read('docs/deployment.md')).toMatch(
    /\[Unit\][^[]*^StartLimitIntervalSec=0$[^[]*\[Service\][^[]*^Restart=always$/m,
  );
});
