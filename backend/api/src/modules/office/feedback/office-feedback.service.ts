import { Injectable } from '@nestjs/common';
import type { FeedbackQuery, OfficeFeedback } from '@school-transport/types';
import { Database } from '../../../infra/database/database';
import { statement } from '../../../infra/database/statement';
import { OfficeSchoolsService } from '../schools/office-schools.service';

const NEWEST = statement<OfficeFeedback>(`
  select f.id, f.created_at as "createdAt", f.role, s.code as school, b.number as bus, t.email,
    f.category, f.text
  from feedback f
  left join schools s on s.id = f.school_id
  left join buses b on b.id = f.bus_id
  left join transporters t on t.id = f.transporter_id
  where $1::uuid is null or f.school_id = $1
  order by f.created_at desc limit $2`);

@Injectable()
export class OfficeFeedbackService {
  constructor(
    private readonly database: Database,
    private readonly schools: OfficeSchoolsService,
  ) {}

  async list({ school, limit }: FeedbackQuery): Promise<OfficeFeedback[]> {
    const schoolId = school ? (await this.schools.byCode(school)).id : null;
    return this.database.run(NEWEST, [schoolId, limit]);
  }
}
