import { useNavigation } from '@react-navigation/native';
import { useAccount } from '@school-transport/api-client';
import { IconButton, radii, space, Text, themedStyles } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { strings } from '../../../strings';
import { useLiveFlagCounts } from '../flags/use-live-flag-counts';

const { busList: words, flags: flagWords } = strings.transporter;

const LARGEST_SHOWN = 99;

/** Opens the School Picker, and counts the flags at the schools that are not on screen. */
export function SwitchButton({ schoolId }: { schoolId: string }): ReactElement {
  const alone = useAccount().data?.schools.length === 1;
  return alone ? <CountingButton flags={0} /> : <WatchingButton schoolId={schoolId} />;
}

function WatchingButton({ schoolId }: { schoolId: string }): ReactElement {
  const others = useLiveFlagCounts()?.filter((school) => school.schoolId !== schoolId) ?? [];
  return <CountingButton flags={others.reduce((sum, { flags }) => sum + flags, 0)} />;
}

function CountingButton({ flags }: { flags: number }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View>
      <IconButton
        icon="switch"
        label={flags > 0 ? words.switchToFlags(flagWords.count(flags)) : words.switchSchool}
        onPress={() => navigation.navigate('SwitchSchool')}
      />
      {flags > 0 && (
        <View aria-hidden style={styles.count}>
          <Text variant="compact" ink="onHero" centered>
            {flags > LARGEST_SHOWN ? `${LARGEST_SHOWN}+` : flags}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  count: {
    position: 'absolute',
    top: 0,
    right: -space.xs,
    minWidth: 20,
    paddingHorizontal: space.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.destructive.fill,
    pointerEvents: 'none',
  },
}));
