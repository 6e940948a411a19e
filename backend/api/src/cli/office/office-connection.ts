import type { Question } from '@school-transport/roster';
import { API_PREFIX, errorReplySchema, importRefusalSchema } from '@school-transport/types';
import type { ImportRefusal } from '@school-transport/types';
import { json } from 'node:stream/consumers';
import { z } from 'zod';
import { sendRequest, type Answer } from './send-request';

export interface OfficeAddress {
  /** The server's origin. */
  url: string;
  key: string;
}

/** A refusal with one of the API's error codes. */
export class OfficeRefusal extends Error {
  constructor(
    readonly code: string,
    message: string,
    readonly details: ImportRefusal & { questions?: Question[] } = {},
  ) {
    super(message);
  }
}

const refusalSchema = z.object({
  error: errorReplySchema.shape.error.extend(importRefusalSchema.shape),
});

/** Requests to /api/v1/office. A missing or unrecognised reply becomes an error that says why. */
export class OfficeConnection {
  private readonly origin: string;

  constructor(private readonly address: OfficeAddress) {
    this.origin = address.url.replace(/\/+$/, '').replace(new RegExp(`${API_PREFIX}$`), '');
  }

  async call<Reply>(reply: z.ZodType<Reply>, route: string, body?: object): Promise<Reply> {
    return this.read(reply, await this.open(route, body));
  }

  /** `route` is a method and a path, such as "GET /schools". */
  async open(route: string, body?: object): Promise<Answer> {
    const [method, path] = route.split(' ');
    const url = new URL(`${this.origin}${API_PREFIX}/office${path}`);
    const answer = await sendRequest(url, { method, token: this.address.key, json: body }).catch(
      ({ code, message }: NodeJS.ErrnoException) => {
        throw new Error(
          `No answer from ${this.origin} (${code ?? message}). Start the server with "school-transport serve", or set OFFICE_URL.`,
        );
      },
    );
    if (answer.status === 200) return answer;
    const { code, message, ...details } = (await this.read(refusalSchema, answer)).error;
    throw new OfficeRefusal(code, message, details);
  }

  private async read<Reply>(schema: z.ZodType<Reply>, { status, body }: Answer): Promise<Reply> {
    const reply = schema.safeParse(await json(body).catch(() => undefined));
    if (reply.success) return reply.data;
    throw new Error(
      `The answer from ${this.origin} (HTTP ${status}) is not a whole one from this product's server. Check OFFICE_URL.`,
    );
  }
}
