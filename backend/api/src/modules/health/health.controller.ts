import { Controller, Get } from '@nestjs/common';
import { z } from 'zod';
import { Endpoint } from '../../common/access/endpoint';
import { OutageError, outageOf } from '../../infra/database/outages';
import { HealthService } from './health.service';

const healthSchema = z.object({ status: z.literal('ok') });

@Controller('health')
export class HealthController {
  constructor(private readonly health: HealthService) {}

  @Get()
  @Endpoint({ access: 'anyone', summary: 'Check that marks can be stored', reply: healthSchema })
  async check(): Promise<z.infer<typeof healthSchema>> {
    await this.health.check().catch((error: unknown) => {
      throw new OutageError(outageOf(error) ?? 'unreachable');
    });
    return { status: 'ok' };
  }
}
