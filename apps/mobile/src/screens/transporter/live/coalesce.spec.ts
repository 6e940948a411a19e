import { coalesce } from './coalesce';

const [TASK_MS, REST_MS] = [50, 100];

function slowTask() {
  return jest.fn(() => new Promise<void>((resolve) => setTimeout(resolve, TASK_MS)));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('runs at once, and not again unless asked', async () => {
  const task = slowTask();
  coalesce(task, REST_MS).request();
  expect(task).toHaveBeenCalledTimes(1);
  await jest.runAllTimersAsync();
  expect(task).toHaveBeenCalledTimes(1);
});

it.each([
  ['run', 10],
  ['rest', TASK_MS + 10],
])('makes one more run of all that is asked during a %s', async (_phase, wait) => {
  const task = slowTask();
  const { request } = coalesce(task, REST_MS);
  request();
  await jest.advanceTimersByTimeAsync(wait);
  [1, 2, 3].forEach(request);
  expect(task).toHaveBeenCalledTimes(1);
  await jest.runAllTimersAsync();
  expect(task).toHaveBeenCalledTimes(2);
});

it('runs nothing once stopped', async () => {
  const task = slowTask();
  const { request, stop } = coalesce(task, REST_MS);
  request();
  request();
  stop();
  request();
  await jest.runAllTimersAsync();
  expect(task).toHaveBeenCalledTimes(1);
});
