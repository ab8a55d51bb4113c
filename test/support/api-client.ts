import { clientOver } from '@qaris/contract';

/** The contract's client over fetch. A refusal rejects with its status and body. */
export function apiClient(url, token?, headers = {}) {
  return clientOver(async ({ method, path, query, body }) => {
    const isJson = body !== undefined && !(body instanceof FormData);
    const search = new URLSearchParams(
      Object.entries(query ?? {}).filter(([, value]) => value !== undefined),
    );
    const response = await fetch(`${url}${path}?${search}`, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    if (response.status === 204) return undefined;
    const reply = await response.json();
    if (response.ok) return reply;
    throw Object.assign(new Error(reply.message), reply, { status: response.status });
  });
}

/** The error codes of those calls that were refused. */
export async function refusalsAmong(calls) {
  const results = await Promise.allSettled(calls);
  return results.filter(({ status }) => status === 'rejected').map(({ reason }) => reason.code);
}
