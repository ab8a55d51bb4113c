import { pino, type Logger } from 'pino';
import type { Settings } from './settings';

export function createLog({ LOG_LEVEL }: Settings): Logger {
  return pino({
    level: LOG_LEVEL,
    serializers: {
      // An error's other fields can quote a row or a recipient.
      err: ({ code, stack }: NodeJS.ErrnoException) => ({ code, stack }),
    },
  });
}
