import {
  isAsMorning,
  isDitto,
  isFormulaError,
  readDays,
  readDirection,
} from '@school-transport/roster';
import {
  daySchema,
  MAX_CAPACITY,
  MAX_CELL_LENGTH,
  MAX_DRIVER_NOTE_LENGTH,
  MAX_STOP_ORDER,
  type RosterField,
  type RosterProblem,
} from '@school-transport/types';

export type Fault = [message: string, cause?: RosterProblem['cause']];
type Rule = (text: string) => Fault | false;

const UNREADABLE = /[\p{Cc}\p{Cs}]/u;
const ROUNDED = /^\d([.,]\d+)?E\+\d+$/i;
const MONTH = '(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)';
const FULL_DATE = new RegExp(`^\\d\\d?-${MONTH}-\\d{4}( \\d\\d?:\\d\\d)?$`);
const SHORT_DATE = new RegExp(
  `^(\\d\\d?[- ]${MONTH}(-\\d\\d)?|${MONTH}-\\d\\d|\\d\\d?[/.]\\d\\d?[/.]\\d{4}|\\d{4}-\\d\\d-\\d\\d.*|\\d\\d?:\\d\\d.*)$`,
);
const TIME = /^\d\d?:\d\d(:\d\d)?( ?[ap]m)?$/i;
/** Signs of a wrong encoding inside a word: a symbol, an accented capital, or a change of alphabet. */
const GARBLED =
  /\p{L}[¡-©¬¯±-³µ¶¸¹¼-¿÷ˆ˜‡‰√]|[£¥³¯]\p{Ll}|(?<!\p{L})[A-Z](?:[a-z][ά-ώа-я]|[ά-ώа-я][a-z])|[a-z]{2}(?<!\bMac)[À-Þ\p{sc=Greek}\p{sc=Cyrillic}\p{sc=Arabic}\p{sc=Hebrew}\p{sc=Thai}]/u;
const AS_TEXT = 'Format the column as text and enter it again.';

const asDate = (text: string): Fault => [
  `A spreadsheet has turned this into a date or time, "${text}". ${AS_TEXT}`,
];

function between(min: number, max: number): Rule {
  return (text) =>
    !(/^\d+$/.test(text) && Number(text) >= min && Number(text) <= max) && [
      `"${text}" is not a whole number from ${min} to ${max}.`,
    ];
}

function lostTo(marks: RegExp): Rule {
  return (text) =>
    marks.test(text) && [
      `"${text}" has question marks where letters were lost. Save the original again as CSV UTF-8 or as a workbook, or type the letters in.`,
    ];
}

const spoilt: Rule = (text) => {
  if (FULL_DATE.test(text)) return asDate(text);
  return ROUNDED.test(text) && [`A spreadsheet has rounded this to "${text}". ${AS_TEXT}`];
};
const date: Rule = (text) => SHORT_DATE.test(text) && asDate(text);
const time: Rule = (text) => TIME.test(text) && asDate(text);
const ditto: Rule = (text) =>
  isDitto(text, true) && [`"${text}" repeats another cell. Write the value itself.`];
const garbled: Rule = (text) =>
  GARBLED.test(text) && [
    `"${text}" has a wrong letter, as if read in the wrong encoding.`,
    'wrong_encoding',
  ];

const noName: Rule = (text) =>
  /^([\d .,_–—-]+|n\/a|(vacant|empty|spare)( seat)?)$/i.test(text) && [
    `"${text}" is not a name. Write the child's name, or take the row out if it is not a child.`,
  ];

const lostLetters = lostTo(/\?[?\p{L}]/u);
const BUS = [spoilt, date, lostLetters];
const DAY: Rule[] = [
  (text) =>
    !daySchema.safeParse(text).success && [`"${text}" is not a date. Write it as YYYY-MM-DD.`],
];
const ORDER = [between(0, MAX_STOP_ORDER)];

/** A field that is not listed is never stored, so it is not checked. */
const RULES: Partial<Record<RosterField, Rule[]>> = {
  student_id: [spoilt, time, ditto],
  name: [
    spoilt,
    time,
    (text) => isDitto(text, false) && ditto(text),
    lostTo(/\?/),
    garbled,
    noName,
  ],
  class: [spoilt, date, ditto, lostLetters],
  bus: [...BUS, ditto],
  am_bus: [...BUS, ditto],
  pm_bus: [...BUS, (text) => !isAsMorning(text) && ditto(text)],
  route: [spoilt, ditto, lostLetters],
  capacity: [between(1, MAX_CAPACITY)],
  stop: [spoilt, ditto, lostLetters],
  pm_stop: [spoilt, ditto, lostLetters],
  stop_order: ORDER,
  pm_stop_order: ORDER,
  run: [],
  days: [
    (text) =>
      readDays(text) === undefined && [
        `"${text}" is not a list of weekdays, such as Mon-Wed, Fri.`,
      ],
  ],
  start_date: DAY,
  end_date: DAY,
  guardian_phone: [spoilt, ditto],
  medical_note: [ditto, lostLetters],
  met_by: [ditto, lostLetters],
  driver_note: [
    ditto,
    (text) =>
      [...text].length > MAX_DRIVER_NOTE_LENGTH && [
        `A note for the driver is at most ${MAX_DRIVER_NOTE_LENGTH} characters. Shorten this one.`,
      ],
  ],
  direction: [
    (text) => !readDirection(text) && [`"${text}" is not a direction. Write AM, PM or both.`],
  ],
};

/** What is wrong with a clean cell that is not empty. */
export function faultIn(field: RosterField, text: string): Fault | false {
  const rules = RULES[field];
  if (!rules) return false;
  if (text.length > MAX_CELL_LENGTH) return [`This is longer than ${MAX_CELL_LENGTH} characters.`];
  if (text.includes('\ufffd')) {
    return ['A letter here was lost, by being read in the wrong encoding.', 'wrong_encoding'];
  }
  if (UNREADABLE.test(text)) return ['This holds a control character.'];
  if (isFormulaError(text)) return [`"${text}" is a spreadsheet error, not a value.`];
  for (const rule of rules) {
    const fault = rule(text);
    if (fault) return fault;
  }
  return false;
}
