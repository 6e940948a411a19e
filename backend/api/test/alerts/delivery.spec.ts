import { describe, expect, it } from 'vitest';
import { describeToday } from '../../src/cli/office/commands/today';
import { AlertPlanner } from '../../src/modules/alerts/alert-planner';
import { AlertSender } from '../../src/modules/alerts/alert-sender';
import { alertSettingsSchema } from '../../src/config/alert-settings';
import { scratchFolder } from '../support';
import { makeCertificate, ownMailServer, ownWebhookReceiver } from './receivers';
import { HEAD, schoolWithAlerts, sendAlerts } from './support';

const refuse = (responseCode: number) => async () => {
  throw Object.assign(new Error('Not today'), { responseCode });
};

describe('a mail server', () => {
  it('that refuses is shown as failing, and gets one copy once it works', async () => {
    const inbox = await ownMailServer();
    const { api, school, email, rideHome, after, status } = await schoolWithAlerts(inbox.env);
    inbox.onMail = refuse(554);
    await rideHome(8, { dropped: true });
    await rideHome(7);
    await after(0);
    const failingSince = api.clock.instant();
    await after(10);
    expect(await status()).toEqual({ setUp: true, failingSince });
    expect(describeToday(await school.office.today(school.code))[1]).toContain(
      `failing since ${failingSince}`,
    );

    inbox.onMail = async () => undefined;
    await after(1);

    expect(inbox.take()).toEqual([`${email} Act now: Hill School, Bus 7, 2 children`]);
    expect(await status()).toEqual({ setUp: true, failingSince: null });
  });

  it('is not asked to act on a flag that closed while it was down', async () => {
    const inbox = await ownMailServer();
    const { email, rideHome, after, dropThemAfterAll } = await schoolWithAlerts(inbox.env);
    inbox.onMail = refuse(451);
    await rideHome(7);
    await after(0);
    await dropThemAfterAll(7);
    inbox.onMail = async () => undefined;
    await after(1);
    expect(inbox.take()).toEqual([`${email} Closed: Hill School, Bus 7, 2 children`]);
  });

  it('that is slow for one recipient delays no other, no webhook and no mark', async () => {
    const [inbox, hook] = [await ownMailServer(), await ownWebhookReceiver()];
    const { api, school, email, rideHome } = await schoolWithAlerts({ ...inbox.env, ...hook.env });
    const slow = await api.seed.transporter([school.id], { email: '0@school.test' });
    let release = (): unknown => undefined;
    const held = new Promise<void>((resolve) => (release = resolve));
    inbox.onMail = async ({ to }) => to === slow.email && held;
    await rideHome(7);
    await api.app.get(AlertPlanner).plan();
    await api.app.get(AlertSender).sendDue();

    await expect
      .poll(() => [inbox.mails.map(({ to }) => to), hook.types()])
      .toEqual([[email], ['flags.opened']]);
    await rideHome(8, { dropped: true });
    release();
    await expect.poll(() => inbox.mails.length).toBe(2);
  });

  it.each([
    ['offers no encryption', 'none', /No encrypted connection/],
    ['has a certificate that nobody trusts', 'untrusted', /self.signed certificate/],
    ['is trusted through SMTP_CA_FILE', 'trusted', null],
  ])('that %s gets the password only if that is safe', async (_, tls, cause) => {
    const { file, ...certificate } = makeCertificate(scratchFolder());
    const passwords = new Set<string | undefined>();
    const inbox = await ownMailServer({
      ...(tls !== 'none' && certificate),
      allowInsecureAuth: true,
      onAuth: ({ password }, __, done) => done(null, { user: passwords.add(password) }),
    });
    const { school } = await schoolWithAlerts({
      ...inbox.env,
      SMTP_URL: `smtp://bus:p%40ss@127.0.0.1:${inbox.port}`,
      SMTP_CA_FILE: tls === 'trusted' ? file : undefined,
    });

    const { deliveries } = await school.office.testAlerts(school.code);

    const outcome = { cause: cause && expect.stringMatching(cause) };
    expect(deliveries).toMatchObject([outcome, { ...outcome, recipient: HEAD }]);
    expect([...passwords]).toEqual(cause ? [] : ['p@ss']);
  });

  it('gets a name that looks like a header as text', async () => {
    const inbox = await ownMailServer();
    const { school } = await schoolWithAlerts(inbox.env);
    await school.office.editSchool(school.code, { name: 'Élan <b>\r\nBcc: x@else.test' });
    await school.office.testAlerts(school.code);
    expect(inbox.mails[0]!.subject).toBe('Test: Élan <b> Bcc: x@else.test');
    expect(inbox.mails[0]!.raw.split('\r\n\r\n')[0]).not.toMatch(/^Bcc|text\/html/im);
  });
});

it('a webhook is tried again with the same id, and is not followed elsewhere', async () => {
  const hook = await ownWebhookReceiver();
  const { school, rideHome, after, status } = await schoolWithAlerts(hook.env);
  hook.status = 307;
  await rideHome(7);
  await after(0);
  expect((await status()).failingSince).not.toBeNull();
  hook.status = 204;
  await after(1);
  await after(1);

  const [first, ...rest] = hook.calls.map(({ path, headers }) => [path, headers['webhook-id']]);
  expect(rest).toEqual([first]);
  hook.status = 500;
  expect((await school.office.testAlerts(school.code)).deliveries).toMatchObject([
    { channel: 'webhook', cause: expect.stringContaining('answered 500') },
  ]);
});

it('a server with no settings says so, and has no old news once it is given some', async () => {
  const inbox = await ownMailServer();
  const { api, school, rideHome, status } = await schoolWithAlerts({});
  await rideHome(7);
  expect(await status()).toEqual({ setUp: false, failingSince: null });
  expect(describeToday(await school.office.today(school.code))[1]).toMatch(/^Nobody will be told/);

  api.clock.advance(3 * 24 * 3_600_000);
  api.settings = { ...api.settings, ...alertSettingsSchema.parse(inbox.env) };
  await api.restart();
  await sendAlerts(api);

  expect(inbox.take().filter((mail) => mail.includes('Act now'))).toEqual([]);
});
