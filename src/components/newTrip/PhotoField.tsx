import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { RADII } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { useSystemActions } from '@/hooks/useSystemActions';

interface PhotoFieldProps {
  photoUri: string | null;
  onChange: (photoUri: string | null) => void;
}

export function PhotoField({ photoUri, onChange }: PhotoFieldProps): ReactElement {
  const { camera, system } = useServices().adapters;
  const { openSettings } = useSystemActions();

  const replacePhoto = (newPhotoUri: string | null): void => {
    onChange(newPhotoUri);
    if (photoUri) camera.deletePhoto(photoUri).catch(system.reportError);
  };

  const capture = useMutation({
    networkMode: 'always',
    mutationFn: () => camera.takePhoto(),
    onSuccess: (result) => result.status === 'captured' && replacePhoto(result.uri),
    onError: (error) => system.reportError(error),
  });

  return (
    <View className="gap-2">
      <View className="flex-row gap-3">
        {photoUri !== null && (
          <Image
            accessible
            accessibilityLabel="Your departure photo"
            source={{ uri: photoUri }}
            cachePolicy="memory"
            style={{ width: 96, height: 96, borderRadius: RADII.input }}
          />
        )}
        <View className="flex-1 gap-2">
          <Button
            label={photoUri ? 'Retake photo' : 'Take a photo'}
            icon={Camera}
            variant="tinted"
            size={photoUri ? 'medium' : 'large'}
            isLoading={capture.isPending}
            onPress={() => capture.mutate()}
          />
          {photoUri !== null && (
            <Button
              label="Remove photo"
              variant="subdued"
              size="medium"
              onPress={() => replacePhoto(null)}
            />
          )}
        </View>
      </View>
      {capture.isError && <ErrorText message="The photo couldn’t be taken. Try again." />}
      {capture.data?.status === 'denied' && (
        <Banner
          tone="warning"
          title="Camera access is off"
          message="Allow it in Settings, or describe your clothing below."
          action={{ label: 'Open Settings', onPress: openSettings }}
        />
      )}
    </View>
  );
}
