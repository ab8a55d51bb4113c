import pg from 'pg';

const NETWORK_CODES = [
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'EHOSTUNREACH',
  'ENOTFOUND',
  'EAI_AGAIN',
];
/** PostgreSQL's classes for a broken connection, no resources, a shutdown or timeout, and a standby. */
const PASSING_STATES = /^(08|53|57|25006|25P03)/;
/** `pg` gives these no code. */
const LOST_CONNECTION =
  /^Connection terminated|^timeout exceeded when trying to connect|^Query read timeout|not queryable$/;

export function violates(error: unknown, constraint: string): boolean {
  return error instanceof pg.DatabaseError && error.constraint === constraint;
}

export function isDeadlock(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === '40P01';
}

/** The write referred to a record that was deleted a moment before. */
export function lostItsRecord(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === '23503';
}

/** Nothing was wrong with the request, and it is worth trying again. */
export function isOutage(error: unknown): boolean {
  const { code = '', message, syscall } = error as NodeJS.ErrnoException;
  if (error instanceof pg.DatabaseError) return PASSING_STATES.test(code);
  return syscall === 'connect' || NETWORK_CODES.includes(code) || LOST_CONNECTION.test(message);
}
