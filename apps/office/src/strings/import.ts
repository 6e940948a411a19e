import { counted } from '@school-transport/roster';
import { MAX_ROSTER_FILE_BYTES, type ImportReport } from '@school-transport/types';

export const importing = {
  chooseTitle: "Import the school's roster",
  chooseMessage:
    'Choose a CSV or Excel file that lists every child who rides. You will see what it changes before anything is saved. Columns that are not needed never leave this computer.',
  choose: 'Choose a file',
  chooseAnother: 'Choose another file',
  tooLarge: `The file is over ${MAX_ROSTER_FILE_BYTES / 2 ** 20} MB, which is the most that can be imported.`,
  readerFailed: 'The file could not be read. Reload the page and choose it again.',
  steps: {
    opening: 'Step 1 of 3: opening the file',
    reading: 'Step 2 of 3: reading its rows',
    comparing: 'Step 3 of 3: comparing it with the roster',
  },

  questions: 'Questions about this file',
  askedOnce:
    'Your answers are remembered, so the next file like it asks nothing. Check any answer that is filled in already.',
  examples: (examples: string[]): string => `In the file: ${examples.join(' · ')}`,
  chooseAnswer: 'Choose',
  answerNeeded: 'Choose an answer.',
  numberNeeded: (min: number, max: number): string => `Enter a whole number from ${min} to ${max}.`,
  proceed: 'Continue',

  howRead: 'How the file was read',
  sheets: (names: string[]): string => `Sheets: ${names.join(', ')}`,
  encoding: 'Encoding',
  accented: (names: string[]): string =>
    `If these names look wrong, choose another: ${names.join(' · ')}`,
  ignored: (headings: string[]): string => `Not read, and not sent: ${headings.join(', ')}`,
  changeAnswers: 'Change how it is read',

  faults: 'Faults',
  mendFaults: 'Mend these in the file, and choose it again.',
  where: 'Where',
  column: 'Column',
  fault: 'Fault',

  preview: 'What will change',
  totals: ({ children, buses }: ImportReport): string =>
    `${counted(children.total, 'child', 'children')} on ${counted(buses.total, 'bus', 'buses')}.`,
  groups: {
    noRideHome: 'Rode in today, with no ride home',
    lost: 'Notes or phone numbers lost',
    undone: 'Changes by hand undone',
    renames: 'Ids with a new name',
    removed: 'Removed',
    added: 'Added',
    moved: 'Moved',
    changed: 'Changed',
    skipped: 'Skipped',
    buses: 'Buses',
  },
  readFirst: 'Check the lists below. The button that imports the file follows them.',
  unchanged: 'Unchanged',
  count: (group: string, count: number): string => `${group}: ${count.toLocaleString('en')}`,
  who: 'Name',
  what: 'Details',
  change: (field: string, from: string, to: string): string =>
    `${field}: ${from || '(empty)'} → ${to || '(empty)'}`,
  busAdded: 'Added',
  busRemoved: 'Removed',
  allowRemovals: (count: number): string =>
    `Yes, remove ${counted(count, 'child', 'children')}, which is over a fifth of the school`,
  allowRenames: 'Yes, the ids with a new name are still the same children',
  tickFirst: 'Tick each box to go on, or mend the file and choose it again.',
  confirm: 'Import this file',
  outdated:
    'The roster has changed since your last preview, so here is a new one. Check it, and import again if it still changes something.',
  imported: 'Imported',
};
