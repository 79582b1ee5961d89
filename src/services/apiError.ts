interface ApiErrorDetails {
  /** Null if no response arrived. */
  status: number | null;
  /** `code` and `message` of the server's error body; null if the response had no such body. */
  code: string | null;
  userMessage: string | null;
}

/** `message` reaches crash reports, so it holds only the status code. */
export class ApiError extends Error implements ApiErrorDetails {
  readonly status: number | null;
  readonly code: string | null;
  readonly userMessage: string | null;

  constructor({ status = null, code = null, userMessage = null }: Partial<ApiErrorDetails> = {}) {
    super(status === null ? 'API request got no response' : `API responded with status ${status}`);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.userMessage = userMessage;
  }
}

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** The server refused the request for good. A 4xx without the API's error body is a proxy's. */
export function isRejection(error: unknown): error is ApiError {
  if (!(error instanceof ApiError) || error.status === null || error.code === null) return false;
  return error.status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(error.status);
}

export function isServerError(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status !== null && error.status >= 500;
}

export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return 'Something went wrong. Try again.';
  if (error.status === null) return 'Can’t reach Bydusk. Check your signal and try again.';
  return error.userMessage ?? 'Bydusk isn’t responding right now. Try again in a moment.';
}
