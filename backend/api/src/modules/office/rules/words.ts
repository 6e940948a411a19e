import type { Direction } from '@school-transport/types';

/** The words that offices write in a cell in place of a value. */

function wholeCell(...patterns: string[]): RegExp {
  return new RegExp(`^(?:${patterns.join('|')})\\.?$`, 'iu');
}

export const NOTHING = wholeCell('[-–—_.]+', 'n[/.]? ?a', 'none', 'null', 'nil', 'not applicable');

const NOT_A_BUS = [
  'walk(?:s|ers?|ing)?|foot|cars?|carpool|bike|(?:bi)?cycles?|taxi|train|drives?|driven',
  "parent(?:'?s|al)?|guardians?|self|own|private|personal|pvt|public|ppu|collected",
  'pick(?:ed)?(?:up)?|drop(?:ped)?(?:off)?|(?:day|after)?care|after|hostel(?:l?er)?|boarder|scholar',
  "no|non|not|doesn'?t|opt(?:ed)?[ -]?out|ineligible",
].join('|');
const BESIDE = [
  'by|on|to|from|and|or|does|a|an|the|up|off|only|am|pm|day|school|home|student|n/a|none',
  'bus|van|vehicle|rid(?:e|es|ers?|ing)|transport(?:ation)?|conveyance|service|line|pool|share|club',
  'arrangements?|us(?:e|ing)|take|avail(?:ing|ed)?|opted|required|needed|eligible|assigned',
].join('|');
const GAP = '[ /&,()-]+';

/** A cell that only says how a child does without a bus: "Car rider", but not "Car Street". */
export const OTHER_TRANSPORT = wholeCell(
  `(?:(?:${BESIDE})${GAP})*(?:${NOT_A_BUS})(?:${GAP}(?:${NOT_A_BUS}|${BESIDE}))*\\)?`,
);

/** In a bus's cell, these say that none has been chosen yet. */
export const UNDECIDED = wholeCell(
  '\\?+|t\\.?b\\.?[acd](?:\\W\\D*)?|to be (?:advised|assigned|confirmed|decided|determined)',
  'unassigned|unallocated|not (?:yet )?(?:assigned|allocated|allotted|decided|known|set|sure)',
  'undecided|unsure|no bus yet|awaiting(?: \\D*)?',
  'pending|unknown|wait(?:ing)?[ -]?list(?:ed)?|\\(blank\\)',
);

/** A cross or "N" means no, unless it is one of a school's lettered buses. */
export const MARK_FOR_NO = /^[nx×✗✘❌]\.?$/i;
export const MARK_FOR_YES = /^[y✓✔✅]\.?$/i;

export function isMark(text: string): boolean {
  return MARK_FOR_NO.test(text) || MARK_FOR_YES.test(text);
}

export const BUS_NAMES =
  'red|blue|green|yellow|orange|purple|pink|white|gold|silver|north|south|east|west';

/** These may be what a school calls one of its buses. */
export const MAYBE_BUS = wholeCell(
  '0+|school bus',
  '(?:taxi|hostel|day ?care|after[ -]?(?:school|care)(?: club)?)(?: bus| van)?',
  '(?:pick[ -]?up|drop(?:[ -]?off)?) (?:bus|van)',
);

const PLACE = /care|after|hostel|club|train|(?:parent|guardian|own)\S* home/i;

/** In the cell for a stop. "Parent pickup" does, but a bus can stop at "Daycare". */
export function saysNoRide(stop: string): boolean {
  return /^n$/i.test(stop) || (OTHER_TRANSPORT.test(stop) && !PLACE.test(stop));
}

/** As the stop home, these name none: "School" is where the morning's ride drops the child. */
export const NO_OTHER_STOP = wholeCell('y|yes|school');

/** In a bus's cell, these say that the child rides but not on what. */
export const SOME_BUS = wholeCell('yes', 'true', '(?:school )?bus(?: rider)?');

