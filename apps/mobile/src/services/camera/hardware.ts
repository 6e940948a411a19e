import { scanFromURLAsync } from 'expo-camera';
import type { ImagePickerAsset } from 'expo-image-picker';

export const hasTorch: boolean = true;

/** False if there is known to be no camera. A phone tells only once the viewfinder fails to start. */
export async function prepareCamera(): Promise<boolean> {
  return true;
}

export async function decodePhoto({ uri }: ImagePickerAsset): Promise<string[]> {
  return (await scanFromURLAsync(uri, ['qr'])).map(({ data }) => data);
}
