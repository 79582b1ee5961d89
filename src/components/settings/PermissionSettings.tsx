import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { RowGroup } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { usePermissions } from '@/hooks/usePermissions';
import { useServices } from '@/hooks/useServices';
import {
  describeLocationPermission,
  describeNotificationPermission,
  type PermissionDescription,
} from '@/utils/permissionMessages';

interface PermissionRowProps {
  title: string;
  icon: LucideIcon;
  description: PermissionDescription;
  onPress: () => void;
}

function PermissionRow({ title, icon, description, onPress }: PermissionRowProps): ReactElement {
  return (
    <Row
      title={title}
      subtitle={description.detail}
      leading={<IconCircle icon={icon} />}
      trailing={<Badge label={description.label} tone={description.tone} />}
      onPress={onPress}
    />
  );
}

export function PermissionSettings(): ReactElement {
  const { adapters, permissions } = useServices();
  const { location, notifications } = usePermissions();

  const changeLocationPermission = (): Promise<unknown> =>
    location.status === 'undetermined' && location.isServiceEnabled
      ? permissions.requestLocation()
      : adapters.system.openSettings();

  const changeNotificationPermission = (): Promise<unknown> => {
    if (notifications.status === 'undetermined') return permissions.requestNotifications();
    return notifications.status === 'granted' && !notifications.canScheduleExactAlarms
      ? adapters.notifier.openExactAlarmSettings()
      : adapters.system.openSettings();
  };

  return (
    <Section title="Permissions">
      <RowGroup>
        <PermissionRow
          title="Location"
          icon={MapPin}
          description={describeLocationPermission(location)}
          onPress={changeLocationPermission}
        />
        <PermissionRow
          title="Notifications"
          icon={Bell}
          description={describeNotificationPermission(notifications)}
          onPress={changeNotificationPermission}
        />
      </RowGroup>
    </Section>
  );
}
