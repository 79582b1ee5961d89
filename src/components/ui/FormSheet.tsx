import { useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { ErrorText } from './ErrorText';
import { Sheet } from './Sheet';
import { Text } from './Text';

const DISCARD_QUESTION = 'Discard what you typed?';

interface FormSheetProps {
  title: string;
  message?: string;
  submitButton: ButtonProps;
  /** If set, closing asks for confirmation. */
  isDirty: boolean;
  errorMessage?: string;
  onClose: () => void;
  children: ReactNode;
}

/** A Sheet with text fields. Its footer is one row, so that the fields fit above the keyboard. */
export function FormSheet({
  title,
  message,
  submitButton,
  isDirty,
  errorMessage,
  onClose,
  children,
}: FormSheetProps): ReactElement {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const requestClose = (): void => {
    if (!isDirty) return onClose();
    setIsConfirmingDiscard(true);
    AccessibilityInfo.announceForAccessibility(DISCARD_QUESTION);
  };

  // "Keep editing" takes the position of "Cancel", so a double tap discards nothing.
  const discardFooter = (
    <View key="discard" className="gap-2">
      <Text variant="bodyStrong">{DISCARD_QUESTION}</Text>
      <View className="flex-row gap-2">
        <Button
          label="Keep editing"
          variant="tinted"
          className="flex-1"
          onPress={() => setIsConfirmingDiscard(false)}
        />
        <Button label="Discard" variant="dangerTinted" className="flex-1" onPress={onClose} />
      </View>
    </View>
  );

  const submitFooter = (
    <View key="submit" className="gap-2">
      {errorMessage !== undefined && <ErrorText message={errorMessage} />}
      <View className="flex-row gap-2">
        <Button label="Cancel" variant="ghost" onPress={requestClose} />
        <Button className="flex-1" {...submitButton} />
      </View>
    </View>
  );

  return (
    <Sheet
      title={title}
      onClose={requestClose}
      footer={isConfirmingDiscard ? discardFooter : submitFooter}
    >
      {message !== undefined && <Text color="secondary">{message}</Text>}
      {children}
    </Sheet>
  );
}
