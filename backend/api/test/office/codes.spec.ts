import { readFileSync, statSync } from 'node:fs';
import QRCode from 'qrcode';
import { expect, it, vi } from 'vitest';
import { saveDriverCodes } from '../../src/cli/office/commands';
import { OFFICE_KEY, useApi } from '../support';
import { saved } from './roster-files';
import { child, schoolWith } from './support';

const api = useApi();

it('generates the missing driver codes of listed buses, and revokes none', async () => {
  const rows = [child(1, { bus: 10 }), child(2, { bus: 2 })];
  const school = await schoolWith(api, [...rows, child(3, { bus: 3 })]);
  await school.load(rows, { allowRemovals: true });
  const phone = await school.phoneOn('10');

  const { buses } = await school.office.driverCodes(school.code);

  expect(buses).toMatchObject([
    { number: '2', generated: true },
    { number: '10', generated: false },
  ]);
  expect((await phone.board()).bus.number).toBe('10');
  const scan = await api
    .request('post', '/driver/sessions')
    .send({ qr: buses[0]!.qr, deviceId: 'a' });
  expect(scan.body.board.bus.number).toBe('2');
  const again = await school.office.driverCodes(school.code);
  expect(again.buses).toEqual(buses.map((bus) => ({ ...bus, generated: false })));
});

it('saves them as a page that only its owner can read, with names as text and the app’s address', async () => {
  const school = await schoolWith(api, [child(1, { bus: '<i>7', route: '<script>' })]);
  vi.stubEnv('OFFICE_URL', api.url).stubEnv('OFFICE_KEY', OFFICE_KEY);
  vi.stubEnv('PUBLIC_URL', 'https://bus.example.org');
  const printed = vi.spyOn(console, 'log').mockReturnValue();
  const out = saved('');

  await saveDriverCodes({ data: '', school: school.code, out });

  const page = readFileSync(out, 'utf8');
  expect(page).toMatch(/Bus <bdi>&lt;i&gt;7[^]*&lt;script&gt;[^]*<svg/);
  expect(page.replaceAll('<wbr>', '')).toContain('>https://bus.example.org<');
  expect(page).toContain(await QRCode.toString('https://bus.example.org', { type: 'svg' }));
  expect(statSync(out).mode & 0o077).toBe(0);
  expect(printed.mock.lastCall?.[0]).toContain('1 new, none revoked');
  vi.unstubAllEnvs();
  printed.mockRestore();
});