export const AS_MORNING = wholeCell('same(?: (?:bus|stop))?(?: as (?:a\\.?m|morning|pick ?up))?');

/** "Do" is also a name, so it counts only where it cannot be one. */
export const DITTO_MARK = wholeCell(
  '[-–— ]*(?:["“”„″〃]+|[\'’`]{2}|,,|ditto|idem|(?:same )?as above)[-–— ]*',
  '[-–—]+ ?do ?[-–—]*',
  '-\\|\\|-|-//-|[\\^↑↓]+|same as prev(?:ious)?',
);
export const DITTO_WORD = wholeCell('do', 'same');

const SUM = '(?:(?:sub|grand)[ -]?)?totals?|(?:head ?)?count|sum';
const COUNTED =
  '(?:(?:no\\.?|number) of |of |for |on )?(?:students|pupils|children|riders|strength|seats|bus(?:es)?|route)';

/** A whole cell that labels a sum or a page: "Total", "Bus 7 Total", "Total students: 41". */
export const TOTAL_LABEL = wholeCell(
  `(?:(?:bus|route|${COUNTED}) ?\\S{0,8} |\\d\\S{0,7} )?(?:${SUM})(?: ${COUNTED}){0,2}(?:(?: -|[ :=])+\\d\\w*){0,2}[ :=-]*`,
  `(?:no\\.?|number) of ${COUNTED}[ :=-]*\\d*`,
  '\\d+ (?:students|pupils|children|riders)',
  'page \\d+(?: ?(?:of|/) ?\\d+)?',
);

/** Enough to know a total by, in the bus's cell of a row with no child. */
export const TOTAL_WORD = new RegExp(`\\b(?:${SUM}|gesamt|summe|totale|totaal)\\b`, 'i');

export const INACTIVE = wholeCell(
  'i|w|in[ -]?active|not (?:active|enrolled)|de-?activated|to ?be ?deleted|deleted|archived',
  'withdr[ae]wn?|withdrawal|left(?: school)?|leaver|exited|former|ex[ -]student|off[ -]roll',
  'transferred(?: out| to (?!bus|route)\\D+)?|transfer out|graduated?|alumn(?:i|us)|passed out|struck off',
  't\\.?c\\.?(?: issued| taken)?|w/?d|relieved|(?:not|no longer) (?:attending|riding)|past(?: pupil| student)?',
  '(?:inactive|withdrawn|left|leaver|graduated)(?: ?[-(:,]| (?:on|in|from|\\d)).*',
  'discontinued|cancell?ed|dropped out|drop ?out|no[ -]show|unenrolled',
  'stopped|terminated|expelled|deceased|moved away',
);

export const MORNING_WORDS = 'am|morning|in|inbound|to(?:school)?|pick(?:up)?|onward|outward';
export const AFTERNOON_WORDS =
  'pm|afternoon|evening|out|outbound|(?:to)?home|from(?:school)?|return|back|drop(?:off)?|dismissal';

const oneWay = (words: string): RegExp =>
  wholeCell(`(?:only|(?:one|1)way)?(?:${words})(?:only|oneway|trip|run)?`);
const MORNING = oneWay(`${MORNING_WORDS}|a|t`);
const AFTERNOON = oneWay(`${AFTERNOON_WORDS}|f`);
const BOTH = wholeCell(
  'b|both(?:ways?|sides?)?|(?:two|2)ways?(?:transport)?|roundtrip',
  `(?:${MORNING_WORDS})(?:and)?(?:${AFTERNOON_WORDS})`,
);

export function directionOf(text: string): Direction | 'both' | undefined {
  const word = text.replace(/[^\p{L}\p{N}]/gu, '');
  if (word === '') return 'both';
  if (MORNING.test(word)) return 'to_school';
  if (AFTERNOON.test(word)) return 'from_school';
  return BOTH.test(word) ? 'both' : undefined;
}
