import { ACCESS_TOKEN_LIFE_MS, writeQr } from '@school-transport/rules';
import { INVITATION_FRAGMENT } from '@school-transport/types';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { PASSWORD, refusal, signIn } from '../accounts/support';
import { OFFICE_KEY, useApi } from '../support';

const api = useApi();

const newEmail = () => `${randomUUID()}@school.test`;
const invite = (body: object, token = OFFICE_KEY) => api.post('/office/staff/invite', body, token);
const codesOf = async (token: string) =>
  (await api.get('/office/schools', token).expect(200)).body.map(
    ({ code }: { code: string }) => code,
  );

function follow(link: string) {
  return api.post('/auth/enrol', {
    qr: writeQr({ t: 'enrol', s: '', k: link.split(INVITATION_FRAGMENT)[1]! }),
  });
}

describe('staff', () => {
  it("get in once by the link, and then by the transporters' sign-in", async () => {
    const email = newEmail();
    const { link } = (await invite({ email, allSchools: true }).expect(200)).body;
    const { accessToken } = (await follow(link).expect(200)).body;
    await api.post('/account/password', { next: PASSWORD }, accessToken).expect(204);

    await follow(link).expect(refusal('enrolment_invalid'));
    const token = (await signIn(api, email).expect(200)).body.accessToken;
    await api.get('/office/staff/me', token).expect(200, { email, allSchools: true });
    expect((await api.get('/office/transporters', token)).text).not.toContain(email);
    api.clock.advance(ACCESS_TOKEN_LIFE_MS + 1000);
    await api.get('/office/schools', token).expect(refusal('no_session'));
  });

  it('need either schools or all schools, and lose none by a new invitation', async () => {
    const [a, b] = [await api.seed.school(), await api.seed.school()];
    const { email } = await api.seed.staff([a.id]);

    await invite({ email }).expect(400);
    await invite({ email, schools: [a.code], allSchools: true }).expect(400);
    expect((await invite({ email, schools: [b.code] })).body.schools).toHaveLength(2);
    await invite({ email, allSchools: true }).expect(200);
    expect((await invite({ email, schools: [a.code] })).body).toMatchObject({
      allSchools: true,
      schools: [],
    });
  });

  it('of one school cannot widen their own access, or open an account that reaches further', async () => {
    const [own, other] = [await api.seed.school(), await api.seed.school()];
    const { token, email } = await api.seed.staff([own.id]);
    const schools = [own.code];
    const further = [
      await api.seed.staff('all'),
      await api.seed.staff([own.id, other.id]),
      await api.seed.transporter([own.id, other.id]),
    ];

    expect(await codesOf(token)).toEqual(schools);
    await invite({ email, allSchools: true }, token).expect(403);
    await invite({ email, schools: [own.code, other.code] }, token).expect(403);
    await api
      .post(
        `/office/schools?school=${own.code}`,
        { code: 'X', name: 'X', city: 'X', timezone: 'UTC', schools },
        token,
      )
      .expect(403);
    for (const path of ['feedback', 'log', 'staff', 'transporters', 'schools/UNKNOWN']) {
      await api.get(`/office/${path}`, token).expect(403);
    }
    for (const { email } of further) {
      for (const path of [
        'staff/invite',
        'transporters/invite',
        'staff/reset-two-factor',
        'transporters/disable',
      ]) {
        await api.post(`/office/${path}`, { email, schools }, token).expect(403);
      }
    }
    await api
      .post('/office/staff/remove', { email: further[0]!.email, schools }, token)
      .expect(409);
    await api.post('/office/staff/remove', { email: further[1]!.email }, token).expect(403);
    await api
      .post('/office/staff/remove', { email: further[1]!.email, schools }, token)
      .expect(200);
    await api
      .post('/office/transporters/unlink', { email: further[2]!.email, schools }, token)
      .expect(200);
    expect(await codesOf(further[1]!.token)).toEqual([other.code]);
    const stranger = { email: (await api.seed.transporter([other.id])).email, schools };
    await api.post('/office/transporters/unlink', stranger, token).expect(404);
  });

  it.each(['staff', 'transporters'])(
    'of one school gain no other by taking an account that is later invited among its %s',
    async (kind) => {
      const [own, other] = [await api.seed.school(), await api.seed.school()];
      const clerk = await api.seed.staff([own.id]);
      const email = newEmail();
      const { link } = (await invite({ email, schools: [own.code] }, clerk.token)).body;
      const taken = (await follow(link).expect(200)).body.accessToken;
      await api.post('/account/password', { next: PASSWORD }, taken).expect(204);
      const inviteTo = ({ code }: { code: string }) =>
        api.post(`/office/${kind}/invite`, { email, schools: [code] }, OFFICE_KEY).expect(200);

      await inviteTo(own);
      expect(await codesOf(taken)).toEqual([own.code]);
      await inviteTo(other);

      await api.get('/office/schools', taken).expect(401);
      await signIn(api, email).expect(401);
    },
  );

  it('who are also transporters keep each role when they lose the other', async () => {
    const school = await api.seed.school();
    const { email, token } = await api.seed.transporter([school.id]);
    await invite({ email, schools: [school.code] }).expect(200);
    expect(await codesOf(token)).toEqual([school.code]);

    await api.post('/office/staff/remove', { email }, OFFICE_KEY).expect(200);

    await api.get('/office/schools', token).expect(refusal('wrong_role'));
    await api.get(`/schools/${school.id}/buses`, token).expect(200);
  });

  it('do not get the office back by being invited as a transporter after being disabled', async () => {
    const school = await api.seed.school();
    const { email } = await api.seed.staff('all', { isTransporter: true });
    await api.post('/office/transporters/disable', { email }, OFFICE_KEY).expect(200);

    const { qr } = (
      await api.post('/office/transporters/invite', { email, schools: [school.code] }, OFFICE_KEY)
    ).body;

    const { accessToken } = (await api.post('/auth/enrol', { qr }).expect(200)).body;
    await api.get('/office/schools', accessToken).expect(403);
  });
});

describe('the log', () => {
  it('says who changed or downloaded what, and leaves out previews and refusals', async () => {
    const school = await api.seed.school();
    const [child] = (await api.seed.bus(school.id, ['Zuleikha Quill'])).students;
    const studentId = child!.externalId;
    const { token, email } = await api.seed.staff([school.id]);
    const base = `/office/schools/${school.code}`;
    const read = async () => (await api.get(`/office/log?school=${school.code}`, token)).body;

    await api.get(`${base}/register?from=2026-03-01&to=2026-03-02`, OFFICE_KEY).expect(200);
    await api.get(`${base}/register?student=${studentId}`, token).expect(200);
    await api.post(`${base}/erase`, { studentId }, token).expect(200);
    await api.post(`${base}/erase`, { studentId: 'nobody', confirm: true }, token).expect(404);

    expect(await read()).toMatchObject([
      { email, action: 'Downloaded the register', studentId },
      { email: null, action: 'Downloaded the register', subject: '2026-03-01 to 2026-03-02' },
    ]);

    await api.post(`${base}/erase`, { studentId, confirm: true }, token).expect(200);
    expect((await read())[0].action).toBe('Erased a child');
    expect(JSON.stringify(await read())).not.toContain(studentId);
  });
});
