import { Injectable, type BeforeApplicationShutdown, type OnModuleInit } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import { HINT_SOCKET_PATH } from '@school-transport/types';
import type { Subscription } from 'rxjs';
import { Server, type Socket } from 'socket.io';
import { Callers } from '../../common/access/callers';
import { ApiError } from '../../common/api-error';
import { toApiError } from '../../common/error.filter';
import { logFault } from '../../common/log';
import { Vacancy } from '../../common/vacancy';
import { Settings } from '../../config/settings';
import { Database } from '../../infra/database/database';
import { outageOf } from '../../infra/database/outages';
import { Audience } from './audience';
import { Hints, type SchoolChanges } from './hints';
import { InstanceLink } from './instance-link';

const RELAY_EVENT = 'hints';

@Injectable()
export class HintsGateway implements OnModuleInit, BeforeApplicationShutdown {
  private open = true;
  private link?: InstanceLink;
  private subscription?: Subscription;
  private readonly io = new Server({
    path: HINT_SOCKET_PATH,
    serveClient: false,
    // A client sends its token and nothing else.
    maxHttpBufferSize: 8 * 1024,
    connectTimeout: 15_000,
    allowRequest: (_request, answer) => answer(null, this.open),
  });

  constructor(
    private readonly host: HttpAdapterHost,
    private readonly settings: Settings,
    private readonly database: Database,
    private readonly callers: Callers,
    private readonly hints: Hints,
    private readonly audience: Audience,
    private readonly vacancy: Vacancy,
  ) {}

  onModuleInit(): void {
    if (this.settings.databaseUrl) {
      // Clients reconnect by themselves, and fetch again when they do.
      this.link = new InstanceLink(this.database.pool, () => this.dropConnections());
      this.io.adapter(this.link.adapter());
    }
    this.io.use((socket, next) =>
      this.admit(socket).then(
        () => next(),
        async (error: unknown) => {
          const { code, message } = toApiError(await this.vacancy.excuse(error));
          next(Object.assign(new Error(message), { data: { code } }));
        },
      ),
    );
    this.io.on('connection', (socket) => this.audience.add(socket, socket.data.listener));
    this.io.on(RELAY_EVENT, (hints: SchoolChanges[]) => this.deliver(hints));
    this.io.attach(this.host.httpAdapter.getHttpServer());
    this.subscription = this.hints.coalesced.subscribe((hints) => {
      if (this.link) this.io.serverSideEmit(RELAY_EVENT, hints);
      this.deliver(hints);
    });
  }

  async beforeApplicationShutdown(): Promise<void> {
    if (!this.subscription) return;
    this.open = false;
    this.subscription.unsubscribe();
    this.io.engine.close();
    await this.io.sockets.adapter.close();
    this.link?.close();
  }

  private async admit(socket: Socket): Promise<void> {
    const { token } = socket.handshake.auth;
    const caller = typeof token === 'string' ? await this.callers.identify(token) : undefined;
    if (!caller) throw new ApiError('no_session');
    if (caller.role === 'office' || caller.role === 'staff') throw new ApiError('wrong_role');
    socket.data.listener = caller;
  }

  /** A hint that fails is only late: screens also poll. */
  private deliver(hints: SchoolChanges[]): void {
    this.audience.deliver(hints).catch((error: unknown) => {
      if (this.open && !outageOf(error)) logFault(error);
    });
  }

  private dropConnections(): void {
    for (const socket of this.io.sockets.sockets.values()) socket.conn.close();
  }
}
