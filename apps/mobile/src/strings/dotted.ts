import { useLanguage } from '../languages/shown-language';

/** Text from the roster or the keyboard keeps its own order inside a right-to-left sentence. */
export function isolated(text: string): string {
  return useLanguage.getState().rightToLeft ? `\u2068${text}\u2069` : text;
}

/** The parts that are there, on one line, in the order in which the language is read. */
export function dotted(...parts: (string | false | null | undefined)[]): string {
  const line = parts.flatMap((part) => (part ? isolated(part) : [])).join(' · ');
  return line && useLanguage.getState().rightToLeft ? `\u200f${line}` : line;
}
