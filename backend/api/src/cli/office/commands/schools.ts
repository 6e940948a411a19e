import type { NewSchool, OfficeSchool } from '@school-transport/types';
import { alignColumns } from '../terminal';
import { connect, show, type OfficeOptions } from './shared';

function describe({ code, name, city, timezone }: OfficeSchool): string {
  return `${code}: ${name}, ${city} (${timezone})`;
}

export async function addSchool(options: OfficeOptions & NewSchool): Promise<void> {
  const { code, name, city, timezone } = options;
  const school = await connect(options).addSchool({ code, name, city, timezone });
  show(options, school, [`Added ${describe(school)}.`]);
}

type EditOptions = OfficeOptions & Partial<NewSchool> & { code: string };

/** The word that takes a phone number, or all escalation addresses, away. */
const isNone = (value: string): boolean => /^(none)?$/i.test(value.trim());

export async function editSchool(
  options: EditOptions & { phone?: string; escalation?: string[]; longestTrip?: string },
): Promise<void> {
  const { code, name, city, timezone, phone, escalation, longestTrip } = options;
  const officePhone = phone !== undefined && isNone(phone) ? null : phone;
  const escalationEmails = escalation
    ?.flatMap((list) => list.split(','))
    .filter((one) => !isNone(one));
  const longestTripMinutes = longestTrip === undefined ? undefined : Number(longestTrip);
  const edit = { name, city, timezone, officePhone, escalationEmails, longestTripMinutes };
  const school = await connect(options).editSchool(code, edit);
  show(options, school, [
    `Saved ${describe(school)}.`,
    `Office phone: ${school.officePhone ?? 'none'}`,
    `Escalation addresses: ${school.escalationEmails.join(', ') || 'none'}`,
  ]);
}

export async function listSchools(options: OfficeOptions): Promise<void> {
  const schools = await connect(options).schools();
  const rows = schools.map(({ code, name, city, timezone }) => [code, name, city, timezone]);
  const table = alignColumns([['Code', 'Name', 'City', 'Timezone'], ...rows]);
  show(options, schools, rows.length > 0 ? table : ['No schools yet.']);
}
