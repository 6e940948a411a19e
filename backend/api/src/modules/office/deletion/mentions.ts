import { searchKey } from '@school-transport/rules';

const ERASED = '[erased]';

const WORD = /[\p{L}\p{M}\p{N}]+(?:['’]\p{L}{2,})*/gu;
/** Scripts that put no space around a name. */
const UNSPACED = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}]/u;
const MAX_WORDS = 8;

function wordsIn(name: string): string[] {
  return name.match(WORD) ?? [];
}

function keyOf(words: readonly string[]): string {
  return [...words].sort().join(' ');
}

/** A long name is also written without its middle: "Vale, Nora Jean" as "Nora Vale". */
function formsOf(name: string): string[][] {
  const words = wordsIn(name.split(',').reverse().join(' ')).map(searchKey);
  return words.length > 2 ? [words, [...words.slice(0, 1), ...words.slice(-1)]] : [words];
}

/** Gives a function that takes these names out of a text, whatever their case, accents or order. */
export function nameRemover(names: readonly string[]): (text: string) => string {
  const forms = names.flatMap(formsOf);
  const [keys, parts] = [new Set(forms.map(keyOf)), new Set(forms.flat())];
  const unspaced = names
    .filter((name) => UNSPACED.test(name))
    .map((name) => wordsIn(name).join(''));
  return (text) => {
    const found = [...text.matchAll(WORD)];
    const words = found.map(([word]) => searchKey(word));
    let [kept, from] = ['', 0];
    for (let start = 0; start < found.length; start += 1) {
      if (!parts.has(words[start] ?? '')) continue;
      let end = Math.min(start + MAX_WORDS, found.length);
      while (end > start && !keys.has(keyOf(words.slice(start, end)))) end -= 1;
      const [first, last] = [found[start], found[end - 1]];
      if (end === start || !first || !last) continue;
      kept += text.slice(from, first.index) + ERASED;
      from = last.index + last[0].length;
      start = end - 1;
    }
    return unspaced.reduce((rest, name) => rest.replaceAll(name, ERASED), kept + text.slice(from));
  };
}

/** Like `nameRemover`, but also for each single word of the names, which may be someone else's. */
export function partRemover(names: readonly string[]): (text: string) => string {
  const parts = names.flatMap(wordsIn).filter((word) => word.length > 1);
  const remove = nameRemover([...names, ...parts]);
  return (text) => text.split(ERASED).map(remove).join(ERASED);
}
