import { ListMotion, TouchGuard } from './touch-guard';

afterEach(() => void jest.useRealTimers());

it('never takes a touch for a still one because the finger has since rested', () => {
  jest.useFakeTimers();
  const list = new ListMotion();
  const guard = new TouchGuard(list);
  guard.begin();
  expect(guard.isStill).toBe(true);

  list.pushed();
  jest.advanceTimersByTime(10_000);
  expect(guard.isStill).toBe(false);
  guard.begin();
  expect(guard.isStill).toBe(true);
});
