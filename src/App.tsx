import './global.css';

import { GoogleSans_400Regular } from '@expo-google-fonts/google-sans/400Regular';
import { GoogleSans_600SemiBold } from '@expo-google-fonts/google-sans/600SemiBold';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';

import { ServicesContext } from '@/hooks/useServices';
import type { Services } from '@/services';

const routeContext = require.context('./app', true, /\.tsx$/);

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts({ GoogleSans_400Regular, GoogleSans_600SemiBold });
  const [isRestored, setIsRestored] = useState(false);
  // After a fontError the system font is used, so that a running trip can still be ended.
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void services.ready.then(() => setIsRestored(true));
  }, [services]);

  useEffect(() => {
    if (isReady) void SplashScreen.hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        <ExpoRoot context={routeContext} />
      </QueryClientProvider>
    </ServicesContext>
  );
}
