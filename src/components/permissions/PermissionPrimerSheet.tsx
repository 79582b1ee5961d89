import BellRing from 'lucide-react-native/icons/bell-ring';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { usePermissions } from '@/hooks/usePermissions';

import { ScreenOffRecordingRow } from './ScreenOffRecordingRow';

interface PermissionPrimerSheetProps {
  onContinue: () => void;
  onClose: () => void;
}

export function PermissionPrimerSheet({
  onContinue,
  onClose,
}: PermissionPrimerSheetProps): ReactElement {
  const { location, notifications } = usePermissions();
  return (
    <Sheet
      title="One step before you start"
      onClose={onClose}
      footer={<Button label="Continue" onPress={onContinue} />}
    >
      <Text color="secondary">
        Your phone will ask for permission next. Your trip starts whatever you answer.
      </Text>
      <View className="gap-1">
        {location.status === 'undetermined' && (
          <Row
            leading={<IconCircle icon={MapPin} />}
            title="Location, during trips only"
            subtitle="Your contacts can see your last position. Nothing is recorded between trips."
          />
        )}
        {notifications.status === 'undetermined' && (
          <Row
            leading={<IconCircle icon={BellRing} />}
            title="Notifications"
            subtitle="A reminder before you’re due, so no one is alerted by mistake."
          />
        )}
        {location.status !== 'denied' && (
          <>
            <Divider />
            <ScreenOffRecordingRow />
          </>
        )}
      </View>
    </Sheet>
  );
}
