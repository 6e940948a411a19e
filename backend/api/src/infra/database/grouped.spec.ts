import { describe, expect, it, vi } from 'vitest';
import { grouped } from './grouped';

describe('grouped', () => {
  it('runs calls made together in bounded groups, and answers each with its own output', async () => {
    const runAll = vi.fn(async (inputs: number[]) => inputs.map((input) => input * 2));
    const double = grouped(runAll);
    const inputs = Array.from({ length: 100 }, (_, index) => index);
    expect(await Promise.all(inputs.map(double))).toEqual(inputs.map((input) => input * 2));
    expect(runAll.mock.calls.map(([group]) => group.length)).toEqual([64, 36]);
  });

  it('fails only the group that failed', async () => {
    const runAll = vi
      .fn(async (inputs: string[]) => inputs)
      .mockRejectedValueOnce(new Error('away'));
    const echo = grouped(runAll);
    const first = await Promise.allSettled([echo('a'), echo('b')]);
    expect(first.map(({ status }) => status)).toEqual(['rejected', 'rejected']);
    expect(await echo('c')).toBe('c');
  });
});
