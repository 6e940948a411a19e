import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { buffer, text } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { onTestFinished } from 'vitest';

export const WEBHOOK_SECRET = `whsec_${Buffer.alloc(32, 7).toString('base64')}`;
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

export async function ownMailServer(options?: SMTPServerOptions) {
  const inbox = await startMailServer(options);
  onTestFinished(inbox.stop);
  return inbox;
}

/** A key and a certificate for 127.0.0.1 that nobody trusts yet. */
export function makeCertificate(folder: string) {
  const [keyFile, file] = [join(folder, 'key.pem'), join(folder, 'cert.pem')];
  const request = 'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -subj /CN=mail';
  const forUs = ['-addext', 'subjectAltName=IP:127.0.0.1', '-keyout', keyFile, '-out', file];
  execFileSync('openssl', [...request.split(' '), ...forUs], { stdio: 'ignore' });
  return { file, key: readFileSync(keyFile), cert: readFileSync(file) };
}

/** A school platform's end of the webhook. It keeps every call, and answers with `status`. */
export async function ownWebhookReceiver() {
  const receiver = {
    status: 200,
    calls: [] as { path: string; headers: Record<string, string>; body: string }[],
    types: () => receiver.calls.map(({ body }) => JSON.parse(body).type),
  };
  const server = createServer(async (request, reply) => {
    const headers = request.headers as Record<string, string>;
    receiver.calls.push({ path: request.url!, headers, body: await text(request) });
    reply.writeHead(receiver.status, { location: '/elsewhere', connection: 'close' }).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  const WEBHOOK_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}/hook`;
  return Object.assign(receiver, { env: { WEBHOOK_URL, WEBHOOK_SECRET, PUBLIC_URL } });
}
