import { Button, Notice, Sheet, StepMarker, Text } from '@school-transport/ui';
import { useState, type ReactElement } from 'react';
import { showInstallPrompt } from '../../services/web-app';
import { useWebApp } from '../../services/web-app/state';
import { useTripQueue } from '../../store/trip-queue.store';
import { strings } from '../../strings';

const words = strings.install;

interface InstallOfferProps {
  /** Only an iPhone is asked here: its installed app shares no storage with Safari. */
  beforeScan?: boolean;
}

/** Offers to put the browser build on the home screen. It blocks nothing. */
export function InstallOffer({ beforeScan }: InstallOfferProps): ReactElement | null {
  const way = useWebApp((state) => state.install);
  const hasUnsent = useTripQueue((queue) => queue.unsent > 0);
  const [explaining, setExplaining] = useState(false);
  if (!way || (beforeScan && way !== 'share')) return null;

  const offer = {
    label: words.offer,
    onPress: way === 'prompt' ? showInstallPrompt : () => setExplaining(true),
  };
  return (
    <>
      {beforeScan ? (
        <Notice tone="warning" message={words.beforeScan} action={offer} />
      ) : (
        <Button small variant="quiet" icon="install" {...offer} />
      )}
      {explaining && (
        <Sheet title={words.offer} onClose={() => setExplaining(false)}>
          <Text ink="quiet">{words.why}</Text>
          {way === 'share' && hasUnsent && <Notice tone="warning" message={words.sendFirst} />}
          {words.steps[way === 'share' ? 'share' : 'menu'].map((label, index) => (
            <StepMarker key={label} step={index + 1} label={label} />
          ))}
        </Sheet>
      )}
    </>
  );
}
