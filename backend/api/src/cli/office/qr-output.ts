import QRCode from 'qrcode';
import { savePrivately } from './files';

export function terminalQr(text: string): Promise<string> {
  return QRCode.toString(text, { type: 'terminal', small: true });
}

export async function saveQr(text: string, pngPath: string): Promise<void> {
  await savePrivately(pngPath, [await QRCode.toBuffer(text, { scale: 10 })]);
}
