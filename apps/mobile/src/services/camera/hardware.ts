import { scanFromURLAsync } from 'expo-camera';
import { File, Paths } from 'expo-file-system';
import type { ImagePickerAsset } from 'expo-image-picker';

export const hasTorch: boolean = true;

/** What stops scanning whatever the permission. `offline`: a browser could not fetch its decoder. */
export type Obstacle = 'unavailable' | 'offline';

/** A phone tells of a missing camera only once the picture fails to start. */
export async function findObstacle(): Promise<Obstacle | null> {
  return null;
}

/** Deletes the picker's copy, which holds a bus code. A file outside the cache is the user's. */
function deleteCopy(uri: string): void {
  try {
    if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
  } catch {
    // Left for the system to clear: it is no reason to refuse a good code.
  }
}

export async function decodePhoto({ uri }: ImagePickerAsset): Promise<string[]> {
  try {
    return (await scanFromURLAsync(uri, ['qr'])).map(({ data }) => data);
  } finally {
    deleteCopy(uri);
  }
}
