import { useStore } from 'zustand';

import type { SessionState } from '@/stores/sessionStore';

import { useServices } from './useServices';

export function useSession(): Omit<SessionState, 'token'> {
  return useStore(useServices().stores.session);
}
