import type { Forgotten } from '../../infra/backup/forget-secrets';
import { counted } from '../office/terminal';

/** What the office must do after a restore that had no SERVER_SECRET. */
export function reissueReport({ driverCodes, invitations }: Forgotten): string[] {
  const invite = [
    '- These transporters had two-factor, an invitation or no password. Invite each again with',
    '  `office transporter invite`; they then choose a password and turn two-factor on:',
    ...invitations.map((email) => `    ${email}`),
  ];
  return [
    'SERVER_SECRET was not given. The rosters and the register are whole, but you must issue again',
    'what depended on it:',
    `- ${counted(driverCodes, 'driver code')} stopped working. Print new ones with \`office codes\`; every driver scans again.`,
    ...(invitations.length > 0 ? invite : []),
    '- Every other transporter signs in again, with the same password.',
    'If you do have the secret, set SERVER_SECRET and restore into another empty database instead.',
  ];
}
