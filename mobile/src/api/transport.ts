import {
  type Endpoint,
  endpointName,
  FILE_PASSWORD_HEADER,
  type Input,
  type Language,
  type Output,
  Problem,
  type ProblemBody,
  type ProblemCode,
  SERVER_TIME_HEADER,
} from '@hoopbell/domain';
import { AxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { toByteArray } from 'base64-js';
import type { Ports } from '../ports';
import type { AppStore } from '../store';
import { offlineChanged } from '../store/connection';
import { clockCompared } from '../store/device';
import { ApiError } from './ApiError';

const TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 60_000;
/** A smaller difference between the clocks is only the trip over the network. */
const SKEW_TOLERANCE_MS = 20_000;

export interface SendOptions {
  accessToken?: string;
  idempotencyKey?: string;
  timeout?: number;
}

const withFile = ({ file, password, ...params }: Record<string, unknown>) => ({
  params,
  data: toByteArray(String(file)),
  headers: {
    'Content-Type': 'application/octet-stream',
    [FILE_PASSWORD_HEADER]: password
      ? encodeURIComponent(String(password))
      : undefined,
  },
});

export function address(
  { method, path, upload }: Endpoint,
  input: unknown,
): AxiosRequestConfig {
  const rest: Record<string, unknown> = { ...(input as object) };
  const url = path.replace(/:(\w+)/g, (_, name: string) => {
    const value = encodeURIComponent(String(rest[name]));
    delete rest[name];
    return value;
  });
  if (upload) return { method, url, ...withFile(rest) };
  return {
    method,
    url,
    ...(method === 'GET' ? { params: rest } : { data: rest }),
  };
}

/** Sends one request, and learns from its answer whether we are online and what time it is. */
export function createTransport(
  { http, crashes }: Ports,
  store: AppStore,
  language: () => Language,
) {
  function failure(code: ProblemCode) {
    const problem = new Problem(code);
    return new ApiError(problem.status, problem.body(language()));
  }

  function read({ status, data, headers }: AxiosResponse<unknown>) {
    const skew = Date.parse(String(headers[SERVER_TIME_HEADER])) - Date.now();
    // Without our header the answer is a proxy's or a Wi-Fi portal's, not the server's.
    if (Number.isNaN(skew))
      throw failure(status === 500 ? 'server_fault' : 'offline');
    const { connection, device } = store.getState();
    if (connection.offline) store.dispatch(offlineChanged(false));
    if (Math.abs(skew - device.clockSkewMs) > SKEW_TOLERANCE_MS)
      store.dispatch(clockCompared(skew));
    if (status >= 400) throw new ApiError(status, data as ProblemBody);
    return data;
  }

  async function send<E extends Endpoint>(
    endpoint: E,
    input: Input<E>,
    {
      accessToken,
      idempotencyKey,
      timeout = endpoint.upload ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS,
    }: SendOptions = {},
  ) {
    const deadline = Date.now() + timeout;
    try {
      const request = address(endpoint, input);
      const response = await http.request<unknown>({
        ...request,
        headers: {
          ...request.headers,
          'Accept-Language': language(),
          Authorization: accessToken && `Bearer ${accessToken}`,
          'Idempotency-Key': idempotencyKey,
        },
        timeout,
        transitional: { clarifyTimeoutError: true },
        validateStatus: () => true,
      });
      return read(response) as Output<E>;
    } catch (cause) {
      // Android reports its timeout as a network error, so there only the clock tells.
      const timedOut =
        (cause instanceof AxiosError && cause.code === AxiosError.ETIMEDOUT) ||
        Date.now() >= deadline;
      const error =
        cause instanceof ApiError
          ? cause
          : failure(timedOut ? 'timeout' : 'offline');
      if (error.status === 0) store.dispatch(offlineChanged(true));
      crashes?.failedCall({
        route: endpointName(endpoint),
        status: error.status,
        code: error.code,
      });
      throw error;
    }
  }

  return { send, failure };
}

export type Transport = ReturnType<typeof createTransport>;
