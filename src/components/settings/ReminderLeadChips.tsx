import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { formatMinutes } from '@/utils/format';

const LEAD_OPTIONS_MIN = [5, 15, 30, 60, 120];

interface ReminderLeadChipsProps {
  value: number[];
  onChange: (leadsMin: number[]) => void;
}

export function ReminderLeadChips({ value, onChange }: ReminderLeadChipsProps): ReactElement {
  const toggleLead = (leadMin: number): void =>
    onChange(
      value.includes(leadMin) ? value.filter((item) => item !== leadMin) : [...value, leadMin],
    );

  return (
    <View className="flex-row flex-wrap gap-1.5">
      {LEAD_OPTIONS_MIN.map((leadMin) => (
        <Chip
          key={leadMin}
          role="checkbox"
          label={formatMinutes(leadMin)}
          accessibilityLabel={`${formatMinutes(leadMin)} before`}
          isSelected={value.includes(leadMin)}
          onPress={() => toggleLead(leadMin)}
        />
      ))}
    </View>
  );
}
