import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';

import { Banner } from './Banner';

interface ErrorCardProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function ErrorCard({ title, message, onRetry }: ErrorCardProps): ReactElement {
  return (
    <Banner
      tone="danger"
      icon={CircleAlert}
      title={title}
      message={message}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
