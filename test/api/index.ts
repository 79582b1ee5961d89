import { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from 'axios';

import type { StatusResponse, TripResponse } from '@/types/api.generated';

import { buildContact, buildUser, buildWeather } from '../builders';
import { createAccountRoutes, createWatchingRoutes } from './accountRoutes';
import { createSocketServer } from './sockets';
import { createTripRoutes } from './tripRoutes';
import {
  type ApiData,
  type ApiRequest,
  type ApiResponse,
  errorResponse,
  NETWORK_FAILURE,
} from './types';

export * from './types';

const PUBLIC_ROUTE_PATTERN = /POST \/auth|\/status|\/invites(?!.*link)/;

/** `handleRequest` runs the default handler, for an override that delays or loses its response. */
type Override = (
  request: ApiRequest,
  handleRequest: () => ApiResponse,
) => ApiResponse | Promise<ApiResponse>;

function matchesRoute(pattern: string, methodAndPath: string): boolean {
  return (
    pattern === '*' || new RegExp(`^${pattern.replace(/:\w+/g, '[^/]+')}$`).test(methodAndPath)
  );
}

function waitForResponse(
  response: ApiResponse | Promise<ApiResponse>,
  { signal, timeout }: InternalAxiosRequestConfig,
): Promise<ApiResponse> {
  return new Promise((resolve, reject) => {
    const failRequest = () => finishRequest(NETWORK_FAILURE);
    const timeoutId = setTimeout(failRequest, timeout);
    function finishRequest(result: ApiResponse) {
      clearTimeout(timeoutId);
      signal?.removeEventListener?.('abort', failRequest);
      resolve(result);
    }
    signal?.addEventListener?.('abort', failRequest);
    Promise.resolve(response).then(finishRequest, reject);
  });
}

export type InMemoryApi = ReturnType<typeof createInMemoryApi>;

/** One user's part of the server, without its validation, deadlines or notices. */
export function createInMemoryApi(initialData: Partial<ApiData> = {}) {
  const data: ApiData = {
    user: buildUser(),
    sessionTokens: [],
    pushToken: null,
    contacts: [buildContact()],
    trips: [],
    positions: {},
    startPoints: [],
    watching: { travellers: [], invites: [] },
    weather: buildWeather(),
    invites: {},
    statuses: {},
    ...JSON.parse(JSON.stringify(initialData)),
  };
  const routes = {
    ...createAccountRoutes(data),
    ...createWatchingRoutes(data),
    ...createTripRoutes(data),
  };
  const sockets = createSocketServer(data);
  const requests: ApiRequest[] = [];
  let overrides: { pattern: string; handler: Override }[] = [];
  let clockOffsetMs = 0;

  function parseRequest(config: InternalAxiosRequestConfig): ApiRequest {
    const method = String(config.method).toUpperCase();
    const path = String(config.url);
    const route = Object.keys(routes).find((pattern) => matchesRoute(pattern, `${method} ${path}`));
    if (!route) throw new Error(`No route matches ${method} ${path}`);
    return {
      method,
      path,
      route,
      id: path.split('/')[2] ?? '',
      query: config.params ?? {},
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      sessionToken: config.headers.get('Authorization')?.toString().replace('Bearer ', ''),
      idempotencyKey: config.headers.get('Idempotency-Key')?.toString(),
    };
  }

  function handleRequest(request: ApiRequest): ApiResponse {
    const isAuthorized =
      PUBLIC_ROUTE_PATTERN.test(request.route) ||
      data.sessionTokens.includes(request.sessionToken ?? '');
    const response = isAuthorized
      ? routes[request.route]?.(request)
      : errorResponse(401, 'Sign in again.');
    const headers = { date: new Date(Date.now() + clockOffsetMs).toUTCString() };
    // Copied, so that a delayed response does not reflect later changes to `data`.
    return { ...JSON.parse(JSON.stringify(response)), headers };
  }

  const httpAdapter: AxiosAdapter = async (config) => {
    const request = parseRequest(config);
    requests.push(request);
    const override = overrides.findLast(({ pattern }) =>
      matchesRoute(pattern, `${request.method} ${request.path}`),
    );
    const {
      status,
      body,
      headers = {},
    } = await waitForResponse(
      override ? override.handler(request, () => handleRequest(request)) : handleRequest(request),
      config,
    );

    if (status === NETWORK_FAILURE.status)
      throw new AxiosError('Network Error', 'ERR_NETWORK', config);
    const text = typeof body === 'string' ? body : (JSON.stringify(body) ?? '');
    const response = { status, statusText: '', data: text, headers, config };
    if (status >= 400) throw new AxiosError('Request failed', undefined, config, null, response);
    return response;
  };

  const publish = (topic: 'trip' | 'contacts' | 'watching') =>
    sockets.sendMessage('/live', { topic });

  return {
    data,
    requests,
    transport: { httpAdapter, openSocket: sockets.openSocket },
    closeSockets: sockets.closeSockets,
    countSockets: sockets.countSockets,
    publish,
    findRequests: (pattern: string) =>
      requests.filter(({ method, path }) => matchesRoute(pattern, `${method} ${path}`)),
    /** `pattern` is a route such as `POST /trips/:id/back`, or `*`. Returns a restore function. */
    override(pattern: string, handler: Override) {
      const override = { pattern, handler };
      overrides.push(override);
      return () => {
        overrides = overrides.filter((candidate) => candidate !== override);
      };
    },
    /** Sets the Date header of later responses `offsetMs` after the phone's time. */
    setClockOffset(offsetMs: number) {
      clockOffsetMs = offsetMs;
    },
    /** Changes the newest trip, as a contact, the deadline or the owner link would. */
    updateTrip(changes: Partial<TripResponse>) {
      data.trips = data.trips.map((trip, index) => (index === 0 ? { ...trip, ...changes } : trip));
      publish('trip');
    },
    /** A null `status` revokes the token. */
    publishStatus(token: string, status: StatusResponse | null) {
      if (status) {
        data.statuses[token] = status;
        sockets.sendMessage(`/status/${token}/live`, status);
      } else {
        delete data.statuses[token];
        sockets.closeSockets(`/status/${token}/live`, 4404);
      }
    },
  };
}
