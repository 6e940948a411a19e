import { searchKey } from '@school-transport/rules';
import { ALL_ROSTER_FIELDS } from '@school-transport/types';
import { AFTERNOON_WORDS, MORNING_WORDS } from '../../../modules/office/rules/words';

/** The roster's fields, then the other columns that a file may give them in. */
export const FILE_FIELDS = [
  ...ALL_ROSTER_FIELDS,
  ...(['first_name', 'middle_name', 'last_name', 'section'] as const),
  ...(['route_number', 'am_route', 'pm_route'] as const),
  ...(['active', 'inactive', 'enroll_status', 'transport_status', 'exit_date'] as const),
  ...(['mode', 'walks_to_school', 'walks_home', 'rides_to_school', 'rides_home'] as const),
] as const;
export type FileField = (typeof FILE_FIELDS)[number];

const CHILD = '(student|pupil|child|learner)s?';
const NUMBER = '(no|nr|num|number|id|code)';
const BUS = `(school)?bus${NUMBER}?`;
const VEHICLE = `(school)?(bus|vehicle|coach)(${NUMBER}|name)?`;
const ROUTE = '(bus|travel|transport|transportation)?route';
const ROUTE_NAME = `${ROUTE}(name|title|description)?`;
const STOP = '(bus)?(stop|stoppage)(name|description|location)?';
const STOP_CODE = '(bus)?stop(code|id)';
const SPOT = '(point|location|place)(name)?';
const ORDER = '(stop)?(order|sequence|seq)(no)?|(bus)?stop(no|nr|num|number|position)';
const TIME = '(bus|stop)?(time|timing)';
const PICKUP = '(am|morning)?(pick(up)?|boarding)';
const DROP = '(pm|afternoon|evening)?(drop(off|ping)?|alighting|setdown)';

const oneWay = (words: string) => (thing: string) =>
  `(${words}){1,2}(${thing})|(${thing})(${words})`;
const am = oneWay(MORNING_WORDS);
const pm = oneWay(AFTERNOON_WORDS);
/** Such as "PM" or "AM Transportation", whose cells tell whether it holds buses or ticks. */
const ride = (words: string): string =>
  `(rides?|transport(ation)?)?(${words})(rider?|transport(ation)?)?`;
const namePart = (part: string): string[] =>
  ['', 'legal', '(preferred|chosen)'].map((kind) => `(${CHILD})?${kind}(${part})`);

/**
 * Matched against a heading's letters and digits alone, in lower case. Of two columns for one
 * field, the one that matches an earlier pattern is read: an admission number outlasts a roll number.
 */
