import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { ScreenFooter } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { MINUTE_MS } from '@/constants/time';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';
import type { TripStartState } from '@/hooks/useTripStart';
import type { TripPlan } from '@/types/trip';
import { formatTimeWithDay } from '@/utils/format';
import { createTripPlan, type TripDraft } from '@/utils/tripDraft';
import { joinContactNames } from '@/utils/tripMessages';

// Longer names would make the pinned footer cover the form on a small screen.
const MAX_NAMES_LENGTH = 48;

function AlertSentence({ plan, nowMs }: { plan: TripPlan; nowMs: number }): ReactElement {
  const isOnline = useIsOnline();
  const isSingular = plan.contacts.length === 1;
  const names = joinContactNames(plan.contacts);
  const count = isSingular ? 'your contact' : `your ${plan.contacts.length} contacts`;
  const deadlineAtMs = Date.parse(plan.return_at) + plan.grace_min * MINUTE_MS;
  return (
    <Text className="text-center">
      If you’re not back, {names.length > MAX_NAMES_LENGTH ? count : names}{' '}
      {isSingular ? 'hears' : 'hear'} at{' '}
      <Text variant="bodyStrong">{formatTimeWithDay(deadlineAtMs, nowMs)}</Text>
      {isOnline ? '.' : ', but only if you find signal first.'}
    </Text>
  );
}

interface StartFooterProps {
  draft: TripDraft;
  state: TripStartState;
  nowMs: number;
  onStart: () => void;
}

export function StartFooter({ draft, state, nowMs, onStart }: StartFooterProps): ReactElement {
  const { data: contacts } = useQuery(useServices().queries.contacts());
  const { plan, errorMessage } = createTripPlan(draft, nowMs);
  return (
    <ScreenFooter>
      {state.step === 'editing' && state.errorMessage !== undefined && (
        <ErrorText message={`Your trip didn’t start. ${state.errorMessage}`} />
      )}
      {plan && <AlertSentence plan={plan} nowMs={nowMs} />}
      <Button
        label="Start"
        isLoading={state.step === 'starting' || state.step === 'started'}
        disabledHint={contacts ? errorMessage : 'Your contacts haven’t loaded yet'}
        onPress={onStart}
      />
    </ScreenFooter>
  );
}
