import { replaceEqualDeep } from '@tanstack/react-query';

import { createSerialTask } from '@/utils/serialTask';

import type { ServiceContext } from './context';

/** No method rejects, because a permission must never block a trip's start. */
export interface PermissionsService {
  refreshPermissions(): Promise<void>;
  requestLocation(): Promise<void>;
  requestNotifications(): Promise<void>;
}

export function createPermissionsService(context: ServiceContext): PermissionsService {
  const { adapters, stores, reportError } = context;

  const refreshPermissions = createSerialTask(async () => {
    const [location, notifications] = await Promise.all([
      adapters.location.getPermission(),
      adapters.notifier.getPermission(),
    ]);
    stores.permissions.setState((state) => replaceEqualDeep(state, { location, notifications }));
  }, reportError);

  return {
    refreshPermissions,
    requestLocation: () =>
      adapters.location.requestPermission().catch(reportError).then(refreshPermissions),
    requestNotifications: () =>
      adapters.notifier.requestPermission().catch(reportError).then(refreshPermissions),
  };
}
