import type { ErrorCode } from '@school-transport/types';

/** Why `next` cannot be the new password, or null if it can. */
export function passwordFault(
  next: string,
  current?: string,
): Extract<ErrorCode, 'weak_password' | 'same_password'> | null {
  const { length } = [...next];
  const strong = length >= 8 && length <= 64 && /\p{L}/u.test(next) && /\p{Nd}/u.test(next);
  if (!strong) return 'weak_password';
  return next === current ? 'same_password' : null;
}
