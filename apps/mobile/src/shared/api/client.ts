import { clientOver, ERRORS, type ErrorBody } from '@qaris/contract';
import { SECOND } from '@qaris/market';
import axios, { type AxiosError, type AxiosRequestConfig } from 'axios';
import { checkConnection } from './connection';
import { Failure } from './failure';

export const CALL_TIMEOUT = 15 * SECOND;

interface Credentials {
  token: string;
  onRejected: () => void;
}

const http = axios.create({ timeout: CALL_TIMEOUT, transitional: { clarifyTimeoutError: true } });
let credentials: Credentials | null = null;

export function setApiUrl(url: string): void {
  http.defaults.baseURL = url.replace(/\/+$/, '');
}

export function apiUrl(): string {
  return http.defaults.baseURL!;
}

export function setCredentials(next: Credentials | null): void {
  credentials = next;
}

export const api = clientOver<AxiosRequestConfig>(
  async ({ method, path, query, body }, options) => {
    const used = credentials;
    try {
      const response = await http.request<unknown>({
        method,
        url: path,
        params: query,
        data: body,
        headers: {
          Authorization: used && `Bearer ${used.token}`,
          // Left to itself, axios labels these as URL-encoded forms, which Android refuses to send.
          'Content-Type': body instanceof FormData ? 'multipart/form-data' : 'application/json',
        },
        ...options,
      });
      return response.data;
    } catch (error) {
      const failure = failureOf(error as AxiosError<ErrorBody | undefined>);
      if (failure.code === 'signed_out' && used === credentials) used?.onRejected();
      if (['offline', 'timeout', 'unavailable'].includes(failure.code)) void checkConnection();
      throw failure;
    }
  },
);

function failureOf({ response, code }: AxiosError<ErrorBody | undefined>): Failure {
  if (!response?.status)
    return new Failure(code === 'ETIMEDOUT' || code === 'ERR_CANCELED' ? 'timeout' : 'offline');
  if (response.data?.code && response.data.code in ERRORS)
    return new Failure(response.data.code, response.data);
  // A proxy answered for the server, or the server is newer than this app.
  return new Failure(response.status > 500 ? 'unavailable' : 'server_error');
}
