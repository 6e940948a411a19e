import { Module } from '@nestjs/common';
import { BoardsModule } from '../boards/boards.module';
import { ActionsService } from './actions.service';
import { HelpController } from './help.controller';
import { HelpService } from './help.service';
import { TripChanges } from './trip-changes';
import { TripsController } from './trips.controller';
import { TripsService } from './trips.service';

@Module({
  imports: [BoardsModule],
  controllers: [TripsController, HelpController],
  providers: [TripsService, ActionsService, HelpService, TripChanges],
  exports: [TripChanges],
})
export class TripsModule {}
