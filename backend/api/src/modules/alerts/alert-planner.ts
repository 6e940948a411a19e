import { Injectable } from '@nestjs/common';
import { chunk, isEqual, uniq } from 'es-toolkit';
import { v7 as timeOrderedId } from 'uuid';
import { Clock } from '../../common/clock';
import { logFault } from '../../common/log';
import { Settings } from '../../config/settings';
import { Database, type Queries } from '../../infra/database/database';
import { audienceOf, type Audience } from './audience.repository';
import { WEBHOOK_RECIPIENT } from './channels';
import { mailAbout, webhookEvent, type Origin } from './messages';
import { enqueue, type Queued } from './outbox.repository';
import { beginRound, changedFlags, saveStates, schoolsWithNews } from './rounds.repository';
import type { WatchedFlag } from './rounds.repository';
import { FIRST_ESCALATED_MAIL, nextStep, type MailReason, type Step } from './timetable';

const FLAGS_PER_EVENT = 200;

type FlagStep = Step & { flag: WatchedFlag['flag'] };
type Draft = Pick<Queued, 'channel' | 'recipient' | 'subject' | 'body' | 'whileOpen'>;

/** With no transporter to tell, the escalation addresses hear at once. */
function recipientsOf(audience: Audience, reason: MailReason, about: FlagStep[]): string[] {
  const { transporters, escalation } = audience;
  const wanting = transporters.filter(({ checkMail }) => checkMail || reason !== 'check');
  const escalates =
    transporters.length === 0 ||
    about.some(({ state }) => state.actNowMails >= FIRST_ESCALATED_MAIL);
  return uniq([...wanting.map(({ email }) => email), ...(escalates ? escalation : [])]);
}

function mailsFor(origin: Origin, audience: Audience, steps: FlagStep[]): Draft[] {
  return uniq(steps.flatMap(({ mail }) => mail ?? [])).flatMap((reason) => {
    const about = steps.filter(({ mail }) => mail === reason);
    const flags = about.map(({ flag }) => flag);
    const whileOpen = reason === 'closed' ? null : flags.map(({ id }) => id);
    const mail = { channel: 'mail', ...mailAbout(origin, reason, flags), whileOpen } as const;
    return recipientsOf(audience, reason, about).map((recipient) => ({ ...mail, recipient }));
  });
}

function eventsFor(origin: Origin, steps: FlagStep[], now: string): Draft[] {
  const toWebhook = { channel: 'webhook', recipient: WEBHOOK_RECIPIENT, whileOpen: null } as const;
  return (['opened', 'acknowledged', 'closed'] as const).flatMap((event) => {
    const flags = steps.filter(({ events }) => events.includes(event)).map(({ flag }) => flag);
    const texts = chunk(flags, FLAGS_PER_EVENT).map((some) =>
      webhookEvent(origin, event, some, now),
    );
    return texts.map((text) => ({ ...toWebhook, ...text }));
  });
}

/**
 * Compares the stored flags with what has been said of them, and puts the difference in the outbox.
 * Both are written in one transaction, so a crash neither repeats nor loses a message.
 */
@Injectable()
export class AlertPlanner {
  constructor(
    private readonly database: Database,
    private readonly settings: Settings,
    private readonly clock: Clock,
  ) {}

  async plan(): Promise<void> {
    for (const schoolId of await schoolsWithNews(this.database, this.clock.instant())) {
      await this.database.transaction((tx) => this.round(tx, schoolId)).catch(logFault);
    }
  }

  private async round(tx: Queries, schoolId: string): Promise<void> {
    await tx.keepToIndexes();
    const now = this.clock.instant();
    const lastRound = await beginRound(tx, schoolId, now);
    if (!lastRound) return;
    const watched = await changedFlags(tx, schoolId, lastRound);
    const gathering = watched.some(
      ({ flag, state }) => nextStep(flag, state, now, false).mail === 'check',
    );
    const steps = watched.map(({ flag, state }) => ({
      flag,
      ...nextStep(flag, state, now, gathering),
    }));
    const changed = steps.filter(({ state }, index) => !isEqual(state, watched[index]?.state));
    await saveStates(
      tx,
      changed.map(({ flag, state }) => ({ ...state, flagId: flag.id })),
    );

    const { publicUrl = '', mail, webhook } = this.settings;
    const audience = await audienceOf(tx, schoolId);
    const origin = { school: audience.school, publicUrl };
    const drafts = [
      ...(mail ? mailsFor(origin, audience, steps) : []),
      ...(webhook ? eventsFor(origin, steps, now) : []),
    ];
    for (const draft of drafts) {
      await enqueue(tx, { ...draft, id: timeOrderedId(), schoolId, createdAt: now, dueAt: now });
    }
  }
}
