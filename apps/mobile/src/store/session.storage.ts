import { endKeySchema, schoolSchema, tokenPairSchema } from '@school-transport/types';
import { attempt, limitAsync } from 'es-toolkit';
import { z } from 'zod';
import { secrets } from '../services/secrets';
import { storage } from '../services/storage';

const CHOICES_KEY = 'session';
const SECRET_KEY = 'session.secret';

const choicesSchema = z.object({
  role: z.enum(['transporter', 'driver']).nullable(),
  /** The school chosen on Welcome, then the active one. It stays when a session ends. */
  school: schoolSchema.nullable(),
  /** The signed-in transporter, once `school` is known to be one of theirs. */
  accountId: z.string().nullable(),
  /** Why the user is back on Welcome. It stays until dismissed. */
  notice: z.enum(['revoked', 'expired']).nullable(),
});
const recordSchema = choicesSchema.extend({ hasSecret: z.boolean() });

const secretSchema = z.object({
  tokens: tokenPairSchema.nullable(),
  driverToken: z.string().nullable(),
  /** The bus that the driver's token opens. */
  driverBusId: z.string().nullable(),
  driverEndKey: endKeySchema,
});

export type Session = z.infer<typeof choicesSchema> & z.infer<typeof secretSchema>;

export type Role = NonNullable<Session['role']>;

export const NO_SESSION: Session = {
  role: null,
  school: null,
  accountId: null,
  notice: null,
  tokens: null,
  driverToken: null,
  driverBusId: null,
  driverEndKey: undefined,
};

function parseAs<T>(schema: z.ZodType<T>, stored: string | null): T | null {
  const [, value] = attempt(() => schema.parse(JSON.parse(stored ?? '')));
  return value;
}

export interface Restored {
  session: Session;
  /** False if storage would not answer, as a locked keychain does: it may still hold a session. */
  certain: boolean;
}

/** Never fails: whatever cannot be read, the user is asked for again. */
export async function readSession(): Promise<Restored> {
  let session = NO_SESSION;
  try {
    const record = parseAs(recordSchema, await storage.getItem(CHOICES_KEY));
    const { hasSecret, ...choices } = record ?? { hasSecret: false };
    session = { ...NO_SESSION, ...choices, accountId: null };
    if (hasSecret) {
      const secret = parseAs(secretSchema, await secrets.read(SECRET_KEY));
      if (secret) session = { ...session, ...choices, ...secret };
    } else {
      // The iOS keychain outlives a reinstall, so a secret counts only if this install stored it.
      await secrets.remove(SECRET_KEY).catch(() => undefined);
    }
    return { session, certain: true };
  } catch {
    return { session, certain: false };
  }
}

async function write(session: Session): Promise<void> {
  const hasSecret = session.tokens !== null || session.driverToken !== null;
  const storing = hasSecret
    ? secrets.write(SECRET_KEY, JSON.stringify(secretSchema.parse(session)))
    : secrets.remove(SECRET_KEY);
  const [{ status }] = await Promise.allSettled([storing]);
  const record = {
    ...choicesSchema.parse(session),
    hasSecret: hasSecret && status === 'fulfilled',
  };
  await storage.setItem(CHOICES_KEY, JSON.stringify(record));
}

/**
 * Writes land in the order asked. One that fails does not stop a driver at the bus door: the
 * session goes on in memory, and costs at worst another scan or sign-in after a relaunch.
 */
export const writeSession = limitAsync(
  (session: Session): Promise<void> => write(session).catch(() => undefined),
  1,
);
