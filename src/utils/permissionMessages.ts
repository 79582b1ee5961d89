import type { Tone } from '@/constants/theme';
import type { LocationPermission, NotificationPermission } from '@/types/permissions';

export interface PermissionDescription {
  label: string;
  tone: Tone;
  detail: string;
}

export function describeLocationPermission(permission: LocationPermission): PermissionDescription {
  const detail = 'Used only during a trip';
  if (!permission.isServiceEnabled) {
    return { label: 'Off', tone: 'warning', detail: 'Switched off for the whole phone' };
  }
  if (permission.status === 'undetermined') return { label: 'Turn on', tone: 'primary', detail };
  if (permission.status === 'denied') {
    return { label: 'Off', tone: 'warning', detail: 'Contacts see only your start point' };
  }
  return permission.isPrecise
    ? { label: 'On', tone: 'success', detail }
    : { label: 'Limited', tone: 'warning', detail: 'Approximate, so positions can be far off' };
}

export function describeNotificationPermission(
  permission: NotificationPermission,
): PermissionDescription {
  const detail = 'For reminders and alerts';
  if (permission.status === 'undetermined') return { label: 'Turn on', tone: 'primary', detail };
  if (permission.status === 'denied') {
    return { label: 'Off', tone: 'warning', detail: 'No reminders. Contacts are still alerted.' };
  }
  return permission.canScheduleExactAlarms
    ? { label: 'On', tone: 'success', detail }
    : { label: 'Limited', tone: 'warning', detail: 'Allow alarms, or reminders may be late' };
}
