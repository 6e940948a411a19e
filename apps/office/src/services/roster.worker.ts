import './configure-zod';
import { openTable, readRoster, type FileResult, type Table } from '@school-transport/roster';
import type { ImportAnswers, ImportSetup, RosterImport } from '@school-transport/types';

export interface ReadRequest {
  file: File;
  setup: ImportSetup;
  answers: ImportAnswers;
}

/** The rows cross as JSON in a blob, so that the page spends no time on them however many they are. */
export type Understood =
  | Exclude<FileResult, { state: 'ready' }>
  | (Omit<FileResult, 'state'> & {
      state: 'ready';
      options: Omit<RosterImport, 'rows'>;
      rows: Blob;
    });

export type ReadReply = { opened: true } | { understood: Understood } | { failure: string };

const reply = (message: ReadReply): void => postMessage(message);

/** A worker serves one file, which is opened again only for another encoding. */
let opened: { encoding: string | undefined; table: Table } | undefined;

async function read({ file, setup, answers }: ReadRequest): Promise<Understood> {
  const { encoding } = answers;
  if (!opened || opened.encoding !== encoding) {
    opened = {
      encoding,
      table: await openTable(new Uint8Array(await file.arrayBuffer()), setup, { encoding }),
    };
  }
  reply({ opened: true });
  const result = readRoster(opened.table, setup, { answers });
  if (result.state !== 'ready') return result;
  const { roster, ...rest } = result;
  const { rows, ...options } = roster;
  return { ...rest, options, rows: new Blob([JSON.stringify(rows)]) };
}

// Loads the reader of text files while the clerk is still choosing one.
openTable(new TextEncoder().encode('name,bus'), { timezone: 'UTC', answers: {} }).catch(
  () => undefined,
);

addEventListener('message', ({ data }: MessageEvent<ReadRequest>) => {
  read(data).then(
    (understood) => reply({ understood }),
    (error: Error) => reply({ failure: error.message }),
  );
});
