import {
  Announced,
  Icon,
  IconButton,
  radii,
  space,
  Text,
  Touchable,
  useLargeText,
  useShortLines,
  useTheme,
} from '@school-transport/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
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
  /** It lies over the foot of its parent, from edge to edge, and takes no room. */
  floating?: boolean;
}

/** The board's one place for messages: a passing word, else the most urgent alert, else `idle`. */
export function StatusStrip({ idle, floating }: StatusStripProps): ReactElement {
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
      style={floating && styles.floating}
    >
      {message && (
        <Strip message={message} flush={floating} onPress={oneTap ?? message.action?.onPress} />
      )}
    </Announced>
  );
}

interface StripProps {
  message: Message;
  flush?: boolean;
  onPress?: () => void;
}

function Strip({ message, flush, onPress }: StripProps): ReactElement {
  const { tone, icon, title, detail, action } = message;
  const { fill, text } = useTheme().colors.tones[tone];
  const height = useStripHeight();
  const largeText = useLargeText();
  const variant = useShortLines() ? 'tool' : 'compact';
  const content = (
    <>
      {!largeText && <Icon name={icon} ink={tone} />}
      <View style={styles.words}>
        <Text variant={variant} ink={tone} numberOfLines={detail ? 1 : 2}>
          {title}
        </Text>
        {detail ? (
          <Text variant={variant} ink={tone} numberOfLines={1}>
            {detail}
          </Text>
        ) : null}
      </View>
    </>
  );
  return (
    <View
      style={[
        styles.strip,
        flush && styles.flush,
        { height, backgroundColor: fill, borderColor: onPress || flush ? text : fill },
      ]}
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
  floating: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  flush: { borderRadius: 0, borderLeftWidth: 0, borderRightWidth: 0, paddingLeft: space.sm },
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
