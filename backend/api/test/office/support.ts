import type { RosterRow } from '@school-transport/types';
import { OfficeClient } from '../../src/cli/office/office-client';
import { OFFICE_KEY, Phone, type TestApi } from '../support';

export function child(id: number, cells: RosterRow = {}): RosterRow {
  const usual = { class: '3', bus: '7', route: 'Lake', capacity: 40, stop: 'Gate', stop_order: 1 };
  return { student_id: `${id}`, name: `Child ${id}`, ...usual, ...cells };
}

export function children(count: number, cells: (id: number) => RosterRow = () => ({})) {
  return Array.from({ length: count }, (_, index) => child(index + 1, cells(index + 1)));
}

export const officeAt = (api: TestApi) => new OfficeClient({ url: api.url, key: OFFICE_KEY });

/** A new school with these rows imported, and a transporter to look at it through. */
export async function schoolWith(api: TestApi, rows: RosterRow[], timezone = 'Asia/Kolkata') {
  const office = officeAt(api);
  const school = await api.seed.school({ timezone });
  const transporter = await api.seed.transporter([school.id]);
  const load = (next: RosterRow[], options = {}) =>
    office.importRoster(school.code, { rows: next, ...options });
  const buses = async (): Promise<{ id: string; number: string; studentCount: number }[]> => {
    const token = api.seed.accessToken(transporter.sessionId);
    return (await api.get(`/schools/${school.id}/buses`, token).expect(200)).body;
  };
  const phoneOn = async (number: string) =>
    Phone.on(api, (await buses()).find((bus) => bus.number === number)!.id);
  const roster = async () => (await office.roster(school.code)).rows;
  await load(rows);
  return { ...school, office, transporter, load, buses, phoneOn, roster };
}

export const namesOn = ({ students }: { students: { name: string }[] }) =>
  students.map(({ name }) => name);
