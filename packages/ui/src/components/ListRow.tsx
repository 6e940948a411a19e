import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '../icons/glyphs';
import { Icon } from '../icons/Icon';
import { IconTile } from '../icons/IconTile';
import { sizes, space } from '../theme/metrics';
import type { Tone } from '../theme/palette';
import { themedStyles } from '../theme/theme';
import { useLargeText } from '../theme/type-scale';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the chevron that a pressable row has. */
  trailing?: ReactNode;
  /** More lines under the subtitle. */
  children?: ReactNode;
  /** Draws a hairline above the row. */
  divided?: boolean;
  onPress?: () => void;
}

/** A row for a flush `Card` or a sheet. Large text takes the icon's place. */
export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  trailing,
  children,
  divided,
  onPress,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const largeText = useLargeText();
  const style = [styles.row, divided && styles.divided];
  const content = (
    <>
      {icon && !largeText && <IconTile name={icon} tone={tone} size={40} />}
      <View style={styles.body}>
        <Text variant="strong">{title}</Text>
        {subtitle ? (
          <Text variant="caption" ink="quiet">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing ?? (onPress && <Icon name="forward" ink="quiet" size={16} />)}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  divided: { borderTopWidth: 1, borderTopColor: colors.hairline },
  body: { flex: 1 },
}));
