import { logFault } from './log';

export interface Repeating {
  /** Starts the job at once, unless it is running. Resolves when it ends. */
  now(): Promise<void>;
  /** Resolves once the job is no longer running. */
  stop(): Promise<void>;
}

/** Starts a background job at each interval, unless it is still running. Its faults are logged. */
export function repeat(everyMs: number, job: () => Promise<void>): Repeating {
  let running: Promise<void> | undefined;
  const now = (): Promise<void> =>
    (running ??= job()
      .catch(logFault)
      .finally(() => (running = undefined)));
  const timer = setInterval(now, everyMs).unref();
  return {
    now,
    async stop() {
      clearInterval(timer);
      await running;
    },
  };
}
