import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getCalendars } from 'expo-localization';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { formatDay, formatTime } from '@/utils/format';

import type { DateTimePickerProps } from '../dateTimePicker';

export function IosDateTimePicker({ onChange, ...props }: DateTimePickerProps): ReactElement {
  return (
    <View className="items-center">
      <DateTimePicker
        {...props}
        mode="datetime"
        display="spinner"
        onValueChange={(_event, date) => onChange(date)}
      />
    </View>
  );
}

/** Android has no combined dialog. Each dialog changes only its own part of `value`. */
export function AndroidDateTimePicker({
  accessibilityLabel,
  onChange,
  ...props
}: DateTimePickerProps): ReactElement {
  const fields = [
    { mode: 'date', icon: Calendar, label: formatDay(props.value) },
    { mode: 'time', icon: Clock, label: formatTime(props.value) },
  ] as const;

  return (
    <View className="flex-row gap-3">
      {fields.map(({ mode, icon, label }) => (
        <Button
          key={mode}
          className="flex-1"
          variant="tinted"
          icon={icon}
          label={label}
          accessibilityLabel={`${accessibilityLabel}: ${label}`}
          onPress={() =>
            DateTimePickerAndroid.open({
              ...props,
              mode,
              is24Hour: getCalendars()[0].uses24hourClock === true,
              onValueChange: (_event, date) => onChange(date),
            })
          }
        />
      ))}
    </View>
  );
}
