import type { Weekday } from '@school-transport/types';
import { spellings } from './text';

// The usual English words that offices write in a cell, each as `keyOf` gives it.

const table = (...entries: string[]): ReadonlySet<string> => new Set(spellings(...entries));

/** A cell matches if it has one of the `main` words, and all its other words are in `beside`. */
export interface Phrase {
  main: ReadonlySet<string>;
  beside: ReadonlySet<string>;
}

export const YES = table('y|yes|t|true|1|x|✓|✔|✅');
export const NO = table('n|no|f|false|0|×|✗|✘|❌');
export const NOTHING = table('-|--|---|–|—|_|.|na|none|null|nil|notapplicable');
export const ANY_ADULT = 'any adult';

export const NOT_RIDING: Phrase = {
  main: table(
    'walk |s|er|ers|ing',
    'foot|car|cars|carpool|bike|bicycle|cycle|taxi|train|drive|drives|driven|false',
    'parent|parents|parental|guardian|guardians|self|own|private|personal|pvt|public|ppu|collected',
    'pick|picked|pickup|drop|dropped|dropoff|care|daycare|aftercare|after|afterschool',
    'hostel|hosteler|hosteller|boarder|scholar|no|non|not|doesnt|opt|opted|ineligible',
  ),
  beside: table(
    'by|on|to|from|and|or|does|a|an|the|up|off|out|only|am|pm|day|school|home|student|n|none',
    'bus|van|vehicle|ride|rides|rider|riders|riding|transport|transportation|conveyance|service',
    'line|pool|share|club|arrangement|arrangements|use|using|take|avail|availing|availed',
    'required|needed|eligible|assigned',
  ),
};

/** In a bus's cell, these say that none has been chosen yet. */
export const UNDECIDED = table(
  '?|??|???|tba|tbc|tbd|unassigned|unallocated|undecided|unsure|nobusyet|pending|unknown|blank',
  'tobe advised|assigned|confirmed|decided|determined',
  'not |yet assigned|allocated|allotted|decided|known|set|sure',
  'wait|waiting list|listed',
  'awaiting',
);

/** These mean no ride in most schools, but a few schools call a bus by one of them. */
export const PROBABLY_NO_BUS = table(
  'n|x|×|✗|✘|❌|0|00|taxi',
  'taxi|hostel|daycare|aftercare|afterschool|afterschoolclub|pickup|drop|dropoff bus|van',
);

/** In a bus's cell, these say that the child rides but not on what. */
export const UNNAMED_BUS = table('y|yes|true|✓|✔|✅', '|school bus |rider');

export const AS_MORNING = table('same |bus|stop |asam|asmorning|aspickup');

/** These mean no ride in a bus column, but are real places in a stop column. */
export const PLACES = table('care|daycare|aftercare|after|afterschool|hostel|club|train|home');

export const DITTO_MARKS = table(
  '"|""|“|”|„|″|〃|\'\'|’’|``|,,|-"-|-//-|^|↑|↓',
  'ditto|idem|asabove|sameasabove|sameasprevious',
);
/** Not dittos everywhere: "Do" is also a name, and "same" can mean the same as the morning. */
export const DITTO_WORDS = table('do|same');

export const TOTAL: Phrase = {
  main: table(
    'total|totals|subtotal|count|headcount|sum|page|gesamt|summe|totale|totaal',
    'students|pupils|children|riders',
  ),
  beside: table('sub|grand|head|no|number|of|for|on|bus|buses|route|seats|strength'),
};

export const ACTIVE = table('a|active|current|enrolled|onroll|attending|riding|approved|confirmed');
export const INACTIVE = table(
  'i|w|inactive|notactive|notenrolled|deactivated|disabled|tobedeleted|deleted|archived',
  'withdrawn|withdrew|withdrawal|wd|left|leftschool|leaver|exited|former|exstudent|offroll',
  'transferred|transferredout|transferout|graduate|graduated|alumni|alumnus|passedout|struckoff',
  'tc|tcissued|tctaken|relieved|past|pastpupil|paststudent',
  'not|nolonger attending|riding',
  'discontinued|canceled|cancelled|droppedout|dropout|noshow|unenrolled',
  'stopped|terminated|expelled|deceased|movedaway',
);

export const MORNING_WORDS = 'am|morning|in|inbound|to|toschool|pick|pickup|onward|outward';
export const AFTERNOON_WORDS =
  'pm|afternoon|evening|out|outbound|home|tohome|from|fromschool|return|back|drop|dropoff|dismissal';

const oneWay = (words: string): ReadonlySet<string> =>
  table(`|only|oneway|1way ${words} |only|oneway|trip|run`);

export const DIRECTIONS = {
  to_school: oneWay(`${MORNING_WORDS}|a|t`),
  from_school: oneWay(`${AFTERNOON_WORDS}|f`),
  both: table(
    'b|roundtrip',
    'both |way|ways|side|sides',
    'two|2 way|ways |transport',
    `${MORNING_WORDS} |and ${AFTERNOON_WORDS}`,
  ),
};

export const DAY_WORDS: Record<Weekday | 'all' | 'through' | 'and', ReadonlySet<string>> = {
  mon: table('m|mo|mon|monday|mondays'),
  tue: table('t|tu|tue|tues|tuesday|tuesdays'),
  wed: table('w|we|wed|weds|wednesday|wednesdays'),
  thu: table('r|th|thu|thur|thurs|thursday|thursdays'),
  fri: table('f|fr|fri|friday|fridays'),
  sat: table('sa|sat|saturday|saturdays'),
  sun: table('su|sun|sunday|sundays'),
  all: table('all|daily|everyday|day|days|weekdays'),
  through: table('-|–|to|through|thru'),
  and: table('and|only|on|every'),
};
