import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { FormField } from '@/components/ui/FormField';
import { FormSheet } from '@/components/ui/FormSheet';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useServices } from '@/hooks/useServices';
import { queryKeys } from '@/services/queryKeys';
import { contactSchema } from '@/utils/formSchemas';
import { playSuccessHaptic } from '@/utils/haptics';

/** Calls onClose after a cancel, or once the contacts query includes the new contact. */
export function AddContactSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { contacts } = useServices();
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(contactSchema),
    defaultValues: { contact_name: '', contact_email: '' },
  });
  const creation = useApiMutation(contacts.createContact, {
    invalidatedKeys: [queryKeys.contacts],
    onSuccess: () => {
      playSuccessHaptic();
      onClose();
    },
  });
  const submitForm = handleSubmit((values) => {
    if (!creation.isPending) creation.mutate(values);
  });

  return (
    <FormSheet
      title="Add a contact"
      message="We’ll email them an invite. They accept with one tap, and need no account."
      submitButton={{ label: 'Send invite', isLoading: creation.isPending, onPress: submitForm }}
      isDirty={formState.isDirty}
      errorMessage={creation.errorMessage}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="contact_name"
        label="Name"
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('contact_email')}
      />
      <FormField
        control={control}
        name="contact_email"
        label="Email"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
    </FormSheet>
  );
}
