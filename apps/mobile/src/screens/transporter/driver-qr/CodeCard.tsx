import type { DriverCode } from '@school-transport/types';
import { radii, space, Text, themedStyles } from '@school-transport/ui';
import type { ReactElement, Ref } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { dayAndTime } from '../../../services/school-time';
import { serverAddress } from '../../../services/server-address';
import { strings } from '../../../strings/english';
import { QrPicture } from '../shared/QrPicture';

const words = strings.transporter.driverQr;
const { busName } = strings.common;

const LARGEST_CODE = 440;
const ADDRESS_CODE = 84;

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
        {serverAddress && (
          <View style={styles.address}>
            <QrPicture text={serverAddress} size={ADDRESS_CODE} label={words.addressPicture} />
            <View style={styles.addressWords}>
              <Text variant="caption" style={styles.ink}>
                {words.getTheApp}
              </Text>
              <Text variant="compact" style={styles.ink}>
                {serverAddress}
              </Text>
            </View>
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { borderRadius: radii.hero, overflow: 'hidden' },
  picture: { alignItems: 'center', paddingBottom: space.sm, backgroundColor: colors.qr.fill },
  words: { alignSelf: 'stretch', color: colors.qr.text, paddingHorizontal: space.lg },
  address: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.sm,
  },
  addressWords: { flex: 1 },
  ink: { color: colors.qr.text },
}));
