import { Injectable } from '@nestjs/common';
import { ENROLMENT_LIFE_MS, readQr, writeQr } from '@school-transport/rules';
import { and, eq, gt, type SQL } from 'drizzle-orm';
import { ApiError } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { randomSecret, Secrets } from '../../common/secrets';
import { asId } from '../../common/validation';
import type { Queries } from '../../infra/database/database';
import { enrolments } from '../../infra/database/schema';
import { AccountLock } from './account-lock';
import { holdAccount, type StoredAccount } from './accounts.repository';
import { deleteChallenges } from './challenges.repository';
import { deleteSessions } from './sessions.repository';

export interface IssuedEnrolment {
  /** The secret that `qr` holds. */
  code: string;
  qr: string;
  expiresAt: string;
}

const ofAccount = (id: string): SQL => eq(enrolments.transporterId, id);

/** Locks the account's enrolment, so that its session cannot spend it until the transaction ends. */
async function holdEnrolment(
  { db }: Queries,
  id: string,
): Promise<typeof enrolments.$inferSelect | undefined> {
  return (await db.select().from(enrolments).where(ofAccount(id)).for('update'))[0];
}

/**
 * The QR codes that stand in, once, for an account's password. A code is spent by the first request
 * of the session that it opened (see `TransporterAccess`), since only that shows somebody got in.
 */
@Injectable()
export class EnrolmentsService {
  constructor(
    private readonly lock: AccountLock,
    private readonly secrets: Secrets,
    private readonly clock: Clock,
  ) {}

  /** A mislaid code is withdrawn by issuing another, along with any sign-in begun with it. */
  async issue(
    tx: Queries,
    transporterId: string,
    schoolId: string | null,
  ): Promise<IssuedEnrolment> {
    const code = randomSecret();
    const expiresAt = this.clock.instant(ENROLMENT_LIFE_MS);
    await holdAccount(tx, transporterId);
    await this.passTo(tx, transporterId, null);
    await deleteChallenges(tx, transporterId, { canSetPassword: true });
    await tx.db.delete(enrolments).where(ofAccount(transporterId));
    const codeHash = this.secrets.hash(code);
    await tx.db.insert(enrolments).values({ transporterId, schoolId, codeHash, expiresAt });
    return { code, qr: writeQr({ t: 'enrol', s: schoolId ?? '', k: code }), expiresAt };
  }

  /** Returns the code's account, locked until the transaction ends. */
  async scan(tx: Queries, qr: string): Promise<StoredAccount> {
    const payload = readQr(qr);
    if (payload?.t !== 'enrol') throw new ApiError('not_an_enrolment_code');
    const codeHash = this.secrets.hash(payload.k);
    const isCurrent = gt(enrolments.expiresAt, this.clock.instant());
    const [found] = await tx.db
      .select()
      .from(enrolments)
      .where(and(eq(enrolments.codeHash, codeHash), isCurrent));
    const genuine = found !== undefined && found.schoolId === asId(payload.s);
    const account = genuine && (await holdAccount(tx, found.transporterId));
    const held = account ? await holdEnrolment(tx, account.id) : undefined;
    if (!account || held?.codeHash !== codeHash) throw new ApiError('enrolment_invalid');
    // A forgotten password has often locked the account. Lifting the lock at every scan would
    // give the code's holder endless guesses at the second factor.
    if (!held.scanned) {
      await this.lock.forgive(tx, account.email);
      await tx.db.update(enrolments).set({ scanned: true }).where(ofAccount(account.id));
    }
    return account;
  }

  /**
   * Makes this the one session that the account's code opens, ending an earlier one that was never
   * used. False if the code has been spent.
   */
  async passTo(tx: Queries, transporterId: string, sessionId: string | null): Promise<boolean> {
    const held = await holdEnrolment(tx, transporterId);
    if (!held) return false;
    if (held.sessionId) await deleteSessions(tx, 'id', held.sessionId);
    await tx.db.update(enrolments).set({ sessionId }).where(ofAccount(transporterId));
    return true;
  }
}
