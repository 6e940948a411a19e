import type { CorrectionKind, FlagKind } from '@school-transport/types';
import { common } from './common';

const kinds: Record<FlagKind, { title: string; todo: string }> = {
  child_not_dropped: {
    title: 'Ended with a child not dropped',
    todo: 'Phone the driver and have the bus searched.',
  },
  brought_back: {
    title: 'Brought back to school',
    todo: 'Find out who has the child now, and phone home.',
  },
  moved_not_found: {
    title: 'Moved to another bus, and not found on one',
    todo: 'Ask the driver which bus, then phone that bus’s driver.',
  },
  phones_disagree: {
    title: 'Two phones disagree about a child',
    todo: 'Ask the driver how the child left the bus, and phone home.',
  },
  no_bus_check: {
    title: 'Ended without the empty-bus check',
    todo: 'Have someone walk to the back of the bus now.',
  },
  late_action: {
    title: 'Marks arrived after the end',
    todo: 'They are not on the record. Count them if they are right.',
  },
  no_ride_home: {
    title: 'Rode in, and has no ride home',
    todo: 'Ask the school where the child is, then phone home.',
  },
  other_bus_not_found: {
    title: 'Said to be on another bus, and not found on one',
    todo: 'Ask the driver which bus, then phone that bus’s driver or the school.',
  },
  bus_not_started: {
    title: 'Not started',
    todo: 'Phone the driver, and find out whether the bus is running.',
  },
  guest_unmatched: {
    title: 'A guest to match',
    todo: 'Match the guest to a child of the school, so that the ride counts as theirs.',
  },
  open_too_long: {
    title: 'Open for over 3 hours',
    todo: 'Ask the driver to check the bus and end the trip.',
  },
  phone_silent: {
    title: 'Phone silent for 10 minutes or more',
    todo: 'Phone the driver. Marks may be waiting on the phone.',
  },
};

/** What a transporter can say happened. */
const findings: Record<CorrectionKind, string> = {
  not_marked: 'Marked by mistake: leave unmarked',
  on_bus: 'Is on the bus',
  boarded: 'Rode to school',
  not_dropped: 'Boarded, and no drop is known',
  dropped: 'Rode home and was dropped',
  ...common.explanation,
  confirmed_safe: 'Confirmed safe in another way',
  handed_over: 'Handed over to an adult',
  arrived: 'The other bus did take them',
  record_stands: 'The record is right as it is',
  bus_searched: 'The bus was searched and is empty',
  not_searched: 'The bus could not be searched',
  counted: 'Late marks counted',
  not_counted: 'Late marks left uncounted',
  not_running: 'The bus is not running',
  running_late: 'The bus is running late',
  ran_unrecorded: 'The bus ran without the app',
  visitor: 'Not a child of this school',
  reopened: 'Resolved by mistake, and reopened',
  matched: 'Guest matched to a child',
  unmatched: 'Guest’s match taken back',
};

export const flags = {
  kinds,
  findings,
  count: (count: number): string => (count === 1 ? '1 flag' : `${count} flags`),
  since: (time: string): string => `since ${time}`,
  tapped: (taps: string): string => `A phone also sent: ${taps}`,
  showAll: (count: number): string => `Show all ${count} children`,
  showAllFlags: (count: number): string => `Show all ${count} flags`,
  resolve: 'Resolve',
  countLate: 'Count late marks',
  counted: 'The late marks are on the record.',
  match: (name: string): string => `Match ${name}`,
  lately: 'Resolved and corrected',
  resolvedFlag: (title: string): string => `Resolved: ${title}`,
  reopenedFlag: (title: string): string => `Reopened: ${title}`,
  byAt: (email: string, time: string): string => `By ${email}, ${time}`,
  was: (name: string, status: string): string => `${name} (was: ${status})`,
  note: (note: string): string => `Note: ${note}`,
} as const;

export const correcting = {
  who: 'Which children?',
  everyone: (count: number): string => `All ${count} children`,
  chooseChild: 'Choose at least one child.',
  what: 'What happened?',
  chooseFinding: 'Choose what happened.',
  note: 'Note (optional)',
  noteHelp: 'Your colleagues and the register show it, with your email address.',
  save: 'Save',
  saved: 'Saved.',
  maybeSaved: 'It may have been saved already. Trying again is safe.',
  closed: 'This flag is no longer open',
  closedHelp: 'It has been resolved, or what it was about has changed.',
  correctTitle: 'Correct the record',
  explainTitle: 'Explain',
  driverSees: 'The driver will see the reason.',
  changed: 'This record has just changed. Check it, and choose again.',
  originalKept: 'What the driver tapped is kept beside your correction.',
  discardTitle: 'Discard this note?',
  perhapsSaved: 'It may or may not have been saved.',
  unsaved: 'Nothing has been saved.',
  reopenChoice: 'Resolved by mistake: reopen the flag',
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
} as const;
