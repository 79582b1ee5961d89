import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, ScrollView, TextInput, View } from 'react-native';

const FIELD_LABEL_HEIGHT = 28;

/** Scrolls to the focused field once the keyboard has shortened the sheet, which iOS does not do. */
export function SheetScrollView({ children }: { children: ReactNode }): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) =>
        scrollViewRef.current?.scrollTo({ y: Math.max(0, top - FIELD_LABEL_HEIGHT) }),
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      className="grow-0"
    >
      <View ref={contentRef} collapsable={false} className="gap-3 px-5 pb-2">
        {children}
      </View>
    </ScrollView>
  );
}
