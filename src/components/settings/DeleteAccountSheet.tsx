import { useEffect, useState, type ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { FormSheet } from '@/components/ui/FormSheet';
import { TextField } from '@/components/ui/TextField';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useCurrentTrip } from '@/hooks/useCurrentTrip';
import { useServices } from '@/hooks/useServices';
import { showToast } from '@/stores/toastStore';
import { deleteConfirmationSchema } from '@/utils/formSchemas';
import { playWarningHaptic } from '@/utils/haptics';

function RunningTripWarning(): ReactElement | null {
  const trip = useCurrentTrip();
  if (!trip || trip.details.ended_at !== null) return null;
  return trip.isOverdueConfirmed ? (
    <Banner
      tone="danger"
      title="Your trip is overdue"
      message="Your contacts won’t hear that you’re safe, and lose your last position. Tap “I’m back” first."
    />
  ) : (
    <Banner
      tone="warning"
      title="This ends your running trip"
      message="No one is told, and no one will be alerted if you’re late."
    />
  );
}

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { session } = useServices();
  const [confirmation, setConfirmation] = useState('');
  const deletion = useApiMutation(() => session.deleteAccount(), {
    onSuccess: () => showToast('Your account and its data are deleted'),
  });

  useEffect(() => playWarningHaptic(), []);

  return (
    <FormSheet
      title="Delete account and all data?"
      message="Your trips, positions, photos and contacts are deleted for good. You stay an email contact for people you watch."
      submitButton={{
        label: 'Delete account',
        variant: 'danger',
        isDisabled: !deleteConfirmationSchema.safeParse(confirmation).success,
        isLoading: deletion.isPending,
        onPress: () => deletion.mutate(),
      }}
      isDirty={false}
      errorMessage={deletion.errorMessage}
      onClose={onClose}
    >
      <RunningTripWarning />
      <TextField
        label="Type DELETE to confirm"
        value={confirmation}
        onChangeText={setConfirmation}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </FormSheet>
  );
}
