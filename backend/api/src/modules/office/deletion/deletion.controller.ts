import { Body, Controller, Param, Post } from '@nestjs/common';
import {
  eraseSchema,
  erasureSchema,
  purgeReportSchema,
  purgeSchema,
} from '@school-transport/types';
import type { Erase, Erasure, Purge, PurgeReport } from '@school-transport/types';
import { Endpoint } from '../../../common/access/endpoint';
import { OfficeSchoolsService } from '../schools/office-schools.service';
import { EraseService } from './erase.service';
import { PurgeService } from './purge.service';

@Controller('office/schools/:code')
export class DeletionController {
  constructor(
    private readonly schools: OfficeSchoolsService,
    private readonly children: EraseService,
    private readonly trips: PurgeService,
  ) {}

  @Post('erase')
  @Endpoint({
    access: 'office',
    summary: 'Delete everything stored of one child, or preview doing so',
    body: eraseSchema,
    reply: erasureSchema,
  })
  async erase(@Param('code') code: string, @Body() erase: Erase): Promise<Erasure> {
    return this.children.erase((await this.schools.byCode(code)).id, erase);
  }

  @Post('purge')
  @Endpoint({
    access: 'office',
    summary: "Delete a school's trips before a date, or preview doing so",
    body: purgeSchema,
    reply: purgeReportSchema,
  })
  async purge(@Param('code') code: string, @Body() purge: Purge): Promise<PurgeReport> {
    return this.trips.purge((await this.schools.byCode(code)).id, purge);
  }
}
