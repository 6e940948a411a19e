import type { MessageDescriptor } from '@lingui/core';
import { msg, plural, t } from '@lingui/core/macro';
import type { ChildStatus, MarkKind, Refusal } from '@school-transport/types';
import { explanation } from './common';
import { isolated } from './dotted';
import { driverSheets } from './driver-sheets';
import { translated } from './translated';

const steps: Record<MarkKind, MessageDescriptor> = {
  boarded: msg`Boarding`,
  dropped: msg`Drop-off`,
};

const status: Record<ChildStatus, MessageDescriptor> = {
  not_marked: msg`Not marked`,
  on_bus: msg`Boarded`,
  boarded: msg`Boarded`,
  not_dropped: msg`Not dropped`,
  dropped: msg`Dropped`,
  ...explanation,
};

const refusals: Record<Refusal, MessageDescriptor> = {
  trip_ended: msg`The trip has ended`,
  trip_cancelled: msg`The trip was cancelled`,
  not_on_this_bus: msg`Not on this bus`,
  no_drops_to_school: msg`No drop-offs to school`,
  not_boarded: msg`Mark boarding first`,
  unknown_mark: msg`That mark was not saved`,
  marked_on_another_phone: msg`Marked on another phone`,
  undo_too_late: msg`Too late to undo (10 min)`,
  drop_stands: msg`Undo the drop-off first`,
  not_to_school: msg`Not on the way to school`,
  already_boarded: msg`Already marked as boarded`,
  already_dropped: msg`Already marked as dropped`,
  already_left: msg`No longer on this bus`,
  explanation_stands: msg`Undo the reason first`,
  set_by_transporter: msg`Set by the transporter`,
  too_many_actions: msg`Too many taps today`,
  unknown: msg`The school did not take it`,
};

const ASK_TRANSPORTER = msg`Your transporter can correct it.`;

/** What to do next, where a refusal does not say. */
const afterRefusal: Partial<Record<Refusal, MessageDescriptor>> = {
  trip_ended: ASK_TRANSPORTER,
  undo_too_late: ASK_TRANSPORTER,
  set_by_transporter: ASK_TRANSPORTER,
  marked_on_another_phone: msg`Undo it on that phone, or ask your transporter.`,
};

export const driver = translated({
  steps,
  status,
  refusals,
  afterRefusal,
  notStored: msg`This phone could not store that. Free some space and try again.`,

  hero: {
    children: (count: number): string => plural(count, { one: '# child', other: '# children' }),
    /** These four stand beside a large number. */
    childrenUnit: (count: number): string => plural(count, { one: 'child', other: 'children' }),
    onBoard: msg`on board`,
    boarded: msg`boarded`,
    dropped: msg`dropped`,
    /** It is set in large type, so it must be very short. */
    outOf: (done: number, of: number): string =>
      t({ message: `${done} of ${of}`, context: 'large figure' }),
    onBoardOf: (done: number, of: number): string => t`${done} of ${of} on board`,
    boardedOf: (done: number, of: number): string => t`${done} of ${of} boarded`,
    droppedOf: (done: number, of: number): string => t`${done} of ${of} dropped`,
    noTrip: msg`No trip running`,
    toBoard: (count: number): string => t`${count} still to board`,
    toGo: (count: number): string => t`${count} to go`,
    notRiding: (count: number): string => t`${count} not riding`,
    leftEarly: (count: number): string => t`${count} left the bus`,
    stillOnBus: (count: number): string => t`${count} still on the bus`,
    onBus: (count: number): string => t`${count} on bus`,
    notMarked: (count: number): string => t`${count} not marked`,
    accountedFor: msg`Everyone accounted for`,
    markedHere: msg`All marked on this phone`,
    notDropped: (count: number): string => t`${count} not dropped`,
    ended: msg`Ended`,
    endedAt: (time: string): string => t`Trip ended at ${time}`,
    waiting: (count: number): string => t`${count} waiting`,
    notSaved: (count: number): string => t`${count} not saved`,
  },

  row: {
    /** "Boarded 07:42" */
    statusAt: (state: string, time: string): string => t`${state} ${time}`,
    expected: msg`Came by bus today`,
    notBoarded: msg`Not boarded`,
    onBus: msg`On the bus`,
    removed: msg`No longer on this list`,
    corrected: msg`Set by transporter`,
    waiting: msg`Waiting`,
    notSaved: msg`Not saved`,
    refused: msg`Refused`,
    undo: msg`Undo`,
    choices: (name: string): string => t`Choices for ${{ name: isolated(name) }}`,
    /** For a line that is too short for the full words. */
    brief: {
      collected: msg`Collected`,
      staying: msg`At school`,
      other_bus: msg`Other bus`,
      transferred: msg`Changed bus`,
      returned: msg`Brought back`,
    },
  },

  /** `bus` is a bus's name, such as "Bus 4". */
  notes: {
    medical: (note: string): string => t`Medical: ${{ note: isolated(note) }}`,
    mustBeMet: msg`Must be met`,
    onOtherBus: (bus: string): string => t`On ${bus} today`,
    movedTo: (bus: string): string => t`Moved to ${bus}`,
    movedFrom: (bus: string): string => t`Moved here from ${bus}`,
    hereToday: msg`On this bus today only`,
    otherStop: msg`Different stop today`,
    planned: msg`Planned`,
  },

  list: {
    stepSwitch: msg`Step`,
    searchTool: msg`Search`,
    search: msg`Search by name`,
    clearSearch: msg`Clear search`,
    closeSearch: msg`Done`,
    alphabetical: msg`A–Z`,
    remaining: msg`Remaining`,
    hideMarked: msg`Hide marked children`,
    tidy: msg`Put the list back in order`,
    groups: { guests: msg`Guests`, all: msg`Added since`, aside: msg`Did not board` },
    stopCount: (done: number, of: number): string => (of === 0 ? t`Nobody` : t`${done} of ${of}`),
    boardedSince: (count: number): string => t`${count} now on the bus`,
    noChildren: msg`No children on this bus`,
    noChildrenHelp: msg`The transport office adds them.`,
    noMatch: msg`No child by that name`,
    noneRemaining: msg`Nobody is left to mark`,
    addedAtEnd: msg`Now at the end of the list`,
  },

  hints: {
    boarded: msg`Tap a child who boards`,
    dropped: msg`Tap a child who gets off`,
    hold: msg`Hold to undo`,
    start: msg`Start the trip to mark children`,
    startFirst: msg`Start the trip first`,
    alreadyMarked: msg`Already marked`,
    nothingToUndo: msg`Nothing to undo`,
    undone: msg`Mark undone`,
    dropOffBegun: msg`Drop-off has begun`,
    tapToSwitch: msg`Tap to switch`,
    switchStep: msg`Switch step`,
    otherDay: (day: string): string => t`This trip is from ${day}`,
    otherDayHelp: msg`Marks count for that day`,
    busChecked: (time: string): string => t`Bus checked empty at ${time}`,
    movedHere: (count: number): string =>
      plural(count, {
        one: '# child was moved to this bus',
        other: '# children were moved to this bus',
      }),
    resumeForThem: msg`Resume the trip to board them`,
    busNotChecked: msg`The bus was not checked`,
    notDropped: (count: number): string =>
      plural(count, {
        one: '# child not marked as dropped',
        other: '# children not marked as dropped',
      }),
  },

  ...driverSheets,
});
