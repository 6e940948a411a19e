import { Module } from '@nestjs/common';
import { ChildrenController } from './children.controller';
import { ChildrenService } from './children.service';
import { FleetController } from './fleet.controller';
import { FleetService } from './fleet.service';
import { SchoolReader } from './school-reader';
import { TodayController } from './today.controller';
import { TodayService } from './today.service';
import { WatchSweep } from './watch-sweep';

@Module({
  controllers: [FleetController, TodayController, ChildrenController],
  providers: [FleetService, TodayService, ChildrenService, SchoolReader, WatchSweep],
  exports: [TodayService],
})
export class FleetModule {}
