import type { RegisterEnd, RegisterRow } from '@school-transport/types';
import type { Readable } from 'node:stream';

const CUT_SHORT = 'The export was cut short, so it is not complete. Run it again.';

async function* linesOf(body: Readable): AsyncGenerator<string[]> {
  let rest = '';
  for await (const text of body.setEncoding('utf8')) {
    const lines = (rest + text).split('\n');
    rest = lines.pop() ?? '';
    yield lines;
  }
}

/** The register's rows as they arrive. It throws at the end unless the last line confirms their number. */
export async function* readRegister(body: Readable): AsyncGenerator<RegisterRow[]> {
  let received = 0;
  let end: RegisterEnd | undefined;
  try {
    for await (const lines of linesOf(body)) {
      const rows: RegisterRow[] = [];
      for (const line of lines) {
        const item = JSON.parse(line) as RegisterRow | RegisterEnd;
        if ('complete' in item) end = item;
        else rows.push(item);
      }
      received += rows.length;
      if (rows.length > 0) yield rows;
    }
  } catch (cause) {
    throw new Error(CUT_SHORT, { cause });
  }
  if (end?.rows !== received) throw new Error(CUT_SHORT);
}
