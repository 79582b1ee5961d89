import type {
  CreateSessionRequest,
  RegisterDeviceRequest,
  SessionResponse,
  UpdateAccountRequest,
  UserResponse,
} from '@/types/api.generated';

import type { ApiClient } from './apiClient';

export interface AccountService {
  createSession(body: CreateSessionRequest): Promise<SessionResponse>;
  deleteSession(token: string): Promise<void>;
  getAccount(): Promise<UserResponse>;
  updateAccount(body: UpdateAccountRequest): Promise<UserResponse>;
  deleteAccount(token: string): Promise<void>;
  registerDevice(body: RegisterDeviceRequest): Promise<void>;
  unregisterDevice(): Promise<void>;
}

export function createAccountService(api: ApiClient): AccountService {
  return {
    createSession: (data) => api.request('POST', '/auth/session', { data }),
    deleteSession: (token) => api.requestWithToken(token, 'DELETE', '/auth/session'),
    getAccount: () => api.request('GET', '/account'),
    updateAccount: (data) => api.request('PATCH', '/account', { data }),
    deleteAccount: (token) => api.requestWithToken(token, 'DELETE', '/account'),
    registerDevice: (data) => api.request('PUT', '/account/device', { data }),
    unregisterDevice: () => api.request('DELETE', '/account/device'),
  };
}
