import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { Simulation, schedules } from './simulation';

const settings = { seed: 20270301, numRuns: Number(process.env.SCHEDULES ?? 500) };

/** Makes the server take each repeat of an action for a new one. */
function forgetActionIds({ phone, other, record }) {
  const seen = (id) => record.log.some(({ action }) => action.id === id);
  for (const handset of [phone, other]) {
    const { adapter } = handset;
    handset.adapter = async (request) => {
      const actions = JSON.parse(request.data ?? '{}').actions;
      if (!actions) return adapter(request);
      const renamed = actions.map((a) => (seen(a.id) ? { ...a, id: randomUUID() } : a));
      const reply = await adapter({ ...request, data: JSON.stringify({ actions: renamed }) });
      const data = renamed.reduce((json, { id }, i) => json.replace(id, actions[i].id), reply.data);
      return { ...reply, data };
    };
  }
}

it(`accounts for every tap in ${settings.numRuns} random schedules`, async () => {
  await fc.assert(
    fc.asyncProperty(schedules, (schedule) => Simulation.run(schedule)),
    settings,
  );
}, 3_600_000);

it('catches a server without idempotency', async () => {
  const { errorInstance } = await fc.check(
    fc.asyncProperty(schedules, (schedule) => Simulation.run(schedule, forgetActionIds)),
    { ...settings, endOnFailure: true },
  );
  expect(errorInstance).toEqual(new Error('A tap was applied twice.'));
});
