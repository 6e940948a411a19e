import { Module } from '@nestjs/common';
import { AlertsModule } from '../alerts/alerts.module';
import { AuthModule } from '../auth/auth.module';
import { DriverCodesModule } from '../driver-codes/driver-codes.module';
import { FlagsModule } from '../flags/flags.module';
import { OfficeAlertsController } from './alerts/office-alerts.controller';
import { RidesModule } from '../rides/rides.module';
import { OfficeCodesController } from './codes/office-codes.controller';
import { BoardChanges } from './deletion/board-changes';
import { DeletionController } from './deletion/deletion.controller';
import { EraseService } from './deletion/erase.service';
import { MentionsService } from './deletion/mentions.service';
import { PurgeService } from './deletion/purge.service';
import { OfficeFeedbackController } from './feedback/office-feedback.controller';
import { OfficeLogController } from './log/office-log.controller';
import { OfficePlansController } from './plans/office-plans.controller';
import { RegisterController } from './register/register.controller';
import { RegisterService } from './register/register.service';
import { ReportsController } from './reports/reports.controller';
import { ReportsService } from './reports/reports.service';
import { OfficeBusesService } from './roster/buses.service';
import { RosterByHandController } from './roster/by-hand.controller';
import { ChildrenService } from './roster/children.service';
import { RosterWriter } from './roster/roster-writer';
import { RosterController } from './roster/roster.controller';
import { RosterService } from './roster/roster.service';
import { OfficeSchoolsController } from './schools/office-schools.controller';
import { OfficeSchoolsService } from './schools/office-schools.service';
import { PeopleService } from './people/people.service';
import { StaffController } from './people/staff.controller';
import { StaffService } from './people/staff.service';
import { OfficeTodayController } from './today/office-today.controller';
import { TransportersController } from './people/transporters.controller';
import { TransportersService } from './people/transporters.service';

@Module({
  imports: [AlertsModule, AuthModule, DriverCodesModule, FlagsModule, RidesModule],
  controllers: [
    OfficeSchoolsController,
    RosterController,
    OfficePlansController,
    RosterByHandController,
    OfficeCodesController,
    DeletionController,
    TransportersController,
    RegisterController,
    OfficeTodayController,
    OfficeAlertsController,
    OfficeFeedbackController,
    StaffController,
    OfficeLogController,
    ReportsController,
  ],
  providers: [
    OfficeSchoolsService,
    RosterService,
    ChildrenService,
    OfficeBusesService,
    RosterWriter,
    BoardChanges,
    EraseService,
    MentionsService,
    PurgeService,
    TransportersService,
    RegisterService,
    StaffService,
    PeopleService,
    ReportsService,
  ],
})
export class OfficeModule {}
