import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ToastHost } from '@/components/ui/ToastHost';
import { useThemeColors } from '@/hooks/useThemeColors';

export { RenderErrorScreen as ErrorBoundary } from '@/components/navigation/RenderErrorScreen';

export default function RootLayout(): ReactElement {
  const { background } = useThemeColors();
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <ThemeProvider value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}>
        <StatusBar style="auto" />
        <Stack screenOptions={{ headerShown: false, animation: 'fade' }} />
        <ToastHost />
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
