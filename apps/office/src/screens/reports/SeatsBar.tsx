import { radii, space, Text, themedStyles } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { reports as words } from '../../strings/reports';

/** `riders` is null where there was no trip. */
export function SeatsBar({
  riders,
  seats,
}: {
  riders: number | null;
  seats: number;
}): ReactElement {
  const styles = useStyles();
  if (riders === null) return <Text ink="quiet">{words.riders(riders, seats)}</Text>;
  const isOver = riders > seats;
  return (
    <>
      <Text ink={isOver ? 'danger' : 'text'}>{words.riders(riders, seats)}</Text>
      <View aria-hidden style={styles.track}>
        <View
          style={[
            styles.fill,
            isOver && styles.over,
            { width: `${100 * Math.min(1, riders / seats)}%` },
          ]}
        />
      </View>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { height: space.sm, borderRadius: radii.pill, backgroundColor: colors.tones.neutral.fill },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.switchOn },
  over: { backgroundColor: colors.tones.danger.text },
}));
