import { createTransport } from 'nodemailer';
import * as z from 'zod';
import type { Mail } from './mail';

export const SmtpSettings = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.email(),
});

const TIMEOUT_MS = 10_000;

export function smtpMail(settings: z.output<typeof SmtpSettings>, timeoutMs = TIMEOUT_MS): Mail {
  const transport = createTransport({
    url: settings.SMTP_URL,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
  return {
    async send(message) {
      try {
        await transport.sendMail({
          ...message,
          from: { name: 'قارس Qaris', address: settings.MAIL_FROM },
        });
      } catch (error) {
        // The server's own words usually quote the recipient, and this message is logged.
        const { code, responseCode } = error as { code?: string; responseCode?: number };
        throw new Error(`SMTP failed: ${responseCode ?? code}`, { cause: error });
      }
    },
  };
}
