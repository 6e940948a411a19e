import { Body, Controller, Get, Post } from '@nestjs/common';
import * as Api from '@school-transport/types';
import { Who, type AccountCaller } from '../../common/access/caller';
import { Endpoint } from '../../common/access/endpoint';
import { AccountService } from './account.service';

@Controller('account')
export class AccountController {
  constructor(private readonly account: AccountService) {}

  @Get()
  @Endpoint({ access: 'account', summary: 'Read the account', reply: Api.accountSchema })
  read(@Who() caller: AccountCaller): Promise<Api.Account> {
    return this.account.read(caller);
  }

  @Post('password')
  @Endpoint({
    access: 'account',
    summary: 'Change the password, and end the other sessions',
    body: Api.passwordChangeSchema,
  })
  changePassword(@Who() caller: AccountCaller, @Body() change: Api.PasswordChange): Promise<void> {
    return this.account.changePassword(caller, change);
  }

  @Post('password/keep')
  @Endpoint({
    access: 'account',
    summary: 'Keep the password after an enrolment, so that a change needs it again',
  })
  keepPassword(@Who() caller: AccountCaller): Promise<void> {
    return this.account.keepPassword(caller);
  }

  @Post('two-factor')
  @Endpoint({
    access: 'account',
    summary: 'Get a secret for an authenticator app',
    reply: Api.twoFactorSetupSchema,
  })
  setUpTwoFactor(@Who() caller: AccountCaller): Promise<Api.TwoFactorSetup> {
    return this.account.setUpTwoFactor(caller);
  }

  @Post('two-factor/confirm')
  @Endpoint({
    access: 'account',
    summary: 'Turn two-factor on with a code from that app',
    body: Api.twoFactorConfirmSchema,
  })
  confirmTwoFactor(
    @Who() caller: AccountCaller,
    @Body() { code }: Api.TwoFactorConfirm,
  ): Promise<void> {
    return this.account.confirmTwoFactor(caller, code);
  }

  @Post('two-factor/disable')
  @Endpoint({
    access: 'account',
    summary: 'Turn two-factor off with the password and a code',
    body: Api.twoFactorDisableSchema,
  })
  disableTwoFactor(
    @Who() caller: AccountCaller,
    @Body() proof: Api.TwoFactorDisable,
  ): Promise<void> {
    return this.account.disableTwoFactor(caller, proof);
  }
}