const SYNONYMS: Record<FileField, string[]> = {
  student_id: [
    `(${CHILD}|${CHILD}id|admission|admn?|enroll?ment|registration|reg|scholar)${NUMBER}`,
    `ad(no|num)|admissions${NUMBER}|(gr|generalregister)no|local(student)?id|pupilref(erence)?`,
    'id|id(no|number)',
    'upn|uniquepupilnumber',
    '(user|student)?(sourced?|sis)id',
    'identifier|personid|state(student)?(id|number)',
    `roll${NUMBER}`,
  ],
  name: [
    `(${CHILD})?(full)?name|nameof(the)?${CHILD}|name${CHILD}`,
    `${CHILD}|lastfirst|(last(name)?|surname)(first|fore)name|(legal|display)(full)?name|(passenger|rider)name`,
  ],
  first_name: namePart('(first|fore|given)names?|first'),
  middle_name: namePart('middlenames?'),
  last_name: namePart('(last|sur|family)name|last'),
  class: [
    'class((and)?(section|sec|division|div)|name)?|form|(form|tutor|reg|roll|registration)group|reg',
    '(grade|std|standard)((and)?(section|sec|division|div)|name|level)?|classlevel|grades',
    'homeroom|batch(name)?',
    '(nc)?year(group|level)?',
  ],
  section: ['(section|sec|division|div)(name)?'],
  bus: [BUS, VEHICLE],
  am_bus: [am(BUS), am(VEHICLE), `arrival${BUS}`],
  pm_bus: [pm(BUS), pm(VEHICLE), `(departure|goinghome)${BUS}`],
  route: [`${ROUTE}(name|title)`, ROUTE_NAME],
  route_number: [ROUTE + NUMBER],
  am_route: [am(ROUTE + NUMBER), am(ROUTE_NAME)],
  pm_route: [pm(ROUTE + NUMBER), pm(ROUTE_NAME)],
  capacity: [
    '(bus|vehicle|seat|seating|max)?capacity|(bus|total|noof|numberof)?seats',
    'max(imum)?(seats|allowed|riders)',
  ],
  stop: [
    '(bus)?stop(name)?|pickup(stop|point|location)|boardingpoint',
    `${STOP}|${am(STOP)}|${PICKUP}(${STOP}|${SPOT})|(am|morning)${SPOT}`,
    `${PICKUP}|pickup(and)?drop(off)?(${SPOT}|${STOP})`,
    `${PICKUP}address`,
    `${STOP_CODE}|${am(STOP_CODE)}`,
  ],
  pm_stop: [
    `${pm(STOP)}|${DROP}(${STOP}|${SPOT})|(pm|afternoon)${SPOT}`,
    DROP,
    `${DROP}address`,
    pm(STOP_CODE),
  ],
  stop_order: [`stop(order|sequence|seq)|pickup(order|sequence|seq)`, `${ORDER}|${am(ORDER)}`],
  pm_stop_order: [pm(ORDER)],
  pickup_time: [`${PICKUP}${TIME}`, am(TIME), TIME],
  pm_time: [`${DROP}${TIME}`, pm(TIME)],
  run: ['(bus)?(run|tier)(no|number)?|trip(no|number)'],
  direction: [
    '(trip|travel)?direction|am(or)?pm|(fromto|tofrom)(school)?|bussession|triptype|pickup(or)?drop(off)?',
    'oneway(or)?(two|both)way',
  ],
  // Only its own heading, so that medical notes never reach a driver by a guess.
  ...{ days: [], start_date: [], end_date: [], guardian_phone: [], medical_note: [], met_by: [] },
  driver_note: ['drivernote'],
  status: [`(${CHILD}|enroll?ment)status|active(or)?inactive`, '(current)?status'],
  transport_status: ['(transport|transportation|rider)status'],
  active: [`(is)?(active|enrolled)(${CHILD}|today)?`],
  inactive: ['(is)?(inactive|withdrawn|left(school)?|leaver)'],
  enroll_status: ['enrollstatus'],
  exit_date: [
    '(exit|leaving|withdrawal)date|dateof(exit|leaving|withdrawal)',
    'date(left|withdrawn)|(left|withdrawn?)(on|date)',
    'enddate',
  ],
  mode: [
    '(usual)?modes?of(transport|transportation|travel)|(transport|transportation|travel)mode',
    '(uses?|using|avail(s|ing)?|needs?|rides)(bus|transport(ation)?)|busrider',
    '(bus|transport(ation)?)(required|needed|opted|availed|facility|user)',
    'transport(ation)?',
  ],
  walks_to_school: ['walkstoschool'],
  walks_home: ['walkshome(fromschool)?'],
  rides_to_school: [ride('am|morning')],
  rides_home: [ride('pm|afternoon|evening|dismissal')],
};

export interface Meaning {
  field: FileField;
  /** Lower is better. */
  rank: number;
}

const PATTERNS = FILE_FIELDS.flatMap((field) =>
  SYNONYMS[field].map((source, rank) => ({ field, rank, pattern: new RegExp(`^(${source})$`) })),
);
const ANY_HEADING = new RegExp(`^(${Object.values(SYNONYMS).flat().join('|')})$`);
const MAX_HEADING_LENGTH = 200;
/** As report writers name a column: "student.lastName", "[Students]Last_Name", "metadata.bus". */
const TABLE_NAME = /^(\[\w+\]|(students?|transportation|metadata(\.\w+)?)[._])(?=\w{3})/i;
/** Such as "(optional)", "(Y/N)" or "(if different)". */
const HINT = /\s*\((optional|required|mandatory|y(es)?\/no?|hh:mm|if .*)\)\s*$|\W+if different$/i;

/** Equal for headings that differ only in case, accents, spacing or punctuation. */
export function headingKey(heading: string): string {
  return searchKey(heading.slice(0, MAX_HEADING_LENGTH).replaceAll('#', 'no')).replace(
    /[^\p{L}\p{M}\p{N}]/gu,
    '',
  );
}

export function meaningOf(heading: string): Meaning | undefined {
  const bare = heading.slice(0, MAX_HEADING_LENGTH).replace(HINT, '');
  for (const spelling of new Set([bare, bare.replace(TABLE_NAME, '')])) {
    const key = headingKey(spelling);
    if (ANY_HEADING.test(key)) return PATTERNS.find(({ pattern }) => pattern.test(key));
  }
  return undefined;
}
