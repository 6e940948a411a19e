import type { RefObject } from 'react';
import type { View } from 'react-native';

/** A desk browser has no share sheet, so the picture is saved as a file. */
export async function shareImage(view: RefObject<View | null>, title: string): Promise<void> {
  // Its renderer is large and seldom needed, so it is not part of the first download.
  const { captureRef } = await import('react-native-view-shot');
  const link = document.createElement('a');
  link.href = await captureRef(view, { format: 'png', result: 'data-uri' });
  link.download = `${title}.png`;
  link.click();
}
