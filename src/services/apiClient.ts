import { type AxiosAdapter, type AxiosRequestConfig, create, isAxiosError } from 'axios';
import { z } from 'zod';

import { SECOND_MS } from '@/constants/time';
import { getClockSkewMin } from '@/utils/clockSkew';

import { ApiError } from './apiError';

// DNS, TCP and TLS setup alone can take over 10 s on one bar of signal.
const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;
const errorBodySchema = z.object({ code: z.string(), message: z.string() });

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export interface ApiClient {
  /** Sends as the current session. Fails if that session ends before the response arrives. */
  request<Body = void>(method: Method, path: string, config?: AxiosRequestConfig): Promise<Body>;
  /** Sends as the session of `token`, current or not. */
  requestWithToken(token: string, method: Method, path: string): Promise<void>;
  getUrl(path: string): string;
  getAuthHeaders(): Record<string, string>;
}

interface ApiClientOptions {
  apiUrl: string;
  httpAdapter: AxiosAdapter;
  getToken(): string | null;
  onUnauthorized(): void;
  /** Called after each successful response that has a Date header. */
  onClockSkew(skewMin: number): void;
}

function buildAuthHeaders(token: string | null): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

// An AxiosError holds the URL, the token and the request body, so none leaves this module.
function convertError(error: unknown): unknown {
  if (!isAxiosError(error)) return error;
  const body = errorBodySchema.safeParse(error.response?.data).data;
  return new ApiError({
    status: error.response?.status,
    code: body?.code,
    userMessage: body?.message,
  });
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const { apiUrl, httpAdapter, getToken, onUnauthorized, onClockSkew } = options;
  const client = create({
    baseURL: apiUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    // A captive portal's HTML page with status 200 must not pass as an acknowledgement.
    responseType: 'json',
    transitional: { silentJSONParsing: false },
  });

  async function send<Body>(token: string | null, config: AxiosRequestConfig): Promise<Body> {
    const headers = { ...config.headers, ...buildAuthHeaders(token) };
    const sentAtMs = Date.now();
    const response = await client.request<Body>({ ...config, headers }).catch((error: unknown) => {
      throw convertError(error);
    });
    if (response.status !== 204 && !response.data) throw new ApiError({ status: response.status });
    const serverTimeMs = Date.parse(String(response.headers.date));
    if (!Number.isNaN(serverTimeMs)) {
      onClockSkew(getClockSkewMin({ serverTimeMs, sentAtMs, receivedAtMs: Date.now() }));
    }
    return response.data;
  }

  return {
    request<Body>(method: Method, path: string, config?: AxiosRequestConfig) {
      const token = getToken();
      const response = send<Body>(token, { ...config, method, url: path });
      if (token === null) return response;
      return response
        .finally(() => {
          // Neither a late result nor a late 401 may reach the next session.
          if (token !== getToken()) throw new ApiError();
        })
        .catch((error: unknown) => {
          if (error instanceof ApiError && error.status === 401) onUnauthorized();
          throw error;
        });
    },
    requestWithToken: (token, method, path) => send(token, { method, url: path }),
    getUrl: (path) => client.getUri({ url: path }),
    getAuthHeaders: () => buildAuthHeaders(getToken()),
  };
}
