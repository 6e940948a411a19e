import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  createSecretKey,
  hkdfSync,
  randomBytes,
  timingSafeEqual,
  type KeyObject,
} from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** 32 random bytes as base64url. */
export function randomSecret(): string {
  return randomBytes(32).toString('base64url');
}

/** Everything that depends on SERVER_SECRET. Each use has a key of its own. */
export class Secrets {
  /** Tells one SERVER_SECRET from another, and reveals neither. */
  readonly fingerprint: string;
  private readonly cipherKey: KeyObject;
  private readonly hashKey: KeyObject;

  constructor(private readonly serverSecret: string) {
    this.fingerprint = this.keyFor('fingerprint').export().toString('base64url');
    this.cipherKey = this.keyFor('encryption');
    this.hashKey = this.keyFor('hashing');
  }

  /** A key for signing one kind of token. Derive it once and keep it. */
  keyFor(purpose: string): KeyObject {
    const bytes = hkdfSync('sha256', this.serverSecret, 'school-transport', purpose, 32);
    return createSecretKey(Buffer.from(bytes));
  }

  /** For random secrets that are looked up and never read back. Not for passwords. */
  hash(secret: string): string {
    return createHmac('sha256', this.hashKey).update(secret).digest('base64url');
  }

  /** Compares in constant time. */
  same(one: string, other: string): boolean {
    return timingSafeEqual(Buffer.from(this.hash(one)), Buffer.from(this.hash(other)));
  }

  encrypt(plain: string): string {
    const nonce = randomBytes(NONCE_BYTES);
    const cipher = createCipheriv(CIPHER, this.cipherKey, nonce);
    const body = Buffer.concat([cipher.update(plain, 'utf8'), cipher.final()]);
    return Buffer.concat([nonce, body, cipher.getAuthTag()]).toString('base64url');
  }

  decrypt(sealed: string): string {
    const bytes = Buffer.from(sealed, 'base64url');
    const decipher = createDecipheriv(CIPHER, this.cipherKey, bytes.subarray(0, NONCE_BYTES));
    decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
    const body = bytes.subarray(NONCE_BYTES, -TAG_BYTES);
    return Buffer.concat([decipher.update(body), decipher.final()]).toString('utf8');
  }
}
