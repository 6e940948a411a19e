import {
  FLAG_KINDS,
  LEVEL_NAMES,
  type ClosedWhy,
  type CorrectionKind,
} from '@school-transport/types';
import { explanations } from './rides';

const kinds = {
  ...FLAG_KINDS,
  unknown: {
    title: 'A flag that this app is too old to explain',
    advice: 'Contact the driver and find out what is wrong. Then update the app.',
  },
};

/** A label for each finding, kind of correction and reason for closing a flag. */
const whatHappened: Record<CorrectionKind | ClosedWhy | 'unknown', string> = {
  not_marked: 'Marked by mistake',
  on_bus: 'Is on the bus',
  boarded: 'Rode to school',
  not_dropped: 'Boarded, and no drop is known',
  dropped: 'Rode home and was dropped',
  ...explanations,
  confirmed_safe: 'Confirmed safe in another way',
  handed_over: 'Handed over to an adult',
  arrived: 'Another bus took them',
  record_stands: 'The record is right as it is',
  bus_searched: 'The bus was searched and is empty',
  not_searched: 'The bus could not be searched',
  counted: 'Late marks counted',
  not_counted: 'Late marks left uncounted',
  not_running: 'Not running today',
  running_late: 'Running late: ask again in 20 minutes',
  ran_unrecorded: 'Does not use the app',
  visitor: 'Not a child of this school',
  dealt_with: 'It has been dealt with',
  not_followed_up: 'Not followed up',
  reopened: 'Answered by mistake, and reopened',
  matched: 'Guest matched to a child',
  unmatched: 'Guest’s match taken back',
  voided: 'Trip voided',
  no_buses: 'No buses today',
  recorded: 'A later record answered it',
  replaced: 'Another flag has taken its place. See Today.',
  unknown: 'Unknown: update the app to read it',
};

export const flags = {
  kinds,
  levels: { ...LEVEL_NAMES, unknown: 'Unknown level' },
  whatHappened,
  title: 'Flag',
  all: 'Flags',
  atLevel: (level: string, count: number): string => `${level}: ${count}`,
  count: (count: number): string => (count === 1 ? '1 flag' : `${count} flags`),
  since: (time: string): string => `since ${time}`,
  tapped: (taps: string): string => `A phone also sent: ${taps}`,
  showAll: (level: string, count: number): string => `Show all ${count} in ${level}`,
  showAllFlags: (count: number): string => `Show all ${count} flags`,
  none: 'No flag is open here',
  callDriver: (phone: string): string => `Call the driver: ${phone}`,
  noDriverPhone: 'The app has no number for this driver.',
  callGuardian: (phone: string): string => `Call home: ${phone}`,
  onIt: 'I’m on it',
  heldBy: (email: string, time: string): string => `${email} is on it, since ${time}`,
  answer: 'Answer',
  countLate: 'Count late marks',
  counted: 'The late marks are on the record.',
  match: (name: string): string => `Match ${name}`,
  matchTo: (child: string, classSection: string): string => `This is ${child}, ${classSection}`,
  matchAnother: 'Another child',
  closed: 'This flag is closed',
  closedAt: (time: string): string => `Closed at ${time}`,
  lately: 'Answered and corrected',
  noneLately: 'Nothing has been answered or corrected lately',
  resolvedFlag: (title: string): string => `Answered: ${title}`,
  reopenedFlag: (title: string): string => `Reopened: ${title}`,
  byAt: (email: string, time: string): string => `By ${email}, ${time}`,
  was: (name: string, status: string): string => `${name} (was: ${status})`,
  andMore: (count: number): string => `and ${count} more`,
  note: (note: string): string => `Note: ${note}`,
  banner(first: string, others: number, otherSchool?: string): string {
    const call = otherSchool ? `Act now at ${otherSchool}: ${first}` : `Act now: ${first}`;
    return others > 0 ? `${call}, and ${others} more` : call;
  },
  paperwork: {
    close: 'Close all paperwork',
    question: (count: number): string =>
      count === 1 ? 'Close this flag?' : `Close these ${count} flags?`,
    warning: 'The register will say “Not followed up”, with your email address.',
    confirm: 'Close as not followed up',
  },
} as const;

export const correcting = {
  what: 'What happened?',
  chooseFinding: 'Choose what happened.',
  mistake: (tap: string): string => `“${tap}” was a mistake`,
  takesBack: (tap: string): string => `This takes back “${tap}”.`,
  willSay: (status: string): string => `The record will say: ${status}.`,
  whichBus: 'Which bus?',
  chooseBus: 'Choose the bus that took them.',
  noOtherBus: 'No other bus can be named for this ride.',
  wasDropped: 'Has that bus dropped them?',
  droppedYes: 'Yes, they were dropped',
  droppedNo: 'Not yet, or nobody knows',
  chooseDropped: 'Say whether they were dropped.',
  note: 'Note (optional)',
  noteHelp: 'Your colleagues and the register show it, with your email address.',
  save: 'Save',
  saved: 'Saved.',
  maybeSaved: 'It may have been saved already. Trying again is safe.',
  correctTitle: 'Correct the record',
  changed: 'This record has just changed. Check it, and choose again.',
  originalKept: 'What the driver tapped is kept beside your correction.',
  discardTitle: 'Discard this note?',
  perhapsSaved: 'It may or may not have been saved.',
  unsaved: 'Nothing has been saved.',
  reopenChoice: 'Answered by mistake: reopen the flag',
  reopen: 'Reopen',
  reopenQuestion: (bus: string): string => `Was this a mistake on ${bus}?`,
  reopenWarning: (finding: string): string =>
    `“${finding}” will be taken back in your name, and the flag returns if it still holds.`,
  reopenConfirm: 'Reopen the flag',
  matchTitle: 'Match a guest',
  matchPrompt: (guest: string): string => `Which child is “${guest}”?`,
  matchQuestion: (guest: string, child: string, classSection: string): string =>
    `Match “${guest}” to ${child}, ${classSection}?`,
  matchWarning: 'The guest’s ride will count as this child’s.',
  matchConfirm: 'Match',
  unmatch: 'Take the match back',
  unmatchQuestion: (guest: string): string => `Was “${guest}” someone else?`,
  unmatchWarning:
    'The ride will no longer count as this child’s, and the guest can be matched again.',
  unmatchConfirm: 'Take it back',
  voidTrip: 'Started by mistake?',
  voidQuestion: (direction: string, bus: string): string =>
    `Void the trip “${direction}” of ${bus}?`,
  voidWarning:
    'The bus can then start that trip again. Its taps stay on record, but its drops no longer count anyone as home. This cannot be undone.',
  voidConfirm: 'Void the trip',
  stillAboard: (count: number): string =>
    count === 1
      ? '1 child is recorded as aboard. Tap their name and correct this ride first.'
      : `${count} children are recorded as aboard. Tap each name and correct this ride first.`,
} as const;
