import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { FormField } from '@/components/ui/FormField';
import { FormSheet } from '@/components/ui/FormSheet';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useServices } from '@/hooks/useServices';
import { queryKeys } from '@/services/queryKeys';
import type { ContactAction, StatusResponse } from '@/types/api.generated';
import { contactActionSchema } from '@/utils/formSchemas';
import { playSuccessHaptic } from '@/utils/haptics';

import { ACTION_CONFIRMATIONS } from './contactActions';

interface ContactActionSheetProps {
  token: string;
  status: StatusResponse;
  action: ContactAction;
  onClose: () => void;
}

/** Stays open with its note if a live update withdraws `action`. */
export function ContactActionSheet({
  token,
  status,
  action,
  onClose,
}: ContactActionSheetProps): ReactElement {
  const services = useServices();
  const { title, message, noteHint, button } = ACTION_CONFIRMATIONS[action];
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(contactActionSchema),
    defaultValues: { note: '' },
  });
  const request = useApiMutation(
    (note: string) => services.status.recordAction(token, action, note || undefined),
    {
      invalidatedKeys: [queryKeys.status(token)],
      onSuccess: () => {
        playSuccessHaptic();
        onClose();
      },
    },
  );
  const isWithdrawn = !status.available_actions.includes(action) && !request.isPending;

  return (
    <FormSheet
      title={title}
      message={message}
      submitButton={{
        ...button,
        isLoading: request.isPending,
        isDisabled: isWithdrawn,
        onPress: handleSubmit(({ note }) => request.mutate(note)),
      }}
      isDirty={formState.isDirty}
      errorMessage={isWithdrawn ? `This just changed: ${status.headline}.` : request.errorMessage}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="note"
        label="Note for the others (optional)"
        hint={noteHint}
        multiline
      />
    </FormSheet>
  );
}
