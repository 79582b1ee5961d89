import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';

import { SwitchRow } from '@/components/ui/SwitchRow';
import { usePreferences } from '@/hooks/usePreferences';
import { useServices } from '@/hooks/useServices';

export function ScreenOffRecordingRow(): ReactElement {
  const { preferences } = useServices();
  const { isBackgroundTrackingEnabled } = usePreferences();
  return (
    <SwitchRow
      icon={Smartphone}
      title="Keep recording with the screen off"
      subtitle={
        isBackgroundTrackingEnabled
          ? 'During trips only. Uses more battery.'
          : 'Off: only while Bydusk is open.'
      }
      value={isBackgroundTrackingEnabled}
      onChange={(isEnabled) =>
        void preferences.updatePreferences({ isBackgroundTrackingEnabled: isEnabled })
      }
    />
  );
}
