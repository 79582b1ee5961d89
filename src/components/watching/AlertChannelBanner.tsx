import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { usePermissions } from '@/hooks/usePermissions';
import { useServices } from '@/hooks/useServices';
import { useSystemActions } from '@/hooks/useSystemActions';

/** Tells a contact when alerts cannot arrive as notifications. Android has no push channel. */
export function AlertChannelBanner(): ReactElement | null {
  const { permissions } = useServices();
  const { openSettings } = useSystemActions();
  const { status } = usePermissions().notifications;

  if (Platform.OS === 'android') {
    return (
      <Banner
        tone="primary"
        icon={Mail}
        title="Alerts come by email"
        message="Let mail from Bydusk notify you, also during Do Not Disturb."
      />
    );
  }
  if (status === 'granted') return null;
  return status === 'undetermined' ? (
    <Banner
      tone="primary"
      icon={Bell}
      title="Let an alert wake you"
      message="Without notifications, you only get an email if someone is overdue."
      action={{ label: 'Turn on notifications', onPress: permissions.requestNotifications }}
    />
  ) : (
    <Banner
      tone="warning"
      icon={BellOff}
      title="Alerts come by email only"
      message="Notifications are off, so an alert may not wake you."
      action={{ label: 'Open Settings', onPress: openSettings }}
    />
  );
}
