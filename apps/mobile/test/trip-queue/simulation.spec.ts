import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { schedules } from './schedules';
import { Simulation } from './simulation';

// Shrinking a failure can take many minutes, so it is done only with SHRINK=1.
const settings = {
  seed: 20270301,
  numRuns: Number(process.env.SCHEDULES ?? 300),
  endOnFailure: !process.env.SHRINK,
};

// With the backoff's jitter fixed, a schedule runs the same way every time.
Math.random = () => 0.5;

/** Makes the server take each repeat of an action for a new one. */
function forgetActionIds({ phone, other, bus }) {
  const seen = (id) => bus.trips.some(({ log }) => log.some(({ action }) => action.id === id));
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

const START = { name: 'start', phone: 0, direction: 'to_school' };
const SLIP = { name: 'slip', phone: 0, child: 0, kind: 'boarded' };

it('catches a server without idempotency', async () => {
  const schedule = [START, { name: 'outage', phone: 0, fault: 'lost_reply' }, SLIP];
  await expect(Simulation.run(schedule, forgetActionIds)).rejects.toThrow('applied twice');
});

it('catches a phone that loses a tap', async () => {
  const schedule = [START, { name: 'outage', phone: 0, fault: 'offline' }, SLIP];
  const forgetEntries = ({ phone: { storage } }) =>
    jest.spyOn(storage.items, 'keys').mockReturnValue([].values());
  const run = Simulation.run([...schedule, { name: 'relaunch', phone: 0 }], forgetEntries);
  await expect(run).rejects.toThrow('A tap vanished');
});
