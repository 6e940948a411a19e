import type { ApiOptions } from '@school-transport/api-client';
import { createFakeApi } from '@school-transport/fake-api';
import type { School } from '@school-transport/types';
import { and, eq } from 'drizzle-orm';
import { TOTP } from 'otpauth';
import * as tables from '../../src/infra/database/schema';
import { EnrolmentsService } from '../../src/modules/auth/enrolments.service';
import { hashPassword } from '../../src/modules/auth/password-hash';
import type { TestApi, TestClock } from '../support';

export const PASSWORD = 'right-password-1';

export interface SeededBus {
  id: string;
  number: string;
  /** In the order given. */
  childIds: string[];
}

interface BusPlan {
  number: string;
  routeName: string;
  capacity: number;
  names: string[];
}

/** What happens outside the app: the office's work, the passing of time and an authenticator. */
export interface Backend {
  clock: TestClock;
  endpoint(): Omit<ApiOptions, 'credentials'>;
  /** In Asia/Kolkata. */
  addSchool(school: Omit<School, 'id'>): Promise<string>;
  /** Four children to a stop, all in class 4B. */
  addBus(schoolId: string, plan: BusPlan): Promise<SeededBus>;
  /** With `PASSWORD`, or with none if it is new. */
  addTransporter(email: string, schoolIds: string[], isNew?: boolean): Promise<void>;
  unlink(email: string, schoolId: string): Promise<void>;
  enrolmentQr(email: string, school: School): Promise<string>;
  driverCode(busId: string): Promise<string>;
  moveChild(childId: string, fromBusId: string, toBusId: string): Promise<void>;
  removeChild(childId: string, busId: string): Promise<void>;
  oneTimeCode(email: string, secret: string): string;
  feedback(schoolId: string): Promise<object[]>;
}

export function fakeBackend(clock: TestClock): Backend {
  const { adapter, seed, state } = createFakeApi({ now: () => clock.now() });
  const school = (id: string) => state.schools.get(id)!;
  const bus = (id: string) => state.buses.get(id)!;
  const user = (email: string) => state.transporters.get(email)!;
  return {
    clock,
    endpoint: () => ({ baseUrl: 'https://bus.test', adapter }),
    addSchool: async (plan) => seed.school({ ...plan, utcOffsetMinutes: 330 }).id,
    async addBus(schoolId, { names, ...plan }) {
      const children = names.map((name) => ({ name, classSection: '4B' }));
      const { id, number, students } = seed.bus(school(schoolId), { ...plan, students: children });
      return { id, number, childIds: students.map((child) => child.id) };
    },
    async addTransporter(email, schoolIds, isNew) {
      seed.transporter(schoolIds.map(school), { email, password: isNew ? null : PASSWORD });
    },
    async unlink(email, schoolId) {
      user(email).schools = user(email).schools.filter(({ id }) => id !== schoolId);
    },
    enrolmentQr: async (email) => seed.enrolmentQr(user(email)),
    driverCode: async (busId) => seed.driverCode(bus(busId)),
    async moveChild(childId, from, to) {
      seed.moveChild(
        bus(from).students.find(({ id }) => id === childId)!,
        bus(from),
        bus(to),
      );
    },
    async removeChild(childId, from) {
      seed.removeChild(
        bus(from).students.find(({ id }) => id === childId)!,
        bus(from),
      );
    },
    oneTimeCode: (email) => seed.oneTimeCode(user(email)),
    feedback: async (schoolId) => state.feedback.filter((sent) => sent.schoolId === schoolId),
  };
}

export function realBackend(api: TestApi): Backend {
  const { transporterSchools: links, feedback } = tables;
  const transporterIds = new Map<string, string>();
  let passwordHash: string | undefined;
  return {
    clock: api.clock,
    endpoint: () => ({ baseUrl: api.url }),
    addSchool: async (plan) => (await api.seed.school(plan)).id,
    async addBus(schoolId, { names, ...plan }) {
      const { id, number, students } = await api.seed.bus(schoolId, names, plan);
      return { id, number, childIds: students.map((child) => child.id) };
    },
    async addTransporter(email, schoolIds, isNew) {
      passwordHash ??= await hashPassword(PASSWORD);
      const { id } = await api.seed.transporter(schoolIds, {
        email,
        passwordHash: isNew ? null : passwordHash,
      });
      transporterIds.set(email, id);
    },
    async unlink(email, schoolId) {
      await api.database.db
        .delete(links)
        .where(
          and(eq(links.transporterId, transporterIds.get(email)!), eq(links.schoolId, schoolId)),
        );
    },
    async enrolmentQr(email, school) {
      const { qr } = await api.database.transaction((tx) =>
        api.app.get(EnrolmentsService).issue(tx, transporterIds.get(email)!, school.id),
      );
      return qr;
    },
    driverCode: async (busId) => (await api.seed.driverCode(busId)).qr,
    moveChild: (childId, _from, busId) => api.seed.changeRides(childId, () => ({ busId })),
    removeChild: (childId) => api.seed.changeRides(childId, () => null),
    oneTimeCode: (_email, secret) => new TOTP({ secret }).generate({ timestamp: api.clock.now() }),
    feedback: (schoolId) =>
      api.database.db.select().from(feedback).where(eq(feedback.schoolId, schoolId)),
  };
}
