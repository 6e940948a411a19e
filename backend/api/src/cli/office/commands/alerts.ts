import type { Delivery } from '@school-transport/types';
import { connect, show, type OfficeOptions } from './shared';

function describe({ recipient, cause }: Delivery): string {
  return cause === null ? `Sent to ${recipient}.` : `NOT sent to ${recipient}: ${cause}`;
}

export async function testAlerts(options: OfficeOptions & { school: string }): Promise<void> {
  const reply = await connect(options).testAlerts(options.school);
  const { channels, deliveries } = reply;
  const hasNoAddress = channels.mail && deliveries.every(({ channel }) => channel !== 'mail');
  show(options, reply, [
    ...deliveries.map(describe),
    ...(hasNoAddress ? ['No mail: the school has no transporter or escalation address.'] : []),
    ...(channels.mail ? [] : ['No mail: the server has no SMTP_URL.']),
    ...(channels.webhook ? [] : ['No webhook: the server has no WEBHOOK_URL.']),
  ]);
  const failed = deliveries.find(({ cause }) => cause !== null);
  if (failed) throw new Error(describe(failed));
  if (deliveries.length === 0) throw new Error('Nobody would be told of an emergency.');
}
