import type { ContactAction, StatusResponse, WatchingResponse } from '@/types/api.generated';

import type { ApiClient } from './apiClient';

/** Other people's trips, as their contact sees them. */
export interface StatusService {
  getWatching(): Promise<WatchingResponse>;
  getStatus(token: string): Promise<StatusResponse>;
  recordAction(token: string, action: ContactAction, note?: string | null): Promise<StatusResponse>;
  /** Resolves a status's `photo_path` or `gpx_path`. */
  getFileUrl(path: string): string;
}

export function getStatusPath(token: string): string {
  return `/status/${encodeURIComponent(token)}`;
}

export function createStatusService(api: ApiClient): StatusService {
  return {
    getWatching: () => api.request('GET', '/watching'),
    getStatus: (token) => api.request('GET', getStatusPath(token)),
    recordAction: (token, action, note) =>
      api.request('POST', `${getStatusPath(token)}/${action}`, { data: { note } }),
    getFileUrl: api.getUrl,
  };
}
