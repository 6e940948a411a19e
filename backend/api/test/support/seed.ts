import { DAY_MS, searchKey, writeQr } from '@school-transport/rules';
import { directionSchema } from '@school-transport/types';
import { and, eq, isNull } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { AccessTokens } from '../../src/common/access/access-tokens';
import { newDriverToken } from '../../src/common/access/driver-token';
import { randomSecret, Secrets } from '../../src/common/secrets';
import * as tables from '../../src/infra/database/schema';
import { replaceRides, type NewRide } from '../../src/modules/rides/rides.repository';
import { publishRosterChange } from '../../src/modules/trips/riders.repository';
import type { TestApi } from './test-api';

type Fields<Table extends { $inferInsert: object }> = Partial<Table['$inferInsert']>;

const unique = () => randomUUID().slice(0, 8);

/** Writes rows straight to the database. Names are unique, so tests can share one. */
export class Seed {
  constructor(private readonly api: TestApi) {}

  private get db() {
    return this.api.database.db;
  }

  private get secrets() {
    return this.api.app.get(Secrets);
  }

  async school(fields: Fields<typeof tables.schools> = {}) {
    const { name = `School ${unique()}`, code = unique().toUpperCase() } = fields;
    const usual = { city: 'Pune', timezone: 'Asia/Kolkata' };
    const [school] = await this.db
      .insert(tables.schools)
      .values({ ...usual, name, code, ...fields })
      .returning();
    return school!;
  }

  /** A bus and its children (a number of them, or their names), four to a stop. */
  async bus(
    schoolId: string,
    children: number | string[] = 3,
    fields: Fields<typeof tables.buses> = {},
  ) {
    const [bus] = await this.db
      .insert(tables.buses)
      .values({ schoolId, number: unique(), routeName: 'Lake Road', capacity: 40, ...fields })
      .returning();
    return { ...bus!, students: await this.students(bus!, children) };
  }

  async students(bus: { id: string; schoolId: string }, children: number | string[]) {
    const names = Array.isArray(children)
      ? children
      : Array.from({ length: children }, (_, index) => `Child ${index + 1}`);
    if (names.length === 0) return [];
    const rows = names.map((name) => {
      const child = { name, searchKey: searchKey(name), externalId: unique(), classSection: '4B' };
      return { schoolId: bus.schoolId, ...child };
    });
    const stored = await this.db.insert(tables.students).values(rows).returning();
    const rides = stored.flatMap(({ id: studentId }, index) => {
      const stopOrder = Math.floor(index / 4) + 1;
      const ride = { studentId, busId: bus.id, stopName: `Stop ${stopOrder}`, stopOrder };
      return directionSchema.options.map((direction) => ({ ...ride, direction }));
    });
    await this.db.insert(tables.rides).values(rides);
    return stored;
  }

  /** Changes a child's rides as an import would. With none left, the child leaves the roster. */
  changeRides(studentId: string, change: (ride: NewRide) => Partial<NewRide> | null) {
    const { students } = tables;
    return this.api.database.transaction(async (tx) => {
      const [child] = await tx.db.select().from(students).where(eq(students.id, studentId));
      const author = {
        schoolId: child!.schoolId,
        now: this.api.clock.instant(),
        by: 'Roster import',
      };
      const stored = await tx.db
        .select()
        .from(tables.rides)
        .where(eq(tables.rides.studentId, studentId));
      const planned = await tx.db
        .select()
        .from(tables.plans)
        .where(eq(tables.plans.studentId, studentId));
      const current = stored.filter(({ endedAt }) => !endedAt);
      const rides = current.flatMap((ride) => (change(ride) ? { ...ride, ...change(ride) } : []));
      const busIds = [
        ...new Set([...current, ...rides, ...planned].flatMap(({ busId }) => busId ?? [])),
      ];
      await replaceRides(tx, author, [{ studentId, rides }]);
      await tx.db
        .update(students)
        .set({ active: rides.length > 0 })
        .where(eq(students.id, studentId));
      await publishRosterChange(tx, busIds, author.now);
    });
  }

  /** A transporter linked to the schools and signed in. */
  async transporter(schoolIds: string[], fields: Fields<typeof tables.transporters> = {}) {
    const createdAt = this.api.clock.instant();
    const [row] = await this.db
      .insert(tables.transporters)
      .values({ email: `${unique()}@school.test`, createdAt, ...fields })
      .returning();
    const transporterId = row!.id;
    for (const schoolId of schoolIds) {
      await this.db.insert(tables.transporterSchools).values({ transporterId, schoolId });
    }
    const sessionId = randomUUID();
    await this.db.insert(tables.sessions).values({
      id: sessionId,
      transporterId,
      refreshHash: this.secrets.hash(randomSecret()),
      createdAt,
      expiresAt: this.api.clock.instant(30 * DAY_MS),
    });
    return { ...row!, sessionId, token: this.accessToken(sessionId) };
  }

  /** A member of the office's staff, signed in, who is no transporter. */
  async staff(schoolIds: string[] | 'all', fields: Fields<typeof tables.transporters> = {}) {
    const account = await this.transporter([], { isTransporter: false, ...fields });
    const roles = schoolIds === 'all' ? [null] : schoolIds;
    await this.db
      .insert(tables.staffRoles)
      .values(roles.map((schoolId) => ({ accountId: account.id, schoolId })));
    return account;
  }

  /** A new access token, for after the clock has been moved. */
  accessToken(sessionId: string): string {
    return this.api.app.get(AccessTokens).issue(sessionId);
  }

  /** The bus's active code, made if it has none. */
  async driverCode(busId: string) {
    const { driverCodes } = tables;
    const secret = this.secrets.encrypt(randomSecret());
    await this.db
      .insert(driverCodes)
      .values({ busId, secret, issuedAt: this.api.clock.instant() })
      .onConflictDoNothing();
    const [code] = await this.db
      .select()
      .from(driverCodes)
      .where(and(eq(driverCodes.busId, busId), isNull(driverCodes.revokedAt)));
    const qr = writeQr({ t: 'driver', b: busId, k: this.secrets.decrypt(code!.secret) });
    return { id: code!.id, qr };
  }

  /** A phone that has scanned the bus's code. */
  async driver(busId: string) {
    const code = await this.driverCode(busId);
    const token = newDriverToken();
    const sessionId = randomUUID();
    await this.db.insert(tables.driverSessions).values({
      id: sessionId,
      codeId: code.id,
      tokenHash: this.secrets.hash(token),
      deviceId: unique(),
      startedAt: this.api.clock.instant(),
    });
    return { token, sessionId, codeId: code.id, qr: code.qr };
  }
}
