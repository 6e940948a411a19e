import { hash, verify } from '@node-rs/argon2';

/** OWASP's recommended cost. The library's default algorithm is Argon2id. */
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

/** Keyboards differ in how they compose an accented letter, and the password must not. */
function normalised(password: string): string {
  return password.normalize('NFKC');
}

export function hashPassword(password: string): Promise<string> {
  return hash(normalised(password), COST);
}

/** With no stored hash it does the same work, so the time taken does not reveal an account. */
export async function passwordMatches(stored: string | null, typed: string): Promise<boolean> {
  if (stored !== null) return verify(stored, normalised(typed));
  await hashPassword(typed);
  return false;
}
