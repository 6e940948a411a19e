import { CameraView } from 'expo-camera';
import type { ImagePickerAsset } from 'expo-image-picker';
import { decode, loadDecoder } from './decoder.web';
import type { Obstacle } from './hardware';

/** Laptops have none. */
export const hasTorch = matchMedia('(pointer: coarse)').matches;

export async function findObstacle(): Promise<Obstacle | null> {
  if (!(await CameraView.isAvailableAsync())) return 'unavailable';
  return loadDecoder().then(
    () => null,
    () => 'offline',
  );
}

export async function decodePhoto({ file }: ImagePickerAsset): Promise<string[]> {
  return file ? decode(file) : [];
}
