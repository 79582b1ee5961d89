import * as Clipboard from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';

import { showToast } from '@/stores/toastStore';

import { IconButton } from './IconButton';

function copyText(text: string): Promise<void> {
  return Clipboard.setStringAsync(text).then(
    () => showToast(`Copied ${text}`),
    () => showToast('Couldn’t copy', 'danger'),
  );
}

export function CopyButton({ label, text }: { label: string; text: string }): ReactElement {
  return (
    <IconButton
      icon={Copy}
      variant="plain"
      accessibilityLabel={`Copy: ${label}`}
      onPress={() => void copyText(text)}
    />
  );
}
