import { resolve } from 'node:path';
import { z } from 'zod';
import { DEFAULT_DATA_DIR, ensureLocalSecret, type SecretName } from './local-secrets';
import { WEB_DIR } from './paths';

const MIN_SECRET_LENGTH = 32;
const PORT_RANGE = 'must be a whole number from 0 to 65535';

/** A class, so that services can ask for it by type. */
export abstract class Settings {
  abstract readonly host: string;
  abstract readonly port: number;
  /** Holds the embedded database; unused with a `databaseUrl`. */
  abstract readonly dataDir: string;
  abstract readonly databaseUrl?: string | undefined;
  abstract readonly serverSecret: string;
  abstract readonly officeKey: string;
  /** The web build, served if the folder exists. */
  abstract readonly webDir: string;
}

/** The command line's options, as typed. */
export interface SettingOptions {
  host?: string;
  port?: string | number;
  data?: string;
}

const secret = z
  .string('is required with DATABASE_URL; make one with: openssl rand -base64 32')
  .min(MIN_SECRET_LENGTH, `must have ${MIN_SECRET_LENGTH} characters or more`);

const placeSchema = z.object({
  '--host': z.string().min(1, 'cannot be empty').default('127.0.0.1'),
  '--port': z.coerce
    .string()
    .regex(/^\d+$/, PORT_RANGE)
    .transform(Number)
    .pipe(z.number().max(65535, PORT_RANGE))
    .default(3000),
  '--data': z.string().min(1, 'cannot be empty').default(DEFAULT_DATA_DIR),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host/database')
    .optional(),
});

const secretsSchema = z.object({
  SERVER_SECRET: secret,
  OFFICE_KEY: secret.regex(/^[!-~]*$/, 'may hold only ASCII letters, digits and punctuation'),
});

/** Parses settings keyed by the names that the user knows, and reports every fault at once. */
export function checkSettings<T>(schema: z.ZodType<T>, given: Record<string, unknown>): T {
  const parsed = schema.safeParse(given);
  if (parsed.success) return parsed.data;
  const faults = parsed.error.issues.map(({ path, message }) => `${path.join('.')} ${message}`);
  throw new Error(faults.join('\n'));
}

export function loadSettings(options: SettingOptions, env: NodeJS.ProcessEnv): Settings {
  const place = checkSettings(placeSchema, {
    '--host': options.host,
    '--port': options.port,
    '--data': options.data,
    DATABASE_URL: env.DATABASE_URL || undefined,
  });
  const dataDir = resolve(place['--data']);
  const find = (name: SecretName): string | undefined =>
    env[name] || (place.DATABASE_URL ? undefined : ensureLocalSecret(dataDir, name));
  const secrets = checkSettings(secretsSchema, {
    SERVER_SECRET: find('SERVER_SECRET'),
    OFFICE_KEY: find('OFFICE_KEY'),
  });
  return {
    host: place['--host'],
    port: place['--port'],
    dataDir,
    databaseUrl: place.DATABASE_URL,
    serverSecret: secrets.SERVER_SECRET,
    officeKey: secrets.OFFICE_KEY,
    webDir: WEB_DIR,
  };
}
