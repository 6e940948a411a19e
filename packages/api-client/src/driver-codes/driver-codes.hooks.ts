import type { DriverCode } from '@school-transport/types';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useApi } from '../query/api-context';
import { queryKeys } from '../query/keys';
import type { ApiMutation, ApiQuery } from '../query/query-client';
import { ApiFailure } from '../transport/failure';

/** Kept only while it is on screen: it is a secret, and an old one may have been revoked. */
export function useDriverCode(busId: string): ApiQuery<DriverCode | null> {
  const { fleet } = useApi();
  return useQuery({
    queryKey: queryKeys.driverCode(busId),
    queryFn: () => fleet.driverCode(busId),
    gcTime: 0,
  });
}

function useCodeIssue(
  busId: string,
  issue: (busId: string) => Promise<DriverCode>,
): ApiMutation<void, DriverCode> {
  const client = useQueryClient();
  const queryKey = queryKeys.driverCode(busId);
  return useMutation({
    mutationFn: () => issue(busId),
    onSuccess: async (code) => {
      await client.cancelQueries({ queryKey });
      // This updates only a query that exists, so the secret is not cached unless it is on screen.
      client.setQueriesData({ queryKey }, code);
    },
    // The server may have revoked the code on screen although its reply was lost.
    onError: () => void client.resetQueries({ queryKey }),
    onSettled: () => {
      void client.invalidateQueries({ queryKey: queryKeys.busLists });
      void client.invalidateQueries({ queryKey: queryKeys.roster(busId) });
    },
  });
}

export function useGenerateCode(busId: string): ApiMutation<void, DriverCode> {
  return useCodeIssue(busId, useApi().fleet.generateCode);
}

export type Regeneration = ApiMutation<void, DriverCode> & {
  /** A try got no answer, so the driver may already be signed out. */
  inDoubt: boolean;
};

/**
 * Regenerates a code once, however often it is retried. After a lost reply it first looks whether
 * the code has changed already. Mount it afresh each time that the user is asked.
 */
export function useRegenerateCode(busId: string): Regeneration {
  const { fleet } = useApi();
  const [unanswered, setUnanswered] = useState<{ replacing: DriverCode | null }>();
  const regeneration = useCodeIssue(busId, async () => {
    const active = await fleet.driverCode(busId);
    if (unanswered && active && active.qr !== unanswered.replacing?.qr) return active;
    try {
      return await fleet.regenerateCode(busId);
    } catch (error) {
      if (!(error instanceof ApiFailure && error.leavesDoubt)) throw error;
      setUnanswered({ replacing: active });
      const found = await fleet.driverCode(busId);
      if (found && found.qr !== active?.qr) return found;
      throw error;
    }
  });
  return { ...regeneration, inDoubt: unanswered !== undefined };
}
