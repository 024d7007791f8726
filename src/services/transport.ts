import axios, { type AxiosRequestConfig } from 'axios';
import { SERVER_TIME_HEADER } from '@domain/api/types';
import { isConnectedAtom } from '@/store/atoms/connection';
import type { Store } from '@/store/types';
import { getDeviceTimeMs, observeServerTime } from '@/sync/serverClock';
import { RequestError, toRequestError } from './requestError';

const TIMEOUT_MS = 15_000;
const NO_CONTENT = 204;

export type SendRequest = <Body = null>(
  config: AxiosRequestConfig,
) => Promise<Body>;

/** Sends one request without credentials. A 204 response resolves to null. */
export function createTransport(apiUrl: string, store: Store): SendRequest {
  const client = axios.create({
    baseURL: apiUrl,
    timeout: TIMEOUT_MS,
    paramsSerializer: { indexes: null },
    // A truncated body must fail, not resolve to a string.
    responseType: 'json',
    transitional: { clarifyTimeoutError: true, silentJSONParsing: false },
  });

  return async config => {
    if (!store.get(isConnectedAtom)) {
      throw new RequestError('offline');
    }
    const sentAtMs = getDeviceTimeMs(store);
    const response = await client.request(config).catch(error => {
      throw toRequestError(error);
    });
    const serverTimeMs = Number(response.headers[SERVER_TIME_HEADER]);
    // A Wi-Fi login page answers 200 too; that must not acknowledge a change.
    if (!serverTimeMs) {
      throw new RequestError('offline');
    }
    observeServerTime(store, {
      serverTimeMs,
      sentAtMs,
      receivedAtMs: getDeviceTimeMs(store),
    });
    return response.status === NO_CONTENT ? null : response.data;
  };
}
