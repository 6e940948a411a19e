import { mkdirSync, mkdtempSync, readdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { localSecretPath, readLocalSecret } from './local-secrets';
import { loadSettings } from './settings';

const LONG = 'x'.repeat(32);
let data: string;
beforeEach(() => void (data = mkdtempSync(join(tmpdir(), 'settings-'))));
afterEach(() => rmSync(data, { recursive: true }));

describe('loadSettings', () => {
  it('makes missing secrets once, for the owner alone, where the office command finds them', () => {
    const settings = loadSettings({ data }, {});
    expect(settings).toMatchObject({ host: '127.0.0.1', port: 3000, trustedProxies: [] });
    expect(loadSettings({ data }, {})).toEqual(settings);
    expect(settings.officeKey).not.toBe(settings.serverSecret);
    expect(readLocalSecret(data, 'OFFICE_KEY')).toBe(settings.officeKey);
    for (const name of ['OFFICE_KEY', 'SERVER_SECRET'] as const) {
      expect(statSync(localSecretPath(data, name)).mode & 0o777).toBe(0o600);
    }
  });

  it('mends a secret file that a crash left empty', () => {
    writeFileSync(localSecretPath(data, 'SERVER_SECRET'), '');
    expect(loadSettings({ data }, {}).serverSecret).toBe(readLocalSecret(data, 'SERVER_SECRET'));
  });

  it('makes no SERVER_SECRET for a database that was made with another', () => {
    mkdirSync(join(data, 'database'));
    expect(() => loadSettings({ data }, {})).toThrow('needs the SERVER_SECRET that it was made');
    expect(readdirSync(data)).toEqual(['database']);
  });

  it('does not store secrets that come from the environment', () => {
    const settings = loadSettings({ data }, { OFFICE_KEY: LONG, SERVER_SECRET: `${LONG}y` });
    expect(settings).toMatchObject({ officeKey: LONG, serverSecret: `${LONG}y` });
    expect(readdirSync(data)).toEqual([]);
  });

  it.each([
    [
      {},
      { DATABASE_URL: 'postgres://db/bus' },
      /SERVER_SECRET is required.*\nOFFICE_KEY is required/,
    ],
    [{}, { DATABASE_URL: 'mysql://db' }, /^DATABASE_URL must look like/],
    [{}, { SERVER_SECRET: 'short' }, /^SERVER_SECRET must have 32 characters/],
    [{}, { OFFICE_KEY: `${LONG} é` }, /^OFFICE_KEY may hold only/],
    [{ port: 'http' }, {}, /^--port must be a whole number/],
    [{ port: '' }, {}, /^--port must be a whole number/],
    [{ port: '65536' }, {}, /^--port must be a whole number/],
    [{}, { LOG_LEVEL: 'loud' }, /^LOG_LEVEL must be one of debug/],
    [{}, { TRUST_PROXY: 'true' }, /^TRUST_PROXY must list/],
    [{}, { TRUST_PROXY: '1' }, /^TRUST_PROXY must list/],
    [{}, { TRUST_PROXY: '10.0.0.1, 0.0.0.0/0' }, /^TRUST_PROXY must list/],
    [{}, { TRUST_PROXY: '10.0.0.0/33' }, /^TRUST_PROXY must list/],
    [{}, { FAILURE_LIMIT: '0' }, /^FAILURE_LIMIT must be a whole number from 1/],
    [{}, { REQUEST_TIMEOUT_SECONDS: '2m' }, /^REQUEST_TIMEOUT_SECONDS must be a whole/],
    [{ host: '' }, {}, /^--host cannot be empty/],
  ])('names the fault in %j %j', (options, env, message) => {
    expect(() => loadSettings({ data, ...options }, env)).toThrow(message);
  });
});
