import {
  childPlansSchema,
  gateListSchema,
  moveOptionsSchema,
  planWarningsSchema,
} from '@school-transport/types';
import type {
  ChildPlans,
  GateList,
  MoveOptions,
  MoveRequest,
  PlanRequest,
  PlanWarnings,
} from '@school-transport/types';
import type { Channel } from '../transport/channel';
import { path } from '../transport/path';

/** Every change is safe to send again. */
export interface PlansApi {
  ofChild(schoolId: string, childId: string): Promise<ChildPlans>;
  add(schoolId: string, childId: string, request: PlanRequest): Promise<PlanWarnings>;
  end(schoolId: string, planId: string): Promise<PlanWarnings>;
  gateList(schoolId: string): Promise<GateList>;
  moveOptions(busId: string): Promise<MoveOptions>;
  move(busId: string, request: MoveRequest): Promise<PlanWarnings>;
}

export function planCalls(transporter: Channel): PlansApi {
  return {
    ofChild: (schoolId, childId) =>
      transporter.get(path`/schools/${schoolId}/children/${childId}/plans`, childPlansSchema),
    add: (schoolId, childId, body) =>
      transporter.post(
        path`/schools/${schoolId}/children/${childId}/plans`,
        planWarningsSchema,
        body,
      ),
    end: (schoolId, planId) =>
      transporter.ask(
        { method: 'delete', url: path`/schools/${schoolId}/plans/${planId}` },
        planWarningsSchema,
      ),
    gateList: (schoolId) => transporter.get(path`/schools/${schoolId}/gate-list`, gateListSchema),
    moveOptions: (busId) => transporter.get(path`/buses/${busId}/moves`, moveOptionsSchema),
    move: (busId, body) => transporter.post(path`/buses/${busId}/moves`, planWarningsSchema, body),
  };
}
