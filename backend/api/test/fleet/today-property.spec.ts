import { MINUTE_MS } from '@school-transport/rules';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { WatchSweep } from '../../src/modules/fleet/watch-sweep';
import { fakeBackend, realBackend } from '../contract/backends';
import { MONDAY_MORNING, useApi } from '../support';
import { minutesOf, playableSchool, stepArbitrary, type Step } from './random-days';

const api = useApi();
const server = realBackend(api);
const numRuns = Number(process.env.TODAY_RUNS ?? 6);

type School = Awaited<ReturnType<typeof playableSchool>>;

/** Says of every flag something that closes it, until none that can be resolved is left. */
async function resolveEverything({ api: { today }, schoolId, newId }: School) {
  for (let round = 0; round < 5; round++) {
    const { flags } = await today.read(schoolId);
    const late = flags.filter(({ kind }) => kind === 'late_action');
    for (const { id: flagId, busId, findings, children } of late.length > 0 ? late : flags) {
      const closing = ['confirmed_safe', 'record_stands'] as const;
      const finding = closing.find((each) => findings.includes(each)) ?? findings[0];
      if (finding) await today.resolve(busId, { id: newId(), flagId, finding, children });
    }
  }
}

// The fake gives the rules everything that it holds. The server gives them as little as it can,
// keeps briefs between requests, and stops reading the trips that its sweep has settled.
it("the server's Today is the shared rule's, and can always be brought to zero", async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 50, maxLength: 50 }),
    async (steps: Step[]) => {
      api.clock.set(MONDAY_MORNING);
      const prefix = randomUUID().slice(0, 8);
      const real = await playableSchool(server, prefix);
      const whole = await playableSchool(fakeBackend(api.clock), prefix);
      for (const [index, step] of steps.entries()) {
        const where = `step ${index}, ${step.kind}`;
        api.clock.advance(minutesOf(step) * MINUTE_MS);
        if (step.kind === 'wait') await api.app.get(WatchSweep).sweepSchool(real.schoolId);
        expect(await real.play(step), where).toBe(await whole.play(step));
        expect(await real.today(), where).toEqual(await whole.today());
        if (index % 5 < 4) continue;
        expect(await real.everythingElse(step), where).toEqual(await whole.everythingElse(step));
      }
      await resolveEverything(real);
      const { unaccounted, flags } = await real.api.today.read(real.schoolId);
      expect([unaccounted, flags.flatMap(({ findings }) => findings)]).toEqual([[], []]);
    },
  );
  await fc.assert(property, { seed: 12, numRuns, endOnFailure: true });
}, 600_000);
