import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Text } from './Text';

export function ErrorText({ message }: { message: string }): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Text role="alert" variant="caption" color="danger-text">
      {message}
    </Text>
  );
}
