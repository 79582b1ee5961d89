import { useEffect, type ReactElement, type ReactNode } from 'react';

import { playWarningHaptic } from '@/utils/haptics';

import { Button } from './Button';
import { ErrorText } from './ErrorText';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  /** The consequence of confirming. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onClose: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  errorMessage?: string;
  children?: ReactNode;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onClose,
  isDestructive = false,
  isLoading,
  isDisabled,
  errorMessage,
  children,
}: ConfirmSheetProps): ReactElement {
  useEffect(() => {
    if (isDestructive) playWarningHaptic();
  }, [isDestructive]);

  return (
    <Sheet
      title={title}
      isTitleCentered
      onClose={onClose}
      footer={
        <>
          {errorMessage !== undefined && <ErrorText message={errorMessage} />}
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isLoading}
            isDisabled={isDisabled}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="ghost" size="medium" onPress={onClose} />
        </>
      }
    >
      <Text color="secondary" className="text-center">
        {message}
      </Text>
      {children}
    </Sheet>
  );
}
