import { launchImageLibraryAsync } from 'expo-image-picker';
import { decodePhoto } from './hardware';

/** The QR codes in a photo that the user picks, or null if they pick none. Needs no permission. */
export async function pickPhotoCodes(): Promise<string[] | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  return assets?.[0] ? decodePhoto(assets[0]) : null;
}
