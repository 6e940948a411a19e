import type {
  ChildRecord,
  Direction,
  Explanation,
  ExplanationRecord,
  Mark,
  RecordKind,
  SortedRecords,
} from '@school-transport/types';

/** A child has at most one standing record of each part of a ride. */
export type RidePart = 'excuse' | 'boarding' | 'leaving';

export const PART_OF = {
  absent: 'excuse',
  collected: 'excuse',
  staying: 'excuse',
  other_bus: 'excuse',
  boarded: 'boarding',
  dropped: 'leaving',
  transferred: 'leaving',
  returned: 'leaving',
} as const satisfies Record<RecordKind, RidePart>;

const FROM_SCHOOL_ONLY: readonly RecordKind[] = ['dropped', 'staying', 'returned'];

export function fitsDirection(kind: RecordKind, direction: Direction): boolean {
  return direction === 'from_school' || !FROM_SCHOOL_ONLY.includes(kind);
}

export function kindsOfPart(part: RidePart): RecordKind[] {
  return (Object.keys(PART_OF) as RecordKind[]).filter((kind) => PART_OF[kind] === part);
}

export function isExplanation(kind: string): kind is Explanation {
  return Object.hasOwn(PART_OF, kind) && kind !== 'boarded' && kind !== 'dropped';
}

/** The fields of a record that decide a child's state. */
export type StatedRecord = Omit<ChildRecord, 'id' | 'tripId' | 'studentId' | 'tappedAt'>;

/** One child's standing records. */
export type RecordsByPart<Item = ChildRecord> = Partial<Record<RidePart, Item>>;

export function standingRecords<Item extends StatedRecord>(
  ofChild: Iterable<Item>,
): RecordsByPart<Item> {
  const standing: RecordsByPart<Item> = {};
  for (const record of ofChild) if (!record.undone) standing[PART_OF[record.kind]] = record;
  return standing;
}

/** The record that decides a child's state, and that Undo takes back. A boarding beats an excuse. */
export function decidingRecord<Item>({
  excuse,
  boarding,
  leaving,
}: RecordsByPart<Item>): Item | undefined {
  return leaving ?? boarding ?? excuse;
}

export function sortRecords(records: readonly ChildRecord[]): SortedRecords {
  return {
    marks: records.filter((record): record is Mark => !isExplanation(record.kind)),
    explanations: records.filter((record): record is ExplanationRecord =>
      isExplanation(record.kind),
    ),
  };
}

export function allRecords({ marks, explanations }: SortedRecords): ChildRecord[] {
  return [...marks, ...explanations];
}
