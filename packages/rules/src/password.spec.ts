import { expect, it } from 'vitest';
import { passwordFault } from './password';

it.each([
  ['abcdefg1', null],
  ['пароль123', null],
  [`${'a'.repeat(63)}1`, null],
  ['abcdef1', 'weak_password'],
  [`${'a'.repeat(64)}1`, 'weak_password'],
  ['abcdefgh', 'weak_password'],
  ['12345678', 'weak_password'],
  ['current-1', 'same_password'],
])('judges %s', (next, fault) => {
  expect(passwordFault(next, 'current-1')).toBe(fault);
});
