import { Controller, Get, Query } from '@nestjs/common';
import * as Api from '@school-transport/types';
import { Endpoint } from '../../../common/access/endpoint';
import { Database } from '../../../infra/database/database';
import { newestFeedback } from '../../feedback/feedback.repository';
import { schoolByCode } from '../schools/office-schools.repository';

@Controller('office/feedback')
export class OfficeFeedbackController {
  constructor(private readonly database: Database) {}

  @Get()
  @Endpoint({
    access: 'office',
    summary: 'Read feedback, newest first',
    query: Api.feedbackQuerySchema,
    reply: Api.officeFeedbackSchema.array(),
  })
  async list(@Query() { school, limit }: Api.FeedbackQuery): Promise<Api.OfficeFeedback[]> {
    const schoolId = school && (await schoolByCode(this.database, school)).id;
    return newestFeedback(this.database, limit, schoolId);
  }
}
