export interface Coalesced {
  request(): void;
  stop(): void;
}

/**
 * Runs `task` at once when asked. However many requests come while it runs, or during the rest
 * after it, it is repeated exactly once, so the last change is never missed.
 */
export function coalesce(task: () => Promise<unknown>, restMs: number): Coalesced {
  let state: 'idle' | 'busy' | 'owed' | 'stopped' = 'idle';
  let rest: ReturnType<typeof setTimeout> | undefined;

  function start(): void {
    state = 'busy';
    void task().finally(() => {
      if (state !== 'stopped') rest = setTimeout(wake, restMs);
    });
  }

  function wake(): void {
    if (state === 'owed') start();
    else state = 'idle';
  }

  return {
    request() {
      if (state === 'idle') start();
      else if (state === 'busy') state = 'owed';
    },
    stop() {
      state = 'stopped';
      clearTimeout(rest);
    },
  };
}
