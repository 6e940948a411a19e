import { expect, it, vi } from 'vitest';
import { runMetro } from './metro';
import { appTool } from './tools';

vi.mock('./tools', () => ({ appTool: vi.fn() }));

it.each([
  [{ lan: true, signedIn: true }, undefined],
  [{ lan: true, signedIn: false }, '1'],
  [{ lan: false, signedIn: true }, '1'],
])('with %j, EXPO_OFFLINE is %s', async ({ lan, signedIn }, offline) => {
  const log = vi.spyOn(console, 'log').mockReset().mockReturnValue();
  vi.mocked(appTool).mockResolvedValue({ failed: !signedIn, exitCode: 0 });

  await runMetro({ lan });

  expect(vi.mocked(appTool).mock.lastCall[2].env).toHaveProperty('EXPO_OFFLINE', offline);
  expect(log.mock.calls.join().includes('expo login')).toBe(!signedIn);
});
