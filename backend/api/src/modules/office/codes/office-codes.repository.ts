import type { Queries } from '../../../infra/database/database';
import { statement } from '../../../infra/database/statement';

interface ListedBus {
  id: string;
  number: string;
  routeName: string;
  hasCode: boolean;
}

const BUSES = statement<ListedBus>(`
  select b.id, b.number, b.route_name as "routeName",
    exists (select from driver_codes c where c.bus_id = b.id and c.revoked_at is null) as "hasCode"
  from buses b where b.school_id = $1 and b.active`);

export function listedBuses(queries: Queries, schoolId: string): Promise<ListedBus[]> {
  return queries.run(BUSES, [schoolId]);
}
