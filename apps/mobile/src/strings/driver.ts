import type { Direction, MarkKind, Refusal } from '@school-transport/types';
import { common } from './common';

const children = (count: number): string => (count === 1 ? '1 child' : `${count} children`);
const taps = (count: number): string => (count === 1 ? '1 tap' : `${count} taps`);

const steps: Record<MarkKind, string> = { boarded: 'Boarding', dropped: 'Drop-off' };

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
  not_to_school: 'Not possible on the way to school',
  already_boarded: 'Already marked as boarded',
  already_dropped: 'Already marked as dropped',
  already_left: 'No longer on this bus',
  explanation_stands: 'Undo the explanation first',
  set_by_transporter: 'Set by the transporter',
};

export const driver = {
  steps,
  refusals,

  hero: {
    children,
    childrenUnit: (count: number): string => (count === 1 ? 'child' : 'children'),
    noTrip: 'No trip running',
    earlierTrip: 'Earlier trip',
    onBoard: 'on board',
    boarded: 'boarded',
    dropped: 'dropped',
    toBoard: (count: number): string => `${count} still to board`,
    allOnBoard: 'Everyone is on board',
    boardedOf: (boarded: number, total: number): string => `${boarded} of ${total} boarded`,
    stillOnBus: (count: number): string => `${count} still on the bus`,
    endedAt: (time: string): string => `Trip ended at ${time}`,
    waiting: (count: number): string => `${count} waiting`,
    notSaved: (count: number): string => `${count} not saved`,
    spoken: (done: number, of: number, unit: string): string => `${done} of ${of} ${unit}`,
  },

  row: {
    notMarked: 'Not marked',
    rodeIn: 'Not marked · rode in',
    notBoarded: 'Not boarded',
    boarded: 'Boarded',
    onBus: 'On the bus',
    dropped: 'Dropped',
    notDropped: 'Not dropped',
    waiting: 'Waiting',
    notSaved: 'Not saved',
    refused: 'Refused',
    undo: 'Undo',
  },

  list: {
    stepSwitch: 'Step',
    search: 'Search by name',
    clearSearch: 'Clear search',
    closeSearch: 'Done',
    remaining: 'Remaining',
    hideMarked: 'Hide marked children',
    stopCount: (done: number, of: number): string => `${done} of ${of}`,
    noChildren: 'No children on this bus',
    noChildrenHelp: 'They appear here once the transport office assigns them.',
    noMatch: 'No child by that name',
    noneRemaining: 'Nobody is left to mark',
    addedAtEnd: 'Now at the end of the list',
  },

  hints: {
    boarded: 'Tap a child who boards',
    dropped: 'Tap a child who gets off',
    undo: 'Press and hold to undo',
    start: 'Start the trip to mark children',
    startFirst: 'Start the trip first',
    alreadyMarked: 'Already marked',
    nothingToUndo: 'Not marked. Tap to mark',
    undone: 'Mark undone',
    busChecked: (time: string): string => `Bus checked empty at ${time}`,
    busNotChecked: 'No empty-bus check was recorded',
    notDropped: (count: number): string => `${children(count)} not marked as dropped`,
  },

  start: {
    direction: 'Direction',
    start: 'Start trip',
    alreadyRun: (direction: Direction): string => `${common.direction[direction]} is done`,
    bothRun: 'Both trips are done for today',
  },

  dropOffCheck: {
    title: 'Not on the bus yet',
    names: 'Rode in this morning and not boarded',
    keepBoarding: 'Keep boarding',
    goOn: 'Go to Drop-off',
  },

  end: {
    end: 'End trip',
    title: 'End this trip?',
    stillOnBus: 'Still on the bus',
    neverMarked: 'Not marked',
    allMarked: 'Every child is marked.',
    busIsEmpty: 'I walked to the back and the bus is empty',
    flaggedForChild: 'Your transporter is told if a child is not dropped.',
    flaggedWithoutCheck: 'Your transporter is told if this is not ticked.',
    unsent: (count: number): string => `${taps(count)} must be sent before the trip can end.`,
    offline: 'Offline. Marks from another phone may be missing, and ending needs a connection.',
    details: 'Details',
    confirm: 'Confirm and end',
    noMarks: 'Nobody is marked. If the trip was started by mistake, cancel it instead.',
  },

  cancel: {
    cancel: 'Cancel trip',
    title: 'Cancel this trip?',
    message: 'Nobody is marked, so you can start again in either direction.',
    keep: 'Keep trip',
    unsent: 'This phone has taps to send first. Check your connection.',
  },

  forgotten: {
    title: 'Is this trip still running?',
    started: (direction: Direction, when: string): string =>
      `${common.direction[direction]}, started ${when}, was never ended.`,
    end: 'End the earlier trip',
    stillRunning: 'Still running',
  },

  menu: {
    open: 'Menu',
    feedback: 'Feedback',
    exit: 'Exit driver mode',
    exitHelp: 'You will need to scan the bus code again',
  },

  exit: {
    title: 'Exit driver mode?',
    message: (count: number): string =>
      `The school does not have ${taps(count)} from this phone. Unsent taps are kept for 7 days, and offered when you scan this bus again.`,
    allSent: 'Every tap has now been sent.',
    confirm: 'Exit now',
    stay: 'Stay',
  },
} as const;
