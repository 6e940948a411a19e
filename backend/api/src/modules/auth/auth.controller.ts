import { Body, Controller, Post, UseInterceptors } from '@nestjs/common';
import {
  challengeAnswerSchema,
  credentialsSchema,
  endRequestSchema,
  enrolmentSchema,
  refreshRequestSchema,
  signInReplySchema,
  tokenPairSchema,
  type ChallengeAnswer,
  type Credentials,
  type EndRequest,
  type Enrolment,
  type RefreshRequest,
  type SignInReply,
  type TokenPair,
} from '@school-transport/types';
import { Endpoint } from '../../common/access/endpoint';
import { PasswordLimit } from '../../common/limits/password-limit';
import { SecretLimit } from '../../common/limits/secret-limit';
import { SessionsService } from './sessions.service';
import { SignInService } from './sign-in.service';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly signIns: SignInService,
    private readonly sessions: SessionsService,
  ) {}

  @Post('sign-in')
  @UseInterceptors(PasswordLimit)
  @Endpoint({
    access: 'anyone',
    summary: 'Sign in with an email and a password',
    body: credentialsSchema,
    reply: signInReplySchema,
  })
  signIn(@Body() credentials: Credentials): Promise<SignInReply> {
    return this.signIns.withPassword(credentials);
  }

  @Post('enrol')
  @UseInterceptors(SecretLimit)
  @Endpoint({
    access: 'anyone',
    summary: 'Sign in with an enrolment QR, which is spent once its session is used',
    body: enrolmentSchema,
    reply: signInReplySchema,
  })
  enrol(@Body() { qr }: Enrolment): Promise<SignInReply> {
    return this.signIns.withEnrolment(qr);
  }

  @Post('two-factor')
  @UseInterceptors(SecretLimit)
  @Endpoint({
    access: 'anyone',
    summary: "Answer a sign-in's challenge with a 6-digit code",
    body: challengeAnswerSchema,
    reply: tokenPairSchema,
  })
  answerChallenge(@Body() answer: ChallengeAnswer): Promise<TokenPair> {
    return this.signIns.withCode(answer);
  }

  @Post('refresh')
  @UseInterceptors(SecretLimit)
  @Endpoint({
    access: 'anyone',
    summary: 'Get a new access token; a session ends after 30 days without one',
    body: refreshRequestSchema,
    reply: tokenPairSchema,
  })
  refresh(@Body() { refreshToken }: RefreshRequest): Promise<TokenPair> {
    return this.sessions.refresh(refreshToken);
  }

  @Post('sign-out')
  @Endpoint({ access: 'anyone', summary: 'End a session', body: refreshRequestSchema })
  signOut(@Body() { refreshToken }: RefreshRequest): Promise<void> {
    return this.sessions.close(refreshToken);
  }

  @Post('end-session')
  @Endpoint({
    access: 'anyone',
    summary: "End a transporter's or a driver's session whose tokens are no longer at hand",
    body: endRequestSchema,
  })
  endSession(@Body() request: EndRequest): Promise<void> {
    return this.sessions.closeByKey(request);
  }
}
