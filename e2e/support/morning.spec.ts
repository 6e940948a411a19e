import { expect, it } from 'vitest';
import { morningZone } from './morning';

it('is nine in the morning at the tests’ schools, at every hour of the day', () => {
  for (let hour = 0; hour < 24; hour++) {
    const now = new Date(Date.UTC(2027, 2, 28, hour, 59));
    const timeZone = morningZone(now);
    expect(now.toLocaleTimeString('en-GB', { timeZone })).toBe('09:59:00');
  }
});
