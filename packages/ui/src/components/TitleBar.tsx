import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/metrics';
import type { Offer } from './Button';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface TitleBarProps {
  title: string;
  subtitle?: string;
  back?: Offer;
  /** Icon buttons at the far end. */
  actions?: ReactNode;
}

export function TitleBar({ title, subtitle, back, actions }: TitleBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      {back && <IconButton {...back} icon="back" />}
      <View style={[styles.titles, !back && styles.indented]}>
        <Text variant="title" role="heading" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="compact" ink="quiet" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 56, flexDirection: 'row', alignItems: 'center', padding: space.xs },
  titles: { flex: 1, paddingEnd: space.xs, paddingVertical: space.xs },
  indented: { paddingStart: space.md },
});
