import type { InviteResponse } from '@/types/api.generated';

import type { ApiClient } from './apiClient';

export interface InvitesService {
  getInvite(token: string): Promise<InviteResponse>;
  declineInvite(token: string): Promise<InviteResponse>;
  optOut(token: string): Promise<InviteResponse>;
  /** Accepts the invite and links it to the signed-in account. */
  linkInvite(token: string): Promise<InviteResponse>;
}

// `token` can come from a deep link, so it must not be able to add path segments.
const getInvitePath = (token: string): string => `/invites/${encodeURIComponent(token)}`;

export function createInvitesService(api: ApiClient): InvitesService {
  return {
    getInvite: (token) => api.request('GET', getInvitePath(token)),
    declineInvite: (token) => api.request('POST', `${getInvitePath(token)}/decline`),
    optOut: (token) => api.request('POST', `${getInvitePath(token)}/opt-out`),
    linkInvite: (token) => api.request('POST', `${getInvitePath(token)}/link`),
  };
}
