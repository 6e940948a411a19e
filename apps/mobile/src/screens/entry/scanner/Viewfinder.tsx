import {
  Announced,
  Icon,
  radii,
  sizes,
  space,
  Text,
  themedStyles,
  Touchable,
} from '@school-transport/ui';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { CameraFeed, type CameraFeedProps } from '../../../services/camera/CameraFeed';
import { hasTorch } from '../../../services/camera/hardware';
import { strings } from '../../../strings';
import { AimFrame } from './AimFrame';

const words = strings.entry.scanner;

interface ViewfinderProps extends Omit<CameraFeedProps, 'torch'> {
  /** Off, the camera is not merely hidden but released. */
  on: boolean;
  caption: string;
}

export function Viewfinder({ on, caption, ...feed }: ViewfinderProps): ReactElement {
  const styles = useStyles();
  const [torch, setTorch] = useState(false);
  return (
    <View style={styles.finder}>
      <View style={styles.picture}>
        {on && <CameraFeed torch={torch} {...feed} />}
        <AimFrame label={words.viewfinder} />
      </View>
      <View style={styles.bar}>
        <Announced message={on ? caption : undefined} style={styles.caption}>
          <Text variant="compact" ink="onCamera">
            {on ? caption : words.starting}
          </Text>
        </Announced>
        {on && hasTorch && (
          <Touchable
            aria-label={torch ? words.torchOff : words.torchOn}
            onPress={() => setTorch(!torch)}
            style={[styles.torch, torch && styles.lit]}
          >
            <Icon name="torch" ink="onCamera" solid={torch} />
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  finder: {
    flexGrow: 1,
    minHeight: 200,
    overflow: 'hidden',
    borderRadius: radii.hero,
    backgroundColor: colors.camera.fill,
  },
  picture: { flexGrow: 1 },
  bar: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingStart: space.lg,
    paddingEnd: space.md,
    backgroundColor: colors.hero.well,
  },
  caption: { flex: 1 },
  torch: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.hero.fill,
  },
  lit: { backgroundColor: colors.switchOn },
}));
