import type { ErrorBody, ErrorCode } from '@qaris/contract';

/** The server's codes, and those for what goes wrong before it can answer. */
export type FailureCode =
  ErrorCode | 'offline' | 'timeout' | 'camera_denied' | 'location_denied' | 'no_location';

export class Failure extends Error {
  constructor(
    readonly code: FailureCode,
    readonly details: Omit<ErrorBody, 'code' | 'message'> = {},
  ) {
    super(code);
  }
}

export function isFailure(error: unknown, ...codes: FailureCode[]): error is Failure {
  return error instanceof Failure && codes.includes(error.code);
}
