import { EmptyState, Screen, SkeletonList, type Offer } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { reloadApp } from '../../services/web-app';
import { strings } from '../../strings';

/** Stands in for a screen that the browser has yet to download. */
export function NotDownloaded({
  why,
  back,
}: {
  why: 'loading' | 'failed';
  back?: Offer;
}): ReactElement {
  const { appName, noConnection, tryAgain } = strings.common;
  // A browser remembers an import that failed until the page is loaded again.
  const action = { label: tryAgain, onPress: reloadApp };
  return (
    <Screen title={appName} back={back}>
      {why === 'failed' ? (
        <EmptyState icon="offline" tone="warning" title={noConnection} action={action} />
      ) : (
        <SkeletonList label={strings.install.loading} />
      )}
    </Screen>
  );
}
