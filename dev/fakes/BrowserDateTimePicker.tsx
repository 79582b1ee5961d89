import dayjs from 'dayjs';
import type { ReactElement } from 'react';

import type { DateTimePickerProps } from '@/adapters/dateTimePicker';
import { FONT_FAMILIES, RADII } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';

function formatInputValue(date: Date): string {
  return dayjs(date).format('YYYY-MM-DDTHH:mm');
}

export function BrowserDateTimePicker({
  accessibilityLabel,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DateTimePickerProps): ReactElement {
  const colors = useThemeColors();
  return (
    <input
      type="datetime-local"
      aria-label={accessibilityLabel}
      value={formatInputValue(value)}
      min={formatInputValue(minimumDate)}
      max={formatInputValue(maximumDate)}
      onChange={({ target }) => target.value && onChange(new Date(target.value))}
      style={{
        height: 52,
        padding: '0 14px',
        border: 0,
        borderRadius: RADII.input,
        background: colors.muted,
        color: colors.content,
        colorScheme: 'light dark',
        font: `17px ${FONT_FAMILIES.regular}`,
      }}
    />
  );
}
