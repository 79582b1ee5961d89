import { router } from 'expo-router';

/** Pops the stack, or opens Home if a link made the current screen the first one. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
