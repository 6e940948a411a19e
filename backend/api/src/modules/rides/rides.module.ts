import { Module } from '@nestjs/common';
import { BreakdownsService } from './breakdowns.service';
import { PlanWriter } from './plan-writer';
import { PlansController } from './plans.controller';
import { PlansService } from './plans.service';

@Module({
  controllers: [PlansController],
  providers: [PlansService, BreakdownsService, PlanWriter],
  exports: [PlansService],
})
export class RidesModule {}
