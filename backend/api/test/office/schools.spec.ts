import { describe, expect, it } from 'vitest';
import { useApi } from '../support';
import { children, officeAt, schoolWith } from './support';

const api = useApi();
const RIVER = { code: 'RIVER', name: 'Rivière School', city: 'Lyon', timezone: 'Europe/Paris' };

describe('a school', () => {
  it('is added once, listed, and found by the app', async () => {
    const office = officeAt(api);
    const added = await office.addSchool(RIVER);
    await expect(office.addSchool({ ...RIVER, code: 'river', name: 'Other' })).rejects.toThrow(
      'The code RIVER already belongs to Rivière School.',
    );
    expect(await office.schools()).toContainEqual(
      expect.objectContaining({ ...RIVER, id: added.id }),
    );
    expect((await api.get('/schools?q=riviere')).body).toMatchObject([{ id: added.id }]);
  });

  it.each(['Mars/Olympus', 'IST', 'EST', '+05:30'])(
    'cannot be in the zone %s',
    async (timezone) => {
      await expect(officeAt(api).addSchool({ ...RIVER, timezone })).rejects.toThrow('a timezone');
    },
  );

  it('shows a change on its boards', async () => {
    const school = await schoolWith(api, children(1));
    const phone = await school.phoneOn('7');
    const before = await phone.board();
    await school.office.editSchool(school.code.toLowerCase(), { timezone: 'Europe/Paris' });
    const after = await phone.board();
    expect(after.school).toMatchObject({ name: school.name, utcOffsetMinutes: 60 });
    expect(after.version).toBeGreaterThan(before.version);
  });

  it('is named when it does not exist', async () => {
    await expect(officeAt(api).roster('NO/PE')).rejects.toThrow('No school has the code NO/PE.');
  });
});
