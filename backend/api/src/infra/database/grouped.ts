import { setImmediate as nextTurn } from 'node:timers/promises';

/** Keeps one statement small enough that its callers are all answered promptly. */
const MAX_GROUP = 64;

interface Waiting<Input, Output> {
  input: Input;
  resolve(output: Output): void;
  reject(error: unknown): void;
}

/**
 * Lets concurrent requests share one statement, and so one round trip and one commit. Nothing is
 * held back to fill a group: it is whatever arrived while the last one was running.
 * `runAll` answers with one output for each input, in order.
 */
export function grouped<Input, Output>(
  runAll: (inputs: Input[]) => Promise<Output[]>,
): (input: Input) => Promise<Output> {
  const queue: Waiting<Input, Output>[] = [];
  let running = false;

  async function drain(): Promise<void> {
    while (queue.length > 0) {
      // Requests that have already reached the process are read first, and join this group.
      await nextTurn();
      const group = queue.splice(0, MAX_GROUP);
      try {
        const outputs = await runAll(group.map(({ input }) => input));
        group.forEach(({ resolve }, index) => resolve(outputs[index] as Output));
      } catch (error) {
        for (const { reject } of group) reject(error);
      }
    }
    running = false;
  }

  return (input) =>
    new Promise((resolve, reject) => {
      queue.push({ input, resolve, reject });
      if (running) return;
      running = true;
      void drain();
    });
}
