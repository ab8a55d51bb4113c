import type { Identity } from '@qaris/contract';
import { SECOND } from '@qaris/market';
import { api, isFailure, startSession } from '@/shared/api';
import { currentLanguage } from '@/shared/i18n';

export interface SentCode {
  identity: Identity;
  resendAt: number;
}

export async function sendCode(identity: Identity): Promise<SentCode> {
  const body = { [identity.kind]: identity.address, language: currentLanguage() };
  const seconds = await api.requestCode({ body }).then(
    ({ resendInSeconds }) => resendInSeconds,
    (error: unknown) => {
      // The code sent a moment ago still works, so the moderator goes on to type it.
      if (isFailure(error, 'resend_too_soon')) return error.retryAfterSeconds;
      throw error;
    },
  );
  return { identity, resendAt: Date.now() + seconds * SECOND };
}

export async function signInWithCode({ kind, address }: Identity, code: string): Promise<void> {
  const { accessToken } = await api.verifyCode({
    body: { [kind]: address, code, language: currentLanguage() },
  });
  startSession(accessToken);
}
