import type { Forgotten } from '../../infra/backup/forget-secrets';
import { counted } from '../office/terminal';

function inviteAgain(who: string, command: string, emails: string[]): string[] {
  if (emails.length === 0) return [];
  return [
    `- These ${who} had two-factor, an invitation or no password. Invite each again with`,
    `  \`${command}\`; they then choose a password and turn two-factor on:`,
    ...emails.map((email) => `    ${email}`),
  ];
}

/** What the office must do after a restore that had no SERVER_SECRET. */
export function reissueReport({ driverCodes, transporters, staff }: Forgotten): string[] {
  return [
    'SERVER_SECRET was not given. The rosters and the register are whole, but you must issue again',
    'what depended on it:',
    `- ${counted(driverCodes, 'driver code')} stopped working. Print new ones with \`office codes\`; every driver scans again.`,
    ...inviteAgain('transporters', 'office transporter invite', transporters),
    ...inviteAgain('office staff', 'office staff invite', staff),
    '- Everyone else signs in again, with the same password.',
    'If you do have the secret, set SERVER_SECRET and restore into another empty database instead.',
  ];
}
