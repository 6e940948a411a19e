import type { Api } from '@school-transport/api-client';
import type { Credentials } from '@school-transport/types';
import type { ResultPromise } from 'execa';
import { DEMO_READY, printed } from '../../scripts/lib/built-cli';
import { signIn } from './transporter';

/** What the demo prints, and its transporter, signed in. */
export interface Tour extends Credentials {
  url: string;
  output: string;
  api: Api;
  qr: string;
  picture: string;
}

/** Waits until a `school-transport demo` is ready. */
export async function readTour(demo: ResultPromise): Promise<Tour> {
  const { 0: url, input: output } = await printed(demo, DEMO_READY);
  const value = (label: string): string => new RegExp(`${label}: +(.+)`).exec(output)?.[1] ?? '';
  const credentials = { email: value('Email'), password: value('Password') };
  const { api } = await signIn(url, credentials);
  return { url, output, api, ...credentials, qr: value('As text'), picture: value('Picture') };
}
