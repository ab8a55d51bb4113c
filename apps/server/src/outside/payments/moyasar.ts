import * as z from 'zod';
import { isSameSecret } from '../../core/keyring';
import { HttpUrl } from '../../core/settings';
import { callJson } from '../call-json';
import { GATEWAY_TIMEOUT_MS, type PaymentGateway } from './gateway';
import { Invoice, toSession } from './moyasar-invoice';

export const MoyasarSettings = z.object({
  MOYASAR_URL: HttpUrl.default('https://api.moyasar.com/v1'),
  MOYASAR_SECRET_KEY: z
    .string()
    .startsWith('sk_', 'must be the secret key, which begins with sk_')
    .optional(),
  MOYASAR_WEBHOOK_SECRET: z.string().optional(),
});

/** Moyasar's hosted invoices. There is no gateway until its key is set. */
export function moyasarGateway(
  settings: z.output<typeof MoyasarSettings>,
  timeoutMs = GATEWAY_TIMEOUT_MS,
): PaymentGateway | undefined {
  const { MOYASAR_URL, MOYASAR_SECRET_KEY, MOYASAR_WEBHOOK_SECRET } = settings;
  if (!MOYASAR_SECRET_KEY) return undefined;

  const authorization = `Basic ${btoa(`${MOYASAR_SECRET_KEY}:`)}`;
  const call = <Reply>(
    method: string,
    path: string,
    expected: z.ZodType<Reply>,
    body?: object,
  ): Promise<Reply> =>
    callJson(`${MOYASAR_URL}/invoices${path}`, expected, {
      method,
      authorization,
      body,
      signal: AbortSignal.timeout(timeoutMs),
    });

  return {
    async create({ reference, halalas, expiresAt, callbackUrl, returnUrl }) {
      const invoice = await call('POST', '', Invoice, {
        amount: Number(halalas),
        currency: 'SAR',
        description: `عمولة قارس · Qaris commission ${reference}`,
        callback_url: callbackUrl,
        success_url: returnUrl,
        expired_at: expiresAt,
        metadata: { reference },
      });
      return toSession(invoice);
    },
    fetch: async (id) => toSession(await call('GET', `/${encodeURIComponent(id)}`, Invoice)),
    async findByReference(reference) {
      const { invoices } = await call(
        'GET',
        `?metadata[reference]=${reference}`,
        z.object({ invoices: z.array(Invoice) }),
      );
      // Checked here too, because a filter that the gateway ignored would list other people's invoices.
      return invoices.find(({ description }) => description.includes(reference))?.id;
    },
    async cancel(id) {
      await call('PUT', `/${encodeURIComponent(id)}/cancel`, Invoice);
    },
    isWebhookSecret: (secret) =>
      MOYASAR_WEBHOOK_SECRET !== undefined && isSameSecret(MOYASAR_WEBHOOK_SECRET, secret),
  };
}
