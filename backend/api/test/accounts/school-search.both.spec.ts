import { beforeAll, describe, expect, it } from 'vitest';
import { useApi } from '../support';

const api = useApi();

const search = (q: string) => api.get('/schools').query({ q });
const names = async (q: string) =>
  (await search(q).expect(200)).body.map(({ name }: { name: string }) => name);

beforeAll(async () => {
  await api.seed.school({ name: 'École Saint-André', code: 'ESA1' });
  await api.seed.school({ name: 'St. Mary’s Convent', code: 'SMC' });
  await api.seed.school({ name: '100% Learning_Lab\\East', code: 'LL' });
  await api.seed.school({ name: 'सरस्वती विद्यालय', code: 'SV' });
});

describe('the school search', () => {
  it('shows a stranger the name, the code and the city, and no more', async () => {
    const { body } = await search('convent').expect(200);

    expect(body).toEqual([
      { id: expect.any(String), name: 'St. Mary’s Convent', code: 'SMC', city: 'Pune' },
    ]);
  });

  it.each([
    ['ECOLE', 'École Saint-André'],
    ['andré  écol', 'École Saint-André'],
    ['esa1', 'École Saint-André'],
    ["st mary's", 'St. Mary’s Convent'],
    ['सरस्वती', 'सरस्वती विद्यालय'],
    ['00%', '100% Learning_Lab\\East'],
    ['g_l', '100% Learning_Lab\\East'],
    ['ab\\', '100% Learning_Lab\\East'],
  ])('finds %s', async (q, name) => {
    expect(await names(q)).toEqual([name]);
  });

  it.each(['%%%', '___', 'e_o', 'ec%e', '％％％', '\u0301\u0301\u0301', ',,,', '"},{"'])(
    'takes %s as text',
    async (q) => {
      expect(await names(q)).toEqual([]);
    },
  );

  it.each(['', 'ec', ' ec '])('asks for 3 characters when given "%s"', async (q) => {
    await search(q).expect(400);
  });

  it('gives 20 schools at most, and first the one whose code was typed', async () => {
    for (let index = 0; index < 25; index++) await api.seed.school({ name: `Park Lane ${index}` });
    await api.seed.school({ name: 'Zenith', code: 'PARK' });
    const found = await names('park');

    expect(found).toHaveLength(20);
    expect(found[0]).toBe('Zenith');
  });
});
