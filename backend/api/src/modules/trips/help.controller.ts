import { Body, Controller, Post } from '@nestjs/common';
import { helpRequestSchema, type HelpRequest } from '@school-transport/types';
import { Who, type DriverCaller } from '../../common/access/caller';
import { Endpoint } from '../../common/access/endpoint';
import { HelpService } from './help.service';

@Controller('buses/:busId/help')
export class HelpController {
  constructor(private readonly help: HelpService) {}

  @Post()
  @Endpoint({
    access: 'driver',
    summary: 'Tell the school that the driver needs help',
    body: helpRequestSchema,
  })
  ask(@Who() driver: DriverCaller, @Body() request: HelpRequest): Promise<void> {
    return this.help.ask(driver, request);
  }
}
