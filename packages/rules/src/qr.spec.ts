import { expect, it } from 'vitest';
import { readQr, writeQr } from './qr';

it.each([
  [{ t: 'driver', b: 'bus', k: 'key' }, '{"t":"driver","b":"bus","k":"key"}'],
  [{ t: 'enrol', s: 'school', k: 'key' }, '{"t":"enrol","s":"school","k":"key"}'],
])('writes and reads %j', (payload, text) => {
  expect(writeQr(payload)).toBe(text);
  expect(readQr(text)).toEqual(payload);
});

it.each(['', 'https://example.org', 'null', '[]', '{"t":"driver","b":7,"k":"k"}', '{"t":"x"}'])(
  'does not take %j for one of ours',
  (text) => expect(readQr(text)).toBeNull(),
);
