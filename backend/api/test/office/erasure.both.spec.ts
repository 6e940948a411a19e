import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { corrections } from '../../src/infra/database/schema';
import { useApi } from '../support';
import { asTransporter, eventfulDay, guest, holdersOf, MONDAY, registerOf } from './deletion';
import { child, namesOn, schoolWith } from './support';

const api = useApi();

describe('erasing a child', () => {
  it('says what would go, and then leaves their name and id nowhere', async () => {
    const { school, seven, own } = await eventfulDay(api, 'Xiomara', 'Quillon');
    const erase = (confirm?: boolean) =>
      school.office.erase(school.code, { studentId: '1', confirm });
    const preview = await erase();
    expect(preview).toMatchObject({ deleted: false, trips: 2, records: 6, corrections: 2 });
    expect(await holdersOf(api, 'Quillon', school)).toEqual(
      expect.arrayContaining([
        ...['actions', 'corrections', 'feedback', 'students', 'trip_riders', 'export', 'backup'],
      ]),
    );
    const before = await seven.board();

    expect(await erase(true)).toEqual({ ...preview, deleted: true });

    expect(await holdersOf(api, `Xiomara|Quillon|${own.id}`, school)).toEqual([]);
    await api.get(`/schools/${school.id}/today`, school.transporter.token).expect(200);
    const board = await seven.board();
    expect(board.version).toBeGreaterThan(before.version);
    expect([namesOn(board), board.marks.length]).toEqual([['Child 2'], 1]);
    expect((await registerOf(school)).map(({ name }) => name)).toEqual(
      expect.arrayContaining(['Child 2', 'Child 3', '[erased]']),
    );
    await expect(erase(true)).rejects.toMatchObject({ code: 'not_found' });
  });

  it('takes a nickname out of a note on the guest that they were, and on others', async () => {
    const school = await schoolWith(api, [
      child(1, { name: 'Wilhelmina Roe' }),
      child(2, { bus: 8 }),
    ]);
    const [own] = (await (await school.phoneOn('7')).board()).students;
    const phone = await school.phoneOn('8');
    const [friend] = (await phone.start()).students;
    const billie = guest(api, 'Billie');
    await phone.send(billie, phone.mark(friend!));
    await phone.end();
    const id = randomUUID();
    await asTransporter(api, school, phone, 'corrections', {
      ...{ id, date: MONDAY, direction: 'to_school', riderId: friend!.id },
      ...{ was: 'boarded', status: 'absent', note: 'Billie, or Wilhelmina, and a friend' },
    });
    const [line] = await api.database.db.select().from(corrections).where(eq(corrections.id, id));
    await api.database.db
      .insert(corrections)
      .values({ ...line!, line: 9, riderId: billie.id, childId: null });
    await asTransporter(api, school, phone, 'guest-matches', {
      guestId: billie.id,
      childId: own!.id,
    });
    await school.office.erase(school.code, { studentId: '1', confirm: true });
    expect(await holdersOf(api, 'Billie|Wilhelmina', school)).toEqual([]);
  });

  it('lists where part of the name remains, for a clerk to clear or leave', async () => {
    const note = { driver_note: 'Sits with Ottoline. EpiPen', met_by: 'Ottoline Frey; Gran' };
    const school = await schoolWith(api, [child(1, { name: 'Ottoline Frey' }), child(2, note)]);
    const phone = await school.phoneOn('7');
    await phone.start();
    await phone.send({ ...guest(api, 'ottoline'), driverName: 'Ottoline Frey' });
    await phone.end();
    await api.post('/feedback', { text: 'Mr Frey was rude.' }, phone.token).expect(204);

    const { possibleMentions } = await school.office.erase(school.code, {
      studentId: '1',
      confirm: true,
    });

    expect(possibleMentions.map(({ place, text }) => `${place}: ${text}`).sort()).toEqual([
      "a driver's name: Ottoline Frey",
      "a guest's name: ottoline",
      "another child's note: Sits with Ottoline. EpiPen",
      'feedback: Mr Frey was rude.',
      'who meets another child: Ottoline Frey',
    ]);
    const clear = possibleMentions.filter(({ place }) => place !== 'feedback').map(({ id }) => id);
    const { mentions } = await school.office.mentions(school.code, {
      name: 'Ottoline Frey',
      clear,
    });
    expect(mentions).toMatchObject([{ place: 'feedback' }]);
    expect(await holdersOf(api, 'Ottoline', school)).toEqual([]);
    expect(await school.roster()).toMatchObject([{ driver_note: 'Sits with [erased]. EpiPen' }]);
  });

  it('leaves a namesake, and the same id in another school', async () => {
    const rows = [child(1, { name: 'Sam Lee' }), child(2, { name: 'Sam Lee' })];
    const [school, other] = [await schoolWith(api, rows), await schoolWith(api, rows)];
    const phone = await school.phoneOn('7');
    await phone.send(...(await phone.start()).students.map((student) => phone.mark(student)));
    await phone.end();
    await school.office.erase(school.code, { studentId: '1', confirm: true });
    expect(await registerOf(school)).toMatchObject([{ student_id: '2', status: 'boarded' }]);
    expect([await school.roster(), await other.roster()]).toEqual([
      rows.slice(1),
      expect.arrayContaining(rows),
    ]);
  });

  it.each(['7', '8'])(
    'waits for a trip that has them, as a rider or a guest: Bus %s',
    async (bus) => {
      const school = await schoolWith(api, [child(1, { name: 'Ola Berg' }), child(2, { bus: 8 })]);
      const phone = await school.phoneOn(bus);
      await phone.start();
      if (bus === '8') await phone.send(guest(api, 'Ola Berg'));
      const [board, roster] = [await phone.board(), await school.roster()];
      const erase = () => school.office.erase(school.code, { studentId: '1', confirm: true });
      await expect(erase()).rejects.toThrow(`Bus ${bus} is running`);
      expect([(await phone.board()).students, await school.roster()]).toEqual([
        board.students,
        roster,
      ]);
      await phone.end();
      expect(await erase()).toMatchObject({ deleted: true });
    },
  );
});
