import http from 'node:http';
import https from 'node:https';
import { pipeline, type Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';

const SILENCE_TIMEOUT_MS = 300_000;

export interface Answer {
  status: number;
  body: Readable;
}

/** Not `fetch`, which takes a third of a short command's time to load. It follows no redirect. */
export function sendRequest(
  url: URL,
  { method, token, json }: { method?: string; token: string; json?: object },
): Promise<Answer> {
  const headers = {
    authorization: `Bearer ${token}`,
    'accept-encoding': 'gzip',
    ...(json && { 'content-type': 'application/json' }),
  };
  const { request } = url.protocol === 'https:' ? https : http;
  const sent = request(url, { method, headers, agent: false, timeout: SILENCE_TIMEOUT_MS });
  return new Promise((resolve, reject) => {
    sent.on('error', reject);
    sent.on('timeout', () => sent.destroy(new Error('timed out')));
    sent.on('response', (reply) => {
      const isPacked = reply.headers['content-encoding'] === 'gzip';
      // A failure reaches whoever reads the body.
      const body = isPacked ? pipeline(reply, createGunzip(), () => undefined) : reply;
      resolve({ status: reply.statusCode ?? 0, body });
    });
    sent.end(json && JSON.stringify(json));
  });
}
