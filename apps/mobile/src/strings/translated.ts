import '../languages/shown-language';
import { i18n, type MessageDescriptor } from '@lingui/core';

type Translated<Words> = Words extends MessageDescriptor
  ? string
  : Words extends string | ((...values: never[]) => string)
    ? Words
    : { readonly [Key in keyof Words]: Translated<Words[Key]> };

/**
 * Turns each `msg` in `words` into a property that is translated whenever it is read. So a module
 * may keep a group of sentences in a constant, but never a sentence.
 */
export function translated<Words extends object>(words: Words): Translated<Words> {
  const group = Array.isArray(words) ? [] : {};
  for (const [key, value] of Object.entries(words) as [string, unknown][]) {
    Object.defineProperty(group, key, { enumerable: true, ...propertyFor(value) });
  }
  return group as Translated<Words>;
}

function propertyFor(value: unknown): PropertyDescriptor {
  if (typeof value !== 'object' || value === null) return { value };
  if ('id' in value) return { get: () => i18n._(value as MessageDescriptor) };
  return { value: translated(value) };
}
