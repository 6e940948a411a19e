import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { feedback } from '../../src/infra/database/schema';
import { MESSAGES_AN_HOUR } from '../../src/modules/feedback/feedback-limit';
import { MONDAY_MORNING, useApi } from '../support';
import { refusal } from './support';

const api = useApi();
const text = 'The stop order is wrong.';

const storedFor = (schoolId: string) =>
  api.database.db.select().from(feedback).where(eq(feedback.schoolId, schoolId));

describe('feedback', () => {
  it("is stored with a transporter's school, if it is linked, or else their only one", async () => {
    const [own, other] = [await api.seed.school(), await api.seed.school()];
    const { id, token } = await api.seed.transporter([own.id]);
    await api.post('/feedback', { text, category: 'Idea', schoolId: own.id }, token).expect(204);
    await api.post('/feedback', { text }, token).expect(204);
    await api
      .post('/feedback', { text, schoolId: other.id }, token)
      .expect(403)
      .expect(refusal('other_school'));

    const sender = { role: 'transporter', transporterId: id, busId: null };
    expect(await storedFor(own.id)).toMatchObject([
      { ...sender, text, category: 'Idea', createdAt: MONDAY_MORNING },
      { ...sender, text, category: null },
    ]);
    expect(await storedFor(other.id)).toEqual([]);
  });

  it("takes a driver's school and bus from the session, whatever the body says", async () => {
    const [own, other] = [await api.seed.school(), await api.seed.school()];
    const bus = await api.seed.bus(own.id);
    const { token } = await api.seed.driver(bus.id);
    await api.post('/feedback', { text, schoolId: other.id }, token).expect(204);

    expect(await storedFor(own.id)).toMatchObject([
      { role: 'driver', busId: bus.id, transporterId: null, text, category: null },
    ]);
  });

  it('is refused past the hourly limit of a bus, however many phones send it at once', async () => {
    const school = await api.seed.school();
    const bus = await api.seed.bus(school.id);
    const phones = [await api.seed.driver(bus.id), await api.seed.driver(bus.id)];
    const replies = await Promise.all(
      Array.from({ length: MESSAGES_AN_HOUR + 1 }, (_, index) =>
        api.post('/feedback', { text }, phones[index % 2]!.token),
      ),
    );

    expect(replies.filter(({ status }) => status !== 204)).toMatchObject([
      {
        status: 429,
        headers: { 'retry-after': expect.any(String) },
        body: { error: { message: expect.stringContaining('60 messages') } },
      },
    ]);
    expect(await storedFor(school.id)).toHaveLength(MESSAGES_AN_HOUR);
    const colleague = await api.seed.transporter([school.id]);
    await api.post('/feedback', { text }, colleague.token).expect(204);
  });

  it.each([
    [9, 400],
    [10, 204],
    [1000, 204],
    [1001, 400],
  ])('of %i characters is answered with %i', async (length, status) => {
    const { token } = await api.seed.transporter([]);

    await api.post('/feedback', { text: 'é'.repeat(length) }, token).expect(status);
  });
});
