import type { RosterImport } from '@school-transport/types';
import { importing } from '../strings/import';
import type { ReadReply, ReadRequest, Understood } from './roster.worker';

export type ReadyFile = Extract<Understood, { state: 'ready' }>;

let spare: Worker | undefined;

/** Starts a worker ahead of the file that it will read, since loading it takes a while. */
export function prepareReader(): Worker {
  if (spare) return spare;
  const worker = new Worker(new URL('./roster.worker.ts', import.meta.url), { type: 'module' });
  // One that failed to load would never answer.
  worker.onerror = () => (spare = undefined);
  return (spare = worker);
}

/** Reads one file on a thread of its own, so that a large one never freezes the page. */
export class RosterReader {
  private readonly worker = prepareReader();

  constructor() {
    spare = undefined;
  }

  /** One request at a time. */
  read(request: ReadRequest, onOpened: () => void): Promise<Understood> {
    return new Promise((resolve, reject) => {
      this.worker.onerror = () => reject(new Error(importing.readerFailed));
      this.worker.onmessage = ({ data }: MessageEvent<ReadReply>) => {
        if ('opened' in data) onOpened();
        else if ('failure' in data) reject(new Error(data.failure));
        else resolve(data.understood);
      };
      this.worker.postMessage(request);
    });
  }

  /** A request that is under way never settles. */
  stop(): void {
    this.worker.terminate();
  }
}

/** The JSON of a `RosterImport`. */
export function requestBody({ options, rows }: ReadyFile, more: Omit<RosterImport, 'rows'>): Blob {
  const start = JSON.stringify({ ...options, ...more }).slice(0, -1);
  return new Blob([start, ',"rows":', rows, '}']);
}
