import { describe, expect, it } from 'vitest';
import { Secrets } from './secrets';

const ours = new Secrets('one server secret');
const theirs = new Secrets('another server secret');

describe('Secrets', () => {
  it('reads back what it encrypted, which never looks the same twice', () => {
    const sealed = ours.encrypt('clé secrète');
    expect(new Secrets('one server secret').decrypt(sealed)).toBe('clé secrète');
    expect(ours.encrypt('clé secrète')).not.toBe(sealed);
  });

  it("refuses another server's or an altered value", () => {
    const sealed = ours.encrypt('secret');
    const altered = Buffer.from(sealed, 'base64url');
    altered[14]! ^= 1;
    expect(() => theirs.decrypt(sealed)).toThrow();
    expect(() => ours.decrypt(altered.toString('base64url'))).toThrow();
  });

  it('derives different hashes, keys and fingerprints from different secrets and purposes', () => {
    expect(ours.hash('token')).not.toBe(theirs.hash('token'));
    expect(ours.fingerprint).not.toBe(theirs.fingerprint);
    expect(ours.keyFor('one').equals(ours.keyFor('other'))).toBe(false);
  });
});
