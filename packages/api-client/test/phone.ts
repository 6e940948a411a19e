import { createFakeApi } from '@school-transport/fake-api';
import { MINUTE_MS } from '@school-transport/rules';
import type { TokenPair } from '@school-transport/types';
import { vi } from 'vitest';
import { createApi, type ApiOptions } from '../src';

/** A client with its tokens in memory. */
export function makePhone(endpoint: Omit<ApiOptions, 'credentials'>) {
  const keychain = { tokens: null as TokenPair | null };
  const onSessionEnded = vi.fn(() => void (keychain.tokens = null));
  const api = createApi({
    ...endpoint,
    credentials: {
      read: () => keychain.tokens,
      save: (tokens) => void (keychain.tokens = tokens),
      onSessionEnded,
    },
  });
  return { api, keychain, onSessionEnded };
}

/** A transporter signed in to the fake, with one school and one bus. */
export function signedInPhone() {
  let now = Date.parse('2027-03-01T07:30:00Z');
  const fake = createFakeApi({ now: () => now });
  const school = fake.seed.school();
  const bus = fake.seed.bus(school);
  const user = fake.seed.transporter([school]);
  const phone = makePhone({ baseUrl: 'https://bus.test', adapter: fake.adapter });
  phone.keychain.tokens = fake.seed.session(user);
  return {
    ...phone,
    fake,
    school,
    bus,
    user,
    expireAccess: () => void (now += 20 * MINUTE_MS),
    callsTo: (route: string) => fake.requests.filter((request) => request.route === route).length,
  };
}
