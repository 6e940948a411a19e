import { Injectable, type OnModuleInit } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { Clock } from '../../common/clock';
import { Database } from '../../infra/database/database';
import { OutageError, type Outage } from '../../infra/database/outages';
import { statement } from '../../infra/database/statement';

const WRITABLE = statement("select where current_setting('transaction_read_only') = 'off'");

/** Longer than a phone waits between tries. It must end, or a load balancer would send no mark. */
const REMEMBERED_MS = 30_000;

/**
 * A full disk still takes a small write into a page that has room, so no probe can stand in for a
 * mark. The check goes by what real requests have met.
 */
@Injectable()
export class HealthService implements OnModuleInit {
  private diskFault?: { outage: Outage; at: number };

  constructor(
    private readonly host: HttpAdapterHost,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    const fastify = this.host.httpAdapter.getInstance<FastifyInstance>();
    fastify.addHook('onResponse', (request, reply, done) => {
      this.note(request, reply);
      done();
    });
  }

  /** Fails unless a mark could be stored now. */
  async check(): Promise<void> {
    if ((await this.database.run(WRITABLE)).length === 0) throw new OutageError('read_only');
    if (this.diskFault && this.clock.now() - this.diskFault.at < REMEMBERED_MS) {
      throw new OutageError(this.diskFault.outage);
    }
  }

  private note({ routeOptions }: FastifyRequest, { outage, statusCode }: FastifyReply): void {
    if (routeOptions.url?.endsWith('/health')) return;
    if (outage === 'disk_full' || outage === 'disk_failing') {
      this.diskFault = { outage, at: this.clock.now() };
    } else if (statusCode === 200 && routeOptions.url?.endsWith('/actions')) {
      this.diskFault = undefined;
    }
  }
}
