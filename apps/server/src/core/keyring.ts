import { createHmac, timingSafeEqual } from 'node:crypto';

type Purpose = 'code' | 'code-key' | 'identity' | 'media-link' | 'quota';

/** Keyed hashes under the server's secret. A hash made for one purpose is useless for another. */
export class Keyring {
  constructor(private readonly secret: string) {}

  sign(purpose: Purpose, text: string): string {
    return createHmac('sha256', this.secret).update(`${purpose}:${text}`).digest('base64url');
  }

  verify(purpose: Purpose, text: string, signature: string): boolean {
    return isSameSecret(this.sign(purpose, text), signature);
  }
}

export function isSameSecret(expected: string, given: string): boolean {
  const [a, b] = [Buffer.from(expected), Buffer.from(given)];
  return a.length === b.length && timingSafeEqual(a, b);
}
