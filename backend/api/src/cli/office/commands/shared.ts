import { readLocalSecret } from '../../../config/local-secrets';
import { readServerUrl } from '../../../config/server-url';
import { OfficeClient } from '../office-client';
import { printableJson, printLines } from '../terminal';

export interface OfficeOptions {
  data: string;
  json?: boolean;
}

const USUAL_URL = 'http://127.0.0.1:3000';

export function connect({ data }: OfficeOptions, env = process.env): OfficeClient {
  const url = env.OFFICE_URL || readServerUrl(data) || USUAL_URL;
  if (!/^https?:\/\//i.test(url) || !URL.canParse(url)) {
    throw new Error('OFFICE_URL must look like https://bus.example.org');
  }
  const key = env.OFFICE_KEY?.trim() || readLocalSecret(data, 'OFFICE_KEY');
  if (!key) {
    throw new Error(
      `There is no office key in the folder "${data}". Start "school-transport serve" first, name its folder with --data, or set OFFICE_KEY.`,
    );
  }
  return new OfficeClient({ url, key });
}

/** Prints the server's reply as JSON, or else the lines that put it in words. */
export function show({ json }: OfficeOptions, reply: unknown, lines: string[]): void {
  printLines(json ? [printableJson(reply)] : lines);
}
