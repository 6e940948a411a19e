import type { AlertStatus, CheckMail } from '@school-transport/types';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../query/api-context';
import { queryKeys } from '../query/keys';
import { PERSISTED, type ApiMutation, type ApiQuery } from '../query/query-client';

export function useAlertStatus(schoolId: string): ApiQuery<AlertStatus> {
  const { alerts } = useApi();
  return useQuery({
    queryKey: queryKeys.alertStatus(schoolId),
    queryFn: () => alerts.status(schoolId),
    ...PERSISTED,
  });
}

export function useCheckMail(): ApiQuery<CheckMail> {
  const { alerts } = useApi();
  return useQuery({ queryKey: queryKeys.checkMail, queryFn: alerts.checkMail, ...PERSISTED });
}

/** After a failure it stays pending until the choice is read again, since it may have been saved. */
export function useSetCheckMail(): ApiMutation<CheckMail, CheckMail> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: useApi().alerts.setCheckMail,
    onSuccess: (choice) => client.setQueryData(queryKeys.checkMail, choice),
    onError: () => client.invalidateQueries({ queryKey: queryKeys.checkMail }),
  });
}
