import { Injectable } from '@nestjs/common';
import { readQr } from '@school-transport/rules';
import type { DriverScan, DriverSession } from '@school-transport/types';
import { DriverAccess } from '../../common/access/driver-access';
import { newDriverToken } from '../../common/access/driver-token';
import { endKeyOf } from '../../common/access/end-key';
import { ApiError } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { Secrets } from '../../common/secrets';
import { asId } from '../../common/validation';
import { Database } from '../../infra/database/database';
import { driverSessions } from '../../infra/database/schema';
import { BoardsService } from '../boards/boards.service';
import { DriverCodesService } from '../driver-codes/driver-codes.service';
import { endDriverSession } from './driver-sessions.repository';

@Injectable()
export class DriverSessionsService {
  constructor(
    private readonly database: Database,
    private readonly codes: DriverCodesService,
    private readonly drivers: DriverAccess,
    private readonly boards: BoardsService,
    private readonly secrets: Secrets,
    private readonly clock: Clock,
  ) {}

  async open({ qr, deviceId }: DriverScan): Promise<DriverSession> {
    const payload = readQr(qr);
    if (!payload) throw new ApiError('not_a_bus_code');
    if (payload.t === 'enrol') throw new ApiError('transporter_code');
    const busId = asId(payload.b);
    const codeId = busId && (await this.codes.verify(busId, payload.k));
    if (!codeId) throw new ApiError('bus_code_invalid');

    const token = newDriverToken();
    const tokenHash = this.secrets.hash(token);
    const startedAt = this.clock.instant();
    await this.database.db
      .insert(driverSessions)
      .values({ codeId, deviceId, tokenHash, startedAt });
    const driver = await this.drivers.identify(token).catch((error: unknown) => {
      const isRevoked = error instanceof ApiError && error.code === 'access_revoked';
      throw isRevoked ? new ApiError('bus_code_invalid') : error;
    });
    const board = await this.boards.read(driver);
    return { token, endKey: endKeyOf(this.secrets, tokenHash), board };
  }

  close(sessionId: string): Promise<void> {
    return endDriverSession(this.database, 'id', sessionId, this.clock.instant());
  }
}
