import { counted } from '@school-transport/roster';
import { upperFirst } from 'es-toolkit';

/** Names for the answers whose codes do not read well as words. */
const ANSWERS: Partial<Record<string, string>> = {
  recorded: "Settled by a driver's record",
  replaced: 'Replaced by another flag',
  arrived: 'Rode on another bus',
  ran_unrecorded: 'Does not use the app',
  returned: 'Brought back to school',
  transferred: 'Moved to another bus',
  other_bus: 'On another bus',
  voided: 'The trip was voided',
};

export function answerName(code: string): string {
  return ANSWERS[code] ?? upperFirst(code.replaceAll('_', ' '));
}

export const reports = {
  from: 'From',
  to: 'To',
  dateNeeded: 'Choose a date.',
  dates: (from: string, to: string): string => (from === to ? from : `${from} to ${to}`),
  which: 'Report',
  kinds: {
    riders: {
      tab: 'Riders',
      title: 'Riders against seats',
      none: 'No bus made a trip on these dates.',
    },
    'bus-checks': {
      tab: 'Bus checks',
      title: 'Empty-bus checks',
      none: 'No bus made a trip on these dates.',
    },
    flags: {
      tab: 'Flags',
      title: 'Flags and their answers',
      none: 'Nothing was flagged on these dates.',
    },
  },
  saveCsv: 'Save as CSV',
  register: 'Download the register',
  date: 'Date',
  trip: 'Trip',

  riders: (riders: number | null, seats: number): string =>
    riders === null ? 'No trip' : `${riders} of ${seats}${riders > seats ? ', too many' : ''}`,
  ridersSummary: (trips: number, boardings: number, over: number): string =>
    `${counted(trips, 'trip')} and ${counted(boardings, 'boarding')}. ${counted(over, 'trip')} had more riders than the bus now has seats.`,

  result: 'Result',
  results: {
    checked: 'Checked',
    did_not_count: 'Did not count',
    not_checked: 'Not checked',
    not_ended: 'Not ended',
  },
  checked: 'When, by',
  answer: 'Answer',
  checksSummary: (trips: number, checked: number): string =>
    `The bus was checked after ${checked.toLocaleString('en')} of ${counted(trips, 'trip')}.`,

  flag: 'Flag',
  history: 'What was done',
  opened: (time: string): string => `${time} Opened`,
  takenUp: (time: string, by: string): string => `${time} Taken up by ${by}`,
  closed: (time: string, answer: string, by: string): string =>
    `${time} ${answer}${by ? ` (${by})` : ''}`,
  stillOpen: 'Still open',
  note: (note: string): string => `Note: ${note}`,
  flagsSummary: (flags: number, open: number): string =>
    `${counted(flags, 'flag')}, ${open} still open.`,
};
