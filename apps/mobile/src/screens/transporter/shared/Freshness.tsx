import type { ApiQuery } from '@school-transport/api-client';
import { Announced, Icon, radii, space, Text, themedStyles } from '@school-transport/ui';
import { useIsFetching } from '@tanstack/react-query';
import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';
import type { ReactElement } from 'react';
import { useDebounced } from '../../../hooks/use-debounced';
import { useNow } from '../../../hooks/use-now';
import { SLOW_AFTER_MS, useSlow } from '../../../hooks/use-slow';
import { strings } from '../../../strings/english';
import { isOld, isOutOfReach, outageOf, shownData } from './query-state';

dayjs.extend(relativeTime);

const words = strings.transporter.freshness;

/** A bar that came and went within this time would only jolt the list. */
export const QUICK_REPLY_MS = 400;

interface FreshnessProps {
  query: ApiQuery<unknown>;
  /** A second query on the same screen. The bar describes whichever is more out of date. */
  also?: ApiQuery<unknown>;
}

/** Marks data that is not live, with the reason and its age. */
export function Freshness({ query, also = query }: FreshnessProps): ReactElement | null {
  const styles = useStyles();
  const now = useNow();
  const shown = [query, also].filter((each) => shownData(each) !== undefined);
  const updatedAt = Math.min(now, ...shown.map((each) => each.dataUpdatedAt));
  const failure = shown.find(isOutOfReach)?.error;
  const outage = failure ? outageOf(failure) : undefined;
  // Reading `query.isFetching` would render the query's whole screen at the start of every fetch.
  const fetching = useIsFetching() > 0;
  const hanging = useSlow(fetching) && now - updatedAt >= SLOW_AFTER_MS;
  const catchingUp = fetching && shown.some(isOld);
  const slowToCatchUp = useDebounced(catchingUp, QUICK_REPLY_MS) && catchingUp;

  const waiting = hanging ? words.hanging : slowToCatchUp && words.updating;
  const reason = outage?.title ?? waiting;
  if (!reason) return null;
  return (
    <Announced role="status" message={outage?.title} style={styles.bar}>
      <Icon name={outage?.icon ?? 'clock'} ink="warning" size={20} />
      <Text variant="compact" ink="warning" style={styles.words}>
        {words.notLive(reason, dayjs(updatedAt).from(now))}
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
