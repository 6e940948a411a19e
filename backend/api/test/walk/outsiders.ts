import { OFFICE_KEY, type TestApi } from '../support';
import type { World } from './world';

export interface Outsider {
  token: string | undefined;
  /** Absent for someone with no valid session. */
  role?: 'driver' | 'transporter' | 'staff';
  /** A bus that is rightly theirs. */
  home?: { id: string; schoolId: string };
  /** What makes them an outsider, for those who were not one from the start. */
  loseAccess?: () => PromiseLike<unknown>;
}

export const OUTSIDERS: Record<string, (api: TestApi, world: World) => Promise<Outsider>> = {
  nobody: async () => ({ token: undefined }),

  "someone who has altered a transporter's token": async (_, { user }) => ({
    token: user.token.replace(/[^.]+$/, (signature) => 'A'.repeat(signature.length)),
  }),

  'a driver of another bus of the school': async (api, { school }) => {
    const home = await api.seed.bus(school.id);
    return { token: (await api.seed.driver(home.id)).token, role: 'driver', home };
  },

  'a revoked driver': async (api, { bus, user }) => ({
    token: (await api.seed.driver(bus.id)).token,
    loseAccess: () =>
      api.post(`/buses/${bus.id}/driver-code/regenerate`, {}, user.token).expect(200),
  }),

  'a transporter of another school': async (api) => {
    const home = await api.seed.bus((await api.seed.school()).id);
    const { token } = await api.seed.transporter([home.schoolId]);
    return { token, role: 'transporter', home };
  },

  "another school's office staff": async (api) => {
    const { token } = await api.seed.staff([(await api.seed.school()).id]);
    return { token, role: 'staff' };
  },

  'a member of staff who has just been removed': async (api, { school }) => {
    const { token, email } = await api.seed.staff([school.id]);
    const loseAccess = () => api.post('/office/staff/remove', { email }, OFFICE_KEY).expect(200);
    return { token, loseAccess };
  },

  'a transporter who has just been unlinked': async (api, { school }) => {
    const home = await api.seed.bus((await api.seed.school()).id);
    const { token, email } = await api.seed.transporter([school.id, home.schoolId]);
    await api.get(`/schools/${school.id}/buses`, token).expect(200);
    const unlink = { email, schools: [school.code] };
    const loseAccess = () =>
      api.post('/office/transporters/unlink', unlink, OFFICE_KEY).expect(200);
    return { token, role: 'transporter', home, loseAccess };
  },
};
