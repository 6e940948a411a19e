import type { RecordKind } from '@school-transport/types';

const taps = (count: number): string => (count === 1 ? '1 tap' : `${count} taps`);

const said: Record<RecordKind | 'undo' | 'guest', string> = {
  boarded: 'Boarding',
  dropped: 'Drop-off',
  absent: 'Absent',
  collected: 'Collected',
  staying: 'Staying at school',
  other_bus: 'On another bus',
  transferred: 'Moved to another bus',
  returned: 'Brought back',
  undo: 'Undo',
  guest: 'Guest',
};

/** What the Trip Board says of taps that have not reached the school, and of its connection. */
export const alerts = {
  title: 'Needs your attention',
  open: (count: number): string => `Show details (${count})`,

  said,
  tripTaps: {
    start: 'Start trip',
    end: 'End trip',
    cancel: 'Cancel trip',
    resume: 'Resume trip',
    switch: 'Change direction',
    still_driving: 'Still driving',
    help: 'Need help',
  },
  tap: (subject: string, facts: string[], remark?: string): string =>
    `${subject} (${facts.join(', ')})${remark ? `: ${remark}` : ''}`,
  unknownChild: 'A child not on this list',
  unknownStop: 'No longer listed',

  checkConnection: 'Not saved – check connection',
  keepMarking: (count: number): string =>
    `This phone holds ${taps(count)} and keeps trying. You can go on marking.`,
  sending: (count: number): string => `Sending ${taps(count)}…`,
  keepOpen: 'Keep the app open',
  keepOpenHelp: (count: number): string =>
    `The school does not have ${taps(count)} yet. Keep the app open until this message goes: a locked phone sends nothing. The screen stays on meanwhile.`,

  held: 'Not saved for 30 minutes',
  tapToSend: 'Tap to send',
  heldHelp: 'The school does not have them yet. They are sent with their true times.',
  send: 'Send now',

  beforeScan: (count: number): string => `${taps(count)} not sent`,
  beforeScanDetail: 'Send or discard',
  beforeScanHelp: 'Made on this phone before the last scan. Sending keeps their true times.',
  discard: 'Discard',
  discardTitle: (count: number): string => `Discard ${taps(count)}?`,
  discardHelp: 'The school will never get them. This cannot be undone.',
  discardConfirm: 'Discard for good',
  keep: 'Keep them',
  revokedWith: (count: number): string =>
    `Ask your transporter for the new bus code, to send ${taps(count)} kept here for 7 days.`,

  expired: (count: number): string => `${taps(count)} never sent`,
  expiredDetail: 'For another bus',
  expiredHelp: 'The school does not have them. Scan that bus to send them.',

  refused: (count: number): string => `${taps(count)} refused`,
  refusedFor: (subject: string, others: number): string =>
    others > 0 ? `Refused: ${subject} +${others}` : `Refused: ${subject}`,
  refusedHelp: 'They were not recorded and are not in the count.',
  lateHelp:
    'That trip was already closed, so they are not in the count. The school has kept them: ask your transporter to count them.',
  alreadyRun: 'Trip already ended elsewhere',
  alreadyRunDetail: 'Your taps are kept',
  earlierTrip: 'On an earlier trip',
  refusedEarlier: (count: number): string => `${taps(count)} refused on an earlier trip`,

  notStored: 'Not recorded. Try again',
  notStoredTitle: 'This phone could not store a tap',
  notStoredHelp: 'Nothing changed for these children. Free some space, then try again.',
  unreadable: (count: number): string => `${taps(count)} could not be read`,
  unreadableHelp: 'They were damaged on this phone. Check the list against who is on the bus.',

  boardRefused: 'The list cannot be updated',
  offline: 'Offline',
  connecting: 'Connecting…',
  listAsOf: (when: string): string => `List as of ${when}`,
  offlineHelp: (when: string): string =>
    `Changes made elsewhere since ${when} are missing. You can still start, mark and end a trip.`,
} as const;
