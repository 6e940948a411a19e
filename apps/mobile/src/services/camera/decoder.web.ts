import { BarcodeDetector, prepareZXingModule, purgeZXingModule } from 'barcode-detector/ponyfill';
import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';

/** Left to itself, the decoder would come from a CDN. */
const overrides = { locateFile: () => decoderUrl };

let detector: BarcodeDetector | undefined;

/** Downloads the decoder once. A failure is forgotten, so that the next call tries again. */
export async function loadDecoder(): Promise<BarcodeDetector> {
  try {
    await prepareZXingModule({ overrides, fireImmediately: true });
  } catch (error) {
    purgeZXingModule();
    throw error;
  }
  return (detector ??= new BarcodeDetector({ formats: ['qr_code'] }));
}

export async function decode(picture: ImageBitmapSource): Promise<string[]> {
  const codes = await (await loadDecoder()).detect(picture);
  return codes.map(({ rawValue }) => rawValue);
}
