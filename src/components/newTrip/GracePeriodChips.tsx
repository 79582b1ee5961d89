import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { GRACE_OPTIONS_MIN } from '@/constants/limits';
import { formatMinutes } from '@/utils/format';

type GraceMinutes = (typeof GRACE_OPTIONS_MIN)[number];

interface GracePeriodChipsProps {
  value: GraceMinutes;
  onChange: (value: GraceMinutes) => void;
}

export function GracePeriodChips({ value, onChange }: GracePeriodChipsProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Grace period" className="flex-row gap-1">
      {GRACE_OPTIONS_MIN.map((graceMin) => (
        <Chip
          key={graceMin}
          label={graceMin === 0 ? 'None' : formatMinutes(graceMin)}
          isSelected={graceMin === value}
          onPress={() => onChange(graceMin)}
        />
      ))}
    </View>
  );
}
