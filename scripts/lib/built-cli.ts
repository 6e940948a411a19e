import { execa, type Options, type ResultPromise } from 'execa';
import { BUILT_CLI } from './paths';

/** What `serve` and `demo` print once they are ready. Each matches the server's address. */
export const SERVE_READY = /(?<=Listening on )\S+(?=\n)/;
export const DEMO_READY = /(?<=The demo is running at )\S+(?=\n)/;

/** Starts the built `school-transport` command. It resolves when that exits, however it does. */
export function startCli(args: string[], options: Options = {}, cli = BUILT_CLI): ResultPromise {
  return execa(process.execPath, [cli, ...args], { reject: false, ...options });
}

/** Resolves with the first match of `pattern` in a program's output, and rejects if it exits first. */
export function printed(program: ResultPromise, pattern: RegExp): Promise<RegExpExecArray> {
  return new Promise((resolve, reject) => {
    let output = '';
    const streams = [program.stdout, program.stderr];
    const read = (chunk: Buffer): void => {
      output += chunk.toString();
      const match = pattern.exec(output);
      if (!match) return;
      streams.forEach((stream) => stream?.off('data', read));
      resolve(match);
    };
    streams.forEach((stream) => stream?.on('data', read));
    program.once('close', () => reject(new Error(`It exited without ${pattern}:\n${output}`)));
  });
}
