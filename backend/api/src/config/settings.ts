import ipaddr from 'ipaddr.js';
import { isIP } from 'node:net';
import { resolve } from 'node:path';
import { z } from 'zod';
import { alertSettingsSchema, type AlertSettings } from './alert-settings';
import { DEFAULT_DATA_DIR, ensureLocalSecret, type SecretName } from './local-secrets';
import { WEB_DIR } from './paths';

const MIN_SECRET_LENGTH = 32;
const LOG_LEVELS = ['debug', 'info', 'warn', 'error'] as const;

/** A class, so that services can ask for it by type. */
export abstract class Settings implements AlertSettings {
  abstract readonly host: string;
  abstract readonly port: number;
  /** Holds the embedded database; unused with a `databaseUrl`. */
  abstract readonly dataDir: string;
  abstract readonly databaseUrl?: string | undefined;
  abstract readonly serverSecret: string;
  abstract readonly officeKey: string;
  /** The web build, served if the folder exists. */
  abstract readonly webDir: string;
  abstract readonly logLevel: (typeof LOG_LEVELS)[number];
  /** Addresses and ranges whose X-Forwarded-For is believed. */
  abstract readonly trustedProxies: string[];
  /** Failed sign-ins allowed from one address in a minute. */
  abstract readonly failureLimit: number;
  /** How long a request may take to arrive. */
  abstract readonly requestTimeoutMs: number;
  /** Where a backup is made each night. */
  abstract readonly backupDir?: string;
  abstract readonly publicUrl?: AlertSettings['publicUrl'];
  abstract readonly mail?: AlertSettings['mail'];
  abstract readonly webhook?: AlertSettings['webhook'];
}

export type Place = Pick<Settings, 'databaseUrl' | 'dataDir'>;

/** The command line's options, as typed. */
export interface SettingOptions {
  host?: string;
  port?: string | number;
  data?: string;
  backups?: string;
}

const secret = z
  .string('is required with DATABASE_URL; make one with: openssl rand -base64 32')
  .min(MIN_SECRET_LENGTH, `must have ${MIN_SECRET_LENGTH} characters or more`);

function wholeNumber(min: number, max: number): z.ZodType<number> {
  const range = `must be a whole number from ${min} to ${max}`;
  const inRange = z.number().min(min, range).max(max, range);
  return z.coerce.string().regex(/^\d+$/, range).transform(Number).pipe(inRange);
}

function isAddressOrRange(text: string): boolean {
  const [address = '', bits] = text.split('/');
  return (
    isIP(address) > 0 && (bits === undefined || (ipaddr.isValidCIDR(text) && Number(bits) > 0))
  );
}

const placeSchema = z.object({
  '--data': z.string().min(1, 'cannot be empty').default(DEFAULT_DATA_DIR),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host/database')
    .optional(),
});

const serverSchema = placeSchema.extend({
  '--host': z.string().min(1, 'cannot be empty').default('127.0.0.1'),
  '--port': wholeNumber(0, 65535).default(3000),
  '--backups': z.string().min(1, 'cannot be empty').optional(),
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('info'),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .refine(
      (entries) => entries.every(isAddressOrRange),
      "must list the proxies' addresses or ranges, such as 127.0.0.1,10.0.0.0/24",
    )
    .default([]),
  FAILURE_LIMIT: wholeNumber(1, 100_000).default(30),
  REQUEST_TIMEOUT_SECONDS: wholeNumber(1, 3600).default(120),
});

const secretsSchema = z.object({
  SERVER_SECRET: secret,
  OFFICE_KEY: secret.regex(/^[!-~]*$/, 'may hold only ASCII letters, digits and punctuation'),
});

/** Parses settings keyed by the names that the user knows, and reports every fault at once. */
function checkSettings<T>(schema: z.ZodType<T>, given: Record<string, unknown>): T {
  const parsed = schema.safeParse(given);
  if (parsed.success) return parsed.data;
  const faults = parsed.error.issues.map(({ path, message }) => `${path.join('.')} ${message}`);
  throw new Error(faults.join('\n'));
}

/** An empty variable counts as unset. */
function byName(options: SettingOptions, env: NodeJS.ProcessEnv): Record<string, unknown> {
  return {
    ...Object.fromEntries(Object.entries(env).filter(([, value]) => value)),
    '--host': options.host,
    '--port': options.port,
    '--data': options.data,
    '--backups': options.backups,
  };
}

/** Where the data is, for commands that need no more. It makes no secret. */
export function loadPlace(options: SettingOptions, env: NodeJS.ProcessEnv): Place {
  const given = checkSettings(placeSchema, byName(options, env));
  return { dataDir: resolve(given['--data']), databaseUrl: given.DATABASE_URL };
}

export function loadSettings(options: SettingOptions, env: NodeJS.ProcessEnv): Settings {
  const given = checkSettings(serverSchema, byName(options, env));
  const alerts = checkSettings(alertSettingsSchema, byName(options, env));
  const place = loadPlace(options, env);
  const find = (name: SecretName): string | undefined =>
    env[name] || (place.databaseUrl ? undefined : ensureLocalSecret(place.dataDir, name));
  const secrets = checkSettings(secretsSchema, {
    SERVER_SECRET: find('SERVER_SECRET'),
    OFFICE_KEY: find('OFFICE_KEY'),
  });
  return {
    ...place,
    ...alerts,
    backupDir: given['--backups'] && resolve(given['--backups']),
    host: given['--host'],
    port: given['--port'],
    serverSecret: secrets.SERVER_SECRET,
    officeKey: secrets.OFFICE_KEY,
    webDir: WEB_DIR,
    logLevel: given.LOG_LEVEL,
    trustedProxies: given.TRUST_PROXY,
    failureLimit: given.FAILURE_LIMIT,
    requestTimeoutMs: given.REQUEST_TIMEOUT_SECONDS * 1000,
  };
}
