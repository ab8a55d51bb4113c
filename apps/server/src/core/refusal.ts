import {
  ERRORS,
  FIELD_ERRORS,
  WITH_FIELD_CODES,
  type ErrorBody,
  type ErrorCode,
  type FieldErrorCode,
  type FieldErrors,
} from '@qaris/contract';
import type * as z from 'zod';

type Details = Omit<ErrorBody, 'code' | 'message'>;

/** A failure that the caller is told about, by its code in the contract's table. */
export class Refusal extends Error {
  readonly status: number;
  readonly body: ErrorBody;

  constructor(code: ErrorCode, details: Details = {}, cause?: unknown) {
    const [status, summary] = ERRORS[code];
    const causes = Object.entries(details.fields ?? {}).map(
      ([name, error]) => `${name} ${FIELD_ERRORS[error]}.`,
    );
    super([summary, ...causes].join(' '), { cause });
    this.status = status;
    this.body = { code, message: this.message, ...details };
  }
}

export function invalid(fields: FieldErrors): Refusal {
  return new Refusal('invalid_input', { fields });
}

export function found<Row>(row: Row | null | undefined): Row {
  if (row === null || row === undefined) throw new Refusal('not_found');
  return row;
}

export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input, WITH_FIELD_CODES);
  if (result.success) return result.data;

  const fields: FieldErrors = {};
  for (const { path, message } of result.error.issues) {
    const name = path.filter((part) => typeof part === 'string').join('.') || 'body';
    fields[name] ??= message as FieldErrorCode;
  }
  throw invalid(fields);
}
