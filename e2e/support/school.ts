import { randomUUID } from 'node:crypto';
import type { BusOverview, OfficeSchool, Student } from '@school-transport/types';
import { OfficeClient } from '../../backend/api/src/cli/office/office-client';
import { Driver } from './driver';
import { SCHOOL_ZONE } from './morning';
import { rosterRows, type BusPlan } from './roster';
import type { ServerAddress } from './server';
import { signIn, type Transporter } from './transporter';

export interface SchoolPlan {
  /** By default a name that no other school on the server has. */
  name?: string;
  city?: string;
  /** By default one in which it is now about nine in the morning. */
  timezone?: string;
  /** By default Bus 7, with 20 children. */
  buses?: BusPlan[];
  /** Link this transporter, in place of making one. */
  transporter?: Transporter;
}

export interface SeededSchool extends OfficeSchool {
  transporter: Transporter;
  bus(number: string): Promise<BusOverview>;
  /** In the board's order. */
  children(busNumber: string): Promise<Student[]>;
  /** The text of the bus's active QR code, which is generated if there is none. */
  driverCode(busNumber: string): Promise<string>;
  drive(busNumber: string): Promise<Driver>;
}

const PASSWORD = 'correct horse 42';

const uniqueTag = (): string => randomUUID().slice(0, 8).toUpperCase();

export function officeOf({ url, officeKey }: ServerAddress): OfficeClient {
  return new OfficeClient({ url, key: officeKey });
}

export async function enrolTransporter(
  server: ServerAddress,
  schoolCode: string,
): Promise<Transporter> {
  const email = `manager-${uniqueTag().toLowerCase()}@school.test`;
  const { qr } = await officeOf(server).invite({ email, schools: [schoolCode] });
  const session = await signIn(server.url, { qr });
  await session.api.account.changePassword({ next: PASSWORD });
  return { ...session, email, password: PASSWORD };
}

/** Makes a school of the test's own, the way a transport office does. */
export async function seedSchool(
  server: ServerAddress,
  plan: SchoolPlan = {},
): Promise<SeededSchool> {
  const code = uniqueTag();
  const { name = `Hillview ${code}`, city = 'Leeds', timezone = SCHOOL_ZONE } = plan;
  const rows = rosterRows(plan.buses ?? [{ number: '7', students: 20 }]);
  const office = officeOf(server);
  const school = await office.addSchool({ code, name, city, timezone });
  if (rows.length > 0) await office.importRoster(code, { rows });
  if (plan.transporter) await office.invite({ email: plan.transporter.email, schools: [code] });
  const transporter = plan.transporter ?? (await enrolTransporter(server, code));
  const { api } = transporter;

  async function bus(number: string): Promise<BusOverview> {
    const found = (await api.fleet.buses(school.id)).find((each) => each.number === number);
    if (!found) throw new Error(`${name} has no bus ${number}.`);
    return found;
  }
  const driverCode = async (number: string): Promise<string> =>
    (await api.fleet.generateCode((await bus(number)).id)).qr;

  return {
    ...school,
    transporter,
    bus,
    driverCode,
    children: async (number) => (await api.fleet.roster((await bus(number)).id)).students,
    drive: async (number) => Driver.scan(api, await driverCode(number)),
  };
}
