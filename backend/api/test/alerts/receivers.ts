import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import type { SMTPServerOptions } from 'smtp-server';
import { onTestFinished } from 'vitest';
import { PUBLIC_URL, startMailServer } from './mail-server';

export const WEBHOOK_SECRET = `whsec_${Buffer.alloc(32, 7).toString('base64')}`;
export { PUBLIC_URL, startMailServer };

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
