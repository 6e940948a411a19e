import { FILE_FIELDS, headingKey, type FileField } from './headings';

/** The heading or position that the user chose for a field. An empty one leaves the field out. */
export type ColumnMap = ReadonlyMap<FileField, string>;

export function parseColumnMap(pairs: readonly string[]): ColumnMap {
  const map = new Map<FileField, string>();
  for (const pair of pairs) {
    const [name = '', ...heading] = pair.split('=');
    const field = FILE_FIELDS.find((known) => headingKey(known) === headingKey(name));
    if (!field || heading.length === 0) {
      throw new Error(`--map ${pair} is not FIELD=HEADER. The fields: ${FILE_FIELDS.join(', ')}.`);
    }
    if (map.has(field)) throw new Error(`--map names ${field} twice.`);
    map.set(field, heading.join('=').trim());
  }
  return map;
}

/** The place in a row, from 0, that "5", "#5" or "column 5" names. */
export function positionIn(choice = ''): number | undefined {
  const number = /^(?:#|col(?:umn)? ?)?([1-9]\d{0,3})$/i.exec(choice)?.[1];
  return number ? Number(number) - 1 : undefined;
}

/** The columns that a choice names: those with that heading, or else the one at that position. */
export function placesChosen(choice: string, headings: readonly string[]): number[] {
  if (choice === '') return [];
  const key = headingKey(choice);
  const headed = headings.flatMap((heading, place) =>
    heading && headingKey(heading) === key ? [place] : [],
  );
  const position = positionIn(choice) ?? Infinity;
  return headed.length === 0 && position < headings.length ? [position] : headed;
}
