import { counted } from '@school-transport/roster';
import type { SchoolProgress } from '@school-transport/types';

export const start = {
  checklist: 'Getting ready',
  steps: {
    children: {
      title: '1. Import the children',
      todo: 'Choose the file that lists each child and their bus.',
      done: ({ children, buses }: SchoolProgress): string =>
        `Done: ${counted(children, 'child', 'children')} on ${counted(buses, 'bus', 'buses')}.`,
    },
    transporter: {
      title: '2. Invite a transporter',
      todo: 'They watch the buses each day, and are told when a child is not accounted for.',
      done: ({ transporters }: SchoolProgress): string =>
        `Done: ${counted(transporters, 'transporter')}.`,
    },
    cards: {
      title: "3. Print the drivers' cards",
      todo: "Each bus's card has the code that its driver scans.",
      done: (): string => 'Done: every bus has a code.',
    },
    marking: {
      title: '4. A driver marks a child',
      todo: "The driver scans the card, starts a trip and taps a child's name.",
      done: (): string => 'Done: marks have arrived.',
    },
  },
  alerts: 'Alerts',
  mailSetUp: 'Mail is set up, and no message is failing.',
  webhookOnly: "Alerts go to the school's platform. Mail is not set up.",
  noMail:
    'Mail is not set up, so nobody hears of a flag while the app is closed. Ask whoever runs the server to set it up.',
  nobodyToMail: 'Mail is set up, but there is nobody to mail. Invite a transporter.',
  notArriving: 'Alerts are not arriving',
  failing: (recipient: string, since: string, cause: string): string =>
    `${recipient}, since ${since}: ${cause}`,
  sendTest: 'Send a test',
  testSent: 'Sent. Check that it has arrived.',
  backup: 'Backup',
  lastBackup: (when: string): string => `The last backup was made on ${when}.`,
  backupOld: (when: string): string =>
    `There has been no backup since ${when}. Tell whoever runs the server.`,
  noBackupYet: 'The first nightly backup has not been made yet.',
  noBackups: 'This server makes no backups of its own. Ask whoever runs it how it is backed up.',
};
