import type { Messages } from '@lingui/core';
import { messages as english } from '../../locales/en.po';

export interface Language {
  code: string;
  /** In the language itself. */
  name: string;
  rightToLeft?: boolean;
  /** Its letters reach further above and below the line than Latin ones. */
  tall?: boolean;
  load: () => Promise<{ messages: Messages }>;
}

/** Built in, since it is the transporter's language and stands in for one that cannot be loaded. */
export const ENGLISH: Language = {
  code: 'en',
  name: 'English',
  load: async () => ({ messages: english }),
};

// prettier-ignore
export const LANGUAGES: readonly Language[] = [
  ENGLISH,
  { code: 'hi', name: 'हिन्दी', tall: true, load: () => import('../../locales/hi.po') },
  { code: 'es', name: 'Español', load: () => import('../../locales/es.po') },
  { code: 'ar', name: 'العربية', tall: true, rightToLeft: true, load: () => import('../../locales/ar.po') },
];
