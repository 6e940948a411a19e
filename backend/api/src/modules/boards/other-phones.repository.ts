import type { BusPhone } from '@school-transport/types';
import type { DriverCaller } from '../../common/access/caller';
import type { Queries } from '../../infra/database/database';
import { lookup } from '../../infra/database/lookup';
import { isoText } from '../../infra/database/statement';

const MOST_PHONES = 10;

const OTHER_PHONES = lookup<{ bus: string; device: string }, BusPhone[]>(
  'bus uuid, device text',
  `select array_to_json(array(
    select json_build_object(
      'heardAt', ${isoText('heard_at')}, 'left', "left", 'held', coalesce(held, '[]'))
    from bus_phones
    where bus_id = r.bus and device_id <> r.device and heard_at > $2
      and (held is not null or not "left")
    order by held is null, heard_at desc limit ${MOST_PHONES}))`,
);

/** One round trip for any number of polls. */
export async function readOtherPhones(
  queries: Queries,
  drivers: DriverCaller[],
  heardAfter: string,
): Promise<BusPhone[][]> {
  const inputs = drivers.map(({ busId, deviceId }) => ({ bus: busId, device: deviceId }));
  return (await OTHER_PHONES(queries, inputs, heardAfter)).map((phones) => phones ?? []);
}
