import type {
  OfficeTransporter,
  SchoolFilter,
  StaffMember,
  Withdrawal,
} from '@school-transport/types';
import type { Role } from '../office-client';
import { alignColumns } from '../terminal';
import { connect, show, type OfficeOptions } from './shared';

type WithSchools = OfficeOptions & { school: string[] };
type WithRole = OfficeOptions & { role: Role };
type WithRegenerate = OfficeOptions & { regenerate?: boolean; keepCodes?: boolean };

function wantsNewCodes({ regenerate, keepCodes }: WithRegenerate): boolean | undefined {
  if (regenerate && keepCodes) throw new Error('Give --keep-codes or --regenerate, not both.');
  return keepCodes ? false : regenerate;
}

export async function inviteTransporter(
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

function statusOf({ disabled, locked, hasPassword }: OfficeTransporter): string {
  if (disabled) return 'disabled';
  if (locked) return 'locked';
  return hasPassword ? 'active' : 'no password yet';
}

function tableOf<Person extends OfficeTransporter>(
  people: Person[],
  schoolsOf: (person: Person) => string,
): string[] {
  const rows = people.map((one) => [
    one.email,
    statusOf(one),
    one.twoFactorEnabled ? 'on' : 'off',
    schoolsOf(one),
  ]);
  return alignColumns([['Email', 'Status', 'Two-factor', 'Schools'], ...rows]);
}

export async function listTransporters(options: OfficeOptions & SchoolFilter): Promise<void> {
  const transporters = await connect(options).transporters(options);
  const table = tableOf(transporters, ({ schools }) => schools.join(', ') || 'none');
  show(options, transporters, transporters.length > 0 ? table : ['No transporters yet.']);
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

function officesOf({ allSchools, schools }: StaffMember): string {
  return allSchools ? 'all schools' : schools.join(', ') || 'no school';
}

export async function inviteStaff(
  email: string,
  options: OfficeOptions & { school?: string[]; allSchools?: boolean },
): Promise<void> {
  const { school: schools, allSchools = false } = options;
  if (allSchools === Boolean(schools)) throw new Error('Give either --school or --all-schools.');
  const invitation = await connect(options).inviteStaff({ email, schools, allSchools });
  show(options, invitation, [
    `Invited ${invitation.email} to the office of ${officesOf(invitation)}. Give them this link:`,
    invitation.link,
    `It works once, until ${new Date(invitation.expiresAt).toUTCString()}.`,
  ]);
}

export async function listStaff(options: OfficeOptions & SchoolFilter): Promise<void> {
  const staff = await connect(options).staff(options);
  show(options, staff, staff.length > 0 ? tableOf(staff, officesOf) : ['No staff yet.']);
}

export async function removeStaff(
  email: string,
  options: OfficeOptions & { school?: string[] },
): Promise<void> {
  const member = await connect(options).removeStaff({ email, schools: options.school });
  show(options, member, [`${member.email} now has the office role for ${officesOf(member)}.`]);
}

export async function unlock(email: string, options: WithRole): Promise<void> {
  const person = await connect(options).unlock(email, options.role);
  show(options, person, [`Unlocked ${person.email}.`]);
}

export async function resetTwoFactor(email: string, options: WithRole): Promise<void> {
  const person = await connect(options).resetTwoFactor(email, options.role);
  show(options, person, [`Two-factor is off for ${person.email}.`]);
}
