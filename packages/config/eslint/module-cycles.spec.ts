import { Linter } from 'eslint';
import { expect, it } from 'vitest';
import { moduleCycles } from './module-cycles.js';

const MODULES = 'backend/api/src/modules';

const complaints = (module, source) =>
  new Linter().verify(`import '${source}';`, [moduleCycles(MODULES)], `${MODULES}/${module}/a.ts`);

it('forbids an import that closes a circle of modules, whichever files it joins', () => {
  expect(complaints('trips', '../fleet/any-file')).toMatchObject([
    { message: expect.stringMatching(/trips → fleet → .*trips/) },
  ]);
  for (const source of ['../trips/any-file', './b', '../../common/clock', 'zod']) {
    expect(complaints('fleet', source)).toEqual([]);
  }
});
