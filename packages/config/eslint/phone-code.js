import { TESTS } from './import-directions.js';

const message = 'Hermes, which runs the app on a phone, does not have this.';

/** What TypeScript's libraries declare and Hermes lacks. */
const MISSING_METHODS = ['toSorted'];
const MISSING_MEMBERS = {
  Intl: ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'],
};
const MISSING_GLOBALS = ['Atomics', 'SharedArrayBuffer', 'WebAssembly'];
/** The DOM's types are there for the `.web` files. */
const BROWSER_GLOBALS = ['crypto', 'document', 'indexedDB', 'localStorage', 'location', 'window'];

const LIVE_REGION = {
  selector: 'JSXAttribute[name.name=/^(aria-live|accessibilityLiveRegion)$/]',
  message: 'Phones miss live regions. Use Announced, from the ui package.',
};
const MODAL = {
  selector: 'JSXOpeningElement[name.name="Modal"]',
  message: 'iOS may not show a Modal. Use Sheet or ConfirmDialog, from the ui package.',
};

/** What passes the type check and works in a browser, but fails on a phone. */
export const phoneCode = [
  {
    files: ['apps/mobile/src/**', 'packages/{api-client,rules,types,ui}/src/**'],
    ignores: [...TESTS, '**/*.web.{ts,tsx}', '**/{Announced,TopLayer}.tsx'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...MISSING_METHODS.map((property) => ({ property, message })),
        ...Object.entries(MISSING_MEMBERS).flatMap(([object, members]) =>
          members.map((property) => ({ object, property, message })),
        ),
      ],
      'no-restricted-globals': [
        'error',
        ...[...MISSING_GLOBALS, ...BROWSER_GLOBALS].map((name) => ({ name, message })),
      ],
      'no-restricted-syntax': ['error', LIVE_REGION, MODAL],
    },
  },
];
