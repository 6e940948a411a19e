import { expect, it } from 'vitest';
import { importFile } from '../../src/cli/office/import-file';
import { useApi } from '../support';
import { saved } from './roster-files';
import { children, schoolWith } from './support';

const api = useApi();

it('keeps to the ids that the school has, whichever column is the better', async () => {
  const file = saved('Roll No,GR No,Name,Bus,Seats\n1,5501,Child 1,7,40\n2,5502,Child 2,7,40');
  const idsAfter = async (rows: ReturnType<typeof children>) => {
    const school = await schoolWith(api, rows);
    await importFile(school.office, file, { school: school.code });
    return (await school.roster()).map(({ student_id }) => student_id);
  };
  expect(await idsAfter(children(2))).toEqual(['1', '2']);
  expect(await idsAfter([])).toEqual(['5501', '5502']);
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
