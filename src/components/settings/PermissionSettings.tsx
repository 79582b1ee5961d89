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
import { useSystemActions } from '@/hooks/useSystemActions';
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
  const { permissions } = useServices();
  const { openSettings, openExactAlarmSettings } = useSystemActions();
  const { location, notifications } = usePermissions();

  const changeLocationPermission = (): void => {
    if (location.status === 'undetermined' && location.isServiceEnabled) {
      void permissions.requestLocation();
    } else {
      openSettings();
    }
  };

  const changeNotificationPermission = (): void => {
    const { status, canScheduleExactAlarms } = notifications;
    if (status === 'undetermined') void permissions.requestNotifications();
    else if (status === 'granted' && !canScheduleExactAlarms) openExactAlarmSettings();
    else openSettings();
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
