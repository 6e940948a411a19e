import { Injectable } from '@nestjs/common';
import { schoolCodeSchema } from '@school-transport/types';
import { eq, inArray, sql } from 'drizzle-orm';
import { Database, type Queries } from '../../infra/database/database';
import { schools, staffRoles, transporters, transporterSchools } from '../../infra/database/schema';
import { ApiError } from '../api-error';
import type { ApiRequest, OfficeCaller } from './caller';
import type { EndpointSpec } from './endpoint';

/** The fields by which any office request, once parsed, names what it concerns. */
export interface Named {
  code?: string;
  school?: string;
  schools?: string[];
  allSchools?: boolean;
  email?: string;
}

/** Null stands for every school, and for an unknown one, which only all-schools staff may hear of. */
type SchoolIds = (string | null)[];

const WORKS_ELSEWHERE =
  'This person also works for a school that is not yours. Ask someone who has all of their schools.';

/** The path, and what the route's schemas have parsed. Its handler reads nothing else. */
export function inputOf({ params, query, body }: ApiRequest, spec: EndpointSpec): Named {
  return { ...(spec.query && (query as object)), ...(spec.body && (body as object)), ...params };
}

/** The schools of the account with this email, as a transporter or as staff. */
export async function schoolsOfPerson({ db }: Queries, email?: string): Promise<SchoolIds> {
  if (email === undefined) return [];
  const person = db
    .select({ id: transporters.id })
    .from(transporters)
    .where(eq(transporters.email, email));
  const links = await db
    .select({ id: staffRoles.schoolId })
    .from(staffRoles)
    .where(inArray(staffRoles.accountId, person))
    .union(
      db
        .select({ id: transporterSchools.schoolId })
        .from(transporterSchools)
        .where(inArray(transporterSchools.transporterId, person)),
    );
  return links.map(({ id }) => id);
}

/**
 * The one rule for every office route: staff must have each school that a request names, and each
 * school of the person that it names, because an invitation opens that person's whole account.
 * A request that names neither concerns all schools.
 */
@Injectable()
export class OfficeAccess {
  constructor(private readonly database: Database) {}

  async checkScope(
    { schoolIds }: OfficeCaller,
    request: ApiRequest,
    spec: EndpointSpec,
  ): Promise<void> {
    if (schoolIds === 'all' || spec.scope === 'any staff') return;
    const isOwn = (id: string | null): boolean => id !== null && schoolIds.includes(id);
    const input = inputOf(request, spec);
    const named = await this.schoolsNamed(input);
    const ofPerson = await schoolsOfPerson(this.database, input.email);
    const theirs = spec.scope === 'named schools' ? [] : ofPerson;
    if (!named.every(isOwn) || ![...named, ...theirs].some(isOwn))
      throw new ApiError('other_school');
    if (!theirs.every(isOwn)) throw new ApiError('other_school', WORKS_ELSEWHERE);
    // The reply describes the person, so they must be a colleague.
    if (spec.scope === 'named schools' && !ofPerson.some((id) => id === null || isOwn(id))) {
      throw new ApiError('not_found', 'Nobody at your schools has this email.');
    }
  }

  async schoolsNamed({ code, school, schools: many = [], allSchools }: Named): Promise<SchoolIds> {
    const codes = [code, school, ...many].filter((each) => each !== undefined);
    const found: SchoolIds = allSchools ? [null] : [];
    for (const each of codes) found.push(await this.idOf(each));
    return found;
  }

  private async idOf(code: string): Promise<string | null> {
    const wanted = schoolCodeSchema.safeParse(code).data;
    if (wanted === undefined) return null;
    const [school] = await this.database.db
      .select({ id: schools.id })
      .from(schools)
      .where(sql`lower(${schools.code}) = lower(${wanted})`);
    return school?.id ?? null;
  }
}
