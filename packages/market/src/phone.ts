import { plainTyped } from './text';

const SAUDI_MOBILE = /^(?:\+?966|00966)?0?(5\d{8})$/;

/** A Saudi mobile in any of its spellings, as E.164. */
export function readMobile(typed: string): string | null {
  const compact = plainTyped(typed)
    .replace(/[\s.()\-‐–−]/g, '')
    // Copied out of right-to-left text, the plus lands at the end.
    .replace(/^(966\d+)\+$/, '$1');
  const national = SAUDI_MOBILE.exec(compact)?.[1];
  return national ? `+966${national}` : null;
}

/** "+966501234567" as it is said aloud: "050 123 4567". */
export function localMobile(e164: string): string {
  return e164.replace(/^\+966(\d{2})(\d{3})(\d{4})$/, '0$1 $2 $3');
}
