import { EmptyState, Screen } from '@school-transport/ui';
import type { ReactNode } from 'react';
import { serverAddress } from '../../services/server-address';
import { useTripQueue } from '../../store/trip-queue.store';
import { strings } from '../../strings';

/** Stops a build that has no server, or that is older than the data on this phone. */
export function UsableBuild({ children }: { children: ReactNode }): ReactNode {
  const outdated = useTripQueue((state) => state.newerFormat);
  if (serverAddress && !outdated) return children;
  return (
    <Screen>
      <EmptyState
        icon="settings"
        tone="warning"
        {...(outdated ? strings.common.outdated : strings.common.noServer)}
      />
    </Screen>
  );
}
