import { scanFromURLAsync } from 'expo-camera';
import type { ImagePickerAsset } from 'expo-image-picker';

export const hasTorch: boolean = true;

/** What stops scanning whatever the permission. `offline`: a browser could not fetch its decoder. */
export type Obstacle = 'unavailable' | 'offline';

/** A phone tells of a missing camera only once the picture fails to start. */
export async function findObstacle(): Promise<Obstacle | null> {
  return null;
}

export async function decodePhoto({ uri }: ImagePickerAsset): Promise<string[]> {
  return (await scanFromURLAsync(uri, ['qr'])).map(({ data }) => data);
}
