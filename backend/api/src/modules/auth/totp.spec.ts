import { Secret, URI } from 'otpauth';
import { describe, expect, it } from 'vitest';
import { newTotpSecret, stepOfCode, totpUri } from './totp';

const RFC_SECRET = Secret.fromLatin1('12345678901234567890').base32;

describe('stepOfCode', () => {
  // RFC 6238, appendix B, SHA-1. A 6-digit code is the last six of the table's eight digits.
  it.each([
    [59, '94287082', 0x1],
    [1111111109, '07081804', 0x23523ec],
    [1111111111, '14050471', 0x23523ed],
    [1234567890, '89005924', 0x273ef07],
    [2000000000, '69279037', 0x3f940aa],
    [20000000000, '65353130', 0x27bc86aa],
  ])('passes the RFC 6238 vector for %i s', (seconds, code, step) => {
    expect(stepOfCode(RFC_SECRET, code.slice(2), seconds * 1000)).toBe(step);
  });

  it.each([
    [-2, null],
    [-1, 0x273ef07],
    [1, 0x273ef07],
    [2, null],
  ])('with the clock %i steps away gives %s', (steps, step) => {
    expect(stepOfCode(RFC_SECRET, '005924', (1234567890 + steps * 30) * 1000)).toBe(step);
  });
});

describe('totpUri', () => {
  it('gives an authenticator a 160-bit secret, 6 digits and a 30-second step', () => {
    const secret = newTotpSecret();
    const read = URI.parse(totpUri(secret, 'a&b=c@school.example'));

    expect(read).toMatchObject({ label: 'a&b=c@school.example', digits: 6, period: 30 });
    expect(read.secret.base32).toBe(secret);
    expect(read.secret.bytes).toHaveLength(20);
  });
});
