import { useAccount, useConfirmTwoFactor, useSetUpTwoFactor } from '@school-transport/api-client';
import { twoFactorConfirmSchema } from '@school-transport/types';
import { Caption, Card, Screen, StepMarker, Text } from '@school-transport/ui';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FormTextField } from '../../../forms/FormTextField';
import { SubmitFooter } from '../../../forms/SubmitFooter';
import { useServerForm } from '../../../forms/use-server-form';
import { useBack } from '../../../hooks/use-back';
import { strings } from '../../../strings/english';
import { NotLoaded } from '../shared/NotLoaded';
import { QrPicture } from '../shared/QrPicture';
import { oneTimeCodeField } from './one-time-code';
import { useFinish } from './use-finish';

const words = strings.account.twoFactor;

const QR_SIZE = 200;

function inFours(secret: string): string {
  return secret.replace(/.{4}(?=.)/g, '$& ');
}

export function TwoFactorOnScreen(): ReactElement {
  const { mutate: setUp, data: setup, error } = useSetUpTwoFactor();
  useEffect(() => setUp(), [setUp]);
  const { mutateAsync } = useConfirmTwoFactor();
  const back = useBack();
  const isOn = useAccount().data?.twoFactorEnabled === true;
  const finish = useFinish(words.turnedOn, back.onPress, isOn);
  const form = useServerForm({
    schema: twoFactorConfirmSchema,
    defaultValues: { code: '' },
    send: (answer) => mutateAsync(answer).then(finish),
    blame: { wrong_code: 'code' },
    doubt: words.maybeOn,
  });

  return (
    <Screen
      title={words.turnOnTitle}
      back={back}
      footer={setup && <SubmitFooter form={form} label={words.turnOn} />}
    >
      {setup ? (
        <>
          <StepMarker step={1} label={words.add} />
          <Card>
            <View style={styles.code}>
              <QrPicture text={setup.uri} size={QR_SIZE} label={words.picture} />
            </View>
            <View>
              <Caption centered>{words.key}</Caption>
              <Text variant="strong" centered selectable testID="two-factor-key">
                {inFours(setup.secret)}
              </Text>
            </View>
          </Card>
          <StepMarker step={2} label={words.enter} />
          <FormTextField
            {...oneTimeCodeField}
            control={form.control}
            onSubmitEditing={form.submit}
          />
        </>
      ) : (
        <NotLoaded error={error} onRetry={setUp} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ code: { alignItems: 'center' } });
