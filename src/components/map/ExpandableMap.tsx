import Maximize2 from 'lucide-react-native/icons/maximize-2';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MapViewProps } from '@/adapters/map';
import { IconButton } from '@/components/ui/IconButton';
import { LightStatusBar } from '@/components/ui/LightStatusBar';

import { TripMap } from './TripMap';

type ExpandableMapProps = Pick<MapViewProps, 'startPoint' | 'track' | 'lastPosition'>;

/** A map at the top of a card. Only its full-screen version pans, so it never captures a scroll. */
export function ExpandableMap(props: ExpandableMapProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [isExpanded, setIsExpanded] = useState(false);
  const collapseMap = (): void => setIsExpanded(false);

  return (
    <View className="h-44 overflow-hidden rounded-t-card">
      <TripMap {...props} />
      <View className="absolute right-2 top-2">
        <IconButton
          icon={Maximize2}
          accessibilityLabel="Expand map"
          onPress={() => setIsExpanded(true)}
        />
      </View>
      {isExpanded && (
        <Modal
          statusBarTranslucent
          navigationBarTranslucent
          aria-label="Map"
          onRequestClose={collapseMap}
        >
          <LightStatusBar />
          <View className="flex-1 bg-ink" style={{ paddingTop: insets.top }}>
            <TripMap {...props} isInteractive bottomInset={insets.bottom} />
            <View className="absolute left-5" style={{ top: insets.top + 12 }}>
              <IconButton icon={X} accessibilityLabel="Close map" onPress={collapseMap} />
            </View>
          </View>
        </Modal>
      )}
    </View>
  );
}
