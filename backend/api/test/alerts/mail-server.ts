import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

export const PUBLIC_URL = 'https://bus.school.test';

export interface ReceivedMail {
  to: string;
  id: string;
  subject: string;
  text: string;
  raw: string;
}

/** A real SMTP server on this machine. `onMail` can hold a message back, or refuse it by throwing. */
export async function startMailServer(options: SMTPServerOptions = {}) {
  const inbox = {
    mails: [] as ReceivedMail[],
    onMail: async (_mail: ReceivedMail): Promise<unknown> => undefined,
    /** Who got what since the last call. */
    take: () =>
      inbox.mails
        .splice(0)
        .map(({ to, subject }) => `${to} ${subject}`)
        .sort(),
  };
  const server = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    closeTimeout: 1,
    disabledCommands: options.key ? [] : ['STARTTLS'],
    onData(stream, { envelope }, done) {
      buffer(stream)
        .then(async (raw) => {
          const { subject = '', text = '', messageId = '' } = await PostalMime.parse(raw);
          const to = envelope.rcptTo.map(({ address }) => address).join();
          const mail = { to, id: messageId, subject, text, raw: raw.toString() };
          await inbox.onMail(mail);
          inbox.mails.push(mail);
        })
        .then(() => done(), done);
    },
    ...options,
  });
  server.on('error', () => undefined);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const stop = () => new Promise<void>((resolve) => server.close(resolve));
  const { port } = server.server.address() as AddressInfo;
  const env = { SMTP_URL: `smtp://127.0.0.1:${port}`, MAIL_FROM: 'bus@school.test', PUBLIC_URL };
  return Object.assign(inbox, { port, env, stop });
}
