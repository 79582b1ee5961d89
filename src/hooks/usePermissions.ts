import { useStore } from 'zustand';

import type { Permissions } from '@/stores/deviceStore';

import { useServices } from './useServices';

export function usePermissions(): Permissions {
  return useStore(useServices().stores.permissions);
}
