import { Injectable } from '@nestjs/common';
import { writeQr } from '@school-transport/rules';
import type { DriverCode } from '@school-transport/types';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { ApiError } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { randomSecret, Secrets } from '../../common/secrets';
import { Database, type Queries } from '../../infra/database/database';
import { driverCodes } from '../../infra/database/schema';
import { lockBuses, raiseVersions } from '../boards/versions.repository';
import { Hints } from '../hints/hints';
import { findActiveCode, type StoredCode } from './driver-codes.repository';

/** `issuedBy` is a transporter's id, or null for the office. */
@Injectable()
export class DriverCodesService {
  constructor(
    private readonly database: Database,
    private readonly secrets: Secrets,
    private readonly clock: Clock,
    private readonly hints: Hints,
  ) {}

  async read(busId: string): Promise<DriverCode> {
    const code = await findActiveCode(this.database, busId);
    if (!code) throw new ApiError('no_driver_code');
    return this.show(code);
  }

  /** The active code, made only if there is none. */
  generate(busId: string, issuedBy: string | null): Promise<DriverCode> {
    return this.change(busId, async (tx, active) => active ?? this.issue(tx, busId, issuedBy));
  }

  /** Revokes the active code at once, and issues another. */
  regenerate(busId: string, issuedBy: string | null): Promise<DriverCode> {
    return this.change(busId, (tx, active) => this.replace(tx, busId, active, issuedBy));
  }

  /** Replaces these buses' codes for the office, within its transaction. The caller sends the hints. */
  async replaceAll(tx: Queries, busIds: string[]): Promise<void> {
    await lockBuses(tx, busIds);
    for (const busId of busIds)
      await this.replace(tx, busId, await findActiveCode(tx, busId), null);
  }

  /** The id of the bus's active code, if this is its secret. */
  async verify(busId: string, secret: string): Promise<string | undefined> {
    const code = await findActiveCode(this.database, busId);
    const matches = code && this.secrets.same(secret, this.secrets.decrypt(code.secret));
    return matches ? code.id : undefined;
  }

  private async change(
    busId: string,
    choose: (tx: Queries, active: StoredCode | undefined) => Promise<StoredCode>,
  ): Promise<DriverCode> {
    const { schoolId, code, isNew } = await this.database.holding('bus', busId, async (tx) => {
      const [bus] = await lockBuses(tx, [busId]);
      if (!bus) throw new ApiError('other_bus');
      const active = await findActiveCode(tx, busId);
      const code = await choose(tx, active);
      return { ...bus, code, isNew: code !== active };
    });
    if (isNew) this.hints.busesChanged(schoolId, [code.busId]);
    return this.show(code);
  }

  private async replace(
    tx: Queries,
    busId: string,
    active: StoredCode | undefined,
    issuedBy: string | null,
  ): Promise<StoredCode> {
    if (active) {
      const revokedAt = this.clock.instant();
      await tx.db.update(driverCodes).set({ revokedAt }).where(eq(driverCodes.id, active.id));
      // A batch of taps that has just passed the guard now fails its version check, and is refused.
      await raiseVersions(tx, [busId]);
    }
    return this.issue(tx, busId, issuedBy);
  }

  private async issue(tx: Queries, busId: string, issuedBy: string | null): Promise<StoredCode> {
    const code = {
      id: randomUUID(),
      busId: busId.toLowerCase(),
      secret: this.secrets.encrypt(randomSecret()),
      issuedBy,
      issuedAt: this.clock.instant(),
      revokedAt: null,
    };
    await tx.db.insert(driverCodes).values(code);
    return code;
  }

  private show({ busId, secret, issuedAt }: StoredCode): DriverCode {
    return { qr: writeQr({ t: 'driver', b: busId, k: this.secrets.decrypt(secret) }), issuedAt };
  }
}
