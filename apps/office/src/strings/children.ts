import { counted } from '@school-transport/roster';
import type { Erasure } from '@school-transport/types';
import { compact } from 'es-toolkit';

export const children = {
  search: 'Search by name or student id',
  clearSearch: 'Clear the search',
  none: 'No children yet. Import a file, or add a child.',
  noneFound: 'No child has that name or student id.',
  previous: 'Previous',
  next: 'Next',
  page: (first: number, last: number, total: number): string =>
    `${first} to ${last} of ${counted(total, 'child', 'children')}`,
  all: 'All children',
  add: 'Add a child',
  name: 'Name',
  studentId: 'Student id',
  classSection: 'Class',
  guardianPhone: "Guardian's phone",
  metBy: 'Must be met by',
  metByHint:
    'Names with commas between them, or "any adult". Leave it empty if nobody need meet the child.',
  driverNote: 'Note for the driver',
  medicalNote: 'Medical note',
  sameChild: 'This is the same child, who has come back',

  rides: 'Rides',
  ride: (number: number): string => `Ride ${number}`,
  chooseBus: 'Choose a bus',
  noBuses: 'Add a bus first',
  busNeeded: 'Choose a bus.',
  stop: 'Stop',
  way: 'Direction',
  onlyOn: 'Only on these days (choose none for every day)',
  firstDay: 'First day (optional)',
  lastDay: 'Last day (optional)',
  addRide: 'Add another ride',
  removeRide: 'Remove this ride',

  removeTitle: (name: string): string => `Remove ${name}?`,
  removeMessage: "They leave their buses' lists. Their past rides stay in the register.",
  erase: 'Erase',
  eraseFormer: 'Erase a former child',
  seeErasure: 'See what would be erased',
  eraseTitle: (name: string): string => `Erase ${name}?`,
  eraseMessage: ({ trips, records, corrections, mentions, child }: Erasure): string =>
    compact([
      child.flagged &&
        'This child has an open flag, which erasing them closes unanswered. First make sure that they are safe.',
      `This deletes the child, their place on ${counted(trips, 'trip')}, ${counted(records, 'tap')}, ${counted(corrections, 'correction')} and ${counted(mentions, 'mention')} of their name. It cannot be undone.`,
      child.onRoster &&
        'Take them out of your roster file too, or the next import adds them again.',
    ]).join('\n\n'),
  eraseForGood: 'Erase for good',
  erased: 'Erased',
  erasedMessage: 'The child has been erased. Earlier backups still hold them.',
  mentions: 'These texts hold part of the name. Tick those that are about this child.',
  clearMentions: 'Take the name out of the ticked ones',
};

export const plans = {
  title: 'Plans',
  about:
    "Absences and changes of bus that are known ahead. The driver sees them on the child's row.",
  none: 'No plans.',
  noneAtAll: "No plans. To make one, open a child's name.",
  add: 'Make a plan',
  child: 'Child',
  plan: 'Plan',
  madeBy: 'Made by',
  what: 'What happens',
  kinds: {
    absent: 'Absent',
    collected: 'Collected by an adult',
    staying: 'Staying at school',
    assigned: 'Another bus or stop',
  },
  usualWay: 'Every ride that it affects',
  from: 'On, or from',
  to: 'Until (optional)',
  weekly: 'Every week on (optional)',
  overlap: 'Where the two plans overlap',
  overlapChoices: { '': 'Choose', new: 'This plan stands', old: 'The earlier plan stands' },
  removeTitle: (name: string): string => `Remove this plan for ${name}?`,
};
