/**
 * A killed app cannot stop its timers, such as the sender's poll, and they would keep Jest running.
 * They are stopped here, as a phone's system would.
 */
const started: NodeJS.Timeout[] = [];

for (const name of ['setTimeout', 'setInterval'] as const) {
  const start = globalThis[name];
  globalThis[name] = (...args) => {
    const timer = start(...args);
    started.push(timer);
    return timer;
  };
}

const stop = clearTimeout;
afterAll(() => started.forEach((timer) => stop(timer)));
