import { shareAsync } from 'expo-sharing';
import type { RefObject } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** Offers a picture of the view through the system's share sheet. */
export async function shareImage(view: RefObject<View | null>, title: string): Promise<void> {
  // The file is left for view-shot to clear: on Android the chosen app reads it after this returns.
  const file = await captureRef(view, { format: 'png', result: 'tmpfile' });
  await shareAsync(file.startsWith('/') ? `file://${file}` : file, {
    mimeType: 'image/png',
    UTI: 'public.png',
    dialogTitle: title,
  });
}
