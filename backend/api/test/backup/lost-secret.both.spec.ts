import { describe, expect, it } from 'vitest';
import { reissueReport } from '../../src/cli/backup/restore-report';
import { readLocalSecret } from '../../src/config/local-secrets';
import { member, signIn } from '../accounts/support';
import { freshSettings, OFFICE_KEY, useApi, type TestApi } from '../support';
import { backUp, newFile, restoreTo, serve, useEverything } from './support';

const api = useApi();
const NEW_SECRET = 'a new secret, since the old one is lost';

describe('a restore without SERVER_SECRET', () => {
  it('brings back the rosters and the register, and says what to issue again', async () => {
    const { user: guarded, bus, phone } = await useEverything(api);
    const plain = await member(api);
    const clerk = await api.seed.staff('all');
    const { qr: oldCode } = await api.seed.driverCode(bus.id);
    const file = newFile();
    await backUp(api.settings, file);

    const settings = await freshSettings();
    const { forgotten } = await restoreTo(settings, file, '');
    expect(forgotten!.driverCodes).toBeGreaterThan(0);
    expect(forgotten!.transporters).not.toContain(plain.email);
    const [, transporters, staff] = reissueReport(forgotten!)
      .join()
      .split(/`office \w+ invite`/);
    expect([transporters, staff].map((list) => list!.includes(guarded.email))).toEqual([
      true,
      false,
    ]);
    expect([transporters, staff].map((list) => list!.includes(clerk.email))).toEqual([false, true]);
    const serverSecret = settings.databaseUrl
      ? NEW_SECRET
      : readLocalSecret(settings.dataDir, 'SERVER_SECRET')!;
    const copy = await serve({ ...settings, serverSecret });

    const { code } = guarded.school;
    const records = async (server: TestApi) => [
      (await server.get(`/office/schools/${code}/roster`, OFFICE_KEY).expect(200)).text,
      (
        await server
          .get(`/office/schools/${code}/register?from=2000-01-01&to=2100-01-01`, OFFICE_KEY)
          .expect(200)
      ).text,
    ];
    expect(await records(copy)).toEqual(await records(api));

    await copy.get(`/buses/${bus.id}/board`, phone.token).expect(401);
    await copy.post('/driver/sessions', { qr: oldCode, deviceId: 'old' }).expect(401);
    await signIn(copy, guarded.email).expect(401);
    await signIn(copy, plain.email).expect(200);

    const invite = { email: guarded.email, schools: [code] };
    const invited = await copy.post('/office/transporters/invite', invite, OFFICE_KEY);
    const { accessToken } = (await copy.post('/auth/enrol', { qr: invited.body.qr })).body;
    const { qr } = (await copy.post(`/buses/${bus.id}/driver-code`, {}, accessToken)).body;
    await copy.post('/driver/sessions', { qr, deviceId: 'new' }).expect(200);

    await copy.close();
    await expect(serve(settings)).rejects.toThrow('SERVER_SECRET is not the one');
  });
});
