import { Injectable } from '@nestjs/common';
import type { Feedback } from '@school-transport/types';
import type { DriverCaller, TransporterCaller } from '../../common/access/caller';
import { TransporterAccess } from '../../common/access/transporter-access';
import { ApiError } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { Database } from '../../infra/database/database';
import { putFeedback } from './feedback.repository';

export type Sender = TransporterCaller | DriverCaller;

function onlySchoolOf({ schoolIds }: TransporterCaller): string | undefined {
  return schoolIds.length === 1 ? schoolIds[0] : undefined;
}

@Injectable()
export class FeedbackService {
  constructor(
    private readonly database: Database,
    private readonly transporters: TransporterAccess,
    private readonly clock: Clock,
  ) {}

  async store(sender: Sender, { id, text, category, schoolId }: Feedback): Promise<void> {
    if (sender.role === 'transporter') await this.transporters.checkScope(sender, { schoolId });
    const origin =
      sender.role === 'driver'
        ? { schoolId: sender.schoolId, busId: sender.busId }
        : { schoolId: schoolId ?? onlySchoolOf(sender), transporterId: sender.transporterId };
    const createdAt = this.clock.instant();
    const message = { id, role: sender.role, ...origin, text, category, createdAt };
    if (!(await putFeedback(this.database, message))) throw new ApiError('conflict');
  }
}
