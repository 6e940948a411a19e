import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { formatter } from '@lingui/format-po';
import { MOBILE } from '../../scripts/lib/paths';

/** Gives a language's translation of an English sentence that has no values in it. */
export async function wordsIn(code: string): Promise<(english: string) => string> {
  const filename = join(MOBILE, `locales/${code}.po`);
  const context = { locale: code, sourceLocale: 'en', filename };
  const entries = Object.values(await formatter().parse(readFileSync(filename, 'utf8'), context));
  return (english) => {
    const translation = entries.find(({ message }) => message === english)?.translation;
    if (!translation) throw new Error(`${code}.po lacks "${english}".`);
    return translation;
  };
}
