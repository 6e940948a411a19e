import { Controller, Get, Param, Post } from '@nestjs/common';
import { driverCodeSchema, type DriverCode } from '@school-transport/types';
import { Who, type TransporterCaller } from '../../common/access/caller';
import { Endpoint } from '../../common/access/endpoint';
import { DriverCodesService } from './driver-codes.service';

const shared = { access: 'transporter', reply: driverCodeSchema } as const;

@Controller('buses/:busId/driver-code')
export class DriverCodesController {
  constructor(private readonly codes: DriverCodesService) {}

  @Get()
  @Endpoint({ ...shared, summary: "Show the bus's active Driver QR code" })
  read(@Param('busId') busId: string): Promise<DriverCode> {
    return this.codes.read(busId);
  }

  @Post()
  @Endpoint({ ...shared, summary: 'Generate a Driver QR code, or return the active one' })
  generate(@Param('busId') busId: string, @Who() who: TransporterCaller): Promise<DriverCode> {
    return this.codes.generate(busId, who.transporterId);
  }

  @Post('regenerate')
  @Endpoint({ ...shared, summary: 'Revoke the Driver QR code and issue a new one' })
  regenerate(@Param('busId') busId: string, @Who() who: TransporterCaller): Promise<DriverCode> {
    return this.codes.regenerate(busId, who.transporterId);
  }
}
