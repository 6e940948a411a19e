import { Module, type DynamicModule } from '@nestjs/common';
import { CommonModule, type Foundation } from './common/common.module';
import { AccountModule } from './modules/account/account.module';
import { AlertsModule } from './modules/alerts/alerts.module';
import { AuthModule } from './modules/auth/auth.module';
import { BackupsModule } from './modules/backups/backups.module';
import { BoardsModule } from './modules/boards/boards.module';
import { CorrectionsModule } from './modules/corrections/corrections.module';
import { DriverCodesModule } from './modules/driver-codes/driver-codes.module';
import { DriverSessionsModule } from './modules/driver-sessions/driver-sessions.module';
import { FeedbackModule } from './modules/feedback/feedback.module';
import { FlagsModule } from './modules/flags/flags.module';
import { FleetModule } from './modules/fleet/fleet.module';
import { HealthModule } from './modules/health/health.module';
import { HintsModule } from './modules/hints/hints.module';
import { OfficeModule } from './modules/office/office.module';
import { OpenApiModule } from './modules/openapi/openapi.module';
import { RidesModule } from './modules/rides/rides.module';
import { SchoolsModule } from './modules/schools/schools.module';
import { TripsModule } from './modules/trips/trips.module';

@Module({
  imports: [
    AccountModule,
    AlertsModule,
    AuthModule,
    BackupsModule,
    BoardsModule,
    DriverCodesModule,
    DriverSessionsModule,
    FeedbackModule,
    FlagsModule,
    FleetModule,
    CorrectionsModule,
    HealthModule,
    HintsModule,
    OfficeModule,
    OpenApiModule,
    RidesModule,
    SchoolsModule,
    TripsModule,
  ],
})
export class AppModule {
  static on(foundation: Foundation): DynamicModule {
    return { module: AppModule, imports: [CommonModule.on(foundation)] };
  }
}
