import type { RecordKind } from '@school-transport/types';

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
    switch: 'Change of direction',
    still_driving: 'Still driving',
    help: 'Need help',
  },
  unknownChild: 'A child not on this list',
  unknownStop: 'No longer listed',

  checkConnection: 'Not saved – check connection',
  keepMarking: 'This phone keeps your taps and keeps trying. You can go on marking.',
  sending: (count: number): string => (count === 1 ? 'Sending 1 tap…' : `Sending ${count} taps…`),
  keepOpen: 'Keep the app open',
  keepOpenHelp: 'A locked phone sends nothing. Keep the app open until this message goes.',

  held: 'Not saved for 30 minutes',
  tapToSend: 'Tap to send',
  heldHelp: 'The school does not have these taps. They keep their true times.',
  send: 'Send now',

  beforeScan: (count: number): string =>
    count === 1 ? '1 tap not sent' : `${count} taps not sent`,
  beforeScanDetail: 'Send or discard',
  beforeScanHelp: 'These taps are from before the last scan. They keep their true times.',
  discard: 'Discard',
  discardTitle: (count: number): string =>
    count === 1 ? 'Discard 1 tap?' : `Discard ${count} taps?`,
  discardHelp: 'The school will never get them. You cannot undo this.',
  discardConfirm: 'Discard for good',
  keep: 'Keep them',
  revokedWith: (count: number): string =>
    count === 1
      ? '1 tap is not sent. Ask your transporter for the new bus code.'
      : `${count} taps are not sent. Ask your transporter for the new bus code.`,

  otherBus: (count: number): string =>
    count === 1 ? '1 tap for another bus' : `${count} taps for another bus`,
  otherBusDetail: 'Not sent',
  otherBusHelp: 'The school does not have these taps. Scan that bus to send them.',

  whichDayDetail: 'Nothing is sent until you say',
  chooseDay: 'Choose the day',
  helpDetail: 'Make a phone call',

  refused: (count: number): string => (count === 1 ? '1 tap refused' : `${count} taps refused`),
  refusedFor: (name: string): string => `Refused: ${name}`,
  refusedHelp: 'These taps are not in the count.',
  lateHelp: 'That trip had ended. The school kept these taps. Ask your transporter to count them.',
  alreadyRun: 'Another phone ended this trip',
  alreadyRunDetail: 'Your taps are kept',
  earlierTrip: 'On an earlier trip',
  refusedEarlier: (count: number): string =>
    count === 1 ? '1 tap refused on an earlier trip' : `${count} taps refused on an earlier trip`,

  notStored: 'Not recorded. Try again',
  notStoredTitle: 'This phone could not store a tap',
  notStoredHelp: 'These children are not marked. Free some space and try again.',
  unreadable: (count: number): string =>
    count === 1 ? '1 tap could not be read' : `${count} taps could not be read`,
  unreadableHelp: 'This phone lost them. Check the list against who is on the bus.',

  updateRequired: 'Update the app',
  updateRequiredDetail: 'You can go on marking',
  updateRequiredHelp:
    'The school gets no taps from this old app. This phone keeps them. Update the app when you have stopped. In a browser, it updates by itself after the trip.',

  boardRefused: 'The list cannot be updated',
  offline: 'Offline',
  connecting: 'Connecting…',
  listAsOf: (when: string): string => `List as of ${when}`,
  offlineHelp: 'The list may be old. You can still start, mark and end a trip.',
} as const;
