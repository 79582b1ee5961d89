import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { AccessibilityInfo, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SignInButton } from '@/components/signIn/SignInButton';
import { Wordmark } from '@/components/signIn/Wordmark';
import { Banner } from '@/components/ui/Banner';
import { DuskScene } from '@/components/ui/DuskScene';
import { LightStatusBar } from '@/components/ui/LightStatusBar';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';

const ERROR_MESSAGE = 'Sign-in failed, try again';
const MIN_DISPLAY_HEADLINE_WIDTH = 360;

export default function SignInScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const { adapters, session } = useServices();
  const { user, isExpired } = useSession();
  const signIn = useMutation({
    mutationFn: () => session.signIn(),
    onError: () => AccessibilityInfo.announceForAccessibility(ERROR_MESSAGE),
  });

  return (
    <ScrollView bounces={false} className="flex-1 bg-ridge-near" contentContainerClassName="grow">
      <LightStatusBar />
      <View className="min-h-52 grow gap-4 px-6 pb-4" style={{ paddingTop: insets.top + 16 }}>
        <DuskScene />
        <Wordmark />
        {signIn.isError && <Banner tone="danger" title={ERROR_MESSAGE} />}
        {isExpired && (
          <Banner
            tone="warning"
            title="You’ve been signed out"
            message="An alert that was set is still set. Sign in again to end or extend your trip."
          />
        )}
      </View>
      <View className="gap-3 px-6 pt-4" style={{ paddingBottom: insets.bottom + 20 }}>
        <Text
          variant={width < MIN_DISPLAY_HEADLINE_WIDTH ? 'heading' : 'display'}
          color="white"
          role="heading"
        >
          Going out alone?{'\n'}Leave word first.
        </Text>
        <Text variant="lead" color="sky-text" className="mb-4">
          Say when you’ll be back. If you’re not, we alert your people, even with your phone off.
        </Text>
        <SignInButton
          provider={adapters.identityProvider.provider}
          isLoading={signIn.isPending || user !== null}
          onPress={() => signIn.mutate()}
        />
        <Text variant="caption" color="sky-text" className="text-center">
          Location is used only during a trip.
        </Text>
      </View>
    </ScrollView>
  );
}
