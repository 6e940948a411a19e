import { MINUTE_MS } from '@school-transport/rules';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { Evaluator } from '../../src/modules/flags/evaluator';
import { fakeBackend, realBackend } from '../contract/backends';
import { MONDAY_MORNING, useApi } from '../support';
import { minutesOf, playableSchool, stepArbitrary, type Step } from './random-days';
import { answerEveryFlag } from './support';

const api = useApi();
const server = realBackend(api);
const numRuns = Number(process.env.TODAY_RUNS ?? 3);

// The fake gives the rules everything that it holds. The server keeps what it has read
// between requests, and stops evaluating the days that are over.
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
        if (step.kind === 'wait')
          await api.app.get(Evaluator).evaluate(real.schoolId, { thorough: true });
        expect(await real.play(step), where).toBe(await whole.play(step));
        expect(await real.today(), where).toEqual(await whole.today());
        if (index % 5 < 4) continue;
        expect(await real.everythingElse(step), where).toEqual(await whole.everythingElse(step));
      }
      expect(await answerEveryFlag(api, real.schoolId, real.token())).toBe(true);
    },
  );
  await fc.assert(property, { seed: 12, numRuns, endOnFailure: true });
}, 600_000);
