import { Injectable } from '@nestjs/common';
import { ENROLMENT_LIFE_MS, readQr, writeQr } from '@school-transport/rules';
import { and, eq, gt } from 'drizzle-orm';
import { ApiError } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { randomSecret, Secrets } from '../../common/secrets';
import { asId } from '../../common/validation';
import type { Queries } from '../../infra/database/database';
import { enrolments } from '../../infra/database/schema';
import { holdAccount, type StoredAccount } from './accounts';

export interface IssuedEnrolment {
  qr: string;
  expiresAt: string;
}

/** The QR codes that stand in, once, for an account's password. */
@Injectable()
export class Enrolments {
  constructor(
    private readonly secrets: Secrets,
    private readonly clock: Clock,
  ) {}

  /** An account has one at a time, so a mislaid code is withdrawn by issuing another. */
  async issue(tx: Queries, transporterId: string, schoolId: string): Promise<IssuedEnrolment> {
    const code = randomSecret();
    const expiresAt = this.clock.instant(ENROLMENT_LIFE_MS);
    const fields = { schoolId, codeHash: this.secrets.hash(code), expiresAt };
    await tx.db
      .insert(enrolments)
      .values({ transporterId, ...fields })
      .onConflictDoUpdate({ target: enrolments.transporterId, set: fields });
    return { qr: writeQr({ t: 'enrol', s: schoolId, k: code }), expiresAt };
  }

  /** Uses the code up, and gives its account, held. */
  async spend(tx: Queries, qr: string): Promise<StoredAccount> {
    const payload = readQr(qr);
    if (payload?.t !== 'enrol') throw new ApiError('not_an_enrolment_code');
    const usable = and(
      eq(enrolments.codeHash, this.secrets.hash(payload.k)),
      gt(enrolments.expiresAt, this.clock.instant()),
    );
    const [found] = await tx.db.select().from(enrolments).where(usable);
    const genuine = found?.schoolId === asId(payload.s);
    const account = genuine && (await holdAccount(tx, found.transporterId));
    const first = account && (await tx.db.delete(enrolments).where(usable)).rowCount === 1;
    if (!first) throw new ApiError('enrolment_invalid');
    return account;
  }

  async withdraw(tx: Queries, transporterId: string): Promise<void> {
    await tx.db.delete(enrolments).where(eq(enrolments.transporterId, transporterId));
  }
}
