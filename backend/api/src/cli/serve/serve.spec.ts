import { afterEach, expect, it, vi } from 'vitest';
import { logOutput } from '../../common/log';
import type { RunningServer } from '../../server';
import { runUntilStopped } from './serve';

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

it('exits 20 seconds after SIGTERM, whatever the database does', async () => {
  vi.useFakeTimers();
  const on = vi.spyOn(process, 'on').mockReturnThis();
  const exit = vi.spyOn(process, 'exit').mockReturnValue(undefined as never);
  const written = vi.spyOn(logOutput, 'write').mockReturnValue();
  void runUntilStopped({ close: () => new Promise(() => undefined) } as unknown as RunningServer);
  on.mock.calls.find(([event]) => event === 'SIGTERM')![1]();
  await vi.advanceTimersByTimeAsync(19_000);
  expect(exit).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1000);
  expect(exit).toHaveBeenCalledWith(1);
  expect(written.mock.lastCall![0]).toContain('did not close in time');
});
