import { Module } from '@nestjs/common';
import { BoardsModule } from '../boards/boards.module';
import { DriverCodesModule } from '../driver-codes/driver-codes.module';
import { DriverSessionsController } from './driver-sessions.controller';
import { DriverSessionsService } from './driver-sessions.service';

@Module({
  imports: [BoardsModule, DriverCodesModule],
  controllers: [DriverSessionsController],
  providers: [DriverSessionsService],
})
export class DriverSessionsModule {}
