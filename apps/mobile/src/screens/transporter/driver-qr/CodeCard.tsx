import type { DriverCode } from '@school-transport/types';
import { radii, space, Text, themedStyles } from '@school-transport/ui';
import type { ReactElement, Ref } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { dayAndTime } from '../../../services/school-time';
import { strings } from '../../../strings';
import { QrPicture } from '../shared/QrPicture';

const words = strings.transporter.driverQr;
const { busName } = strings.common;

const LARGEST_CODE = 440;

interface CodeCardProps {
  ref: Ref<View>;
  code: DriverCode;
  busNumber: string;
  schoolName: string;
  utcOffsetMinutes: number;
}

/** What the driver scans, and the picture that is shared: it names its bus, school and issue time. */
export function CodeCard({
  ref,
  code,
  busNumber,
  schoolName,
  utcOffsetMinutes,
}: CodeCardProps): ReactElement {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const size = Math.floor(Math.min(width - 2 * space.lg, height / 2, LARGEST_CODE));
  const bus = busName(busNumber);
  return (
    <View style={styles.frame}>
      {/* Android flattens away a view that is collapsable, and then cannot capture it. */}
      <View ref={ref} collapsable={false} testID="code-card" style={styles.picture}>
        <QrPicture text={code.qr} size={size} label={words.picture(bus)} />
        <Text variant="display" centered style={styles.words}>
          {bus}
        </Text>
        <Text variant="label" centered style={styles.words}>
          {schoolName}
        </Text>
        <Text variant="caption" centered style={styles.words}>
          {words.issued(dayAndTime(code.issuedAt, utcOffsetMinutes))}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { borderRadius: radii.hero, overflow: 'hidden' },
  picture: { alignItems: 'center', paddingBottom: space.lg, backgroundColor: colors.qr.fill },
  words: { alignSelf: 'stretch', color: colors.qr.text, paddingHorizontal: space.lg },
}));
