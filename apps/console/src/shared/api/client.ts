import { clientOver, ErrorBody } from '@qaris/contract';
import { SECOND } from '@qaris/market';
import axios, { type AxiosError } from 'axios';
import { Failure } from './failure';
import { endSession, useSession } from './session';

const http = axios.create({ timeout: 15 * SECOND, transitional: { clarifyTimeoutError: true } });

export const api = clientOver(async ({ method, path, query, body }) => {
  const { token } = useSession.getState();
  try {
    const response = await http.request<unknown>({
      method,
      url: path,
      params: query,
      data: body,
      headers: { Authorization: token && `Bearer ${token}` },
    });
    return response.data;
  } catch (error) {
    const failure = failureOf(error as AxiosError);
    // A late refusal of an old token must not end the session that followed it.
    if (failure.code === 'signed_out' && token === useSession.getState().token)
      endSession({ hasExpired: true });
    throw failure;
  }
});

function failureOf({ response, code }: AxiosError): Failure {
  if (!response) return new Failure(code === 'ETIMEDOUT' ? 'timeout' : 'offline');
  const refusal = ErrorBody.safeParse(response.data).data;
  // Any other reply is a proxy's, answering for a server that is down.
  return refusal
    ? new Failure(refusal.code, refusal.retryAfterSeconds)
    : new Failure('unavailable');
}
