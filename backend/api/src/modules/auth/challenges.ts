import { Injectable } from '@nestjs/common';
import { CHALLENGE_LIFE_MS } from '@school-transport/rules';
import { and, eq, gt } from 'drizzle-orm';
import { Clock } from '../../common/clock';
import { randomSecret, Secrets } from '../../common/secrets';
import { Database, type Queries } from '../../infra/database/database';
import { challenges, transporters } from '../../infra/database/schema';
import type { Entrant } from './sessions';

/** Sign-ins that have passed the first factor and wait for a code. */
@Injectable()
export class Challenges {
  constructor(
    private readonly database: Database,
    private readonly secrets: Secrets,
    private readonly clock: Clock,
  ) {}

  async issue(tx: Queries, { account, canSetPassword }: Entrant): Promise<string> {
    const challenge = randomSecret();
    await tx.db.insert(challenges).values({
      hash: this.secrets.hash(challenge),
      transporterId: account.id,
      canSetPassword,
      expiresAt: this.clock.instant(CHALLENGE_LIFE_MS),
    });
    return challenge;
  }

  async find(challenge: string): Promise<Entrant | undefined> {
    const [entrant] = await this.database.db
      .select({ account: transporters, canSetPassword: challenges.canSetPassword })
      .from(challenges)
      .innerJoin(transporters, eq(transporters.id, challenges.transporterId))
      .where(
        and(
          eq(challenges.hash, this.secrets.hash(challenge)),
          gt(challenges.expiresAt, this.clock.instant()),
        ),
      );
    return entrant;
  }

  /** False if it has been answered or withdrawn since it was found. */
  async spend(tx: Queries, challenge: string): Promise<boolean> {
    const hash = this.secrets.hash(challenge);
    const { rowCount } = await tx.db.delete(challenges).where(eq(challenges.hash, hash));
    return rowCount === 1;
  }

  async withdrawAll(tx: Queries, transporterId: string): Promise<void> {
    await tx.db.delete(challenges).where(eq(challenges.transporterId, transporterId));
  }
}
