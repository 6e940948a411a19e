/**
 * Wraps a job so that it never overlaps itself. Calls made while it runs share one more turn, so
 * each caller's promise is for a turn that began after its call.
 */
export function oneAtATime(job: () => Promise<void>): () => Promise<void> {
  let running: Promise<void> = Promise.resolve();
  let next: Promise<void> | null = null;
  const start = (): Promise<void> => {
    next = null;
    running = job();
    return running;
  };
  return () => (next ??= running.then(start, start));
}
