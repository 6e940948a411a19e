import { expect, it, vi } from 'vitest';
import { printRoster } from '../../src/cli/office/commands/roster';
import { importFile } from '../../src/cli/office/import-file';
import { OFFICE_KEY, useApi } from '../support';
import { saved } from './roster-files';
import { child, children, schoolWith } from './support';

const api = useApi();

it('asks once, stores nothing until it is answered, and remembers for that school', async () => {
  const [school, other] = [await schoolWith(api, []), await schoolWith(api, [])];
  const file = (more = '') => saved(`Código;Nome;Rota;Turno\n1;Rui Paz;Azul;Manhã\n${more}`);
  const load = (path: string, options = {}, code = school.code) =>
    importFile(school.office, path, { school: code, ...options });
  await expect(load(file())).rejects.toMatchObject({
    code: 'open_questions',
    message: expect.stringMatching(/--map name=Nome[^]*--answer column:turno=ignore/),
  });
  const options = { map: ['student_id=1'], answer: ['bus:AZUL=bus'], accept: true, capacity: 30 };
  await load(file(), { ...options, dryRun: true });
  expect((await school.office.importSetup(school.code)).answers).toEqual({});
  await load(file(), options);
  expect((await load(file('2;Eva Luz;4;Tarde'))).children).toMatchObject({
    total: 2,
    unchanged: 1,
  });
  await expect(load(file(), {}, other.code)).rejects.toMatchObject({ code: 'open_questions' });
});

it('asks at a terminal until it has an answer, and about a new name', async () => {
  const { office, code, roster } = await schoolWith(api, children(1));
  const typed = ['perhaps', '', 'none', 'y'];
  const file = saved('ID,Name,Bus,Allergies,PM Bus\n1,Omar Aziz,7,Nuts,Room 12');
  await importFile(office, file, { school: code }, async () => typed.shift()!);
  expect(await roster()).toMatchObject([
    { name: 'Omar Aziz', medical_note: 'Nuts', pm_bus: 'none' },
  ]);
});

it('takes a word that was answered to be a bus for one', async () => {
  const { office, code, buses } = await schoolWith(api, []);
  const file = saved('ID,Name,Bus\n1,Ana,Walker');
  await importFile(office, file, { school: code, capacity: 9, answer: ['bus:WALKER=bus'] });
  expect(await buses()).toMatchObject([{ number: 'Walker', studentCount: 1 }]);
});

it('forgets an answer that names an erased child', async () => {
  const { office, code } = await schoolWith(api, []);
  const file = saved('ID,Name,Bus,PM Bus\n1,Zoë Hart,7,\n2,Ben Roe,7,With Zoë Hart');
  await importFile(office, file, { school: code, capacity: 9, answer: ['bus:WITH ZOË HART=none'] });
  await office.erase(code, { studentId: '1', confirm: true });
  expect((await office.importSetup(code)).answers).toEqual({ capacity: '9' });
});

it('imports its own export, with every column, asking and changing nothing', async () => {
  const own = { guardian_phone: '+44 20 7946 0000', medical_note: 'EpiPen', met_by: 'Mum, Gran' };
  const school = await schoolWith(api, [
    child(1, { ...own, direction: 'AM', start_date: '2026-01-05', end_date: '2099-07-01' }),
    child(1, { direction: 'PM', days: 'Mon-Thu' }),
    child(1, { direction: 'PM', days: 'Fri', bus: 'Blue', stop: 'Pool' }),
    child(2, { met_by: 'any adult', driver_note: 'Sits in front' }),
  ]);
  const out = saved('');
  vi.stubEnv('OFFICE_URL', api.url).stubEnv('OFFICE_KEY', OFFICE_KEY);
  await printRoster({ school: school.code, data: '', out }).finally(vi.unstubAllEnvs);
  expect(await importFile(school.office, out, { school: school.code })).toMatchObject({
    file: { ignored: [] },
    children: { total: 2, unchanged: 2 },
    buses: { changed: [] },
  });
  expect((await school.roster())[0]).toMatchObject(own);
});

it.each([
  ['Bus,Route No', '4,R1', '4,R2'],
  ['Route,Run', '4,1', '4,2'],
  ['Bus,Route,Run', '4,Lake,1', '4,Hill,2'],
])('advises on two runs under %s with options that work', async (header, first, second) => {
  const { office, code } = await schoolWith(api, []);
  const file = saved(`ID,Name,${header}\n1,Ana,${first}\n2,Ben,${second}`);
  const load = (map?: string[]) => importFile(office, file, { school: code, capacity: 9, map });
  const advised = String(await load().catch(String)).match(/(?<=--map )\w+=/g) ?? [];
  expect(advised).not.toEqual([]);
  expect((await load(advised)).children.total).toBe(2);
});
