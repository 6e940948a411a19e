import { Injectable, type OnApplicationBootstrap, type OnModuleDestroy } from '@nestjs/common';
import type { AlertTest, Delivery, OfficeAlertStatus } from '@school-transport/types';
import { uniq } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { Clock } from '../../common/clock';
import { logFault } from '../../common/log';
import { repeat, type Repeating } from '../../common/repeat';
import { Settings } from '../../config/settings';
import { Database } from '../../infra/database/database';
import { AlertPlanner } from './alert-planner';
import { AlertSender } from './alert-sender';
import { audienceOf, type Audience } from './audience.repository';
import { deliver, WEBHOOK_RECIPIENT } from './channels';
import { testMail, webhookEvent } from './messages';
import { failuresOf, recordDelivery } from './outbox.repository';

/** Flags that open within one interval share a message. */
const EVERY_MS = 3000;

type Recipient = Omit<Delivery, 'cause'>;

@Injectable()
export class AlertsService implements OnApplicationBootstrap, OnModuleDestroy {
  private job?: Repeating;

  constructor(
    private readonly database: Database,
    private readonly settings: Settings,
    private readonly clock: Clock,
    private readonly planner: AlertPlanner,
    private readonly sender: AlertSender,
  ) {}

  onApplicationBootstrap(): void {
    if (!this.settings.mail && !this.settings.webhook) return;
    this.job = repeat(EVERY_MS, async () => {
      await this.planner.plan().catch(logFault);
      await this.sender.sendDue();
    });
  }

  async onModuleDestroy(): Promise<void> {
    await this.job?.stop();
    await this.sender.stop();
  }

  async status(schoolId: string): Promise<OfficeAlertStatus> {
    const recipients = this.recipients(await audienceOf(this.database, schoolId));
    const failures = (await failuresOf(this.database, schoolId))
      .filter((failure) => recipients.some(({ recipient }) => recipient === failure.recipient))
      .map(({ channel, recipient, cause, since }) => ({ channel, recipient, cause, since }));
    const failingSince = failures[0]?.since ?? null;
    return { setUp: recipients.length > 0, failingSince, channels: this.channels(), failures };
  }

  /** Sends directly, not through the outbox, so that the reply can give each outcome. */
  async test(schoolId: string): Promise<AlertTest> {
    const { database, settings, clock } = this;
    const audience = await audienceOf(database, schoolId);
    const origin = { school: audience.school, publicUrl: settings.publicUrl ?? '' };
    const texts = {
      mail: testMail(origin),
      webhook: webhookEvent(origin, 'test', [], clock.instant()),
    };
    const deliveries = await Promise.all(
      this.recipients(audience).map(async (to) => {
        const message = { id: randomUUID(), ...to, ...texts[to.channel] };
        const delivery = { ...to, cause: await deliver(settings, message, clock.now()) };
        await recordDelivery(database, schoolId, delivery, clock.instant());
        return delivery;
      }),
    );
    return { channels: this.channels(), deliveries };
  }

  private channels(): AlertTest['channels'] {
    return { mail: Boolean(this.settings.mail), webhook: Boolean(this.settings.webhook) };
  }

  private recipients({ transporters, escalation }: Audience): Recipient[] {
    const { mail, webhook } = this.channels();
    const emails = mail ? uniq([...transporters.map(({ email }) => email), ...escalation]) : [];
    return [
      ...emails.map((recipient): Recipient => ({ channel: 'mail', recipient })),
      ...(webhook ? [{ channel: 'webhook', recipient: WEBHOOK_RECIPIENT } as const] : []),
    ];
  }
}
