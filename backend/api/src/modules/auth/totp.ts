import { Secret, TOTP } from 'otpauth';

const ISSUER = 'School Transport';
const SECRET_BYTES = 20;
const STEPS_OF_TOLERANCE = 1;

/** While one code is acceptable, so are at most this many different ones, itself included. */
export const OVERLAPPING_STEPS = 4 * STEPS_OF_TOLERANCE + 1;

export function newTotpSecret(): string {
  return new Secret({ size: SECRET_BYTES }).base32;
}

/** What an authenticator app reads from the QR code. */
export function totpUri(secret: string, email: string): string {
  return new TOTP({ issuer: ISSUER, label: email, secret }).toString();
}

/** The 30-second step that `code` belongs to, or null if it is not acceptable now. */
export function stepOfCode(secret: string, code: string, now: number): number | null {
  const totp = new TOTP({ secret });
  const drift = totp.validate({ token: code, timestamp: now, window: STEPS_OF_TOLERANCE });
  return drift === null ? null : totp.counter({ timestamp: now }) + drift;
}
