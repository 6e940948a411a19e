import { Module } from '@nestjs/common';
import { BoardsModule } from '../boards/boards.module';
import { ActionsService } from './actions.service';
import { TripsController } from './trips.controller';
import { TripsService } from './trips.service';

@Module({
  imports: [BoardsModule],
  controllers: [TripsController],
  providers: [TripsService, ActionsService],
})
export class TripsModule {}
