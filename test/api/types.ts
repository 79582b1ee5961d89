import type {
  ContactResponse,
  InviteResponse,
  PositionReport,
  StartPointResponse,
  StatusResponse,
  TripResponse,
  UserResponse,
  WatchingResponse,
  WeatherBrief,
} from '@/types/api.generated';

export interface ApiData {
  user: UserResponse;
  sessionTokens: string[];
  pushToken: string | null;
  contacts: ContactResponse[];
  /** Newest first. */
  trips: TripResponse[];
  /** By trip id, oldest first. */
  positions: Record<string, PositionReport[]>;
  startPoints: StartPointResponse[];
  watching: WatchingResponse;
  /** Null makes `GET /weather` answer 503. */
  weather: WeatherBrief | null;
  /** By token. */
  invites: Record<string, InviteResponse>;
  statuses: Record<string, StatusResponse>;
}

export interface ApiRequest {
  method: string;
  path: string;
  /** The matching route, such as `POST /trips/:id/back`. */
  route: string;
  /** The path's second segment: an id or a token. */
  id: string;
  query: Record<string, unknown>;
  body: any;
  sessionToken: string | undefined;
  idempotencyKey: string | undefined;
}

export interface ApiResponse {
  status: number;
  body?: unknown;
  headers?: Record<string, string>;
}

export type Routes = Record<string, (request: ApiRequest) => ApiResponse>;

export function jsonResponse(body: unknown): ApiResponse {
  return { status: 200, body };
}

export function errorResponse(status: number, message: string, code = 'error'): ApiResponse {
  return { status, body: { code, message } };
}

export const NO_CONTENT: ApiResponse = { status: 204 };
export const NOT_FOUND = errorResponse(404, 'Not available', 'not_found');
/** The connection fails without a response. */
export const NETWORK_FAILURE: ApiResponse = { status: 0 };
