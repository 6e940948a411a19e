import { readQr } from '@school-transport/rules';
import type { QrPayload } from '@school-transport/types';
import { useRef, useState } from 'react';
import { pickPhotoCodes } from '../../../services/camera/photo';
import { serverAddress } from '../../../services/server-address';
import { Sightings } from './sightings';

export type CodeKind = QrPayload['t'];

/** Why the last scan did not get in. Only `failed` involved the server. */
export type Setback =
  | { why: 'foreign' | 'otherKind' | 'noCodeInPhoto' | 'unreadablePhoto' }
  | { why: 'failed'; error: unknown; retry: () => void };

export interface Scan {
  checking: boolean;
  setback: Setback | null;
  fromCamera: (code: string) => void;
  fromPhoto: () => Promise<void>;
}

/** Hands each scanned code of the right kind to `redeem`: once, and one at a time. */
export function useScan(kind: CodeKind, redeem: (qr: string) => Promise<void>): Scan {
  const [checking, setChecking] = useState(false);
  const [setback, setSetback] = useState<Setback | null>(null);
  const [sightings] = useState(() => new Sightings());
  // Not state: a camera can report several frames before the next render.
  const busy = useRef(false);

  async function check(code: string): Promise<void> {
    if (busy.current) return;
    const payload = readQr(code);
    if (payload?.t !== kind) return setSetback({ why: payload ? 'otherKind' : 'foreign' });

    busy.current = true;
    setChecking(true);
    setSetback(null);
    try {
      await redeem(code);
    } catch (error) {
      setSetback({ why: 'failed', error, retry: () => void check(code) });
    }
    busy.current = false;
    setChecking(false);
  }

  function fromCamera(code: string): void {
    // A bus's card has the app's own address as a second code.
    if (code.replace(/\/$/, '') === serverAddress) return;
    const isNew = !sightings.stillInView(code);
    // A code first seen during another's check stays new, and has its turn afterwards.
    if (isNew && busy.current) return;
    sightings.note(code);
    if (isNew) void check(code);
  }

  async function fromPhoto(): Promise<void> {
    const codes = await pickPhotoCodes().catch(() => setSetback({ why: 'unreadablePhoto' }));
    if (!codes) return;
    const code = codes.find((text) => readQr(text)?.t === kind) ?? codes[0];
    if (code === undefined) setSetback({ why: 'noCodeInPhoto' });
    else await check(code);
  }

  return { checking, setback, fromCamera, fromPhoto };
}
