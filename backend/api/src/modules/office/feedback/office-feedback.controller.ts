import { Controller, Get, Query } from '@nestjs/common';
import { feedbackQuerySchema, officeFeedbackSchema } from '@school-transport/types';
import type { FeedbackQuery, OfficeFeedback } from '@school-transport/types';
import { Endpoint } from '../../../common/access/endpoint';
import { OfficeFeedbackService } from './office-feedback.service';

@Controller('office/feedback')
export class OfficeFeedbackController {
  constructor(private readonly feedback: OfficeFeedbackService) {}

  @Get()
  @Endpoint({
    access: 'office',
    summary: 'Read feedback, newest first',
    query: feedbackQuerySchema,
    reply: officeFeedbackSchema.array(),
  })
  list(@Query() query: FeedbackQuery): Promise<OfficeFeedback[]> {
    return this.feedback.list(query);
  }
}
