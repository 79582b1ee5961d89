import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useInviteAction } from '@/hooks/useInviteAction';

interface OptOutButtonProps {
  token: string;
  travellerName: string;
}

export function OptOutButton({ token, travellerName }: OptOutButtonProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const optOut = useInviteAction(token, () => setIsConfirming(false));

  const openConfirmation = (): void => {
    optOut.reset();
    setIsConfirming(true);
  };

  return (
    <>
      <Button
        label="Stop being a contact"
        variant="subdued"
        size="medium"
        onPress={openConfirmation}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Stop being a contact?"
          message={`You won’t be alerted if ${travellerName} is late, even on a trip they’re on now. We’ll tell them, so they can ask someone else.`}
          confirmLabel="Yes, stop alerting me"
          isDestructive
          isLoading={optOut.isPending}
          errorMessage={optOut.errorMessage}
          onConfirm={() => optOut.mutate('optOut')}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
