import { Body, Controller, Delete, Post, UseInterceptors } from '@nestjs/common';
import {
  driverScanSchema,
  driverSessionSchema,
  type DriverScan,
  type DriverSession,
} from '@school-transport/types';
import { Who, type DriverCaller } from '../../common/access/caller';
import { Endpoint } from '../../common/access/endpoint';
import { SecretLimit } from '../../common/limits/secret-limit';
import { DriverSessionsService } from './driver-sessions.service';

@Controller('driver')
export class DriverSessionsController {
  constructor(private readonly sessions: DriverSessionsService) {}

  @Post('sessions')
  @UseInterceptors(SecretLimit)
  @Endpoint({
    access: 'anyone',
    summary: 'Open a bus with its Driver QR code',
    body: driverScanSchema,
    reply: driverSessionSchema,
  })
  open(@Body() scan: DriverScan): Promise<DriverSession> {
    return this.sessions.open(scan);
  }

  @Delete('session')
  @Endpoint({ access: 'driver', summary: 'Exit driver mode' })
  close(@Who() driver: DriverCaller): Promise<void> {
    return this.sessions.close(driver.sessionId);
  }
}
