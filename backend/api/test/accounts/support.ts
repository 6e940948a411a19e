import { TOTP } from 'otpauth';
import { EnrolmentsService } from '../../src/modules/auth/enrolments.service';
import { hashPassword } from '../../src/modules/auth/password-hash';
import type { TestApi } from '../support';

export const PASSWORD = 'yellow bus 42';
export const STEP_MS = 30_000;

const passwordHash = await hashPassword(PASSWORD);

export function atOnce<T>(count: number, make: (index: number) => PromiseLike<T>): Promise<T[]> {
  return Promise.all(Array.from({ length: count }, (_, index) => make(index)));
}

/** How many replies had each status. */
export function statuses(replies: { status: number }[]): Record<number, number> {
  const counts: Record<number, number> = {};
  for (const { status } of replies) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

/** For supertest's `expect`: the reply is this refusal. */
export function refusal(code: string) {
  return ({ body, status }: { body: { error?: { code: string } }; status: number }) => {
    if (body.error?.code !== code) {
      throw new Error(`Expected ${code}, got ${status} ${JSON.stringify(body)}`);
    }
  };
}

export function signIn(api: TestApi, email: string, password = PASSWORD) {
  return api.post('/auth/sign-in', { email, password });
}

/** A signed-in transporter who has a password. */
export async function member(api: TestApi) {
  const school = await api.seed.school();
  const user = await api.seed.transporter([school.id], { passwordHash });
  const invite = async () => {
    const enrolments = api.app.get(EnrolmentsService);
    const issued = api.database.transaction((tx) => enrolments.issue(tx, user.id, school.id));
    return (await issued).qr;
  };
  return { ...user, school, invite };
}

/** What an authenticator app shows, some steps from now. */
export function codeFor(api: TestApi, secret: string, steps = 0): string {
  return new TOTP({ secret }).generate({ timestamp: api.clock.now() + steps * STEP_MS });
}

/** A code that is not acceptable at the moment. */
export function wrongCode(api: TestApi, secret: string): string {
  const right = [-1, 0, 1].map((steps) => codeFor(api, secret, steps));
  return ['000000', '111111', '222222', '333333'].find((code) => !right.includes(code))!;
}

/** A member with two-factor on. The clock moves past the code that confirmed it. */
export async function guardedMember(api: TestApi) {
  const user = await member(api);
  const secret: string = (await api.post('/account/two-factor', {}, user.token)).body.secret;
  const code = (steps = 0) => codeFor(api, secret, steps);
  await api.post('/account/two-factor/confirm', { code: code() }, user.token).expect(204);
  api.clock.advance(3 * STEP_MS);
  const challenge = async (): Promise<string> =>
    (await signIn(api, user.email).expect(200)).body.challenge;
  return { ...user, secret, code, challenge, wrongCode: () => wrongCode(api, secret) };
}

export function answer(api: TestApi, challenge: string, code: string) {
  return api.post('/auth/two-factor', { challenge, code });
}
