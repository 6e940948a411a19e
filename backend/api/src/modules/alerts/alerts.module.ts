import { Module } from '@nestjs/common';
import { AlertPlanner } from './alert-planner';
import { AlertSender } from './alert-sender';
import { AlertsController } from './alerts.controller';
import { AlertsService } from './alerts.service';

@Module({
  controllers: [AlertsController],
  providers: [AlertPlanner, AlertSender, AlertsService],
  exports: [AlertsService],
})
export class AlertsModule {}
