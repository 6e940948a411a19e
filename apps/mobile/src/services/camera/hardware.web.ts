import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';
import { CameraView } from 'expo-camera';
import type { ImagePickerAsset } from 'expo-image-picker';
import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';

export const hasTorch = matchMedia('(pointer: coarse)').matches;

/**
 * Points the decoder, which expo-camera shares, at our server and away from its CDN. Each call
 * starts it afresh, so a download that failed once is tried again.
 */
function serveDecoder(): void {
  prepareZXingModule({ overrides: { locateFile: () => decoderUrl } });
}

export function prepareCamera(): Promise<boolean> {
  serveDecoder();
  return CameraView.isAvailableAsync();
}

/** Reads the file itself: expo-camera would fetch it as a URL, which the content policy forbids. */
export async function decodePhoto({ file }: ImagePickerAsset): Promise<string[]> {
  if (!file) return [];
  serveDecoder();
  const codes = await new BarcodeDetector({ formats: ['qr_code'] }).detect(file);
  return codes.map(({ rawValue }) => rawValue);
}
