import type { UserResponse } from '@/types/api.generated';

export interface SessionState {
  user: UserResponse | null;
  token: string | null;
  /** The server ended the last session with a 401 response. */
  isExpired: boolean;
}

export const SIGNED_OUT_SESSION: SessionState = { user: null, token: null, isExpired: false };
