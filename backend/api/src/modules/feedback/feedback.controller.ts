import { Body, Controller, Post, UseInterceptors } from '@nestjs/common';
import { feedbackSchema, type Feedback } from '@school-transport/types';
import { Who } from '../../common/access/caller';
import { Endpoint } from '../../common/access/endpoint';
import { FeedbackLimit } from './feedback-limit';
import { FeedbackService, type Sender } from './feedback.service';

@Controller('feedback')
export class FeedbackController {
  constructor(private readonly feedback: FeedbackService) {}

  @Post()
  @UseInterceptors(FeedbackLimit)
  @Endpoint({ access: 'either', summary: 'Send feedback', body: feedbackSchema })
  send(@Who() sender: Sender, @Body() message: Feedback): Promise<void> {
    return this.feedback.store(sender, message);
  }
}
