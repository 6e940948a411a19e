import { Body, Controller, Post } from '@nestjs/common';
import * as Api from '@school-transport/types';
import { Endpoint } from '../../../common/access/endpoint';
import { School } from '../schools/school-in-path';
import { EraseService } from './erase.service';
import { MentionsService } from './mentions.service';
import { PurgeService } from './purge.service';

@Controller('office/schools/:code')
export class DeletionController {
  constructor(
    private readonly children: EraseService,
    private readonly trips: PurgeService,
    private readonly texts: MentionsService,
  ) {}

  @Post('erase')
  @Endpoint({
    access: 'office',
    summary: 'Delete everything stored of one child, or preview doing so',
    log: ({ confirm = false }: Api.Erase) => confirm && 'Erased a child',
    body: Api.eraseSchema,
    reply: Api.erasureSchema,
  })
  erase(@School() school: Api.OfficeSchool, @Body() erase: Api.Erase): Promise<Api.Erasure> {
    return this.children.erase(school.id, erase);
  }

  @Post('mentions')
  @Endpoint({
    access: 'office',
    summary: 'List the typed texts that hold part of a name, or take it out of chosen ones',
    log: ({ clear }: Api.MentionSearch) =>
      Boolean(clear?.length) && 'Took a name out of typed texts',
    body: Api.mentionSearchSchema,
    reply: Api.mentionsSchema,
  })
  mentions(
    @School() school: Api.OfficeSchool,
    @Body() search: Api.MentionSearch,
  ): Promise<Api.Mentions> {
    return this.texts.search(school.id, search);
  }

  @Post('purge')
  @Endpoint({
    access: 'office',
    summary: "Delete a school's trips before a date, or preview doing so",
    log: ({ confirm = false }: Api.Purge) => confirm && 'Deleted old trips',
    body: Api.purgeSchema,
    reply: Api.purgeReportSchema,
  })
  purge(@School() school: Api.OfficeSchool, @Body() purge: Api.Purge): Promise<Api.PurgeReport> {
    return this.trips.purge(school, purge);
  }
}
