import type { AlertChannel } from '@school-transport/types';
import type { AlertSettings, Mail, SmtpSettings } from '../../config/alert-settings';
import { rootCause } from '../../infra/database/failures';

/** The longest that one delivery may take. */
export const SEND_TIMEOUT_MS = 20_000;
const CONNECT_TIMEOUT_MS = 10_000;
const MAX_CAUSE_LENGTH = 300;

export const WEBHOOK_RECIPIENT = 'webhook';

export interface Message extends Mail {
  channel: AlertChannel;
}

const ADVICE: Record<string, string> = {
  EAUTH: 'The mail server refused the user name or password in SMTP_URL.',
  ETLS: 'No encrypted connection could be made, so nothing was sent.',
  EENVELOPE: 'The mail server refused the sender or the recipient.',
  EMESSAGE: 'The mail server refused the message.',
  EDNS: 'The host in SMTP_URL was not found.',
  ETIMEDOUT: 'The mail server did not answer in time.',
  ESOCKET: 'The connection to the mail server failed.',
  ECONNECTION: 'The connection to the mail server failed.',
};

async function sendMail(smtp: SmtpSettings, mail: Mail, signal: AbortSignal): Promise<void> {
  const { createTransport } = await import('nodemailer');
  const { host, port, tls, auth, ca, from } = smtp;
  const transport = createTransport({
    host,
    port,
    auth,
    secure: tls === 'implicit',
    // Without it, a server that offers no STARTTLS would be sent the password in clear.
    requireTLS: tls === 'starttls',
    ignoreTLS: tls === 'none',
    tls: { ca },
    connectionTimeout: CONNECT_TIMEOUT_MS,
    dnsTimeout: CONNECT_TIMEOUT_MS,
    greetingTimeout: SEND_TIMEOUT_MS,
    socketTimeout: SEND_TIMEOUT_MS,
  });
  const sent = transport.sendMail({
    from,
    to: { name: '', address: mail.recipient },
    subject: mail.subject,
    text: mail.body,
    // A repeat after a crash keeps its id, so a mailbox can drop it.
    messageId: `<${mail.id}@school-transport>`,
    headers: { 'Auto-Submitted': 'auto-generated' },
  });
  const stopped = new Promise<never>((_, reject) =>
    signal.addEventListener('abort', () => reject(signal.reason)),
  );
  await Promise.race([sent, stopped]);
}

async function sendWebhook(
  { url, secret }: NonNullable<AlertSettings['webhook']>,
  { id, body }: Mail,
  { now, signal }: Attempt,
): Promise<void> {
  const { Webhook } = await import('standardwebhooks');
  const headers = {
    'content-type': 'application/json',
    'webhook-id': id,
    'webhook-timestamp': `${Math.floor(now / 1000)}`,
    'webhook-signature': new Webhook(secret).sign(id, new Date(now), body),
  };
  const reply = await fetch(url, { method: 'POST', headers, body, redirect: 'manual', signal });
  await reply.body?.cancel();
  if (!reply.ok) throw new Error(`The webhook answered ${reply.status}, and only 2xx counts.`);
}

function causeOf(error: unknown, channel: AlertChannel): string {
  const { name, code = '', message } = error as NodeJS.ErrnoException;
  if (name === 'AbortError') return `No answer came in ${SEND_TIMEOUT_MS / 1000} seconds.`;
  const root = rootCause(error) as NodeJS.ErrnoException;
  const cause =
    channel === 'webhook' && root !== error
      ? `The webhook could not be reached: ${root.message || root.code}`
      : [ADVICE[code], message].filter(Boolean).join(' ');
  return cause.replace(/[\s\p{Cc}]+/gu, ' ').slice(0, MAX_CAUSE_LENGTH);
}

interface Attempt {
  now: number;
  signal: AbortSignal;
}

async function send(settings: AlertSettings, message: Message, attempt: Attempt): Promise<void> {
  const { mail, webhook } = settings;
  if (message.channel === 'webhook' && webhook) return sendWebhook(webhook, message, attempt);
  if (message.channel === 'webhook' || !mail) throw new Error('This server is not set up for it.');
  return typeof mail === 'function' ? mail(message) : sendMail(mail, message, attempt.signal);
}

/** Tries once, until `stop` is aborted or its time is up. Gives the cause of a failure, or null. */
export async function deliver(
  settings: AlertSettings,
  message: Message,
  now: number,
  stop = new AbortController(),
): Promise<string | null> {
  const timer = setTimeout(() => stop.abort(), SEND_TIMEOUT_MS);
  return send(settings, message, { now, signal: stop.signal })
    .then(
      () => null,
      (error: unknown) => causeOf(error, message.channel),
    )
    .finally(() => clearTimeout(timer));
}
