import type { Feedback } from '@school-transport/types';
import { useMutation } from '@tanstack/react-query';
import { useApi } from '../query/api-context';
import type { ApiMutation } from '../query/query-client';

export function useSendFeedback(driverToken?: string): ApiMutation<Feedback> {
  const { feedback } = useApi();
  return useMutation({ mutationFn: (message) => feedback.send(message, driverToken) });
}
