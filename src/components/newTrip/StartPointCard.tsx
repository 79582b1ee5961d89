import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TripMap } from '@/components/map/TripMap';
import { Card } from '@/components/ui/Card';
import { DuskScene } from '@/components/ui/DuskScene';
import { IconCircle } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatCoordinates } from '@/utils/format';
import type { TripDraft } from '@/utils/tripDraft';

function describeStartPoint(draft: TripDraft): { title: string; subtitle: string } {
  if (!draft.startPoint) return { title: 'Start point', subtitle: 'Where you set out' };
  const title = draft.startLabel.trim() || 'Start point';
  if (draft.textErrors.startLabel ?? draft.textErrors.routeName) {
    return { title, subtitle: 'A name is too long' };
  }
  return { title, subtitle: draft.routeName.trim() || formatCoordinates(draft.startPoint) };
}

interface StartPointCardProps {
  draft: TripDraft;
  onPress: () => void;
}

export function StartPointCard({ draft, onPress }: StartPointCardProps): ReactElement {
  const { startPoint } = draft;
  const heightClass = startPoint ? 'min-h-16' : 'min-h-32';
  return (
    <Card className="grow">
      <Touchable onPress={onPress} className="grow">
        <View className={`pointer-events-none grow overflow-hidden rounded-t-card ${heightClass}`}>
          <View className="absolute inset-0">
            {startPoint ? <TripMap startPoint={startPoint} /> : <DuskScene />}
          </View>
        </View>
        <View className="px-4 py-0.5">
          <Row
            {...describeStartPoint(draft)}
            maxLineCount={1}
            leading={!startPoint && <IconCircle icon={Flag} />}
            trailing={
              <Text variant="bodyStrong" color="primary-text">
                {startPoint ? 'Change' : 'Choose'}
              </Text>
            }
          />
        </View>
      </Touchable>
    </Card>
  );
}
