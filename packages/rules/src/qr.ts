import { qrPayloadSchema, type QrPayload } from '@school-transport/types';
import { attempt } from 'es-toolkit';

export function writeQr(payload: QrPayload): string {
  return JSON.stringify(payload);
}

/** What `/auth/enrol` takes for the code in a link into the office's page, which names no school. */
export function staffQr(code: string): string {
  return writeQr({ t: 'enrol', s: '', k: code });
}

/** What a scanned text says, or null if it is not one of our codes. */
export function readQr(scanned: string): QrPayload | null {
  const [, payload] = attempt(() => qrPayloadSchema.parse(JSON.parse(scanned)));
  return payload;
}
