import type {
  ChallengeAnswer,
  Credentials,
  Enrolment,
  SignInReply,
  TokenPair,
} from '@school-transport/types';
import { useMutation } from '@tanstack/react-query';
import { useApi } from '../query/api-context';
import type { ApiMutation } from '../query/query-client';

export function useSignIn(): ApiMutation<Credentials, SignInReply> {
  return useMutation({ mutationFn: useApi().auth.signIn });
}

export function useEnrol(): ApiMutation<Enrolment, SignInReply> {
  return useMutation({ mutationFn: useApi().auth.enrol });
}

export function useAnswerChallenge(): ApiMutation<ChallengeAnswer, TokenPair> {
  return useMutation({ mutationFn: useApi().auth.answerChallenge });
}
