import type * as z from 'zod';

interface JsonCall {
  method: string;
  authorization?: string;
  body?: object;
  signal: AbortSignal;
}

/** Rejects unless the service answers 2xx with JSON of the expected shape. */
export async function callJson<Reply>(
  url: string,
  expected: z.ZodType<Reply>,
  { method, authorization, body, signal }: JsonCall,
): Promise<Reply> {
  const response = await fetch(url, {
    method,
    signal,
    headers: {
      ...(authorization && { authorization }),
      ...(body && { 'content-type': 'application/json' }),
    },
    body: body && JSON.stringify(body),
  });
  if (response.ok) return expected.parse(await response.json());
  await response.body?.cancel();
  throw new Error(`${new URL(url).host} answered ${response.status}`);
}
