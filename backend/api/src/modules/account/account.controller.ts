import { Body, Controller, Get, Post } from '@nestjs/common';
import {
  accountSchema,
  passwordChangeSchema,
  twoFactorConfirmSchema,
  twoFactorDisableSchema,
  twoFactorSetupSchema,
  type Account,
  type PasswordChange,
  type TwoFactorConfirm,
  type TwoFactorDisable,
  type TwoFactorSetup,
} from '@school-transport/types';
import { Who, type TransporterCaller } from '../../common/access/caller';
import { Endpoint } from '../../common/access/endpoint';
import { AccountService } from './account.service';

@Controller('account')
export class AccountController {
  constructor(private readonly account: AccountService) {}

  @Get()
  @Endpoint({ access: 'transporter', summary: 'Read the account', reply: accountSchema })
  read(@Who() caller: TransporterCaller): Promise<Account> {
    return this.account.read(caller);
  }

  @Post('password')
  @Endpoint({
    access: 'transporter',
    summary: 'Change the password, and end the other sessions',
    body: passwordChangeSchema,
  })
  changePassword(@Who() caller: TransporterCaller, @Body() change: PasswordChange): Promise<void> {
    return this.account.changePassword(caller, change);
  }

  @Post('password/keep')
  @Endpoint({
    access: 'transporter',
    summary: 'Keep the password after an enrolment, so that a change needs it again',
  })
  keepPassword(@Who() caller: TransporterCaller): Promise<void> {
    return this.account.keepPassword(caller);
  }

  @Post('two-factor')
  @Endpoint({
    access: 'transporter',
    summary: 'Get a secret for an authenticator app',
    reply: twoFactorSetupSchema,
  })
  setUpTwoFactor(@Who() caller: TransporterCaller): Promise<TwoFactorSetup> {
    return this.account.setUpTwoFactor(caller);
  }

  @Post('two-factor/confirm')
  @Endpoint({
    access: 'transporter',
    summary: 'Turn two-factor on with a code from that app',
    body: twoFactorConfirmSchema,
  })
  confirmTwoFactor(
    @Who() caller: TransporterCaller,
    @Body() { code }: TwoFactorConfirm,
  ): Promise<void> {
    return this.account.confirmTwoFactor(caller, code);
  }

  @Post('two-factor/disable')
  @Endpoint({
    access: 'transporter',
    summary: 'Turn two-factor off with the password and a code',
    body: twoFactorDisableSchema,
  })
  disableTwoFactor(
    @Who() caller: TransporterCaller,
    @Body() proof: TwoFactorDisable,
  ): Promise<void> {
    return this.account.disableTwoFactor(caller, proof);
  }
}
