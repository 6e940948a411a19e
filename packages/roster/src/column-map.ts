import { COLUMN_FIELDS, FIELD_ALIASES, type ColumnField } from './fields';
import { FileRefusal } from './interview';
import { keyOf } from './text';

/** The heading or position that was chosen for a field. An empty one leaves the field out. */
export interface Mapping {
  field: ColumnField;
  column: string;
}

export function parseMap(pairs: readonly string[] = []): Mapping[] {
  return pairs.map((pair) => {
    const [name = '', ...column] = pair.split('=');
    const field =
      COLUMN_FIELDS.find((known) => keyOf(known) === keyOf(name)) ??
      Object.entries(FIELD_ALIASES).find(([alias]) => keyOf(alias) === keyOf(name))?.[1];
    if (field && column.length > 0) return { field, column: column.join('=').trim() };
    throw new FileRefusal(
      `--map ${pair} is not FIELD=HEADER. The fields: ${COLUMN_FIELDS.join(', ')}.`,
    );
  });
}

/** The place in a row, from 0, that "5", "#5" or "column 5" names. */
export function positionIn(column = ''): number | undefined {
  const number = /^(?:#|col(?:umn)? ?)?([1-9]\d{0,3})$/i.exec(column)?.[1];
  return number ? Number(number) - 1 : undefined;
}
