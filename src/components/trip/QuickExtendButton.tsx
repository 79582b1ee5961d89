import type { ReactElement } from 'react';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { QUICK_EXTENSION_MINUTES } from '@/constants/trip';
import { useServices } from '@/hooks/useServices';
import { useTripCommand } from '@/hooks/useTripCommand';
import { formatMinutes } from '@/utils/format';

export function QuickExtendButton({ size }: Pick<ButtonProps, 'size'>): ReactElement {
  const { currentTrip } = useServices();
  const { isPending, runCommand } = useTripCommand('extend');
  return (
    <Button
      label={`+${formatMinutes(QUICK_EXTENSION_MINUTES)}`}
      variant="tinted"
      size={size}
      className="flex-1"
      isLoading={isPending}
      onPress={() => void runCommand(() => currentTrip.extendBy(QUICK_EXTENSION_MINUTES))}
    />
  );
}
