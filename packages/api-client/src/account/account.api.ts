import {
  accountSchema,
  twoFactorSetupSchema,
  type Account,
  type PasswordChange,
  type TwoFactorConfirm,
  type TwoFactorDisable,
  type TwoFactorSetup,
} from '@school-transport/types';
import type { Channel } from '../transport/channel';

export interface AccountApi {
  read(): Promise<Account>;
  changePassword(change: PasswordChange): Promise<void>;
  keepPassword(): Promise<void>;
  setUpTwoFactor(): Promise<TwoFactorSetup>;
  confirmTwoFactor(confirmation: TwoFactorConfirm): Promise<void>;
  disableTwoFactor(proof: TwoFactorDisable): Promise<void>;
}

export function accountCalls(transporter: Channel): AccountApi {
  return {
    read: () => transporter.get('/account', accountSchema),
    changePassword: (change) => transporter.tell('post', '/account/password', change),
    keepPassword: () => transporter.tell('post', '/account/password/keep'),
    setUpTwoFactor: () => transporter.post('/account/two-factor', twoFactorSetupSchema),
    confirmTwoFactor: (confirmation) =>
      transporter.tell('post', '/account/two-factor/confirm', confirmation),
    disableTwoFactor: (proof) => transporter.tell('post', '/account/two-factor/disable', proof),
  };
}
