import { randomSecret } from '../secrets';

const TOKEN_PREFIX = 'driver.';

export function newDriverToken(): string {
  return TOKEN_PREFIX + randomSecret();
}

export function isDriverToken(token: string): boolean {
  return token.startsWith(TOKEN_PREFIX);
}
