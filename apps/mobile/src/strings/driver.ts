import type { ChildStatus, Direction, MarkKind, Refusal } from '@school-transport/types';
import { common } from './common';

const children = (count: number): string => (count === 1 ? '1 child' : `${count} children`);
const taps = (count: number): string => (count === 1 ? '1 tap' : `${count} taps`);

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
  not_to_school: 'Not possible on the way to school',
  already_boarded: 'Already marked as boarded',
  already_dropped: 'Already marked as dropped',
  already_left: 'No longer on this bus',
  explanation_stands: 'Undo the explanation first',
  set_by_transporter: 'Set by the transporter',
  too_many_actions: 'Too many taps on this bus',
  unknown: 'Update the app to see why',
};

const ASK_TRANSPORTER = 'Your transporter can correct it.';

/** What to do next, where a refusal does not say. */
const afterRefusal: Partial<Record<Refusal, string>> = {
  trip_ended: ASK_TRANSPORTER,
  undo_too_late: ASK_TRANSPORTER,
  set_by_transporter: ASK_TRANSPORTER,
  marked_on_another_phone: 'Undo it there, or ask your transporter to correct it.',
};

export const driver = {
  steps,
  status,
  refusals,
  afterRefusal,
  notStored: 'This phone could not store that. Free some space, then try again.',

  hero: {
    children,
    childrenUnit: (count: number): string => (count === 1 ? 'child' : 'children'),
    noTrip: 'No trip running',
    earlierTrip: 'Earlier trip',
    onBoard: 'on board',
    boarded: 'boarded',
    dropped: 'dropped',
    outOf: (done: number, of: number): string => `${done} of ${of}`,
    toBoard: (count: number): string => `${count} still to board`,
    toGo: (count: number): string => `${count} to go`,
    notRiding: (count: number): string => `${count} not riding`,
    leftEarly: (count: number): string => `${count} left the bus`,
    stillOnBus: (count: number): string => `${count} still on the bus`,
    onBus: (count: number): string => `${count} on bus`,
    notMarked: (count: number): string => `${count} not marked`,
    accountedFor: 'Everyone accounted for',
    notDropped: (count: number): string => `${count} not dropped`,
    ended: 'Ended',
    endedAt: (time: string): string => `Trip ended at ${time}`,
    waiting: (count: number): string => `${count} waiting`,
    notSaved: (count: number): string => `${count} not saved`,
  },

  row: {
    expected: 'Expected: came by bus today',
    notBoarded: 'Not boarded',
    onBus: 'On the bus',
    removed: 'No longer on this list',
    corrected: 'by transporter',
    waiting: 'Waiting',
    notSaved: 'Not saved',
    refused: 'Refused',
    undo: 'Undo',
    explain: 'Say what happened',
    /** For a line that is too short for the full words. */
    brief: {
      expected: 'Came by bus today',
      collected: 'Collected',
      staying: 'At school',
      other_bus: 'Other bus',
      transferred: 'Changed bus',
      returned: 'Brought back',
    },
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
    noChildrenHelp: 'They appear here once the transport office assigns them.',
    noMatch: 'No child by that name',
    noneRemaining: 'Nobody is left to mark',
    addedAtEnd: 'Now at the end of the list',
  },

  hints: {
    boarded: 'Tap a child who boards',
    dropped: 'Tap a child who gets off',
    hold: 'Hold to undo or explain',
    start: 'Start the trip to mark children',
    startFirst: 'Start the trip first',
    alreadyMarked: 'Already marked',
    undone: 'Mark undone',
    dropOffBegun: 'Drop-off has begun',
    tapToSwitch: 'Tap to switch',
    switchStep: 'Switch step',
    otherDay: (day: string): string => `This trip is from ${day}`,
    otherDayHelp: 'Marks count for that day',
    busChecked: (time: string): string => `Bus checked empty at ${time}`,
    busNotChecked: 'No empty-bus check was recorded',
    notDropped: (count: number): string => `${children(count)} not marked as dropped`,
  },

  choices: {
    open: 'More choices',
    undo: (what: string): string => `Undo “${what}”`,
  },

  guest: {
    tag: 'Guest',
    title: 'Add a guest',
    addTyped: 'Add as a guest',
    label: 'Guest’s name',
    hint: 'A child who is not on this list, for this trip only.',
    namesake: (name: string): string =>
      `${name} is already on this list. Go on only if this is another child.`,
    submit: 'Add and board',
    added: 'Boarded as a guest',
  },

  driverName: {
    title: 'Your name',
    none: 'Optional',
    label: 'Name',
    hint: 'It is recorded with your marks and your bus check, until you exit.',
    submit: 'Save',
  },

  start: {
    direction: 'Direction',
    start: 'Start trip',
    alreadyRun: (direction: Direction): string => `${common.direction[direction]} is done`,
    bothRun: 'Both trips are done for today',
    checkBus: 'Check bus',
    resume: 'Resume trip',
  },

  dropOffCheck: {
    title: 'Not on the bus yet',
    names: 'Rode in this morning and not boarded',
    settled: 'Everyone who rode in is accounted for.',
    begun: 'This phone is still in Boarding, where a tap never marks a child as dropped.',
    keepBoarding: 'Keep boarding',
    goOn: 'Go to Drop-off',
  },

  end: {
    end: 'End trip',
    title: 'End this trip?',
    titleWhenEnded: 'Check the bus',
    endedUnchecked: 'This trip was ended without the empty-bus check. You can still record yours.',
    stillOnBus: 'Still on the bus',
    neverMarked: 'Not marked',
    tapAName: 'Tap a name to say what happened.',
    askTransporter: 'Your transporter can correct these.',
    boarded: (count: number): string => `${count} boarded`,
    dropped: (count: number): string => `${count} dropped`,
    busIsEmpty: 'I walked to the back and the bus is empty',
    addName: 'Add your name (optional)',
    checkedBy: (name: string): string => `Driver: ${name}`,
    flaggedForChild: 'Your transporter is told if a child is not dropped.',
    flaggedWithoutCheck: 'Your transporter is told if this is not ticked.',
    offline: (when: string): string =>
      `Offline. Any other phone’s marks since ${when} are missing.`,
    otherPhoneSilent:
      'Another phone on this trip has been silent for over 2 minutes. Its marks may be missing.',
    details: 'Details',
    confirm: 'Confirm and end',
    recordCheck: 'Record the check',
    notYet: 'Not yet',
    noMarks: 'Nobody is marked. If the trip was started by mistake, cancel it instead.',
  },

  cancel: {
    title: 'Cancel this trip?',
    message: 'Nobody is marked, so you can start again in either direction.',
    confirm: 'Cancel trip',
    keep: 'Keep trip',
  },

  resume: {
    title: 'Resume this trip?',
    message: 'Its marks are kept. You will need to check the bus again when you end it.',
    confirm: 'Resume',
    keep: 'Leave it ended',
  },

  forgotten: {
    title: 'Is this trip still running?',
    titleWhenOld: 'End this trip before the next',
    started: (direction: Direction, when: string): string =>
      `${common.direction[direction]}, started ${when}, was never ended.`,
    unsent: (count: number): string =>
      `The school does not have ${taps(count)} from this phone yet. Ending the trip loses none.`,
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
    running: (aboard: number): string =>
      `The trip is still running${aboard > 0 ? `, with ${children(aboard)} on the bus` : ''}. Exiting does not end it.`,
    unsent: (count: number): string =>
      `The school does not have ${taps(count)} from this phone. Unsent taps are kept for 7 days, and offered when you scan this bus again.`,
    allSent: 'Every tap has now been sent.',
    confirm: 'Exit now',
    stay: 'Stay',
  },
} as const;
