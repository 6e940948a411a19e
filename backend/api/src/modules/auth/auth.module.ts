import { Module } from '@nestjs/common';
import { AccountAdmin } from './account-admin';
import { AccountLock } from './account-lock';
import { AuthController } from './auth.controller';
import { Challenges } from './challenges';
import { Enrolments } from './enrolments';
import { ExpirySweep } from './expiry-sweep';
import { SecondFactor } from './second-factor';
import { Sessions } from './sessions';
import { SignInService } from './sign-in.service';

const shared = [AccountAdmin, AccountLock, Challenges, SecondFactor, Sessions];

@Module({
  controllers: [AuthController],
  providers: [...shared, Enrolments, ExpirySweep, SignInService],
  exports: shared,
})
export class AuthModule {}
