/** `denied` means that the user refused; `undetermined`, that the system has not asked yet. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface LocationPermission {
  status: PermissionStatus;
  /** False if the user granted approximate location only. */
  isPrecise: boolean;
  /** False if location services are switched off for the whole device. */
  isServiceEnabled: boolean;
}

export interface NotificationPermission {
  status: PermissionStatus;
  /** False only on Android, without the exact-alarm permission. */
  canScheduleExactAlarms: boolean;
}
