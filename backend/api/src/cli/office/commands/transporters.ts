import type { OfficeTransporter, SchoolFilter, Withdrawal } from '@school-transport/types';
import { alignColumns } from '../terminal';
import { connect, show, type OfficeOptions } from './shared';

type WithSchools = OfficeOptions & { school: string[] };
type WithRegenerate = OfficeOptions & { regenerate?: boolean; keepCodes?: boolean };

function wantsNewCodes({ regenerate, keepCodes }: WithRegenerate): boolean | undefined {
  if (regenerate && keepCodes) throw new Error('Give --keep-codes or --regenerate, not both.');
  return keepCodes ? false : regenerate;
}

export async function invite(
  email: string,
  options: WithSchools & { png?: string },
): Promise<void> {
  const { school: schools, png, json } = options;
  const invitation = await connect(options).invite({ email, schools });
  const { saveQr, terminalQr } = await import('../qr-output');
  if (png) await saveQr(invitation.qr, png);
  else if (!json) console.log(await terminalQr(invitation.qr));
  show(options, invitation, [
    `Invited ${invitation.email} to ${invitation.schools.join(', ')}.`,
    ...(png ? [`Saved the code as ${png}.`] : []),
    'In the app: choose Transporter and the school, then "Scan school QR".',
    `The code works once, until ${new Date(invitation.expiresAt).toUTCString()}.`,
  ]);
}

export function statusOf({ disabled, locked, hasPassword }: OfficeTransporter): string {
  if (disabled) return 'disabled';
  if (locked) return 'locked';
  return hasPassword ? 'active' : 'no password yet';
}

export async function listTransporters(options: OfficeOptions & SchoolFilter): Promise<void> {
  const transporters = await connect(options).transporters(options);
  const rows = transporters.map((transporter) => [
    transporter.email,
    statusOf(transporter),
    transporter.twoFactorEnabled ? 'on' : 'off',
    transporter.schools.join(', ') || 'none',
  ]);
  const table = alignColumns([['Email', 'Status', 'Two-factor', 'Schools'], ...rows]);
  show(options, transporters, rows.length > 0 ? table : ['No transporters yet.']);
}

function describeCodes({ buses, regenerated }: Withdrawal): string[] {
  if (buses.length === 0) return ['No bus there has a driver code.'];
  const list = buses.map(({ school, number }) => `  ${school} Bus ${number}`);
  return regenerated
    ? [
        'These buses have new driver codes, and each needs a new card:',
        ...list,
        'Print the cards with "office codes". Each driver must scan again.',
      ]
    : [
        'No code was replaced this time. They may have seen the driver codes of:',
        ...list,
        "To replace those, which signs the buses' drivers out, run this again with --regenerate.",
      ];
}

export async function unlink(email: string, options: WithSchools & WithRegenerate): Promise<void> {
  const regenerate = wantsNewCodes(options);
  const done = await connect(options).unlink({ email, schools: options.school, regenerate });
  const left = done.schools.join(', ') || 'no school';
  show(options, done, [`${done.email} is now linked to ${left}.`, ...describeCodes(done)]);
}

export async function disable(email: string, options: WithRegenerate): Promise<void> {
  const done = await connect(options).disable({ email, regenerate: wantsNewCodes(options) });
  show(options, done, [`Disabled ${done.email}.`, ...describeCodes(done)]);
}

export async function unlock(email: string, options: OfficeOptions): Promise<void> {
  const transporter = await connect(options).unlock(email);
  show(options, transporter, [`Unlocked ${transporter.email}.`]);
}

export async function resetTwoFactor(email: string, options: OfficeOptions): Promise<void> {
  const transporter = await connect(options).resetTwoFactor(email);
  show(options, transporter, [`Two-factor is off for ${transporter.email}.`]);
}
