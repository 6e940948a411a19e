import type { ChildStatus, ErrorCode, MarkKind, Refusal } from '@school-transport/types';
import { common } from './common';
import { driverSheets } from './driver-sheets';

const steps: Record<MarkKind, string> = { boarded: 'Boarding', dropped: 'Drop-off' };

const status: Record<ChildStatus, string> = {
  not_marked: 'Not marked',
  on_bus: 'Boarded',
  boarded: 'Boarded',
  not_dropped: 'Not dropped',
  dropped: 'Dropped',
  ...common.explanation,
};

const refusals: Record<Refusal, string> = {
  trip_ended: 'The trip has ended',
  trip_cancelled: 'The trip was cancelled',
  not_on_this_bus: 'Not on this bus',
  no_drops_to_school: 'No drop-offs to school',
  not_boarded: 'Mark boarding first',
  unknown_mark: 'That mark was not saved',
  marked_on_another_phone: 'Marked on another phone',
  undo_too_late: 'Too late to undo (10 min)',
  drop_stands: 'Undo the drop-off first',
  not_to_school: 'Not on the way to school',
  already_boarded: 'Already marked as boarded',
  already_dropped: 'Already marked as dropped',
  already_left: 'No longer on this bus',
  explanation_stands: 'Undo the reason first',
  set_by_transporter: 'Set by the transporter',
  too_many_actions: 'Too many taps today',
  unknown: 'The school did not take it',
};

const ASK_TRANSPORTER = 'Your transporter can correct it.';

/** What to do next, where a refusal does not say. */
const afterRefusal: Partial<Record<Refusal, string>> = {
  trip_ended: ASK_TRANSPORTER,
  undo_too_late: ASK_TRANSPORTER,
  set_by_transporter: ASK_TRANSPORTER,
  marked_on_another_phone: 'Undo it on that phone, or ask your transporter.',
};

/** Why a Start, End, Cancel, Resume or change of direction was not made. */
const tripRefusals: Partial<Record<ErrorCode, string>> = {
  earlier_trip_open: 'An earlier trip is still open. End it first.',
  other_trip_running: 'Another trip is running. End it first.',
  trip_already_run: 'This trip is already done today.',
  trip_has_marks: 'Children are marked on this trip. It cannot be cancelled.',
  trip_closed: 'This trip has ended.',
  trip_went_on: 'Another phone went on with this trip.',
  too_late_to_resume: 'It is too late to resume this trip.',
  later_trip_started: 'Another trip has started. This one cannot be resumed.',
  trip_has_drops: 'A child is already dropped. Ask your transporter to correct the trip.',
  direction_taken: 'The other trip is already done today. Ask your transporter to correct it.',
  trip_corrected: 'Your transporter has changed this trip. Ask them to correct it.',
};

export const driver = {
  steps,
  status,
  refusals,
  afterRefusal,
  tripRefusals,
  notStored: 'This phone could not store that. Free some space and try again.',

  hero: {
    children: (count: number): string => (count === 1 ? '1 child' : `${count} children`),
    /** These four stand beside a large number. */
    childrenUnit: (count: number): string => (count === 1 ? 'child' : 'children'),
    onBoard: 'on board',
    boarded: 'boarded',
    dropped: 'dropped',
    outOf: (done: number, of: number): string => `${done} of ${of}`,
    onBoardOf: (done: number, of: number): string => `${done} of ${of} on board`,
    boardedOf: (done: number, of: number): string => `${done} of ${of} boarded`,
    droppedOf: (done: number, of: number): string => `${done} of ${of} dropped`,
    noTrip: 'No trip running',
    toBoard: (count: number): string => `${count} still to board`,
    toGo: (count: number): string => `${count} to go`,
    notRiding: (count: number): string => `${count} not riding`,
    leftEarly: (count: number): string => `${count} left the bus`,
    stillOnBus: (count: number): string => `${count} still on the bus`,
    onBus: (count: number): string => `${count} on bus`,
    notMarked: (count: number): string => `${count} not marked`,
    accountedFor: 'Everyone accounted for',
    markedHere: 'All marked on this phone',
    notDropped: (count: number): string => `${count} not dropped`,
    ended: 'Ended',
    endedAt: (time: string): string => `Trip ended at ${time}`,
    waiting: (count: number): string => `${count} waiting`,
    notSaved: (count: number): string => `${count} not saved`,
  },

  row: {
    /** "Boarded 07:42" */
    statusAt: (state: string, time: string): string => `${state} ${time}`,
    expected: 'Came by bus today',
    notBoarded: 'Not boarded',
    onBus: 'On the bus',
    removed: 'No longer on this list',
    corrected: 'Set by transporter',
    waiting: 'Waiting',
    notSaved: 'Not saved',
    refused: 'Refused',
    undo: 'Undo',
    choices: (name: string): string => `Choices for ${name}`,
    /** For a line that is too short for the full words. */
    brief: {
      collected: 'Collected',
      staying: 'At school',
      other_bus: 'Other bus',
      transferred: 'Changed bus',
      returned: 'Brought back',
    },
  },

  /** `bus` is a bus's name, such as "Bus 4". */
  notes: {
    medical: (note: string): string => `Medical: ${note}`,
    mustBeMet: 'Must be met',
    onOtherBus: (bus: string): string => `On ${bus} today`,
    movedTo: (bus: string): string => `Moved to ${bus}`,
    movedFrom: (bus: string): string => `Moved here from ${bus}`,
    hereToday: 'On this bus today only',
    otherStop: 'Different stop today',
    planned: 'Planned',
  },

  list: {
    stepSwitch: 'Step',
    searchTool: 'Search',
    search: 'Search by name',
    clearSearch: 'Clear search',
    closeSearch: 'Done',
    alphabetical: 'A–Z',
    remaining: 'Remaining',
    hideMarked: 'Hide marked children',
    tidy: 'Put the list back in order',
    groups: { guests: 'Guests', all: 'Added since', aside: 'Did not board' },
    stopCount: (done: number, of: number): string => (of === 0 ? 'Nobody' : `${done} of ${of}`),
    boardedSince: (count: number): string => `${count} now on the bus`,
    noChildren: 'No children on this bus',
    noChildrenHelp: 'The transport office adds them.',
    noMatch: 'No child by that name',
    noneRemaining: 'Nobody is left to mark',
    addedAtEnd: 'Now at the end of the list',
  },

  hints: {
    boarded: 'Tap a child who boards',
    dropped: 'Tap a child who gets off',
    hold: 'Hold to undo',
    start: 'Start the trip to mark children',
    startFirst: 'Start the trip first',
    alreadyMarked: 'Already marked',
    nothingToUndo: 'Nothing to undo',
    undone: 'Mark undone',
    dropOffBegun: 'Drop-off has begun',
    tapToSwitch: 'Tap to switch',
    switchStep: 'Switch step',
    otherDay: (day: string): string => `This trip is from ${day}`,
    otherDayHelp: 'Marks count for that day',
    busChecked: (time: string): string => `Bus checked empty at ${time}`,
    movedHere: (count: number): string =>
      count === 1 ? '1 child was moved to this bus' : `${count} children were moved to this bus`,
    resumeForThem: 'Resume the trip to board them',
    busNotChecked: 'The bus was not checked',
    notDropped: (count: number): string =>
      count === 1 ? '1 child not marked as dropped' : `${count} children not marked as dropped`,
  },

  ...driverSheets,
} as const;
