import type { NewSchool, OfficeSchool, SchoolEdit } from '@school-transport/types';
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

export async function editSchool(
  options: OfficeOptions & SchoolEdit & { code: string },
): Promise<void> {
  const { code, name, city, timezone } = options;
  const school = await connect(options).editSchool(code, { name, city, timezone });
  show(options, school, [`Saved ${describe(school)}.`]);
}

export async function listSchools(options: OfficeOptions): Promise<void> {
  const schools = await connect(options).schools();
  const rows = schools.map(({ code, name, city, timezone }) => [code, name, city, timezone]);
  const table = alignColumns([['Code', 'Name', 'City', 'Timezone'], ...rows]);
  show(options, schools, rows.length > 0 ? table : ['No schools yet.']);
}
