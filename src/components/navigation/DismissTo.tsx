import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

/** A Redirect that pops to href if it is already in the stack, instead of adding it again. */
export function DismissTo({ href }: { href: string }): null {
  useFocusEffect(useCallback(() => router.dismissTo(href), [href]));
  return null;
}
