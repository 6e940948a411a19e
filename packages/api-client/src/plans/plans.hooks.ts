import type {
  ChildPlans,
  GateList,
  MoveOptions,
  MoveRequest,
  PlanRequest,
  PlanWarnings,
} from '@school-transport/types';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../query/api-context';
import { refetchSchoolDays, type ApiMutation, type ApiQuery } from '../query/query-client';

/** These read a whole school, so they are asked for on a timer and not at each boarding. */
const REFRESH_MS = 10_000;
const plansKey = ['plans'] as const;

export function useChildPlans(schoolId: string, childId: string): ApiQuery<ChildPlans> {
  const { plans } = useApi();
  return useQuery({
    queryKey: [...plansKey, 'child', childId],
    queryFn: () => plans.ofChild(schoolId, childId),
    gcTime: 0,
  });
}

export function useGateList(schoolId: string): ApiQuery<GateList> {
  const { plans } = useApi();
  return useQuery({
    queryKey: [...plansKey, 'gate', schoolId],
    queryFn: () => plans.gateList(schoolId),
    refetchInterval: REFRESH_MS,
    gcTime: 0,
  });
}

export function useMoveOptions(busId: string): ApiQuery<MoveOptions> {
  const { plans } = useApi();
  return useQuery({
    queryKey: ['move-options', busId],
    queryFn: () => plans.moveOptions(busId),
    gcTime: 0,
  });
}

/** It settles once the plans on screen are read again, also after a refusal or a lost reply. */
function usePlanChange<Request>(
  send: (request: Request) => Promise<PlanWarnings>,
): ApiMutation<Request, PlanWarnings> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: send,
    onSettled: () => {
      refetchSchoolDays(client);
      return client.invalidateQueries({ queryKey: plansKey });
    },
  });
}

export function useAddPlan(
  schoolId: string,
  childId: string,
): ApiMutation<PlanRequest, PlanWarnings> {
  const { plans } = useApi();
  return usePlanChange((request) => plans.add(schoolId, childId, request));
}

export function useEndPlan(schoolId: string): ApiMutation<string, PlanWarnings> {
  const { plans } = useApi();
  return usePlanChange((planId) => plans.end(schoolId, planId));
}

export function useMoveChildren(busId: string): ApiMutation<MoveRequest, PlanWarnings> {
  const { plans } = useApi();
  return usePlanChange((request) => plans.move(busId, request));
}
