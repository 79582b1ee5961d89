import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useThemeColors } from '@/hooks/useThemeColors';

import { ErrorText } from './ErrorText';
import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  errorMessage?: string;
  hint?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  errorMessage,
  hint,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  const focusClass = isFocused ? 'border-primary' : 'border-divider';
  const borderClass = errorMessage ? 'border-danger-text' : focusClass;
  const heightClass = props.multiline ? 'min-h-[88px] py-3' : 'min-h-[52px]';

  return (
    <View className="gap-1.5">
      <Text variant="captionStrong" color="secondary">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        className={`rounded-input border-[1.5px] bg-muted px-3.5 font-regular text-[16px] text-content ${borderClass} ${heightClass}`}
        placeholderTextColor={colors.placeholder}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {errorMessage ? (
        <ErrorText message={errorMessage} />
      ) : (
        hint !== undefined && (
          <Text variant="caption" color="secondary">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}
