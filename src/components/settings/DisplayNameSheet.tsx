import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { FormField } from '@/components/ui/FormField';
import { FormSheet } from '@/components/ui/FormSheet';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useServices } from '@/hooks/useServices';
import { displayNameSchema } from '@/utils/formSchemas';

interface DisplayNameSheetProps {
  displayName: string;
  onClose: () => void;
}

export function DisplayNameSheet({ displayName, onClose }: DisplayNameSheetProps): ReactElement {
  const update = useApiMutation(useServices().session.updateAccount, { onSuccess: onClose });
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(displayNameSchema),
    defaultValues: { display_name: displayName },
  });
  const submitForm = handleSubmit((values) => update.mutate(values));

  return (
    <FormSheet
      title="Your name"
      submitButton={{ label: 'Save', isLoading: update.isPending, onPress: submitForm }}
      isDirty={formState.isDirty}
      errorMessage={update.errorMessage}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="display_name"
        label="Name"
        hint="Contacts see it in invites and alerts. A full name helps rescuers."
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
    </FormSheet>
  );
}
