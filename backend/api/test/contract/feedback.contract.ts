import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { expectRefusal, type World } from './world';

export function feedbackContract(world: World) {
  it('files a driver’s feedback under the session’s school and bus', async () => {
    const { api, token, school, bus } = await world.depot();
    const elsewhere = await world.school();
    await api.feedback.send({ text: ' The horn is stuck. ', schoolId: elsewhere.id }, token);
    expect(await world.backend.feedback(school.id)).toMatchObject([
      { role: 'driver', busId: bus.id, text: 'The horn is stuck.' },
    ]);
    expect(await world.backend.feedback(elsewhere.id)).toEqual([]);
  });

  it('files feedback that names no school under the transporter’s only one', async () => {
    const school = await world.school();
    const text = '🚌'.repeat(1000);
    await (await world.transporter(school)).api.feedback.send({ text: `${text} ` });
    expect(await world.backend.feedback(school.id)).toMatchObject([{ text }]);
  });

  it('takes a transporter’s feedback of 10 to 1000 characters for a linked school', async () => {
    const [school, elsewhere] = [await world.school(), await world.school()];
    const { send } = (await world.transporter(school)).api.feedback;
    const schoolId = school.id;
    await expectRefusal(send({ text: 'a'.repeat(9), schoolId }), 'invalid_request');
    await expectRefusal(send({ text: 'a'.repeat(1001), schoolId }), 'invalid_request');
    await expectRefusal(send({ text: 'a'.repeat(10), schoolId: elsewhere.id }), 'other_school');
    await expectRefusal(send({ text: 'a'.repeat(10) }, 'made-up'), 'no_session');

    await send({ text: 'a'.repeat(10) });
    await send({ text: 'a'.repeat(1000), category: 'idea', schoolId });
    expect(await world.backend.feedback(schoolId)).toContainEqual(
      expect.objectContaining({ role: 'transporter', busId: null, category: 'idea' }),
    );
  });

  it('keeps one message for an id, in its latest wording, and only for its sender', async () => {
    const { api, school, token } = await world.depot();
    const transporter = (await world.transporter(school)).api.feedback;
    const [id, other] = [randomUUID(), randomUUID()];
    await api.feedback.send({ id, text: 'The horn is stuck.', category: 'idea' }, token);
    await api.feedback.send({ id, text: 'The horn is stuck on.', category: null }, token);
    const message = { id: other, text: 'Bus 7 needs a horn.', schoolId: school.id };
    await transporter.send(message);
    await transporter.send(message);

    await expectRefusal(transporter.send({ id, text: 'Nothing is wrong.' }), 'conflict');
    await expectRefusal(api.feedback.send(message, token), 'conflict');
    const stored = await world.backend.feedback(school.id);
    expect(stored).toHaveLength(2);
    const latest = { id, text: 'The horn is stuck on.', category: null };
    expect(stored).toContainEqual(expect.objectContaining(latest));
  });
}
