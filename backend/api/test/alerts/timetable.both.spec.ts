import { Webhook } from 'standardwebhooks';
import { expect, it } from 'vitest';
import { ownMailServer, ownWebhookReceiver, PUBLIC_URL, WEBHOOK_SECRET } from './receivers';
import { HEAD, schoolWithAlerts } from './support';

const ACT_NOW = 'Act now: Hill School, Bus 7, 2 children';

it('mails children left aboard at once, repeats, escalates, and stops at the sixth', async () => {
  const inbox = await ownMailServer();
  const { school, email, rideHome, after, openFlags } = await schoolWithAlerts(inbox.env);
  await rideHome(7);
  await after(0);

  const { text, raw } = inbox.mails[0]!;
  const link = `${PUBLIC_URL}/?school=${school.id}&flag=`;
  expect((await openFlags()).map(({ id }) => text.includes(link + id))).toContain(true);
  expect(text).toContain('Have the bus searched');
  expect(raw + text).not.toMatch(/Zuleikha|555 0199/);
  expect(inbox.take()).toEqual([`${email} ${ACT_NOW}`]);

  const recipients = [];
  for (const minutes of [9, 1, 10, 10, 10, 10, 10]) {
    await after(minutes);
    const sent = inbox.take().filter((mail) => mail.endsWith(ACT_NOW));
    recipients.push(sent.map((mail) => mail.split(' ')[0]));
  }
  const both = [email, HEAD].sort();
  expect(recipients).toEqual([[], [email], both, both, both, both, []]);
});

it('stops at "I\'m on it", reminds once, and tells mail and webhook of the closing', async () => {
  const [inbox, hook] = [await ownMailServer(), await ownWebhookReceiver()];
  const scene = await schoolWithAlerts({ ...inbox.env, ...hook.env });
  const { api, school, email, token, after } = scene;
  await scene.rideHome(8, { dropped: true });
  await scene.rideHome(7);
  await after(0);
  inbox.take();
  for (const { id } of await scene.openFlags()) {
    await api.post(`/schools/${school.id}/flags/${id}/acknowledge`, {}, token());
  }

  await after(29);
  expect(inbox.take()).toEqual([]);
  await after(1);
  expect(inbox.take()).toEqual([`${email} Still open: Hill School, Bus 7, 2 children`]);
  await scene.dropThemAfterAll(7);
  await after(0);
  await after(60);
  expect(inbox.take()).toEqual([`${email} Closed: Hill School, Bus 7, 2 children`]);

  expect(hook.types()).toEqual(['flags.opened', 'flags.acknowledged', 'flags.closed']);
  for (const { headers, body } of hook.calls) {
    const at = new Date(Number(headers['webhook-timestamp']) * 1000);
    const signature = new Webhook(WEBHOOK_SECRET).sign(headers['webhook-id']!, at, body);
    expect(headers['webhook-signature']).toBe(signature);
    expect(body).not.toMatch(/Zuleikha|555 0199|rider|childId/);
    const flag = { level: 'act_now', bus: '7', children: 1 };
    expect(JSON.parse(body).data).toMatchObject({
      school: { code: school.code },
      flags: [flag, flag],
    });
  }
});

it('gathers Checks into one mail, for those who have not turned it off', async () => {
  const inbox = await ownMailServer();
  const { api, school, email, rideHome, after } = await schoolWithAlerts(inbox.env);
  const colleague = await api.seed.transporter([school.id]);
  await api.post('/account/check-mail', { on: false }, colleague.token).expect(200);
  await rideHome(7, { dropped: true, busChecked: false });
  await after(6);
  await rideHome(8, { dropped: true, busChecked: false });
  await after(0);
  expect(inbox.take()).toEqual([]);

  await after(9);
  await after(60);

  expect(inbox.take()).toEqual([`${email} Check: Hill School, Bus 7, Bus 8`]);
});
