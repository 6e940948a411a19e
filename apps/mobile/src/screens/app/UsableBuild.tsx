import { EmptyState, Screen } from '@school-transport/ui';
import type { ReactNode } from 'react';
import { serverAddress } from '../../services/server-address';
import { takeOverTab } from '../../services/web-app';
import { useWebApp } from '../../services/web-app/state';
import { useTripQueue } from '../../store/trip-queue.store';
import { strings } from '../../strings';

/** Stops a build that has no server, is older than the data on this phone, or is in a spare tab. */
export function UsableBuild({ children }: { children: ReactNode }): ReactNode {
  const outdated = useTripQueue((state) => state.newerFormat);
  const inactive = useWebApp((state) => state.inactiveTab);
  if (inactive) {
    const { inactiveTab, useHere } = strings.install;
    return (
      <Screen>
        <EmptyState
          icon="switch"
          {...inactiveTab}
          action={{ label: useHere, onPress: takeOverTab }}
        />
      </Screen>
    );
  }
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
