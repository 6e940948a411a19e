import {
  twoFactorConfirmSchema,
  twoFactorDisableSchema,
  type TwoFactorSetup,
} from '@school-transport/types';
import { Text } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { Fact } from '../../components/Fact';
import { Field, PasswordField } from '../../components/fields';
import { Form } from '../../components/Form';
import { QrImage } from '../../components/QrImage';
import { api } from '../../services/api';
import { common } from '../../strings/common';
import { entry } from '../../strings/entry';
import { settings as words } from '../../strings/settings';

const CODE = (
  <Field name="code" label={entry.code} inputMode="numeric" autoComplete="one-time-code" />
);

export function TwoFactorOn({ secret, uri }: TwoFactorSetup): ReactElement {
  return (
    <Form
      defaults={{ code: '' }}
      send={(values) => api.account.confirmTwoFactor(twoFactorConfirmSchema.parse(values))}
      submitLabel={words.turnOn}
      done={common.saved}
    >
      <Text>{words.scanKey}</Text>
      <QrImage text={uri} label={words.keyPicture} />
      <Fact label={words.key} value={secret} />
      {CODE}
    </Form>
  );
}

export function TwoFactorOff(): ReactElement {
  return (
    <Form
      defaults={{ password: '', code: '' }}
      send={(values) => api.account.disableTwoFactor(twoFactorDisableSchema.parse(values))}
      submitLabel={words.turnOff}
      done={common.saved}
    >
      <PasswordField name="password" label={entry.password} />
      {CODE}
    </Form>
  );
}
