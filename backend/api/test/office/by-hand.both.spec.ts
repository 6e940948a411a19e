import { describe, expect, it } from 'vitest';
import { OFFICE_KEY, useApi } from '../support';
import { child, children, namesOn, schoolWith } from './support';

const api = useApi();

const ride = (direction: string, more = {}) => ({
  ...{ direction, bus: '7', stopName: 'Gate', stopOrder: null },
  ...{ weekdays: null, firstDay: null, lastDay: null, ...more },
});
const NOOR = {
  ...{ studentId: 'N/1', name: 'Noor Ali', classSection: '2A' },
  ...{ driverNote: '', medicalNote: 'EpiPen', guardianPhone: '', metBy: '' },
  rides: [ride('to_school'), ride('from_school')],
};

async function school(rows = children(10)) {
  const made = await schoolWith(api, rows);
  const call = async (method: 'get' | 'post' | 'put' | 'patch', path: string, body?: object) =>
    (await api.request(method, `/office/schools/${made.code}/${path}`, OFFICE_KEY).send(body)).body;
  return { ...made, call };
}

describe('one child', () => {
  it('is added to a list at their stop, found, changed and removed, each safely twice', async () => {
    const { call, phoneOn } = await school([child(1, { stop_order: 4, capacity: 1 })]);
    const phone = await phoneOn('7');
    const added = await call('post', 'children', NOOR);
    expect(added).toMatchObject({
      child: { rides: [{ stopOrder: 4 }, { stopOrder: 4 }] },
      warnings: ['Bus 7 is over capacity: 2 children for 1 seat.'],
    });
    expect(await call('post', 'children', NOOR)).toEqual(added);
    expect(await call('get', 'children?q=ali noo')).toEqual({ children: [added.child], total: 1 });
    expect((await call('get', 'children?q=n/')).total).toBe(1);

    const edit = { ...added.child, name: 'Noor Khan' };
    const changed = await call('put', 'children/N%2F1', edit);
    expect(await call('put', 'children/N%2F1', edit)).toEqual(changed);
    expect(namesOn(await phone.board())).toEqual(['Child 1', 'Noor Khan']);
    const remove = () => call('post', 'children/N%2F1/remove', changed.child);
    expect([await remove(), await remove()]).toMatchObject([{ child: null }, { child: null }]);
    expect(namesOn(await phone.board())).toEqual(['Child 1']);
  });

  it('is not overwritten from an older reading', async () => {
    const { call } = await school();
    const read = await call('get', 'children/1');
    const replies = await Promise.all(
      ['Nuts', 'Bees'].map((medicalNote) => call('put', 'children/1', { ...read, medicalNote })),
    );
    expect(replies.flatMap(({ error }) => error?.code ?? [])).toEqual(['changed_meanwhile']);
    expect((await call('post', 'children/1/remove', read)).error.code).toBe('changed_meanwhile');
  });

  it.each([
    [{ studentId: '1' }, 'studentId'],
    [{ name: '???' }, 'name'],
    [{ rides: [ride('to_school', { bus: '99' })] }, 'rides.0.bus'],
    [{ rides: [ride('to_school'), ride('to_school', { weekdays: ['tue'] })] }, 'rides.1.bus'],
    [{ rides: [ride('to_school', { lastDay: '2020-01-01' })] }, 'rides.0.lastDay'],
  ])('is refused with %j', async (fields, field) => {
    const { call } = await school();
    expect((await call('post', 'children', { ...NOOR, ...fields })).error).toMatchObject({ field });
  });

  it("is not given a former child's id unasked", async () => {
    const { call } = await school();
    await call('post', 'children/1/remove', await call('get', 'children/1'));
    const noor = { ...NOOR, studentId: '1' };
    expect((await call('post', 'children', noor)).error.code).toBe('ids_reused');
    expect((await call('post', 'children', { ...noor, allowRenames: true })).child.name).toBe(
      NOOR.name,
    );
  });
});

it('adds and changes a bus, whose phone no import touches', async () => {
  const { call, load } = await school();
  const [bus] = await call('get', 'buses');
  expect(bus).toMatchObject({ number: '7', studentCount: 10, phone: '' });
  await call('patch', 'buses/7', { ...bus, phone: '0100' });
  expect((await call('patch', 'buses/7', { ...bus, capacity: 9 })).error.code).toBe(
    'changed_meanwhile',
  );
  await load(children(10));
  expect((await call('post', 'buses', { ...bus, number: 'Bus 07' })).error.code).toBe(
    'bus_number_taken',
  );
  await call('post', 'buses', { ...bus, number: 'Bus 8' });
  expect(await call('get', 'buses')).toMatchObject([
    { phone: '0100' },
    { number: '8', studentCount: 0 },
  ]);
});

describe('a preview', () => {
  it('names each change by hand that the import would undo, until one has', async () => {
    const { call, load } = await school();
    await call('post', 'children', NOOR);
    await call('put', 'children/1', {
      ...(await call('get', 'children/1')),
      classSection: '4',
      medicalNote: 'Nuts',
    });
    await call('post', 'children/2/remove', await call('get', 'children/2'));
    await call('patch', 'buses/7', { ...(await call('get', 'buses'))[0], capacity: 52 });
    const undone = async (rows = children(10)) => (await load(rows, { dryRun: true })).undone;
    expect(await undone()).toEqual([
      { name: 'Noor Ali', what: 'Added by hand, and not in the file.' },
      { name: 'Child 2', what: 'Removed by hand, and still in the file.' },
      { name: 'Child 1', what: 'Class was set to "4" by hand, and becomes "3".' },
      { name: 'Bus 7', what: 'Seats on the bus was set to "52" by hand, and becomes "40".' },
    ]);
    await load(children(10));
    expect(await undone(children(10, () => ({ class: '5', medical_note: '' })))).toEqual([
      { name: 'Child 1', what: expect.stringContaining('"Nuts"') },
    ]);
  });

  it('holds only while the roster is as it was, and may be confirmed twice', async () => {
    const { call, load, roster } = await school();
    const stale = await load(children(11), { dryRun: true });
    await call('post', 'children', NOOR);
    await expect(load(children(11), { revision: stale.revision })).rejects.toMatchObject({
      code: 'changed_meanwhile',
    });
    const { revision } = await load(children(11), { dryRun: true });
    await load(children(11), { revision });
    await load(children(11), { revision });
    expect(await roster()).toHaveLength(11);
  });

  it('warns of a child who rode in today and would have no ride home', async () => {
    const { load, phoneOn } = await school(children(3));
    const phone = await phoneOn('7');
    const { students } = await phone.start('to_school');
    await phone.send(phone.mark(students[0]!), phone.mark(students[2]!));
    const rows = children(3, (id) => ({ pm_bus: id < 3 ? 'none' : '' }));
    expect((await load(rows, { dryRun: true })).noRideHome).toMatchObject([{ name: 'Child 1' }]);
  });
});
