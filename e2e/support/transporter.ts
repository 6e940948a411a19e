import { createApi, type Api } from '@school-transport/api-client';
import type { Credentials, Enrolment, TokenPair } from '@school-transport/types';

export interface Session {
  /** The app's own client, signed in. */
  api: Api;
  accessToken(): string;
}

export type Transporter = Session & Credentials;

/** Signs a transporter in without a screen, by password or by enrolment QR. */
export async function signIn(baseUrl: string, proof: Credentials | Enrolment): Promise<Session> {
  let tokens: TokenPair | null = null;
  const keep = (next: TokenPair | null = null): void => {
    tokens = next;
  };
  const credentials = { read: () => tokens, save: keep, onSessionEnded: keep };
  const api = createApi({ baseUrl, credentials });

  const reply = await ('qr' in proof ? api.auth.enrol(proof) : api.auth.signIn(proof));
  if ('challenge' in reply) throw new Error('This account asks for a second factor.');
  keep(reply);
  return { api, accessToken: () => tokens?.accessToken ?? '' };
}
