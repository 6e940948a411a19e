import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, shadow, space } from '../theme/metrics';
import { themedStyles } from '../theme/theme';
import { Button, type Offer } from './Button';
import { Overlay } from './Overlay';
import { Rise } from './motion';
import { Text } from './Text';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirm: Offer;
  /**
   * Also what the Back key and a tap outside do. It does nothing while `confirm` is busy: the
   * request cannot be called back, so its outcome must be seen.
   */
  cancel: Offer;
  danger?: boolean;
  /** Shown under the message: a refusal, say. */
  children?: ReactNode;
}

export function ConfirmDialog({
  title,
  message,
  confirm,
  cancel,
  danger,
  children,
}: ConfirmDialogProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const leave = (): void => {
    if (!confirm.busy) cancel.onPress();
  };
  const clearance = { marginTop: insets.top + space.lg, marginBottom: insets.bottom + space.lg };
  return (
    <Overlay label={title} onClose={leave} style={styles.place}>
      <Rise style={[styles.dialog, clearance]}>
        <ScrollView contentContainerStyle={styles.content}>
          <Text variant="title" role="heading">
            {title}
          </Text>
          <Text ink="quiet">{message}</Text>
          {children}
          <View style={styles.actions}>
            <Button {...confirm} variant={danger ? 'danger' : 'primary'} />
            <Button {...cancel} onPress={leave} variant="secondary" />
          </View>
        </ScrollView>
      </Rise>
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  place: { justifyContent: 'center', paddingHorizontal: space.lg },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 400,
    borderRadius: radii.hero,
    backgroundColor: colors.card,
    boxShadow: shadow.raised,
  },
  content: { gap: space.sm, padding: space.xl },
  actions: { gap: space.sm, marginTop: space.md },
}));
