import type { MessageDescriptor } from '@lingui/core';
import { msg, plural, t } from '@lingui/core/macro';
import type { RecordKind } from '@school-transport/types';
import { isolated } from './dotted';
import { translated } from './translated';

const said: Record<RecordKind | 'undo' | 'guest', MessageDescriptor> = {
  boarded: msg`Boarding`,
  dropped: msg`Drop-off`,
  absent: msg`Absent`,
  collected: msg`Collected`,
  staying: msg`Staying at school`,
  other_bus: msg`On another bus`,
  transferred: msg`Moved to another bus`,
  returned: msg`Brought back`,
  undo: msg`Undo`,
  guest: msg`Guest`,
};

/** What the Trip Board says of taps that have not reached the school, and of its connection. */
export const alerts = translated({
  title: msg`Needs your attention`,
  open: (count: number): string => t`Show details (${count})`,

  said,
  tripTaps: {
    start: msg`Start trip`,
    end: msg`End trip`,
    cancel: msg`Cancel trip`,
    resume: msg`Resume trip`,
    switch: msg`Change of direction`,
    still_driving: msg`Still driving`,
    help: msg`Need help`,
  },
  unknownChild: msg`A child not on this list`,
  unknownStop: msg`No longer listed`,

  checkConnection: msg`Not saved – check connection`,
  keepMarking: msg`This phone keeps your taps and keeps trying. You can go on marking.`,
  sending: (count: number): string =>
    plural(count, { one: 'Sending # tap…', other: 'Sending # taps…' }),
  keepOpen: msg`Keep the app open`,
  keepOpenHelp: msg`A locked phone sends nothing. Keep the app open until this message goes.`,

  held: msg`Not saved for 30 minutes`,
  tapToSend: msg`Tap to send`,
  heldHelp: msg`The school does not have these taps. They keep their true times.`,
  send: msg`Send now`,

  beforeScan: (count: number): string =>
    plural(count, { one: '# tap not sent', other: '# taps not sent' }),
  beforeScanDetail: msg`Send or discard`,
  beforeScanHelp: msg`These taps are from before the last scan. They keep their true times.`,
  discard: msg`Discard`,
  discardTitle: (count: number): string =>
    plural(count, { one: 'Discard # tap?', other: 'Discard # taps?' }),
  discardHelp: msg`The school will never get them. You cannot undo this.`,
  discardConfirm: msg`Discard for good`,
  keep: msg`Keep them`,
  revokedWith: (count: number): string =>
    plural(count, {
      one: '# tap is not sent. Ask your transporter for the new bus code.',
      other: '# taps are not sent. Ask your transporter for the new bus code.',
    }),

  otherBus: (count: number): string =>
    plural(count, { one: '# tap for another bus', other: '# taps for another bus' }),
  otherBusDetail: msg`Not sent`,
  otherBusHelp: msg`The school does not have these taps. Scan that bus to send them.`,

  whichDayDetail: msg`Nothing is sent until you say`,
  chooseDay: msg`Choose the day`,
  helpDetail: msg`Make a phone call`,

  refused: (count: number): string =>
    plural(count, { one: '# tap refused', other: '# taps refused' }),
  refusedFor: (name: string): string => t`Refused: ${{ name: isolated(name) }}`,
  refusedHelp: msg`These taps are not in the count.`,
  lateHelp: msg`That trip had ended. The school kept these taps. Ask your transporter to count them.`,
  alreadyRun: msg`Another phone ended this trip`,
  alreadyRunDetail: msg`Your taps are kept`,
  earlierTrip: msg`On an earlier trip`,
  refusedEarlier: (count: number): string =>
    plural(count, {
      one: '# tap refused on an earlier trip',
      other: '# taps refused on an earlier trip',
    }),

  notStored: msg`Not recorded. Try again`,
  notStoredTitle: msg`This phone could not store a tap`,
  notStoredHelp: msg`These children are not marked. Free some space and try again.`,
  unreadable: (count: number): string =>
    plural(count, { one: '# tap could not be read', other: '# taps could not be read' }),
  unreadableHelp: msg`This phone lost them. Check the list against who is on the bus.`,

  updateRequired: msg`Update the app`,
  updateRequiredDetail: msg`You can go on marking`,
  updateRequiredHelp: msg`The school gets no taps from this old app. This phone keeps them. Update the app when you have stopped. In a browser, it updates by itself after the trip.`,

  boardRefused: msg`The list cannot be updated`,
  offline: msg`Offline`,
  connecting: msg`Connecting…`,
  listAsOf: (when: string): string => t`List as of ${when}`,
  offlineHelp: msg`The list may be old. You can still start, mark and end a trip.`,
});
