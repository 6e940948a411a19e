import type { Queries } from '../../../infra/database/database';
import { statement } from '../../../infra/database/statement';
import type { StoredRoster } from '../rules';

const BUSES = statement<StoredRoster['buses'][number]>(`
  select id, active, number, route_name as "routeName", capacity from buses where school_id = $1`);

const CHILDREN = statement<StoredRoster['children'][number]>(`
  select s.id, s.active, s.external_id as "studentId", s.name, s.class_section as "classSection",
    b.number as bus, s.stop_name as "stopName", s.stop_order as "stopOrder"
  from students s join buses b on b.id = s.bus_id
  where s.school_id = $1`);

export async function readRoster(tx: Queries, schoolId: string): Promise<StoredRoster> {
  return { buses: await tx.run(BUSES, [schoolId]), children: await tx.run(CHILDREN, [schoolId]) };
}
