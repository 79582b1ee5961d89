import type { LocationPermission, NotificationPermission } from '@/types/permissions';

export interface DeviceState {
  isOnline: boolean;
  isForeground: boolean;
}

export interface Permissions {
  location: LocationPermission;
  notifications: NotificationPermission;
}

export const UNDETERMINED_PERMISSIONS: Permissions = {
  location: { status: 'undetermined', isPrecise: true, isServiceEnabled: true },
  notifications: { status: 'undetermined', canScheduleExactAlarms: false },
};
