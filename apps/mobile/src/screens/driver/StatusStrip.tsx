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
import { useAlerts, useRemedies } from './alerts/use-alerts';
import { useShowDialog } from './dialogs/dialog-context';
import { useFeedback, type Message } from './taps/feedback.store';

export function useStripHeight(): number {
  return useLargeText() ? 58 : 46;
}

interface StatusStripProps {
  /** What it says while there is no news. With neither, it is not drawn. */
  idle?: Message;
  /** It runs from edge to edge. */
  flush?: boolean;
}

function spokenFor({ title, detail }: Message): string {
  return [title, detail].filter(Boolean).join(', ');
}

/** The board's message line: a brief message, else the most urgent alert, else `idle`. */
export function StatusStrip({ idle, flush }: StatusStripProps): ReactElement {
  const show = useShowDialog();
  const remedies = useRemedies();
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
  const oneTap = !flash && alert?.oneTap ? remedies[alert.oneTap].onPress : undefined;
  const spoken = news ?? (idle?.action && idle);
  return (
    <Announced message={spoken && spokenFor(spoken)} testID="status-strip">
      {message && <Strip message={message} flush={flush} onPress={oneTap} />}
    </Announced>
  );
}

interface StripProps {
  message: Message;
  flush?: boolean;
  /** It grows to fit its words. */
  wraps?: boolean;
  /** By default the message's own action. */
  onPress?: () => void;
}

/** A strip that stands alone, and is read out. */
export function SpokenStrip(strip: StripProps): ReactElement {
  return (
    <Announced message={spokenFor(strip.message)}>
      <Strip {...strip} />
    </Announced>
  );
}

function Strip({
  message,
  flush,
  wraps,
  onPress = message.action?.onPress,
}: StripProps): ReactElement {
  const { tone, icon, title, detail, action } = message;
  const { fill, text } = useTheme().colors.tones[tone];
  const height = useStripHeight();
  const largeText = useLargeText();
  const variant = useShortLines() ? 'tool' : 'compact';
  const content = (
    <>
      {!largeText && <Icon name={icon} ink={tone} />}
      <View style={styles.words}>
        <Text variant={variant} ink={tone} numberOfLines={wraps ? undefined : detail ? 1 : 2}>
          {title}
        </Text>
        {detail ? (
          <Text variant={variant} ink={tone} numberOfLines={wraps ? undefined : 1}>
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
        wraps ? { minHeight: height } : { height },
        { backgroundColor: fill, borderColor: onPress || flush ? text : fill },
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
  flush: { borderRadius: 0, borderStartWidth: 0, borderEndWidth: 0, paddingStart: space.sm },
  message: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingStart: space.md,
  },
  alone: { paddingEnd: space.md },
  words: { flex: 1 },
});
