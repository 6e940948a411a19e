import { Controller, Get } from '@nestjs/common';
import { z } from 'zod';
import { Endpoint } from '../../common/access/endpoint';
import { ApiError } from '../../common/api-error';
import { Database } from '../../infra/database/database';
import { statement } from '../../infra/database/statement';

const PING = statement('select 1');
const healthSchema = z.object({ status: z.literal('ok') });

@Controller('health')
export class HealthController {
  constructor(private readonly database: Database) {}

  @Get()
  @Endpoint({ access: 'anyone', summary: 'Check that the database answers', reply: healthSchema })
  async check(): Promise<z.infer<typeof healthSchema>> {
    await this.database.run(PING).catch(() => {
      throw new ApiError('unavailable');
    });
    return { status: 'ok' };
  }
}
