import {
  signInReplySchema,
  tokenPairSchema,
  type ChallengeAnswer,
  type Credentials,
  type Enrolment,
  type HeldReport,
  type SignInReply,
  type TokenPair,
} from '@school-transport/types';
import type { Channel } from '../transport/channel';

/** These calls store nothing: the app keeps the tokens that they return. */
export interface AuthApi {
  signIn(credentials: Credentials): Promise<SignInReply>;
  enrol(enrolment: Enrolment): Promise<SignInReply>;
  answerChallenge(answer: ChallengeAnswer): Promise<TokenPair>;
  refresh(refreshToken: string): Promise<TokenPair>;
  signOut(refreshToken: string): Promise<void>;
  /** Ends a transporter's or a driver's session, without its tokens. */
  endSession(endKey: string, held?: HeldReport): Promise<void>;
}

export function authCalls(anyone: Channel): AuthApi {
  return {
    signIn: (credentials) => anyone.post('/auth/sign-in', signInReplySchema, credentials),
    enrol: (enrolment) => anyone.post('/auth/enrol', signInReplySchema, enrolment),
    answerChallenge: (answer) => anyone.post('/auth/two-factor', tokenPairSchema, answer),
    refresh: (refreshToken) => anyone.post('/auth/refresh', tokenPairSchema, { refreshToken }),
    signOut: (refreshToken) => anyone.tell('post', '/auth/sign-out', { refreshToken }),
    endSession: (endKey, held) => anyone.tell('post', '/auth/end-session', { endKey, held }),
  };
}
