import { useNavigation } from '@react-navigation/native';
import { Card, Icon, sizes, space, Text, Touchable } from '@school-transport/ui';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { strings } from '../../../strings/english';
import { FlagActions, type FlagProps } from './FlagActions';
import { childOf, FlagSummary, subjectOf } from './FlagSummary';

const { rides } = strings.transporter;

interface FlagCardProps extends FlagProps {
  /** The screen is already about this child or bus. */
  unnamed?: boolean;
}

/** Who, what is wrong, what to do, and the buttons to do it with. */
export const FlagCard = memo(function FlagCard({ unnamed, ...props }: FlagCardProps): ReactElement {
  return (
    <Card flush testID="flag" style={styles.card}>
      {unnamed ? <View /> : <Subject {...props} />}
      <FlagSummary flag={props.flag} calendar={props.calendar} />
      {!props.flag.closed && <FlagActions {...props} />}
    </Card>
  );
});

/** Opens the child's history, or else the bus. */
function Subject({ flag, schoolId }: FlagProps): ReactElement {
  const navigation = useNavigation();
  const { busId, busNumber } = flag;
  const child = childOf(flag);
  const open = (): void =>
    child
      ? navigation.navigate('Child', { schoolId, childId: child.id, name: child.name })
      : navigation.navigate('BusDetail', { busId, busNumber });
  return (
    <Touchable onPress={open} style={styles.subject}>
      <Text variant="title" style={styles.name}>
        {subjectOf(flag)}
      </Text>
      {child && (
        <Text variant="compact" ink="quiet" numberOfLines={2} style={styles.detail}>
          {child.guest ? rides.guest : child.classSection}
        </Text>
      )}
      <Icon name="forward" ink="quiet" size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.md, paddingBottom: space.md, gap: space.sm },
  subject: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
    marginBottom: -space.sm,
  },
  name: { flex: 1, minWidth: 0 },
  detail: { maxWidth: '30%' },
});
