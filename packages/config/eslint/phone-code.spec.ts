import { Linter } from 'eslint';
import { expect, it } from 'vitest';
import { phoneCode } from './phone-code.js';

const jsx = {
  files: ['**/*.{ts,tsx}'],
  languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
};
const complaints = (file, source) => new Linter().verify(source, [jsx, ...phoneCode], file);

it.each([
  ['packages/rules/src/a.ts', 'names.toSorted()'],
  ['packages/types/src/a.ts', 'new Intl.Segmenter()'],
  ['packages/api-client/src/a.ts', 'crypto.randomUUID()'],
  ['packages/ui/src/a.tsx', '<Modal />'],
  ['apps/mobile/src/a.tsx', '<Text aria-live="polite" />'],
])('%s may not use %s', (file, source) => {
  expect(complaints(file, source)).toMatchObject([
    { ruleId: expect.stringContaining('restricted') },
  ]);
});

it.each(['backend/api/src/a.ts', 'apps/mobile/src/a.web.ts', 'packages/rules/src/a.spec.ts'])(
  '%s never runs on a phone',
  (file) => expect(complaints(file, 'document.names.toSorted()')).toEqual([]),
);
