import { Body, Controller, Post, UseInterceptors } from '@nestjs/common';
import * as Api from '@school-transport/types';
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
    body: Api.credentialsSchema,
    reply: Api.signInReplySchema,
  })
  signIn(@Body() credentials: Api.Credentials): Promise<Api.SignInReply> {
    return this.signIns.withPassword(credentials);
  }

  @Post('enrol')
  @UseInterceptors(SecretLimit)
  @Endpoint({
    access: 'anyone',
    summary: 'Sign in with an enrolment QR, which is spent once its session is used',
    body: Api.enrolmentSchema,
    reply: Api.signInReplySchema,
  })
  enrol(@Body() { qr }: Api.Enrolment): Promise<Api.SignInReply> {
    return this.signIns.withEnrolment(qr);
  }

  @Post('two-factor')
  @UseInterceptors(SecretLimit)
  @Endpoint({
    access: 'anyone',
    summary: "Answer a sign-in's challenge with a 6-digit code",
    body: Api.challengeAnswerSchema,
    reply: Api.tokenPairSchema,
  })
  answerChallenge(@Body() answer: Api.ChallengeAnswer): Promise<Api.TokenPair> {
    return this.signIns.withCode(answer);
  }

  @Post('refresh')
  @UseInterceptors(SecretLimit)
  @Endpoint({
    access: 'anyone',
    summary: 'Get a new access token; a session ends after 30 days without one',
    body: Api.refreshRequestSchema,
    reply: Api.tokenPairSchema,
  })
  refresh(@Body() { refreshToken }: Api.RefreshRequest): Promise<Api.TokenPair> {
    return this.sessions.refresh(refreshToken);
  }

  @Post('sign-out')
  @Endpoint({ access: 'anyone', summary: 'End a session', body: Api.refreshRequestSchema })
  signOut(@Body() { refreshToken }: Api.RefreshRequest): Promise<void> {
    return this.sessions.close(refreshToken);
  }

  @Post('end-session')
  @Endpoint({
    access: 'anyone',
    summary: "End a transporter's or a driver's session whose tokens are no longer at hand",
    body: Api.endRequestSchema,
  })
  endSession(@Body() request: Api.EndRequest): Promise<void> {
    return this.sessions.closeByKey(request);
  }
}
