import { DAY_MS, MINUTE_MS, toInstant } from '@school-transport/rules';
import type { flagAlerts, flags } from '../../infra/database/schema';

const REPEAT_MS = 10 * MINUTE_MS;
const MOST_MAILS = 6;
export const FIRST_ESCALATED_MAIL = 3;
export const REMINDER_MS = 30 * MINUTE_MS;
/** Check mail is due within fifteen minutes, and this leaves five for delivery. */
const GATHER_CHECKS_MS = 10 * MINUTE_MS;
/** A flag that is older than this when first seen is not announced. */
const NEWS_MS = DAY_MS;

export type Flag = Pick<
  typeof flags.$inferSelect,
  | 'id'
  | 'level'
  | 'carriedOver'
  | 'openedAt'
  | 'raisedAt'
  | 'acknowledgedAt'
  | 'closedAt'
  | 'closedWhy'
>;

/** What has been put in the outbox about a flag. */
export type AlertState = Omit<typeof flagAlerts.$inferSelect, 'flagId'>;

export type FlagEvent = 'opened' | 'acknowledged' | 'closed';
export type MailReason = 'act_now' | 'still_open' | 'closed' | 'check';

export interface Step {
  state: AlertState;
  /** For the webhook. */
  events: FlagEvent[];
  mail?: MailReason;
}

const after = (instant: string, ms: number): string => toInstant(Date.parse(instant) + ms);

function firstState(flag: Flag, now: string): AlertState {
  const isOld =
    (flag.carriedOver && flag.raisedAt === flag.openedAt) || after(flag.raisedAt, NEWS_MS) < now;
  const announced = flag.level !== 'paperwork' && !isOld;
  const mailAt = flag.level === 'act_now' ? now : after(flag.raisedAt, GATHER_CHECKS_MS);
  const times = { raisedAt: flag.raisedAt, acknowledgedAt: null, closedAt: null };
  return { ...times, announced, actNowMails: 0, nextMailAt: announced ? mailAt : null };
}

/**
 * What is to be said of a flag now, given what has been. With `gathering`, a Check mail is going
 * out anyway, so a Check that is waiting for one joins it.
 */
export function nextStep(
  flag: Flag,
  earlier: AlertState | null,
  now: string,
  gathering: boolean,
): Step {
  const isRaised = earlier?.raisedAt !== flag.raisedAt;
  const before = earlier && !isRaised ? earlier : firstState(flag, now);
  const { acknowledgedAt, closedAt, level } = flag;
  const state = { ...before, acknowledgedAt, closedAt };
  if (!state.announced) return { state, events: [] };

  const isAcknowledged = acknowledgedAt !== null && acknowledgedAt !== before.acknowledgedAt;
  const isClosed = closedAt !== null && before.closedAt === null;
  const happened = { opened: isRaised, acknowledged: isAcknowledged, closed: isClosed };
  const events = (['opened', 'acknowledged', 'closed'] as const).filter((event) => happened[event]);
  const step = (nextMailAt: string | null, mail?: MailReason): Step => {
    const actNowMails = state.actNowMails + Number(mail === 'act_now' || mail === 'still_open');
    return { state: { ...state, actNowMails, nextMailAt }, events, mail };
  };

  if (closedAt !== null) {
    // A replaced flag gets no "Closed" mail: the trouble goes on, under the flag that replaced it.
    const sendsClosed = isClosed && state.actNowMails > 0 && flag.closedWhy !== 'replaced';
    return step(null, sendsClosed ? 'closed' : undefined);
  }
  if (level === 'paperwork' || (level === 'check' && acknowledgedAt)) return step(null);
  const dueAt = isAcknowledged ? after(acknowledgedAt, REMINDER_MS) : state.nextMailAt;
  if (dueAt === null) return step(null);
  if (level === 'check') return gathering || dueAt <= now ? step(null, 'check') : step(dueAt);
  if (dueAt > now) return step(dueAt);
  if (acknowledgedAt) return step(null, 'still_open');
  return step(state.actNowMails + 1 < MOST_MAILS ? after(now, REPEAT_MS) : null, 'act_now');
}
