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
import { StyleSheet, View } from 'react-native';
import { strings } from '../../../strings';
import { useShowDialog } from '../dialogs/dialog-context';
import type { Status } from './alerts';
import { useFeedback } from './tap-feedback';
import { REMEDIES, useAlerts } from './use-alerts';

/**
 * The board's one place for messages. It is always there and always the same height, because a
 * banner that came and went would move the rows, and the next tap would mark the wrong child.
 */
export function StatusStrip({ idle }: { idle: Status }): ReactElement {
  const show = useShowDialog();
  const { tones } = useTheme().colors;
  const height = useLargeText() ? 60 : 54;
  const flash = useFeedback((feedback) => feedback.flash);
  const alerts = useAlerts();
  const alert = flash ? undefined : alerts[0];
  const news = flash ?? alert;
  const status = news ?? idle;

  const showDetails = (): void => show('alerts');
  return (
    <Announced
      message={news && [news.title, news.detail].filter(Boolean).join(', ')}
      testID="status-strip"
      style={[styles.strip, { height, backgroundColor: tones[status.tone].fill }]}
    >
      {alert ? (
        <Touchable
          onPress={alert.oneTap ? REMEDIES[alert.oneTap].onPress : showDetails}
          style={styles.message}
        >
          <Message {...status} />
        </Touchable>
      ) : (
        <View accessible style={[styles.message, styles.alone]}>
          <Message {...status} />
        </View>
      )}
      {alert && (
        <IconButton
          icon="forward"
          ink={status.tone}
          label={strings.alerts.open(alerts.length)}
          onPress={showDetails}
        />
      )}
    </Announced>
  );
}

function Message({ tone, icon, title, detail }: Status): ReactElement {
  const largeText = useLargeText();
  return (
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
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.control },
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
