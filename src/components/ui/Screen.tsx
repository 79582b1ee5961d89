import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRefreshControlProps } from '@/hooks/useRefreshControlProps';

/** The frame of a screen: background, top safe area and keyboard avoidance. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

interface ScreenContentProps {
  children: ReactNode;
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  /** Set it if neither a tab bar nor a ScreenFooter is below the content. */
  hasBottomInset?: boolean;
}

export function ScreenContent({
  children,
  onRefresh,
  hasBottomInset = false,
}: ScreenContentProps): ReactElement {
  const insets = useSafeAreaInsets();
  const refreshControlProps = useRefreshControlProps(onRefresh);
  return (
    <ScrollView
      className="flex-1"
      contentContainerClassName="grow"
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <RefreshControl {...refreshControlProps} />}
    >
      <View
        className="grow gap-3 px-5 pb-5 pt-1"
        style={{ marginBottom: hasBottomInset ? insets.bottom : 0 }}
      >
        {children}
      </View>
    </ScrollView>
  );
}

/** Actions pinned above the home indicator. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="gap-2.5 border-t border-divider bg-surface px-5 pt-3"
      style={{ paddingBottom: Math.max(insets.bottom, 12) }}
    >
      {children}
    </View>
  );
}
