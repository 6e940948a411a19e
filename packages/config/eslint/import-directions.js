const SCOPE = '@school-transport/';
export const TESTS = ['**/*.spec.{ts,tsx}', '**/test/**'];

/**
 * What each part's source may import. `workspace` lists our own packages; `libraries`, where
 * present, is the whole list of outside ones, as regular expressions.
 */
const PARTS = [
  { folder: 'packages/types', workspace: [], libraries: ['zod'] },
  { folder: 'packages/rules', workspace: ['types'], libraries: ['dayjs', 'es-toolkit'] },
  {
    folder: 'packages/roster',
    workspace: ['types', 'rules'],
    libraries: [
      '#csv-parse',
      '@e965/xlsx',
      'dayjs',
      'es-toolkit',
      'fflate',
      'iconv-lite',
      'jschardet',
    ],
  },
  { folder: 'packages/cards', workspace: ['types'], libraries: ['escape-html', 'qrcode'] },
  {
    folder: 'packages/ui',
    workspace: [],
    libraries: ['react', 'react-native[\\w-]*', 'phosphor-react-native', '@expo-google-fonts'],
  },
  {
    folder: 'packages/api-client',
    workspace: ['types'],
    libraries: ['axios', 'es-toolkit', 'react', '@tanstack/react-query', 'socket\\.io-client'],
  },
  { folder: 'packages/fake-api', workspace: ['types', 'rules'] },
  { folder: 'backend/api', workspace: ['types', 'rules', 'cards', 'roster'] },
  { folder: 'apps/office', workspace: ['types', 'rules', 'roster', 'cards', 'ui', 'api-client'] },
  { folder: 'apps/mobile', workspace: ['types', 'rules', 'ui', 'api-client'] },
];

const APP = PARTS.at(-1);
const NAVIGATION = {
  regex: '^\\..*/navigation(/|$)',
  message: 'navigation/ imports the screens. They take their route types from routes.ts.',
};

function patternsFor({ folder, workspace, libraries }) {
  const ours = workspace.map((name) => SCOPE + name);
  const message = `${folder} may import: ${[...ours, ...(libraries ?? ['libraries'])].join(', ')}.`;
  const forbidden = libraries
    ? `^(?!\\.|(${[...ours, ...libraries].join('|')})(/|$))`
    : `^(?!(${ours.join('|')})$)${SCOPE}`;
  return [
    { regex: forbidden, message },
    { regex: '^(\\.\\./)+((apps|backend|packages)/)?[\\w-]+/src(/|$)', message },
  ];
}

const forbid = (patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

export const importDirections = [
  ...PARTS.map((part) => ({
    files: [`${part.folder}/src/**`],
    ignores: TESTS,
    rules: forbid(patternsFor(part)),
  })),
  {
    files: [`${APP.folder}/src/**`],
    ignores: [...TESTS, `${APP.folder}/src/App.tsx`],
    rules: forbid([...patternsFor(APP), NAVIGATION]),
  },
];
