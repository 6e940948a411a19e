import { getCatalogs } from '@lingui/cli/api';
import { getConfig } from '@lingui/conf';
import { compileMessageOrThrow } from '@lingui/message-utils/compileMessage';
import { describe, expect, test } from 'vitest';
import { MOBILE } from './lib/paths';

const config = getConfig({ cwd: MOBILE });
const [catalogue] = await getCatalogs(config);
const sentences = Object.entries((await catalogue.collect())!);

const tokensOf = (message: string) => compileMessageOrThrow(message).filter(Array.isArray);
const valuesIn = (message: string) =>
  [...new Set(tokensOf(message).map(([name]) => name))].sort().join();

describe.each(config.locales)('the %s catalogue', async (locale) => {
  const entries = (await catalogue.read(locale))!;
  const pairs = sentences.map(([id, { message }]) => ({
    english: message!,
    translation: entries[id]?.translation ?? '',
  }));
  const translated = pairs.filter(({ translation }) => translation);

  test('has every sentence of a driver’s, and no other (npm run words -w apps/mobile)', () => {
    expect(pairs.length).toBeGreaterThan(0);
    expect(pairs.filter(({ translation }) => !translation)).toEqual([]);
    expect(Object.keys(entries)).toHaveLength(sentences.length);
  });

  test('keeps each sentence’s names and numbers', () => {
    expect(translated.filter((it) => valuesIn(it.english) !== valuesIn(it.translation))).toEqual(
      [],
    );
  });

  test('has a plural form for every count up to 200', () => {
    const rules = new Intl.PluralRules(locale);
    const needed = Array.from({ length: 201 }, (_, count) => rules.select(count));
    const lacksForm = ({ translation }: { translation: string }) =>
      tokensOf(translation).some(
        ([, type, forms]) => type === 'plural' && !needed.every((form) => form in forms),
      );
    expect(translated.filter(lacksForm)).toEqual([]);
  });
});
