import { useSignIn } from '@school-transport/api-client';
import { credentialsSchema } from '@school-transport/types';
import { Button, Caption, Notice, space } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FormTextField } from '../../../forms/FormTextField';
import { SubmitFooter } from '../../../forms/SubmitFooter';
import { useServerForm } from '../../../forms/use-server-form';
import type { ScreenProps } from '../../../routes';
import { keepTokens } from '../../../store/session.store';
import { strings } from '../../../strings';
import { SlowNote } from '../SlowNote';
import { StepScreen } from '../StepScreen';

const words = strings.entry.signIn;

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>): ReactElement {
  const signIn = useSignIn();
  const reason = route.params?.reason;
  const form = useServerForm({
    schema: credentialsSchema,
    defaultValues: { email: '', password: '' },
    send: async (credentials) => {
      navigation.setParams({ reason: undefined });
      const reply = await signIn.mutateAsync(credentials);
      if (!('challenge' in reply)) await keepTokens(reply);
      else if (navigation.isFocused()) navigation.navigate('TwoFactor', reply);
    },
  });

  return (
    <StepScreen
      role="transporter"
      step={3}
      label={strings.entry.steps.signIn}
      footer={
        <>
          <SlowNote waiting={form.busy} />
          <SubmitFooter form={form} label={words.submit} />
        </>
      }
    >
      {reason ? <Notice tone="warning" icon="clock" message={reason} /> : null}
      <FormTextField
        control={form.control}
        name="email"
        label={words.email}
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        label={words.password}
        reveal={strings.common.reveal}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <View style={styles.otherWay}>
        <Button
          variant="secondary"
          icon="qr"
          label={words.scanQr}
          onPress={() => navigation.navigate('SchoolScanner')}
        />
        <Caption centered>{words.qrHelp}</Caption>
      </View>
    </StepScreen>
  );
}

const styles = StyleSheet.create({ otherWay: { gap: space.sm, marginTop: space.sm } });
