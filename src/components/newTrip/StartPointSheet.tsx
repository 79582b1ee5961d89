import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { TripMap } from '@/components/map/TripMap';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';
import type { TripDraftEditor } from '@/hooks/useTripDraft';
import { formatCoordinates } from '@/utils/format';

import { DraftTextField } from './DraftTextField';
import { RecentPoints } from './RecentPoints';

const COORDINATES_ERROR = 'Enter latitude, then longitude, like 46.5033, -121.4798.';

interface StartPointSheetProps {
  editor: TripDraftEditor;
  onClose: () => void;
}

export function StartPointSheet({ editor, onClose }: StartPointSheetProps): ReactElement {
  const { draft, updateDraft } = editor;
  const { adapters, queries } = useServices();
  const { data: recentPoints = [] } = useQuery(queries.startPoints());
  const isMapAvailable = useIsOnline() && Boolean(adapters.MapView);
  const [shouldShowError, setShouldShowError] = useState(true);
  const areCoordinatesInvalid = draft.coordinatesText.trim() !== '' && !draft.startPoint;

  return (
    <Sheet
      title="Start point"
      onClose={onClose}
      footer={
        <Button
          label="Done"
          onPress={areCoordinatesInvalid ? () => setShouldShowError(true) : onClose}
        />
      }
    >
      {recentPoints.length > 0 && (
        <RecentPoints
          points={recentPoints}
          selectedPoint={draft.startPoint}
          onSelect={(point) =>
            updateDraft({ coordinatesText: formatCoordinates(point), startLabel: undefined })
          }
        />
      )}
      <View className="gap-1.5">
        {isMapAvailable && (
          <View className="h-48 overflow-hidden rounded-card">
            <TripMap
              isInteractive
              startPoint={draft.startPoint}
              onSelectPoint={(point) => updateDraft({ coordinatesText: formatCoordinates(point) })}
            />
          </View>
        )}
        <Text variant="caption" color="secondary">
          {isMapAvailable
            ? 'Tap the map, or paste coordinates or a map link below.'
            : 'The map can’t load right now. Type or paste coordinates, such as from a compass or GPS app.'}
        </Text>
      </View>
      <TextField
        label="Coordinates"
        placeholder="Latitude, longitude"
        value={draft.coordinatesText}
        onChangeText={(coordinatesText) => {
          setShouldShowError(false);
          updateDraft({ coordinatesText });
        }}
        onBlur={() => setShouldShowError(true)}
        errorMessage={shouldShowError && areCoordinatesInvalid ? COORDINATES_ERROR : undefined}
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
      />
      <DraftTextField
        editor={editor}
        name="startLabel"
        label="Name of this point"
        placeholder="Trailhead, car park or boat ramp"
      />
      <DraftTextField editor={editor} name="routeName" label="Route name" placeholder="Optional" />
    </Sheet>
  );
}
