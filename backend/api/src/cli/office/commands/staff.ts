import type { SchoolFilter, StaffMember } from '@school-transport/types';
import { alignColumns } from '../terminal';
import { connect, show, type OfficeOptions } from './shared';
import { statusOf } from './transporters';

type WithSchools = OfficeOptions & { school?: string[] };

function schoolsOf({ allSchools, schools }: StaffMember): string {
  return allSchools ? 'all schools' : schools.join(', ') || 'no school';
}

export async function inviteStaff(
  email: string,
  options: WithSchools & { allSchools?: boolean },
): Promise<void> {
  const { school: schools, allSchools = false } = options;
  if (allSchools === Boolean(schools)) throw new Error('Give either --school or --all-schools.');
  const invitation = await connect(options).inviteStaff({ email, schools, allSchools });
  show(options, invitation, [
    `Invited ${invitation.email} to the office of ${schoolsOf(invitation)}. Give them this link:`,
    invitation.link,
    `It works once, until ${new Date(invitation.expiresAt).toUTCString()}.`,
  ]);
}

export async function listStaff(options: OfficeOptions & SchoolFilter): Promise<void> {
  const staff = await connect(options).staff(options);
  const rows = staff.map((member) => [
    member.email,
    statusOf(member),
    member.twoFactorEnabled ? 'on' : 'off',
    schoolsOf(member),
  ]);
  const table = alignColumns([['Email', 'Status', 'Two-factor', 'Schools'], ...rows]);
  show(options, staff, rows.length > 0 ? table : ['No staff yet.']);
}

export async function removeStaff(email: string, options: WithSchools): Promise<void> {
  const member = await connect(options).changeStaff('remove', { email, schools: options.school });
  show(options, member, [`${member.email} now has the office role for ${schoolsOf(member)}.`]);
}

export async function unlockStaff(email: string, options: OfficeOptions): Promise<void> {
  const member = await connect(options).changeStaff('unlock', { email });
  show(options, member, [`Unlocked ${member.email}.`]);
}

export async function resetStaffTwoFactor(email: string, options: OfficeOptions): Promise<void> {
  const member = await connect(options).changeStaff('reset-two-factor', { email });
  show(options, member, [`Two-factor is off for ${member.email}.`]);
}
