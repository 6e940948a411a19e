import {
  busListSchema,
  driverCodeSchema,
  foundChildrenSchema,
  rosterSchema,
  type BusOverview,
  type DriverCode,
  type FoundChildren,
  type Roster,
} from '@school-transport/types';
import type { Channel } from '../transport/channel';
import { hasCode } from '../transport/failure';
import { path } from '../transport/path';

export interface FleetApi {
  buses(schoolId: string): Promise<BusOverview[]>;
  roster(busId: string): Promise<Roster>;
  /** The name goes in the body, since proxies log addresses. */
  findChildren(q: string): Promise<FoundChildren>;
  /** Null while the bus has none. */
  driverCode(busId: string): Promise<DriverCode | null>;
  /** Gives the active code if there is one. */
  generateCode(busId: string): Promise<DriverCode>;
  /** Revokes the active code at once. */
  regenerateCode(busId: string): Promise<DriverCode>;
}

export function fleetCalls(transporter: Channel): FleetApi {
  return {
    buses: (schoolId) => transporter.get(path`/schools/${schoolId}/buses`, busListSchema),
    roster: (busId) => transporter.get(path`/buses/${busId}/roster`, rosterSchema),
    findChildren: (q) => transporter.post('/children/search', foundChildrenSchema, { q }),
    driverCode: (busId) =>
      transporter.get(path`/buses/${busId}/driver-code`, driverCodeSchema).catch((error) => {
        if (hasCode(error, 'no_driver_code')) return null;
        throw error;
      }),
    generateCode: (busId) => transporter.post(path`/buses/${busId}/driver-code`, driverCodeSchema),
    regenerateCode: (busId) =>
      transporter.post(path`/buses/${busId}/driver-code/regenerate`, driverCodeSchema),
  };
}
