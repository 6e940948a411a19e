import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../icons/glyphs';
import { Icon } from '../icons/Icon';
import { radii, sizes, space } from '../theme/metrics';
import type { Tone } from '../theme/palette';
import { useTheme } from '../theme/theme';
import { useLargeText } from '../theme/type-scale';
import { Announced } from './Announced';
import { Button, type Offer } from './Button';
import { IconButton } from './IconButton';
import { Text } from './Text';

const ICONS: Record<Tone, IconName> = {
  neutral: 'info',
  brand: 'info',
  info: 'info',
  done: 'done',
  warning: 'warning',
  danger: 'error',
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Offer;
  dismiss?: Offer;
}

/** A tinted banner, read out when it appears. */
export function Notice({
  message,
  title,
  tone = 'info',
  icon = ICONS[tone],
  action,
  dismiss,
}: NoticeProps): ReactElement {
  const backgroundColor = useTheme().colors.tones[tone].fill;
  const largeText = useLargeText();
  return (
    <Announced
      role={tone === 'danger' ? 'alert' : 'status'}
      message={title ? `${title}. ${message}` : message}
      style={[styles.notice, { backgroundColor }]}
    >
      {!largeText && (
        <View style={styles.icon}>
          <Icon name={icon} ink={tone} />
        </View>
      )}
      <View style={styles.body}>
        {title ? (
          <Text variant="strong" ink={tone}>
            {title}
          </Text>
        ) : null}
        <Text variant={title ? 'caption' : 'label'} ink={tone}>
          {message}
        </Text>
        {action && <Button {...action} variant="secondary" small style={styles.action} />}
      </View>
      {dismiss && <IconButton {...dismiss} icon="close" ink={tone} />}
    </Announced>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: space.sm,
    paddingStart: space.md,
    borderRadius: radii.control,
  },
  icon: { height: sizes.target, justifyContent: 'center' },
  body: { flex: 1, justifyContent: 'center', paddingVertical: space.md, paddingEnd: space.md },
  action: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: space.sm },
});
