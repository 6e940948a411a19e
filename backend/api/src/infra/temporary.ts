import { rmSync } from 'node:fs';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM'];

/** Removes the file or folder when `work` ends, or when the process is stopped before it does. */
export async function removingAfter<T>(path: string, work: () => Promise<T>): Promise<T> {
  const remove = (): void => rmSync(path, { recursive: true, force: true, maxRetries: 3 });
  // Death by a signal would run no exit handler.
  const exit = (): never => process.exit(1);
  process.once('exit', remove);
  for (const signal of STOP_SIGNALS) process.once(signal, exit);
  try {
    return await work();
  } finally {
    process.off('exit', remove);
    for (const signal of STOP_SIGNALS) process.off(signal, exit);
    remove();
  }
}
