import { API_PREFIX, errorReplySchema, rosterProblemSchema } from '@school-transport/types';
import type { RosterProblem } from '@school-transport/types';
import { z } from 'zod';

export interface OfficeAddress {
  /** The server's origin. */
  url: string;
  key: string;
}

/** A refusal in the API's own terms. */
export class OfficeRefusal extends Error {
  constructor(
    readonly code: string,
    message: string,
    readonly problems?: RosterProblem[],
  ) {
    super(message);
  }
}

const refusalSchema = z.object({
  error: errorReplySchema.shape.error.extend({ problems: z.array(rosterProblemSchema).optional() }),
});

function reasonOf(error: unknown): string {
  const { cause, code, message } = error as NodeJS.ErrnoException;
  return cause ? reasonOf(cause) : (code ?? message);
}

/** Requests to /api/v1/office. Anything but a reply of ours is an error that names the cause. */
export class OfficeConnection {
  private readonly origin: string;

  constructor(private readonly address: OfficeAddress) {
    this.origin = address.url.replace(/\/+$/, '').replace(new RegExp(`${API_PREFIX}$`), '');
  }

  async call<Reply>(reply: z.ZodType<Reply>, route: string, body?: object): Promise<Reply> {
    return this.read(reply, await this.open(route, body));
  }

  /** `route` is a method and a path, such as "GET /schools". */
  async open(route: string, body?: object): Promise<Response> {
    const [method, path] = route.split(' ');
    const response = await fetch(`${this.origin}${API_PREFIX}/office${path}`, {
      method,
      redirect: 'manual',
      headers: {
        authorization: `Bearer ${this.address.key}`,
        ...(body && { 'content-type': 'application/json' }),
      },
      body: body && JSON.stringify(body),
    }).catch((error: unknown) => {
      throw new Error(
        `No answer from ${this.origin} (${reasonOf(error)}). Start the server with "school-transport serve", or set OFFICE_URL.`,
      );
    });
    if (response.ok) return response;
    const { error } = await this.read(refusalSchema, response);
    throw new OfficeRefusal(error.code, error.message, error.problems);
  }

  private async read<Reply>(schema: z.ZodType<Reply>, response: Response): Promise<Reply> {
    const reply = schema.safeParse(await response.json().catch(() => undefined));
    if (reply.success) return reply.data;
    throw new Error(
      `The answer from ${this.origin} (HTTP ${response.status}) is not a whole one from this product's server. Check OFFICE_URL.`,
    );
  }
}
