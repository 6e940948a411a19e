import { Module } from '@nestjs/common';
import { AccountAdmin } from './account-admin';
import { AccountLock } from './account-lock';
import { AuthController } from './auth.controller';
import { EnrolmentsService } from './enrolments.service';
import { ExpirySweep } from './expiry-sweep';
import { SecondFactor } from './second-factor';
import { SessionsService } from './sessions.service';
import { SignInService } from './sign-in.service';

const shared = [AccountAdmin, AccountLock, EnrolmentsService, SecondFactor];

@Module({
  controllers: [AuthController],
  providers: [...shared, ExpirySweep, SessionsService, SignInService],
  exports: shared,
})
export class AuthModule {}
