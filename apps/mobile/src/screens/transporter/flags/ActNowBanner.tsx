import { StackActions, useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useAccount } from '@school-transport/api-client';
import {
  Announced,
  Icon,
  radii,
  ScreenBanner,
  sizes,
  space,
  Text,
  themedStyles,
  Touchable,
} from '@school-transport/ui';
import { sumBy } from 'es-toolkit';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import type { RouteParams } from '../../../routes';
import { prepareRinger, startAlarm } from '../../../services/alarm/alarm';
import { useSession } from '../../../store/session.store';
import { strings } from '../../../strings/english';
import { dotted } from '../../../strings/dotted';
import { useLiveFlagCounts } from '../live/live-queries';
import { useIsLive } from '../live/use-is-live';
import { shownData } from '../shared/query-state';

const words = strings.transporter.flags;

/** Shows and rings for the unacknowledged Act now flags of all the account's schools. */
function ActNowBanner(): ReactElement | null {
  const styles = useStyles();
  const navigation = useNavigation();
  const { params } = useRoute();
  const inFront = useIsFocused();
  const query = useLiveFlagCounts();
  const waiting = shownData(query)?.filter(({ unacknowledged }) => unacknowledged > 0) ?? [];

  // Offline, nobody could stop the alarm, and a colleague may be on it by now.
  const ringing = useIsLive(query) && inFront && waiting.length > 0;
  useEffect(prepareRinger, []);
  useEffect(() => (ringing ? startAlarm() : undefined), [ringing]);

  const activeId = useSession((session) => session.school?.id);
  const schools = useAccount().data?.schools;
  const school = waiting.find(({ schoolId }) => schoolId === activeId) ?? waiting[0];
  const first = school?.urgent[0];
  if (!school || !first) return null;

  const total = sumBy(waiting, ({ unacknowledged }) => unacknowledged);
  const what = dotted(
    first.name ?? words.kinds[first.kind].title,
    strings.common.busName(first.busNumber),
  );
  const elsewhere = schools?.find(({ id }) => id === school.schoolId && id !== activeId);
  const message = words.banner(what, total - 1, elsewhere?.name);
  const target: RouteParams['Flag'] = { schoolId: school.schoolId, flagId: first.id };
  const alreadyThere = params !== undefined && 'flagId' in params && params.flagId === first.id;
  return (
    <Announced role="alert" message={inFront ? message : undefined} style={styles.place}>
      <Touchable
        testID="act-now-banner"
        disabled={alreadyThere}
        // A new screen, so that a form that is open keeps what has been typed.
        onPress={() => navigation.dispatch(StackActions.push('Flag', target))}
        style={styles.banner}
      >
        <Icon name="warning" ink="onHero" size={20} />
        <Text variant="compact" ink="onHero" numberOfLines={2} style={styles.words}>
          {message}
        </Text>
        {!alreadyThere && <Icon name="forward" ink="onHero" size={16} />}
      </Touchable>
    </Announced>
  );
}

const BANNER = <ActNowBanner />;

/** The layout of every transporter screen. */
export function withActNowBanner({ children }: { children: ReactNode }): ReactElement {
  return <ScreenBanner value={BANNER}>{children}</ScreenBanner>;
}

const useStyles = themedStyles((colors) => ({
  place: { paddingHorizontal: space.sm, paddingTop: space.sm },
  banner: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radii.control,
    backgroundColor: colors.destructive.fill,
  },
  words: { flex: 1 },
}));
