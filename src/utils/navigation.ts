import { router } from 'expo-router';

import { HOME_PATH } from '@/constants/paths';

/** Pops the stack, or opens Home if a link made the current screen the first one. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace(HOME_PATH);
}
