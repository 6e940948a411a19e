import {
  Announced,
  Icon,
  IconButton,
  radii,
  space,
  Text,
  Touchable,
  useLargeText,
  useTheme,
} from '@school-transport/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { strings } from '../../strings';
import { REMEDIES, useAlerts } from './alerts/use-alerts';
import { useShowDialog } from './dialogs/dialog-context';
import { useFeedback, type Message } from './taps/feedback.store';

export function useStripHeight(): number {
  return useLargeText() ? 58 : 46;
}

interface StatusStripProps {
  /** What it says while there is no news. With neither, it is not drawn. */
  idle?: Message;
  /** Applies only while there is something to say. */
  style?: StyleProp<ViewStyle>;
}

/** The board's one place for messages: a passing word, else the most urgent alert, else `idle`. */
export function StatusStrip({ idle, style }: StatusStripProps): ReactElement {
  const show = useShowDialog();
  const flash = useFeedback((feedback) => feedback.flash);
  const alerts = useAlerts();
  const isWarning = idle?.tone === 'warning' || idle?.tone === 'danger';
  const alert = alerts.find(({ canWait }) => !(canWait && isWarning));
  const details = {
    label: strings.alerts.open(alerts.length),
    onPress: () => show({ name: 'alerts' }),
  };
  const news = flash ?? (alert && { ...alert, action: details });
  const message = news ?? idle;
  const oneTap = !flash && alert?.oneTap ? REMEDIES[alert.oneTap].onPress : undefined;
  const spoken = news ?? (idle?.action && idle);
  return (
    <Announced
      message={spoken && [spoken.title, spoken.detail].filter(Boolean).join(', ')}
      testID="status-strip"
      style={message && style}
    >
      {message && <Strip message={message} onPress={oneTap ?? message.action?.onPress} />}
    </Announced>
  );
}

function Strip({ message, onPress }: { message: Message; onPress?: () => void }): ReactElement {
  const { tone, icon, title, detail, action } = message;
  const { fill, text } = useTheme().colors.tones[tone];
  const height = useStripHeight();
  const largeText = useLargeText();
  const content = (
    <>
      {!largeText && <Icon name={icon} ink={tone} />}
      <View style={styles.words}>
        <Text variant="compact" ink={tone} numberOfLines={detail ? 1 : 2}>
          {title}
        </Text>
        {detail ? (
          <Text variant="compact" ink={tone} numberOfLines={1}>
            {detail}
          </Text>
        ) : null}
      </View>
    </>
  );
  return (
    <View
      style={[styles.strip, { height, backgroundColor: fill, borderColor: onPress ? text : fill }]}
    >
      {onPress ? (
        <Touchable onPress={onPress} style={styles.message}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={[styles.message, styles.alone]}>
          {content}
        </View>
      )}
      {action && <IconButton {...action} icon="forward" ink={tone} />}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
  },
  message: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
  },
  alone: { paddingRight: space.md },
  words: { flex: 1 },
});
