import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { useThemeColors } from '@/hooks/useThemeColors';

import { IconCircle } from './Icon';
import { Row } from './Row';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon: LucideIcon;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({
  title,
  subtitle,
  icon,
  value,
  onChange,
}: SwitchRowProps): ReactElement {
  const colors = useThemeColors();
  return (
    <Row
      title={title}
      subtitle={subtitle}
      leading={<IconCircle icon={icon} />}
      trailing={
        <Switch
          aria-label={title}
          value={value}
          onValueChange={onChange}
          hitSlop={12}
          thumbColor={colors.white}
          trackColor={{ false: colors.outline, true: colors.primary }}
        />
      }
    />
  );
}
