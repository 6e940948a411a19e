import { API_ERRORS, type ErrorCode } from '@school-transport/types';

export interface Reply {
  status: number;
  /** The body, as text. */
  data: string;
}

export function errorReply(code: ErrorCode, message: string = API_ERRORS[code][1]): Reply {
  return { status: API_ERRORS[code][0], data: JSON.stringify({ error: { code, message } }) };
}

export class Refusal extends Error {
  readonly reply: Reply;

  constructor(code: ErrorCode, message?: string) {
    super(code);
    this.reply = errorReply(code, message);
  }
}

export function refuse(code: ErrorCode, message?: string): never {
  throw new Refusal(code, message);
}

interface Schema<Value> {
  safeParse(
    input: unknown,
  ): { success: true; data: Value } | { success: false; error: { issues: { message: string }[] } };
}

export function valid<Value>(schema: Schema<Value>, input: unknown): Value {
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;
  return refuse('invalid_request', parsed.error.issues[0]?.message);
}
