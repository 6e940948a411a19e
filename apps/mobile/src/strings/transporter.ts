import type { ConcernKind, RefusedAction, Reason } from '@school-transport/types';
import { common } from './common';

const concerns: Record<ConcernKind, string> = {
  child_not_dropped: 'Ended with a child not dropped',
  no_bus_check: 'Ended without the empty-bus check',
  late_action: 'A tap arrived after the end',
  open_too_long: 'Open for over 3 hours',
  phone_silent: 'Phone silent for 10 minutes or more',
};

const refusedActions: Record<RefusedAction['action'], string> = {
  boarded: 'Boarding',
  dropped: 'Drop',
  undo: 'Undo',
};

const refusalReasons: Record<Reason, string> = {
  trip_ended: 'it arrived after the trip had ended',
  trip_cancelled: 'the trip had been cancelled',
  not_on_this_bus: 'the child was not on this trip’s list',
  no_drops_to_school: 'drops are not recorded on the way to school',
  not_boarded: 'the child was not marked as boarded',
  unknown_mark: 'there was no such mark',
  marked_on_another_phone: 'the child was marked on another phone',
  undo_too_late: 'it was more than 10 minutes after the mark',
  drop_stands: 'the child was already marked as dropped',
};

export const transporter = {
  concerns,
  freshness: {
    notLive: (reason: string, age: string): string => `${reason}. Last updated ${age}.`,
    offline: 'You are offline',
    serverTrouble: 'The server has a problem',
    hanging: 'No answer from the server yet',
    updating: 'Updating',
    refresh: 'Refresh',
    loading: 'Loading',
    failedTitle: 'This cannot be shown',
  },
  trip: {
    noneYet: 'No trip yet',
    noneRecorded: 'No trip recorded',
    ended: (direction: string): string => `${direction}, ended`,
    onBoard: (count: string): string => `${count} on board`,
    boarded: (count: string): string => `${count} boarded`,
    dropped: (count: string): string => `${count} dropped`,
  },
  busList: {
    switchSchool: 'Switch school',
    needsAttention: (count: number): string => `Needs attention (${count})`,
    overCapacity: 'Over capacity',
    qrActive: 'QR active',
    qrNone: 'No QR',
    empty: 'No buses for this school yet.',
    emptyHelp: 'Your transport office adds buses and their students.',
    allWell: 'No bus needs attention',
    noneWhenUpdated: 'No bus needed attention at the last update',
    showAll: 'Show all buses',
  },
  busDetail: {
    today: 'Today’s status',
    earlierDay: (day: string): string => `Status on ${day}, not today`,
    started: (time: string): string => `Started ${time}`,
    ended: (time: string): string => `Ended ${time}`,
    boardedOf: (boarded: number, total: number): string => `${boarded} of ${total} boarded`,
    busChecked: (time: string): string => `Driver confirmed the bus empty at ${time}`,
    lastHeard: (time: string): string => `Driver’s phone last heard from: ${time}`,
    neverHeard: 'No driver’s phone has been heard from',
    students: (count: number): string => `Students (${count})`,
    empty: 'No students on this bus yet.',
    emptyHelp: 'Your transport office assigns students to buses.',
  },
  child: {
    notOnTrip: 'Added after this trip',
    notOnList: 'No longer on this bus’s list',
    notMarked: 'Not marked',
    boarded: (time: string): string => `Boarded ${time}`,
    dropped: (time: string): string => `Dropped ${time}`,
    notDropped: (time: string): string => `Boarded ${time}, no drop recorded`,
    refused: ({ action, reason, direction }: RefusedAction, time: string): string =>
      `${refusedActions[action]} tapped at ${time} (${common.direction[direction]}) was refused: ${refusalReasons[reason]}.`,
  },
  driverQr: {
    title: 'Driver QR',
    picture: (bus: string): string => `Driver QR code for ${bus}`,
    issued: (time: string): string => `Issued ${time}`,
    caution:
      'Anyone with this code can see and mark this bus’s students. Give it only to its driver.',
    none: 'This bus has no driver code yet',
    noneHelp: 'Generate one for the driver to scan. It opens this bus and no other.',
    generate: 'Generate',
    share: 'Share',
    shareFailed: 'The picture could not be shared. Try again, or let the driver scan this screen.',
    notConfirmed: 'Nothing was shared, because the server could not confirm that this code works.',
    replaced: 'That code had just been replaced, so it was not shared. This is the new one.',
    regenerate: 'Regenerate QR',
    regenerateTitle: (bus: string, school: string): string =>
      `Regenerate the QR code for ${bus}, ${school}?`,
    maybeRegenerated: 'The code may have been replaced, and the driver signed out',
    regenerateWarning: 'The current driver will be signed out of this bus.',
    regenerateConfirm: 'Regenerate',
  },
  findChild: {
    title: 'Find a child',
    field: 'Child’s name',
    prompt: 'Search all your schools',
    promptHelp: (letters: number): string => `Type at least ${letters} letters of a name.`,
    none: 'No child with that name',
    noneHelp: 'Check the spelling, or try part of the name.',
    more: 'More children match. Type more of the name.',
    nothingRecorded: 'Nothing recorded yet',
  },
} as const;
