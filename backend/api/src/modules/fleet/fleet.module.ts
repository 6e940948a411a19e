import { Module } from '@nestjs/common';
import { FlagsModule } from '../flags/flags.module';
import { ChildrenController } from './children.controller';
import { ChildrenService } from './children.service';
import { FleetController } from './fleet.controller';
import { FleetService } from './fleet.service';
import { TodayController } from './today.controller';
import { TodayService } from './today.service';

@Module({
  imports: [FlagsModule],
  controllers: [FleetController, TodayController, ChildrenController],
  providers: [FleetService, TodayService, ChildrenService],
})
export class FleetModule {}
