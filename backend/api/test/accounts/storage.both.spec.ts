import { DAY_MS, MINUTE_MS, readQr } from '@school-transport/rules';
import { describe, expect, it } from 'vitest';
import {
  challenges,
  enrolments,
  guesses,
  sessions,
  transporters,
} from '../../src/infra/database/schema';
import { ExpirySweep } from '../../src/modules/auth/expiry-sweep';
import { useApi } from '../support';
import { answer, guardedMember, member, PASSWORD, signIn } from './support';

const api = useApi();
const EXPIRING = [sessions, challenges, enrolments, guesses];

const rowsOf = (tables: (typeof transporters | (typeof EXPIRING)[number])[]) =>
  Promise.all(tables.map((table) => api.database.db.select().from(table)));

describe('what is stored of a sign-in', () => {
  it('holds no secret in the clear, and the password as Argon2id', async () => {
    const user = await guardedMember(api);
    const { refreshToken, endKey } = (await answer(api, await user.challenge(), user.code())).body;
    const pending = [await user.challenge(), readQr(await user.invite())!.k];
    const stored = JSON.stringify(await rowsOf([transporters, ...EXPIRING]));

    expect(stored).toContain('$argon2id$v=19$m=19456,t=2,p=1$');
    for (const secret of [PASSWORD, user.secret, refreshToken, endKey, ...pending]) {
      expect(stored).not.toContain(secret);
    }
  });

  it('is not enough to end a session', async () => {
    const user = await member(api);
    for (const { refreshHash } of await api.database.db.select().from(sessions)) {
      for (const endKey of [refreshHash, `${refreshHash}.${refreshHash}`]) {
        await api.post('/auth/end-session', { endKey }).expect(204);
      }
    }
    await api.get('/account', api.seed.accessToken(user.sessionId)).expect(200);
  });

  it('is swept at start once it has expired', async () => {
    const user = await guardedMember(api);
    await Promise.all([user.challenge(), user.invite(), signIn(api, 'nobody@school.test')]);
    expect(await rowsOf(EXPIRING)).not.toContainEqual([]);

    api.clock.advance(31 * DAY_MS);
    await api.restart();
    expect(await rowsOf(EXPIRING)).toEqual([[], [], [], []]);
  });

  it('is not swept while it still matters', async () => {
    const user = await member(api);
    const qr = await user.invite();
    for (const minutes of [0, 0, 0, 14, 14]) {
      await signIn(api, user.email, 'not it 1').expect(401);
      api.clock.advance(minutes * MINUTE_MS);
    }
    await api.app.get(ExpirySweep).sweep();

    await signIn(api, user.email).expect(423);
    await api.get('/account', api.seed.accessToken(user.sessionId)).expect(200);
    await api.post('/auth/enrol', { qr }).expect(200);
  });
});
