import { Module } from '@nestjs/common';
import { DriverCodesController } from './driver-codes.controller';
import { DriverCodesService } from './driver-codes.service';

@Module({
  controllers: [DriverCodesController],
  providers: [DriverCodesService],
  exports: [DriverCodesService],
})
export class DriverCodesModule {}
