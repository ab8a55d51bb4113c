import * as z from 'zod';
import { HttpUrl } from '../../core/settings';
import type { Sms } from './sms';

export const KannelSettings = z.object({
  KANNEL_URL: HttpUrl,
  KANNEL_USERNAME: z.string(),
  KANNEL_PASSWORD: z.string(),
  SMS_SENDER: z.string().max(11, 'must have at most 11 characters'),
});

const TIMEOUT_MS = 10_000;

export function kannelSms(settings: z.output<typeof KannelSettings>, timeoutMs = TIMEOUT_MS): Sms {
  return {
    async send({ to, text, validForMinutes }) {
      const query = new URLSearchParams({
        username: settings.KANNEL_USERNAME,
        password: settings.KANNEL_PASSWORD,
        from: settings.SMS_SENDER,
        to,
        text,
        // Without these two, Kannel still answers 202 and delivers Arabic as question marks.
        coding: '2',
        charset: 'UTF-8',
        validity: String(validForMinutes),
      });
      const response = await fetch(`${settings.KANNEL_URL}/cgi-bin/sendsms?${query.toString()}`, {
        signal: AbortSignal.timeout(timeoutMs),
      });
      const answer = await response.text();
      if (response.status !== 202)
        throw new Error(`Kannel answered ${response.status}: ${answer.slice(0, 80)}`);
    },
  };
}
