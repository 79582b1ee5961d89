import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { useInviteAction, type InviteAction } from '@/hooks/useInviteAction';
import type { InviteResponse } from '@/types/api.generated';

interface InviteButtonsProps {
  token: string;
  acceptLabel: string;
  canDecline: boolean;
  onSuccess?: (invite: InviteResponse) => void;
}

export function InviteButtons({
  token,
  acceptLabel,
  canDecline,
  onSuccess,
}: InviteButtonsProps): ReactElement {
  const { mutate, isPending, variables, errorMessage } = useInviteAction(token, onSuccess);

  const getButtonProps = (action: InviteAction): Omit<ButtonProps, 'label'> => ({
    className: 'flex-1',
    isLoading: isPending && variables === action,
    isDisabled: isPending && variables !== action,
    onPress: () => mutate(action),
  });

  return (
    <View className="gap-2">
      {errorMessage !== undefined && <ErrorText message={errorMessage} />}
      <View className="flex-row gap-2">
        <Button label={acceptLabel} {...getButtonProps('linkInvite')} />
        {canDecline && (
          <Button label="Decline" variant="outline" {...getButtonProps('declineInvite')} />
        )}
      </View>
    </View>
  );
}
