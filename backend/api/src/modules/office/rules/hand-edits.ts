import { FIELD_LABELS } from '@school-transport/roster';
import type { ImportReport, RosterField } from '@school-transport/types';
import type { Fields } from './keep';
import type { Changes, Difference } from './compare';
import type { Stored } from './roster';

/** `handEdits` lists the fields of a child or bus that were changed by hand, and may hold these too. */
export const ADDED_BY_HAND = 'added';
export const REMOVED_BY_HAND = 'removed';

type Undone = ImportReport['undone'];

function undoneIn<Listed>(
  { added, changed, removed }: Difference<Listed>,
  nameOf: (record: Listed) => string,
): Undone {
  const has = (record: Stored<Listed> | undefined, edit: string): boolean =>
    record?.handEdits?.includes(edit) ?? false;
  return [
    ...removed
      .filter((was) => has(was, ADDED_BY_HAND))
      .map((was) => ({ name: nameOf(was), what: 'Added by hand, and not in the file.' })),
    ...added
      .filter(({ was }) => has(was, REMOVED_BY_HAND))
      .map(({ now }) => ({ name: nameOf(now), what: 'Removed by hand, and still in the file.' })),
    ...changed.flatMap(({ was, changes }) =>
      changes
        .filter(({ field }) => has(was, field))
        .map(({ field, from, to }) => ({
          name: nameOf(was),
          what: `${FIELD_LABELS[field]} was set to "${from}" by hand, and becomes "${to}".`,
        })),
    ),
  ];
}

export function undoneBy({ children, buses }: Changes): Undone {
  return [
    ...undoneIn(children, ({ name }) => name),
    ...undoneIn(buses, ({ number }) => `Bus ${number}`),
  ];
}

/** The `handEdits` to store after an import: only the fields that it neither had nor changed. */
export function editsLeft<Listed>(
  stored: readonly Stored<Listed>[],
  { changed }: Difference<Listed>,
  fields: Fields,
): { id: string; handEdits: string[] | null }[] {
  const changesOf = new Map(changed.map(({ was, changes }) => [was, changes]));
  return stored.flatMap((was) => {
    const isOver = (edit: string): boolean =>
      [ADDED_BY_HAND, REMOVED_BY_HAND].includes(edit) ||
      fields.has(edit as RosterField) ||
      (changesOf.get(was) ?? []).some(({ field }) => field === edit);
    if (!was.handEdits?.some(isOver)) return [];
    const left = was.handEdits.filter((edit) => !isOver(edit));
    return { id: was.id, handEdits: left.length > 0 ? left : null };
  });
}
