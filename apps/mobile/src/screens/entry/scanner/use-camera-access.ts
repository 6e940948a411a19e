import { useCallback, useEffect, useRef, useState } from 'react';
import {
  findCameraAccess,
  openCameraSettings,
  type CameraAccess,
} from '../../../services/camera/access';
import { watchForeground } from '../../../services/foreground';

export interface CameraControl {
  access: CameraAccess | 'asking';
  askAgain: () => void;
  /** False if the user has to find the settings by hand. */
  openSettings: () => Promise<boolean>;
  reportFailure: () => void;
}

/** Asks for the camera at once, and looks again whenever the app comes back to the front. */
export function useCameraAccess(): CameraControl {
  const [access, setAccess] = useState<CameraControl['access']>('asking');
  const looking = useRef(false);
  const wentToSettings = useRef(false);

  const look = useCallback(async (insist: boolean) => {
    // The system's prompt itself takes the app out of the front and back.
    if (looking.current) return;
    looking.current = true;
    setAccess(await findCameraAccess(insist));
    looking.current = false;
  }, []);

  useEffect(() => {
    void look(true);
    return watchForeground((inFront) => {
      if (!inFront) return;
      void look(wentToSettings.current);
      wentToSettings.current = false;
    });
  }, [look]);

  return {
    access,
    askAgain: () => void look(true),
    openSettings: () => {
      wentToSettings.current = true;
      return openCameraSettings();
    },
    reportFailure: () => setAccess('unavailable'),
  };
}
