import type { LoggerService } from '@nestjs/common';
import pino from 'pino';
import { rootCause } from '../infra/database/failures';

/** If nothing reads the log, lines past this are dropped: marking must not wait for it. */
const MAX_UNWRITTEN_BYTES = 4 * 1024 * 1024;

const ignore = (): void => undefined;

// Nor may a full disk or a closed pipe end the process. Pino's own stream would hang at exit.
process.stdout.on('error', ignore);

export const logOutput = {
  write(line: string): void {
    if (process.stdout.writableLength < MAX_UNWRITTEN_BYTES) process.stdout.write(line);
  },
};

/** JSON lines on standard output. Give it only ids, codes and our own words, never input. */
export const log = pino(
  {
    timestamp: pino.stdTimeFunctions.isoTime,
    formatters: { level: (level) => ({ level }) },
  },
  logOutput,
);

/** What PostgreSQL and Node say of an error without quoting a value. */
const SAFE_FIELDS = ['code', 'syscall', 'table', 'column', 'constraint', 'routine'] as const;

/** A stack begins with the message, which may have lines that look like frames. */
function framesOf({ stack = '', message }: Error): string[] {
  const start = stack.indexOf(message);
  if (start < 0) return [];
  return stack.slice(start + message.length).match(/(?<=^ +at ).+/gm) ?? [];
}

/** Leaves out every message, since a database's or a parser's can quote a name or a secret. */
function describe(error: unknown): object {
  const cause = rootCause(error);
  if (!(cause instanceof Error)) return { type: typeof cause };
  const fields = SAFE_FIELDS.map((name) => [name, Reflect.get(cause, name)]);
  return { type: cause.constructor.name, ...Object.fromEntries(fields), stack: framesOf(cause) };
}

export function logFault(error: unknown, requestId?: string): void {
  log.error({ requestId, fault: describe(error) }, 'fault');
}

/** Nest would print whole errors. */
export const nestLogger: LoggerService = {
  log: ignore,
  warn: ignore,
  error: (error: unknown) => logFault(error),
};
