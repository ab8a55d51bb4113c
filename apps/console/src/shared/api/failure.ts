import type { ErrorCode } from '@qaris/contract';

/** The server's codes, and those for what goes wrong before it can answer. */
export type FailureCode = ErrorCode | 'offline' | 'timeout';

export class Failure extends Error {
  constructor(
    readonly code: FailureCode,
    readonly retryAfterSeconds = 0,
  ) {
    super(code);
  }
}

export function isFailure(error: unknown, ...codes: FailureCode[]): error is Failure {
  return error instanceof Failure && codes.includes(error.code);
}
