import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';
import { importFile } from '../../src/cli/office/import-file';
import { OfficeClient } from '../../src/cli/office/office-client';
import { OFFICE_KEY, useApi } from '../support';
import { delimited, HEADER, ROWS, saved } from './roster-files';
import { child, children, schoolWith } from './support';

const api = useApi();

describe('an import', () => {
  it('makes the buses and children of a file, and changes nothing the second time', async () => {
    const school = await schoolWith(api, []);
    const load = () =>
      importFile(school.office, saved(delimited([HEADER, ...ROWS])), { school: school.code });
    expect((await load()).warnings).toEqual(['Bus 15B is over capacity: 3 children for 2 seats.']);
    expect(await school.buses()).toMatchObject([
      { number: '4', routeName: 'Quay Road', studentCount: 4, capacity: 30 },
      { number: '15B', studentCount: 3, capacity: 2 },
    ]);
    const phone = await school.phoneOn('4');
    const board = await phone.board();
    expect(board.students.map(({ stopOrder }) => stopOrder)).toEqual([1, 1, 2, 10]);
    expect((await load()).children.unchanged).toBe(7);
    expect(await phone.board()).toEqual(board);
  });

  it('keeps any script, and markup, as text', async () => {
    const names = [
      'मीरा जोशी',
      'سلمى نور',
      '李小龙',
      '=2+2',
      '<i>Ann</i>',
      "'); drop table buses; --",
    ];
    const rows = names.map((name, id) => child(id, { name, stop: name, stop_order: id }));
    expect(await (await schoolWith(api, rows)).roster()).toEqual(rows);
  });

  it('stores nothing when any row is at fault, and names them all', async () => {
    const school = await schoolWith(api, children(2));
    const rows = [...children(3), child(1), child(5, { name: '', line: 60 })];
    const { body } = await api
      .request('put', `/office/schools/${school.code}/roster`, OFFICE_KEY)
      .send({ rows })
      .expect(400);
    expect(body.error).toMatchObject({
      code: 'invalid_roster',
      problems: [
        { line: 4, column: 'student_id' },
        { line: 60, column: 'name' },
      ],
    });
    expect(await school.roster()).toEqual(children(2));
  });

  it("reports a file's faults under its own headings", async () => {
    const school = await schoolWith(api, []);
    const rows = [HEADER.with(5, 'Seats'), ROWS[0]!, ROWS[2]!.with(5, '140')];
    await expect(
      importFile(school.office, saved(delimited(rows)), { school: school.code }),
    ).rejects.toThrow('line 3, column Seats: "140"');
    expect(await school.roster()).toEqual([]);
  });

  it('only reports in a dry run', async () => {
    const school = await schoolWith(api, children(2));
    expect(await school.load([child(3, { bus: 8 })], { dryRun: true })).toMatchObject({
      needsAllowRemovals: true,
      children: { added: [{ studentId: '3' }], removed: [{}, {}] },
    });
    await expect(school.load([], { dry_run: true })).rejects.toThrow('"dryRun"');
    expect(await school.roster()).toEqual(children(2));
  });

  it('removes over a fifth only when allowed to', async () => {
    const school = await schoolWith(api, children(10));
    await expect(school.load(children(7))).rejects.toMatchObject({ code: 'too_many_removals' });
    expect(await school.roster()).toHaveLength(10);
    await school.load(children(7), { allowRemovals: true });
    expect(await school.roster()).toEqual(children(7));
  });

  it('takes a child whose bus cell is emptied off the bus, and brings the same child back', async () => {
    const school = await schoolWith(api, children(5));
    const phone = await school.phoneOn('7');
    const { students } = await phone.board();
    expect(await school.load([...children(4), child(5, { bus: '' })])).toMatchObject({
      children: { removed: [{ studentId: '5' }] },
      skipped: [{ line: 5, name: 'Child 5' }],
    });
    expect((await phone.board()).students).toEqual(students.slice(0, 4));
    await school.load(children(5));
    expect((await phone.board()).students).toEqual(students);
  });

  it('stops when ids name other children, and lists the pairs', async () => {
    const school = await schoolWith(api, [child(1, { name: 'Lena Hart' })]);
    const file = saved('Roll No,Name,Bus\n1,Omar Aziz,7\n2,Lena Hart,7');
    const load = (options = {}) =>
      importFile(school.office, file, { school: school.code, ...options });
    await expect(load()).rejects.toMatchObject({
      code: 'ids_reused',
      message: expect.stringMatching(/1 was Lena Hart, and is now Omar Aziz[^]*--allow-renames/),
      details: { renameCount: 1 },
    });
    await expect(load({ allowRemovals: true })).rejects.toMatchObject({ code: 'ids_reused' });
    expect(await load({ dryRun: true })).toMatchObject({ needsAllowRenames: true });
    expect(await school.roster()).toMatchObject([{ name: 'Lena Hart' }]);
    await load({ allowRenames: true });
    expect(await school.roster()).toHaveLength(2);
  });

  it("asks a capacity of new buses only, and reads a file in the school's encoding", async () => {
    const school = await schoolWith(api, children(1), 'Europe/Warsaw');
    const file = saved(iconv.encode('ID;Name;Bus\n1;Child 1;7\n2;Michał Wiśniewski;8', 'cp1250'));
    const load = (capacity?: number) =>
      importFile(school.office, file, { school: school.code, capacity });
    await expect(load()).rejects.toThrow(/example: Bus 8\n[^]*--capacity 40/);
    await expect(load(101)).rejects.toThrow('from 1 to 100');
    await load(25);
    expect(await school.roster()).toMatchObject([
      { capacity: 40 },
      { name: 'Michał Wiśniewski', capacity: 25 },
    ]);
  });

  it('stores both rides and the note, and lists them as they were given', async () => {
    const rows = [
      child(1, { driver_note: 'Must be met' }),
      child(2, { pm_bus: '8', pm_stop: 'Gran', pm_stop_order: 4 }),
      child(3, { pm_bus: 'none' }),
      child(4, {
        bus: '',
        stop: '',
        stop_order: '',
        pm_bus: '8',
        pm_stop: 'Club',
        pm_stop_order: 2,
      }),
    ];
    const school = await schoolWith(api, rows);
    expect(await school.roster()).toEqual(rows);
    expect(await school.load(rows)).toMatchObject({
      children: { unchanged: 4 },
      rides: { sameBothWays: 1, otherBusHome: 1, otherStopHome: 0, toSchoolOnly: 1, homeOnly: 1 },
    });
  });

  it('tells the board whether the roster orders the ride home', async () => {
    const school = await schoolWith(api, [child(1)]);
    const phone = await school.phoneOn('7');
    expect((await phone.board()).bus.lastOrderedStopHome).toBe(0);
    const rows = [child(1, { pm_stop_order: 1 })];
    await school.load(rows);
    expect((await phone.board()).bus.lastOrderedStopHome).toBe(1);
    expect(await school.roster()).toEqual(rows);
  });

  it('lets a renamed child be found', async () => {
    const school = await schoolWith(api, children(1));
    await school.load([child(1, { name: 'Émile Roux' })], { allowRenames: true });
    const { body } = await api
      .post('/children/search', { q: 'emile' }, school.transporter.token)
      .expect(200);
    expect(body.children).toMatchObject([{ name: 'Émile Roux' }]);
  });

  it('leaves another school with the same ids and buses alone', async () => {
    const [first, second] = [
      await schoolWith(api, children(3)),
      await schoolWith(api, children(3)),
    ];
    await second.load([], { allowRemovals: true });
    expect(await first.roster()).toEqual(children(3));
    expect(await second.buses()).toEqual([]);
  });

  it('never interleaves with another of the same school', async () => {
    const school = await schoolWith(api, []);
    const rosters = ['A', 'B', 'C'].map((bus, turn) =>
      children(1500, (id) => ({
        bus,
        student_id: `${id + turn * 500}`,
        name: `Child ${id + turn * 500}`,
        stop_order: id,
        stop: `S${id}`,
      })),
    );
    await Promise.all(rosters.map((rows) => school.load(rows, { allowRemovals: true })));
    const stored = await school.roster();
    expect(stored).toEqual(rosters.find(([first]) => first!.bus === stored[0]!.bus));
  });

  it('refuses too many rows, and a wrong key whatever the size', async () => {
    const school = await schoolWith(api, []);
    await expect(school.load(Array(100_001).fill({}))).rejects.toThrow('at most 100000 rows');
    const stranger = new OfficeClient({ url: api.url, key: 'wrong' });
    await expect(stranger.importRoster(school.code, { rows: children(60_000) })).rejects.toThrow(
      'The office key is missing or wrong.',
    );
  });
});
