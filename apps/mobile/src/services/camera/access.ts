import { Camera } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { findObstacle, type Obstacle } from './hardware';

export type CameraAccess = 'granted' | 'denied' | Obstacle;

/**
 * Shows the system's prompt if it has never been answered or, with `insist`, whenever access is off.
 * `canAskAgain` is not consulted: Android leaves it false after "Ask every time" is chosen.
 */
export async function findCameraAccess(insist: boolean): Promise<CameraAccess> {
  try {
    const obstacle = await findObstacle();
    if (obstacle) return obstacle;
    const { granted, status } = await Camera.getCameraPermissionsAsync();
    if (granted) return 'granted';
    if (status === 'denied' && !insist) return 'denied';
    return (await Camera.requestCameraPermissionsAsync()).granted ? 'granted' : 'denied';
  } catch {
    return 'unavailable';
  }
}

/** False where an app cannot open the settings itself, as in a browser. */
export async function openCameraSettings(): Promise<boolean> {
  try {
    await openSettings();
    return true;
  } catch {
    return false;
  }
}
