import { DrizzleQueryError } from 'drizzle-orm';
import pino, { type DestinationStream, type Logger } from 'pino';
import type { Settings } from './settings';

/**
 * Errors carry what they choked on: a query's parameters, a row, a rejected address. Only the
 * fields named here reach the log.
 */
function describeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) {
    return { ...describeError(error.cause), query: error.query };
  }
  if (!(error instanceof Error)) return { type: typeof error };
  const withoutAddresses = (text = '') => text.replace(/[^\s<>"/]+@[^\s<>"/]+/g, '[address]');
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    message: withoutAddresses(error.message),
    stack: withoutAddresses(error.stack),
  };
}

/** A write for each line took a tenth of a request's time. What is held is written at exit too. */
const bufferedOutput = () => pino.destination({ sync: false, minLength: 4096, periodicFlush: 250 });

export function createLog(
  settings: Settings,
  output: DestinationStream = bufferedOutput(),
): Logger {
  const level = settings.LOG_LEVEL ?? (settings.mode === 'demo' ? 'warn' : 'info');
  return pino({ level, serializers: { err: describeError } }, output);
}
