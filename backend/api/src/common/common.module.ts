import { Module, type DynamicModule } from '@nestjs/common';
import { APP_FILTER, APP_GUARD } from '@nestjs/core';
import { Settings } from '../config/settings';
import { Database } from '../infra/database/database';
import { AccessTokens } from './access/access-tokens';
import { AccessGuard } from './access/access.guard';
import { Callers } from './access/callers';
import { DriverAccess } from './access/driver-access';
import { OfficeAccess } from './access/office-access';
import { TransporterAccess } from './access/transporter-access';
import { Clock } from './clock';
import { ErrorFilter } from './error.filter';
import { OfficeLog } from './office-log/office-log';
import { Secrets } from './secrets';
import { Vacancy } from './vacancy';

/** What is made before Nest starts, and outlives it. */
export interface Foundation {
  settings: Settings;
  database: Database;
  secrets: Secrets;
  clock: Clock;
}

@Module({})
export class CommonModule {
  static on({ settings, database, secrets, clock }: Foundation): DynamicModule {
    const shared = [
      { provide: Settings, useValue: settings },
      { provide: Database, useValue: database },
      { provide: Secrets, useValue: secrets },
      { provide: Clock, useValue: clock },
      AccessTokens,
      Callers,
      DriverAccess,
      OfficeAccess,
      OfficeLog,
      TransporterAccess,
      Vacancy,
    ];
    return {
      module: CommonModule,
      global: true,
      providers: [
        ...shared,
        AccessGuard,
        { provide: APP_GUARD, useExisting: AccessGuard },
        { provide: APP_FILTER, useClass: ErrorFilter },
      ],
      exports: shared,
    };
  }
}
