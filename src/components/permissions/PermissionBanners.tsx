import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useCurrentTrip } from '@/hooks/useCurrentTrip';
import { usePermissions } from '@/hooks/usePermissions';
import { useServices } from '@/hooks/useServices';
import { useSystemActions } from '@/hooks/useSystemActions';

/** Warns that reminders will not show, or may be late. */
export function PermissionBanners(): ReactElement | null {
  const { permissions } = useServices();
  const { openSettings, openExactAlarmSettings } = useSystemActions();
  const { status, canScheduleExactAlarms } = usePermissions().notifications;
  const isInProgress = useCurrentTrip()?.isInProgress;

  if (status === 'denied' || (status === 'undetermined' && isInProgress)) {
    return (
      <Banner
        tone="warning"
        icon={BellOff}
        title="Reminders will not show"
        message="Notifications are off. Alerts to your contacts don’t depend on them."
        action={
          status === 'denied'
            ? { label: 'Open Settings', onPress: openSettings }
            : {
                label: 'Allow notifications',
                onPress: () => void permissions.requestNotifications(),
              }
        }
      />
    );
  }
  if (status === 'granted' && !canScheduleExactAlarms) {
    return (
      <Banner
        tone="warning"
        icon={AlarmClock}
        title="Reminders may be late"
        message="Allow alarms and reminders for Bydusk to get them on time."
        action={{
          label: 'Allow alarms',
          onPress: openExactAlarmSettings,
        }}
      />
    );
  }
  return null;
}
