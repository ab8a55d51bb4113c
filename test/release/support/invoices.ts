import { randomUUID } from 'node:crypto';
import { startHttp } from '../../support/local-http';

/** Moyasar's invoice routes, as far as the adapter uses them. It sends no callbacks. */
export async function startInvoices() {
  const invoices = [];
  const { url, stop } = await startHttp(({ method, path, query, body }) => {
    if (method === 'POST') {
      const id = randomUUID();
      invoices.push({
        ...JSON.parse(body),
        id,
        status: 'initiated',
        url: `https://checkout.example/${id}`,
      });
      return [201, invoices.at(-1)];
    }
    const reference = query['metadata[reference]'];
    return [
      200,
      reference
        ? { invoices: invoices.filter(({ metadata }) => metadata.reference === reference) }
        : invoices.find(({ id }) => path.includes(id)),
    ];
  });
  return {
    invoices,
    stop,
    settings: { MOYASAR_URL: url, MOYASAR_SECRET_KEY: 'sk_test_local' },
    pay: (checkoutUrl) => (invoices.find((invoice) => invoice.url === checkoutUrl).status = 'paid'),
  };
}
