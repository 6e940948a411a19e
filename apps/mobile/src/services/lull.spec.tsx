import { fingerDown, fingerUp, inLull } from './lull';

beforeEach(() => void jest.useFakeTimers());
afterEach(() => {
  jest.runAllTimers();
  jest.useRealTimers();
});

it('does the work once, even if touches never leave a gap', () => {
  const work = jest.fn();
  fingerDown();
  inLull(work);
  expect(work).not.toHaveBeenCalled();
  for (let touch = 0; touch < 10; touch++) {
    jest.advanceTimersByTime(80);
    fingerUp();
    jest.advanceTimersByTime(50);
    fingerDown();
  }
  expect(work).toHaveBeenCalledTimes(1);
  jest.runAllTimers();
  expect(work).toHaveBeenCalledTimes(1);
});

it('does not lose work that waited behind some that failed', () => {
  const work = jest.fn();
  fingerDown();
  inLull(() => {
    throw new Error('Failed');
  });
  inLull(work);
  expect(() => jest.runAllTimers()).toThrow('Failed');
  jest.runAllTimers();
  expect(work).toHaveBeenCalledTimes(1);
});
