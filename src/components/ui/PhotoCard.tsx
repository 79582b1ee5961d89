import { Image, type ImageSource } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ErrorCard } from './ErrorCard';
import { TitledCard } from './TitledCard';

const INITIAL_ASPECT_RATIO = 3 / 4;

/** A departure photo, uncropped. It is not cached on disk, because access to it can end. */
export function PhotoCard({ source }: { source: ImageSource }): ReactElement {
  const [aspectRatio, setAspectRatio] = useState(INITIAL_ASPECT_RATIO);
  const [hasFailed, setHasFailed] = useState(false);

  return (
    <TitledCard title="Clothing and gear at departure">
      {hasFailed ? (
        <ErrorCard
          title="Couldn’t load the photo"
          message="Check your connection."
          onRetry={() => setHasFailed(false)}
        />
      ) : (
        <View className="overflow-hidden rounded-chip bg-muted">
          <Image
            accessible
            accessibilityLabel="Departure photo"
            source={source}
            cachePolicy="memory"
            style={{ width: '100%', aspectRatio }}
            onLoad={({ source: { width, height } }) => setAspectRatio(width / height)}
            onError={() => setHasFailed(true)}
          />
        </View>
      )}
    </TitledCard>
  );
}
