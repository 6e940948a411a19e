import { zodResolver } from '@hookform/resolvers/zod';
import { useSignIn } from '@school-transport/api-client';
import { credentialsSchema } from '@school-transport/types';
import { Button, Notice, space, Text } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { ScreenProps } from '../../../navigation/stack';
import { keepTokens } from '../../../store/session.store';
import { strings } from '../../../strings';
import { FormTextField } from '../../../forms/FormTextField';
import { FailureNotice } from '../FailureNotice';
import { SlowNote } from '../SlowNote';
import { StepScreen } from '../StepScreen';

const words = strings.entry.signIn;

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>): ReactElement {
  const signIn = useSignIn();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email: '', password: '' },
  });
  const reason = route.params?.reason;

  const submit = handleSubmit((credentials) => {
    if (signIn.isPending) return;
    Keyboard.dismiss();
    navigation.setParams({ reason: undefined });
    signIn.mutate(credentials, {
      onSuccess: (reply) =>
        'challenge' in reply ? navigation.navigate('TwoFactor', reply) : keepTokens(reply),
    });
  });

  return (
    <StepScreen
      role="transporter"
      step={3}
      label={strings.entry.steps.signIn}
      footer={<Button label={words.submit} busy={signIn.isPending} onPress={submit} />}
    >
      {reason ? <Notice tone="warning" icon="clock" message={reason} /> : null}
      {signIn.error && <FailureNotice error={signIn.error} />}
      <SlowNote waiting={signIn.isPending} />
      <FormTextField
        control={control}
        name="email"
        label={words.email}
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        control={control}
        name="password"
        label={words.password}
        reveal={strings.common.reveal}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
      />
      <View style={styles.otherWay}>
        <Button
          variant="secondary"
          icon="qr"
          label={words.scanQr}
          onPress={() => navigation.navigate('SchoolScanner')}
        />
        <Text variant="caption" ink="quiet" centered>
          {words.qrHelp}
        </Text>
      </View>
    </StepScreen>
  );
}

const styles = StyleSheet.create({ otherWay: { gap: space.sm, marginTop: space.sm } });
