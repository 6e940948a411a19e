import { and, eq, inArray, isNull, or } from 'drizzle-orm';
import type { Queries } from '../database/database';
import { NO_SECRET_YET } from '../database/prepare';
import {
  challenges,
  driverCodes,
  enrolments,
  sessions,
  staffRoles,
  storeInfo,
  transporters,
} from '../database/schema';

/** What has to be issued again. */
export interface Forgotten {
  driverCodes: number;
  /** The emails of those who can get in only by a new invitation. Some may be in both lists. */
  transporters: string[];
  staff: string[];
}

/**
 * Withdraws all that was hashed or encrypted under a SERVER_SECRET that is lost. Passwords do not
 * depend on it, but an account that had two-factor must not be left open to its password alone.
 */
export async function forgetSecrets({ db }: Queries): Promise<Forgotten> {
  const revoked = await db
    .update(driverCodes)
    .set({ revokedAt: new Date().toISOString() })
    .where(isNull(driverCodes.revokedAt));
  const invited = db.select({ id: enrolments.transporterId }).from(enrolments);
  const staff = db.select({ id: staffRoles.accountId }).from(staffRoles);
  const { email, isTransporter } = transporters;
  const shutOut = await db
    .select({ email, isTransporter, isStaff: inArray(transporters.id, staff) })
    .from(transporters)
    .where(
      and(
        isNull(transporters.disabledAt),
        or(
          eq(transporters.twoFactorEnabled, true),
          isNull(transporters.passwordHash),
          inArray(transporters.id, invited),
        ),
      ),
    )
    .orderBy(transporters.email);
  await db
    .update(transporters)
    .set({ passwordHash: null })
    .where(eq(transporters.twoFactorEnabled, true));
  await db
    .update(transporters)
    .set({ totpSecret: null, twoFactorEnabled: false, totpUsedSteps: [] });
  for (const table of [sessions, challenges, enrolments]) await db.delete(table);
  await db.update(storeInfo).set({ secretFingerprint: NO_SECRET_YET });
  return {
    driverCodes: revoked.rowCount ?? 0,
    transporters: shutOut.filter((one) => one.isTransporter).map((one) => one.email),
    staff: shutOut.filter((one) => one.isStaff).map((one) => one.email),
  };
}
