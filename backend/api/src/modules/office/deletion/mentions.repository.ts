import type { Queries } from '../../../infra/database/database';
import { statement } from '../../../infra/database/statement';

/** Something that a person typed, which could name a child. */
export interface FreeText {
  kind: 'note' | 'feedback' | 'driver_note';
  /** Of the correction, the feedback or the child that it belongs to. */
  id: string;
  text: string;
  /** The children or guests whom it is filed under, and an empty id for a whole bus. */
  about: string[];
  /** The buses whose boards show it. */
  busIds: string[];
}

/** A transporter's feedback may name no school, or another of theirs. */
const TEXTS = statement<FreeText>(`
  select 'note' as kind, id, note as text, '{}'::text[] as "busIds",
    array_agg(coalesce(child_id::text, rider_id::text, '')) as about
  from corrections where school_id = $1 and note is not null and date >= $2 group by id, note
  union all
  select 'feedback', id, text, '{}', '{}' from feedback
  where school_id = $1 or school_id is null
    or transporter_id in (select transporter_id from transporter_schools where school_id = $1)
  union all
  select 'driver_note', id, driver_note, array_remove(array[bus_id, pm_bus_id]::text[], null),
    array[id::text]
  from students where school_id = $1 and driver_note is not null`);

const REWRITE = {
  note: statement(`
    update corrections set note = $4 where school_id = $1 and id = $2 and note = $3`),
  feedback: statement(`
    update feedback set text = $4 where $1::uuid is not null and id = $2 and text = $3`),
  driver_note: statement(`
    update students set driver_note = left($4, 120)
    where school_id = $1 and id = $2 and driver_note = $3`),
};

/** Of corrections, only those for days from `since`. */
export function freeTexts(
  queries: Queries,
  schoolId: string,
  since = '1970-01-01',
): Promise<FreeText[]> {
  return queries.run(TEXTS, [schoolId, since]);
}

export interface Rewording extends FreeText {
  reworded: string;
}

export async function reword(tx: Queries, schoolId: string, texts: Rewording[]): Promise<void> {
  for (const { kind, id, text, reworded } of texts) {
    await tx.run(REWRITE[kind], [schoolId, id, text, reworded]);
  }
}
