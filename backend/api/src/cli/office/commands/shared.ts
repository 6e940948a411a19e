import { readLocalSecret } from '../../../config/local-secrets';
import { readServerUrl } from '../../../config/server-url';
import { OfficeClient } from '../office-client';
import { printableJson, printLines } from '../terminal';

export interface OfficeOptions {
  data: string;
  json?: boolean;
}

export interface TableOptions extends OfficeOptions {
  school: string;
  out?: string;
}

const USUAL_URL = 'http://127.0.0.1:3000';

export function connect({ data }: OfficeOptions, env = process.env): OfficeClient {
  const givenKey = env.OFFICE_KEY?.trim();
  const key = givenKey || readLocalSecret(data, 'OFFICE_KEY');
  // A key read from the folder is sent only to that folder's server, never to the default port.
  const url = env.OFFICE_URL || readServerUrl(data) || (givenKey && USUAL_URL);
  if (!url) {
    throw new Error(
      `No server is running on the folder "${data}". Start "school-transport serve", name its folder with --data, or set OFFICE_URL and OFFICE_KEY.`,
    );
  }
  if (!/^https?:\/\//i.test(url) || !URL.canParse(url)) {
    throw new Error('OFFICE_URL must look like https://bus.example.org');
  }
  if (!key || /[^!-~]/.test(key)) throw new Error("Set OFFICE_KEY to the server's office key.");
  return new OfficeClient({ url, key });
}

/** Prints the server's reply as JSON, or else the lines that put it in words. */
export function show({ json }: OfficeOptions, reply: unknown, lines: string[]): void {
  printLines(json ? [printableJson(reply)] : lines);
}
