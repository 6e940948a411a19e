import { searchKey } from '@school-transport/rules';
import { ROSTER_FIELDS } from '@school-transport/types';

/** The roster's fields, and the parts in which a file may give the name and the class. */
export const FILE_FIELDS = [
  ...ROSTER_FIELDS,
  'first_name',
  'middle_name',
  'last_name',
  'section',
] as const;
export type FileField = (typeof FILE_FIELDS)[number];

const CHILD = '(student|pupil|child|learner)s?';
const NUMBER = '(no|nr|num|number|id|code)';

/** Matched against a heading's letters and digits alone, in lower case. */
const SYNONYMS: Record<FileField, string> = {
  student_id: `id|upn|id(no|number)|(${CHILD}|${CHILD}id|admission|admn?|enroll?ment|registration|reg|roll|scholar)${NUMBER}`,
  name: `${CHILD}|(${CHILD})?(full)?name|nameof(the)?${CHILD}`,
  first_name: `(${CHILD})?(legal)?(first|fore|given)names?|first`,
  middle_name: `(${CHILD})?middlenames?`,
  last_name: `(${CHILD})?(legal)?(last|sur|family)name|last`,
  class:
    '(class|grade|std|standard)((and)?(section|sec|division|div)|name|level)?|form|homeroom|year|(form|tutor|reg|year)group',
  section: 'section|sec|division|div',
  bus: `(school)?(bus|vehicle|coach)(${NUMBER}|name)?`,
  route: `(bus)?route(${NUMBER}|name)?`,
  capacity: '(bus|seat|seating|max)?capacity|(bus|total|noof|numberof)?seats',
  stop: '(bus)?stop(name)?|pickup(stop|point|location)?|boardingpoint',
  stop_order: '(stop|pickup)?(order|sequence|seq)|stop(no|nr|num|number|position)',
};

const PATTERNS = FILE_FIELDS.map((field) => [field, new RegExp(`^(${SYNONYMS[field]})$`)] as const);
const MAX_HEADING_LENGTH = 200;

/** Equal for headings that differ only in case, accents, spacing or punctuation. */
export function headingKey(heading: string): string {
  return searchKey(heading.slice(0, MAX_HEADING_LENGTH))
    .replaceAll('#', 'no')
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '');
}

export function fieldNamedBy(heading: string): FileField | undefined {
  const key = headingKey(heading);
  return PATTERNS.find(([, pattern]) => pattern.test(key))?.[0];
}

/** The heading that the user chose for a field. An empty one leaves the field out. */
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

/** How many different fields these cells would name, were they the header. */
export function headerScore(cells: readonly string[], map: ColumnMap): number {
  const chosen = new Map([...map].map(([field, heading]) => [headingKey(heading), field]));
  const fields = cells
    .filter(Boolean)
    .map((cell) => chosen.get(headingKey(cell)) ?? fieldNamedBy(cell));
  return new Set(fields.filter(Boolean)).size;
}
