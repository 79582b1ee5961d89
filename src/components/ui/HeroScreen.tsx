import type { ReactElement, ReactNode, Ref } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FIXED_COLORS } from '@/constants/theme';
import { useRefreshControlProps } from '@/hooks/useRefreshControlProps';

import { LightStatusBar } from './LightStatusBar';

interface HeroScreenProps {
  /** A dark color, which also fills the status bar and the overscroll area. */
  heroColor: string;
  /** Pinned below the status bar. */
  header?: ReactNode;
  /** The first child overlaps its last 44 points. */
  hero: ReactNode;
  onRefresh: () => Promise<unknown>;
  /** Set it if no tab bar is below the content. */
  hasBottomInset?: boolean;
  scrollViewRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function HeroScreen({
  heroColor,
  header,
  hero,
  onRefresh,
  hasBottomInset = false,
  scrollViewRef,
  children,
}: HeroScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const refreshControlProps = useRefreshControlProps(onRefresh);
  const heroFill = { backgroundColor: heroColor };

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <LightStatusBar />
      <View className="absolute inset-x-0 top-0 h-1/2" style={heroFill} />
      {header}
      <ScrollView
        ref={scrollViewRef}
        className="flex-1"
        contentContainerClassName="grow bg-background"
        // A Sheet among the children is in this view's responder chain.
        keyboardShouldPersistTaps="handled"
        refreshControl={<RefreshControl {...refreshControlProps} tintColor={FIXED_COLORS.white} />}
      >
        <View style={heroFill}>{hero}</View>
        <View
          className="-mt-11 gap-3 px-5 pb-5"
          style={{ marginBottom: hasBottomInset ? insets.bottom : 0 }}
        >
          {children}
        </View>
      </ScrollView>
    </View>
  );
}
