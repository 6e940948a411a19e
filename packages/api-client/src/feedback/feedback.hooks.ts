import type { Feedback } from '@school-transport/types';
import { useMutation } from '@tanstack/react-query';
import { useApi } from '../query/api-context';
import type { ApiMutation } from '../query/query-client';
import { hasCode } from '../transport/failure';

/** If the transporter is no longer linked to the school named, it is sent again with no school. */
export function useSendFeedback(driverToken?: string): ApiMutation<Feedback> {
  const { feedback } = useApi();
  return useMutation({
    mutationFn: (message) =>
      feedback.send(message, driverToken).catch((error: unknown) => {
        if (!hasCode(error, 'other_school')) throw error;
        return feedback.send({ ...message, schoolId: undefined }, driverToken);
      }),
  });
}
