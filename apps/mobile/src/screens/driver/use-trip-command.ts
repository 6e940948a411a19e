import { API_ERRORS } from '@school-transport/types';
import { useState } from 'react';
import type { TripResult } from '../../services/trip-queue';
import { vibrate } from '../../services/vibration';
import { strings } from '../../strings';

interface TripCommand {
  /** Why the last try did nothing. */
  failure: string | undefined;
  run(command: Promise<TripResult>): void;
}

/** Follows a Start, End, Cancel or Resume, which waits only for this phone's storage. */
export function useTripCommand(onDone?: () => void): TripCommand {
  const [failure, setFailure] = useState<string>();

  function finish(result: TripResult): void {
    if (result.outcome === 'queued' || result.outcome === 'no_effect') return onDone?.();
    vibrate('refused');
    setFailure(
      result.outcome === 'refused' ? API_ERRORS[result.reason][1] : strings.driver.notStored,
    );
  }

  return { failure, run: (command) => void command.then(finish) };
}
