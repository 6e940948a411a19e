import { chmod, writeFile } from 'node:fs/promises';
import QRCode from 'qrcode';

const OWNER_ONLY = 0o600;

export function terminalQr(text: string): Promise<string> {
  return QRCode.toString(text, { type: 'terminal', small: true });
}

/** Whoever can read the picture can use the code, so only its owner can. */
export async function saveQr(text: string, pngPath: string): Promise<void> {
  await writeFile(pngPath, await QRCode.toBuffer(text, { scale: 10 }), { mode: OWNER_ONLY });
  await chmod(pngPath, OWNER_ONLY);
}
