import ipaddr from 'ipaddr.js';
import { readFileSync } from 'node:fs';
import { z } from 'zod';

export interface SmtpSettings {
  host: string;
  port: number;
  /** `implicit` is smtps. `none` is only ever for a relay on this machine with no password. */
  tls: 'implicit' | 'starttls' | 'none';
  auth?: { user: string; pass: string };
  /** Certificates to trust in place of the public ones. */
  ca?: string;
  from: string;
}

export interface Mail {
  id: string;
  recipient: string;
  subject: string;
  body: string;
}

export interface AlertSettings {
  /** Where people reach this server, without a trailing slash. */
  publicUrl?: string;
  /** The demo gives a function, in place of a mail server. */
  mail?: SmtpSettings | ((mail: Mail) => void);
  webhook?: { url: string; secret: string };
}

const hostOf = ({ hostname }: URL): string => hostname.replace(/^\[|\]$/g, '');

function isThisMachine(url: URL): boolean {
  const host = hostOf(url);
  return (
    host === 'localhost' || (ipaddr.isValid(host) && ipaddr.process(host).range() === 'loopback')
  );
}

function address(protocol: RegExp, example: string): z.ZodType<URL, string> {
  const hostname = /./;
  return z
    .url({ protocol, hostname, error: `must look like ${example}` })
    .transform((url) => new URL(url));
}

function decodes({ username, password }: URL): boolean {
  try {
    decodeURIComponent(username + password);
    return true;
  } catch {
    return false;
  }
}

const smtpUrl = address(/^smtps?$/, 'smtp://user:password@mail.example.org:587').refine(
  (url) => !url.search && !url.hash && url.pathname.length <= 1 && decodes(url),
  'takes nothing after the port. In a password, write %, #, / and ? as %25, %23, %2F and %3F',
);

const webhookUrl = address(/^https?$/, 'https://platform.example.org/hooks/transport')
  .refine((url) => url.protocol === 'https:' || isThisMachine(url), 'must begin with https://')
  .refine((url) => !url.username && !url.password, 'cannot hold a password');

const caFile = z.string().transform((file, context) => {
  try {
    return readFileSync(file, 'utf8');
  } catch {
    context.addIssue('cannot be read');
    return z.NEVER;
  }
});

const givenSchema = z.object({
  PUBLIC_URL: address(/^https?$/, 'https://bus.example.org').optional(),
  SMTP_URL: smtpUrl.optional(),
  SMTP_CA_FILE: caFile.optional(),
  MAIL_FROM: z
    .string()
    .regex(/^[^\r\n]*[^\s@]@[^\s@]+$/, 'must look like transport@school.org')
    .optional(),
  WEBHOOK_URL: webhookUrl.optional(),
  WEBHOOK_SECRET: z
    .string()
    .trim()
    .refine(
      (secret) =>
        z
          .base64()
          .min(32)
          .safeParse(secret.replace(/^whsec_/, '')).success,
      'must be 24 bytes or more in base64; make one with: echo whsec_$(openssl rand -base64 32)',
    )
    .optional(),
});

const NEEDS = [
  ['SMTP_URL', 'MAIL_FROM'],
  ['SMTP_URL', 'PUBLIC_URL'],
  ['WEBHOOK_URL', 'WEBHOOK_SECRET'],
  ['WEBHOOK_URL', 'PUBLIC_URL'],
] as const;

function smtpAt(url: URL): Omit<SmtpSettings, 'from' | 'ca'> {
  const [user, pass] = [decodeURIComponent(url.username), decodeURIComponent(url.password)];
  const auth = user || pass ? { user, pass } : undefined;
  const isLocalRelay = isThisMachine(url) && !auth;
  const tls = url.protocol === 'smtps:' ? 'implicit' : isLocalRelay ? 'none' : 'starttls';
  const port = Number(url.port) || { implicit: 465, starttls: 587, none: 25 }[tls];
  return { host: hostOf(url), port, tls, auth };
}

export const alertSettingsSchema: z.ZodType<AlertSettings> = givenSchema
  .superRefine((given, context) => {
    for (const [setting, needed] of NEEDS) {
      if (!given[setting] || given[needed]) continue;
      context.addIssue({ code: 'custom', path: [needed], message: `is required with ${setting}` });
    }
  })
  .transform(({ SMTP_URL, MAIL_FROM = '', WEBHOOK_URL, WEBHOOK_SECRET = '', ...rest }) => ({
    publicUrl: rest.PUBLIC_URL?.href.replace(/\/$/, ''),
    mail: SMTP_URL && { ...smtpAt(SMTP_URL), from: MAIL_FROM, ca: rest.SMTP_CA_FILE },
    webhook: WEBHOOK_URL && { url: WEBHOOK_URL.href, secret: WEBHOOK_SECRET },
  }));
