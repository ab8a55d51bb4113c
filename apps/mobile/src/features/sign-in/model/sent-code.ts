import type { CodeSent, Identity } from '@qaris/contract';
import { SECOND } from '@qaris/market';
import { useEffect, useState } from 'react';
import { isFailure } from '@/shared/api';

export interface SentCode {
  identity: Identity;
  resendAt: number;
}

export async function sendCode(
  identity: Identity,
  request: (identity: Identity) => Promise<CodeSent>,
): Promise<SentCode> {
  const seconds = await request(identity).then(
    ({ resendInSeconds }) => resendInSeconds,
    (error: unknown) => {
      // The code sent a moment ago still works, so the user goes on to type it.
      if (isFailure(error, 'resend_too_soon')) return error.details.retryAfterSeconds ?? 0;
      throw error;
    },
  );
  return { identity, resendAt: Date.now() + seconds * SECOND };
}

export function useSecondsUntil(moment: number): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const ticker = setInterval(() => setNow(Date.now()), SECOND);
    return () => clearInterval(ticker);
  }, []);
  return Math.max(0, Math.ceil((moment - now) / SECOND));
}
