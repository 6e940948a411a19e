import { useState } from 'react';
import { hasFailed, type TripResult } from '../../services/trip-queue';
import { vibrate } from '../../services/vibration';
import { strings } from '../../strings';

interface TripCommand {
  /** Why the last try did nothing. */
  failure: string | undefined;
  follow(command: Promise<TripResult>): void;
}

/** Follows a Start, an End or the like, which waits only for this phone's storage. */
export function useTripCommand(onDone?: () => void): TripCommand {
  const [failure, setFailure] = useState<string>();

  function finish(result: TripResult): void {
    if (!hasFailed(result)) return onDone?.();
    vibrate('refused');
    setFailure(
      result.outcome === 'refused' ? strings.refusal(result.reason) : strings.driver.notStored,
    );
  }

  return { failure, follow: (command) => void command.then(finish) };
}
