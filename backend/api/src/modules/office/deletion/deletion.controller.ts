import { Body, Controller, Param, Post } from '@nestjs/common';
import {
  eraseSchema,
  erasureSchema,
  mentionSearchSchema,
  mentionsSchema,
  purgeReportSchema,
  purgeSchema,
} from '@school-transport/types';
import type {
  Erase,
  Erasure,
  MentionSearch,
  Mentions,
  Purge,
  PurgeReport,
} from '@school-transport/types';
import { Endpoint } from '../../../common/access/endpoint';
import { OfficeSchoolsService } from '../schools/office-schools.service';
import { EraseService } from './erase.service';
import { MentionsService } from './mentions.service';
import { PurgeService } from './purge.service';

@Controller('office/schools/:code')
export class DeletionController {
  constructor(
    private readonly schools: OfficeSchoolsService,
    private readonly children: EraseService,
    private readonly trips: PurgeService,
    private readonly texts: MentionsService,
  ) {}

  @Post('erase')
  @Endpoint({
    access: 'office',
    summary: 'Delete everything stored of one child, or preview doing so',
    log: ({ confirm = false }: Erase) => confirm && 'Erased a child',
    body: eraseSchema,
    reply: erasureSchema,
  })
  async erase(@Param('code') code: string, @Body() erase: Erase): Promise<Erasure> {
    return this.children.erase((await this.schools.byCode(code)).id, erase);
  }

  @Post('mentions')
  @Endpoint({
    access: 'office',
    summary: 'List the typed texts that hold part of a name, or take it out of chosen ones',
    log: ({ clear }: MentionSearch) => Boolean(clear?.length) && 'Took a name out of typed texts',
    body: mentionSearchSchema,
    reply: mentionsSchema,
  })
  async mentions(@Param('code') code: string, @Body() search: MentionSearch): Promise<Mentions> {
    return this.texts.search((await this.schools.byCode(code)).id, search);
  }

  @Post('purge')
  @Endpoint({
    access: 'office',
    summary: "Delete a school's trips before a date, or preview doing so",
    log: ({ confirm = false }: Purge) => confirm && 'Deleted old trips',
    body: purgeSchema,
    reply: purgeReportSchema,
  })
  async purge(@Param('code') code: string, @Body() purge: Purge): Promise<PurgeReport> {
    return this.trips.purge(await this.schools.byCode(code), purge);
  }
}
