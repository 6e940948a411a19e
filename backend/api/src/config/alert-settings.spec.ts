import { expect, it } from 'vitest';
import { alertSettingsSchema } from './alert-settings';

const MAIL = { MAIL_FROM: 'Transport <bus@school.org>', PUBLIC_URL: 'https://bus.school.org/' };

it.each([
  ['smtp://localhost', { port: 25, tls: 'none' }],
  ['smtp://[::1]:2525', { host: '::1', port: 2525, tls: 'none' }],
  ['smtp://u:p@localhost', { tls: 'starttls' }],
  ['smtp://relay.school.org:25', { port: 25, tls: 'starttls', auth: undefined }],
  ['smtps://a%40b.org:p%23@mail.org', { port: 465, auth: { user: 'a@b.org', pass: 'p#' } }],
])('reads %s', (SMTP_URL, mail) => {
  const settings = alertSettingsSchema.parse({ ...MAIL, SMTP_URL });
  expect(settings).toMatchObject({ mail, publicUrl: 'https://bus.school.org' });
});

it.each([
  [{ SMTP_URL: 'smtp://mail.org' }, ['MAIL_FROM', 'PUBLIC_URL']],
  [{ ...MAIL, SMTP_URL: 'smtp://u:p@mail.org?ignoreTLS=true' }, ['SMTP_URL']],
  [{ ...MAIL, SMTP_URL: 'smtp://u:100%@mail.org' }, ['SMTP_URL']],
  [{ ...MAIL, SMTP_URL: 'mail.org:587' }, ['SMTP_URL']],
  [
    { ...MAIL, WEBHOOK_URL: 'http://platform.org', WEBHOOK_SECRET: 'x' },
    ['WEBHOOK_URL', 'WEBHOOK_SECRET'],
  ],
])('refuses %o', (given, names) => {
  const { error } = alertSettingsSchema.safeParse(given);
  expect([...new Set(error?.issues.map(({ path }) => path[0]))]).toEqual(names);
});
