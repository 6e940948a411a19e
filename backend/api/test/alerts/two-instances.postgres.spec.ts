import { expect, it, onTestFinished } from 'vitest';
import { ownMailServer, ownWebhookReceiver } from './receivers';
import { schoolWithAlerts, sendAlerts } from './support';

it('two instances send each message once', async () => {
  const [inbox, hook] = [await ownMailServer(), await ownWebhookReceiver()];
  const { api, school, rideHome } = await schoolWithAlerts({ ...inbox.env, ...hook.env });
  for (let count = 0; count < 11; count++) await api.seed.transporter([school.id]);
  const other = await api.anotherInstance();
  onTestFinished(() => other.close());
  await rideHome(7);

  await sendAlerts(api, other);
  await sendAlerts(other, api);

  const mails = inbox.take();
  expect([mails.length, new Set(mails).size]).toEqual([12, 12]);
  expect(hook.types()).toEqual(['flags.opened']);
});
