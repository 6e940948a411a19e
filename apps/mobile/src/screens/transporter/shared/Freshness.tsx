import type { ApiQuery } from '@school-transport/api-client';
import { Announced, Icon, radii, space, Text, themedStyles } from '@school-transport/ui';
import { useIsFetching } from '@tanstack/react-query';
import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';
import type { ReactElement } from 'react';
import { useDebounced } from '../../../hooks/use-debounced';
import { useNow } from '../../../hooks/use-now';
import { strings } from '../../../strings';
import { isOffline, isOld, shownData } from './query-state';

dayjs.extend(relativeTime);

const words = strings.transporter.freshness;

/** A bar that came and went within this time would only jolt the list. */
const QUICK_REPLY_MS = 400;

/** Marks data that is not live, with its age: offline, or stored and still being refreshed. */
export function Freshness({ query }: { query: ApiQuery<unknown> }): ReactElement | null {
  const styles = useStyles();
  const now = useNow();
  const offline = isOffline(query);
  // Reading `query.isFetching` would render the query's whole screen at the start of every fetch.
  const catchingUp = useIsFetching() > 0 && isOld(query);
  const slowToCatchUp = useDebounced(catchingUp, QUICK_REPLY_MS) && catchingUp;
  if (shownData(query) === undefined || !(offline || slowToCatchUp)) return null;

  const age = dayjs(Math.min(query.dataUpdatedAt, now)).from(now);
  return (
    <Announced role="status" message={offline ? words.offlineTitle : undefined} style={styles.bar}>
      <Icon name={offline ? 'offline' : 'clock'} ink="warning" size={20} />
      <Text variant="compact" ink="warning" style={styles.words}>
        {offline ? words.offline(age) : words.updating(age)}
      </Text>
    </Announced>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.control,
    backgroundColor: colors.tones.warning.fill,
  },
  words: { flex: 1 },
}));
