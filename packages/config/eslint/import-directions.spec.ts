import { Linter } from 'eslint';
import { expect, it } from 'vitest';
import { importDirections } from './import-directions.js';

const complaints = (file, source) =>
  new Linter().verify(`import '${source}';`, [{ files: ['**/*.ts'] }, ...importDirections], file);

it.each([
  ['packages/types/src/a.ts', 'dayjs'],
  ['packages/rules/src/a.ts', 'node:fs'],
  ['packages/ui/src/a.ts', '@school-transport/types'],
  ['packages/api-client/src/a.ts', '@school-transport/rules'],
  ['backend/api/src/a.ts', '@school-transport/api-client'],
  ['apps/mobile/src/a.ts', '@school-transport/fake-api'],
  ['apps/mobile/src/a.ts', '../../../packages/fake-api/src/index'],
  ['apps/mobile/src/screens/a.ts', '../navigation/stack'],
  ['apps/mobile/src/screens/a.ts', '@school-transport/fake-api'],
])('%s may not import %s', (file, source) => {
  expect(complaints(file, source)).toMatchObject([{ ruleId: 'no-restricted-imports' }]);
});

it.each([
  ['packages/rules/src/a.ts', 'dayjs/plugin/utc.js'],
  ['backend/api/src/a.ts', '@school-transport/rules'],
  ['apps/mobile/src/screens/a.ts', '@react-navigation/native'],
  ['apps/mobile/src/a.spec.ts', '@school-transport/fake-api'],
])('%s may import %s', (file, source) => {
  expect(complaints(file, source)).toEqual([]);
});
