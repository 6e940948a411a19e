import { Injectable } from '@nestjs/common';
import { ApiError } from '../../../common/api-error';
import { Database, type Queries } from '../../../infra/database/database';
import { AccountLock } from '../../auth/account-lock';
import { SecondFactor } from '../../auth/second-factor';
import { schoolByCode } from '../schools/office-schools.repository';
import { findPeople, type Person, type Role } from './people.repository';

export function nobodyWith(email: string, role: Role): ApiError {
  return new ApiError('not_found', `No ${role.name} has the email ${email}.`);
}

export async function findPerson(queries: Queries, role: Role, email: string): Promise<Person> {
  const [person] = await findPeople(queries, role, { email });
  if (!person) throw nobodyWith(email, role);
  return person;
}

/** What the office does alike for transporters and for staff. */
@Injectable()
export class PeopleService {
  constructor(
    private readonly database: Database,
    private readonly lock: AccountLock,
    private readonly secondFactor: SecondFactor,
  ) {}

  async list<Shown>(role: Role<Shown>, school?: string): Promise<Shown[]> {
    const schoolId = school && (await schoolByCode(this.database, school)).id;
    const people = await findPeople(this.database, role, { schoolId });
    const locked = await this.lock.lockedAmong(people.map(({ email }) => email));
    return people.map((one) => role.shown.parse({ ...one, locked: locked.has(one.email) }));
  }

  async read<Shown>(role: Role<Shown>, email: string): Promise<Shown> {
    const person = await findPerson(this.database, role, email);
    const locked = await this.lock.lockedAmong([email]);
    return role.shown.parse({ ...person, locked: locked.has(email) });
  }

  async unlock<Shown>(role: Role<Shown>, email: string): Promise<Shown> {
    const person = await findPerson(this.database, role, email);
    await this.lock.unlock(email);
    return role.shown.parse({ ...person, locked: false });
  }

  async resetTwoFactor<Shown>(role: Role<Shown>, email: string): Promise<Shown> {
    const { id } = await findPerson(this.database, role, email);
    await this.secondFactor.turnOff(id);
    return this.read(role, email);
  }
}
