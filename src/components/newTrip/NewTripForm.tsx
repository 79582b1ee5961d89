import { useQueries } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactElement } from 'react';

import { DismissTo } from '@/components/navigation/DismissTo';
import { PermissionPrimerSheet } from '@/components/permissions/PermissionPrimerSheet';
import { Banner } from '@/components/ui/Banner';
import { ScreenContent } from '@/components/ui/Screen';
import { ACTIVE_TRIP_PATH } from '@/constants/paths';
import { SECOND_MS } from '@/constants/time';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useCurrentTrip } from '@/hooks/useCurrentTrip';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';
import { useTripDraft } from '@/hooks/useTripDraft';
import { useTripStart } from '@/hooks/useTripStart';
import type { TripResponse, UserResponse } from '@/types/api.generated';

import { DiscardGuard } from './DiscardGuard';
import { OptionRows } from './OptionRows';
import { StartFooter } from './StartFooter';
import { StartPointCard } from './StartPointCard';
import { StartPointSheet } from './StartPointSheet';
import { TimingCard } from './TimingCard';

const CLOCK_INTERVAL_MS = 10 * SECOND_MS;

interface NewTripFormProps {
  /** The trip that supplies the default values. */
  sourceTrip: TripResponse | null;
  user: UserResponse;
}

export function NewTripForm({ sourceTrip, user }: NewTripFormProps): ReactElement {
  const { queries } = useServices();
  const isOnline = useIsOnline();
  const nowMs = useCurrentTime(CLOCK_INTERVAL_MS);
  const editor = useTripDraft(sourceTrip, user);
  const { draft } = editor;
  const { state, requestStart, confirmPrimer, closePrimer } = useTripStart(draft);
  const [isChoosingPoint, setIsChoosingPoint] = useState(false);

  // No request while the sheet is open, where each keystroke can be a new point.
  const weatherPoints =
    user.is_weather_enabled && draft.startPoint && !isChoosingPoint ? [draft.startPoint] : [];
  const [weatherQuery] = useQueries({
    queries: weatherPoints.map((point) => queries.weather(point)),
  });

  // The form stays during the `starting` step, so that a rejection loses no input.
  const isInProgress = useCurrentTrip()?.isInProgress ?? false;
  const shouldLeave = state.step === 'started' || (isInProgress && state.step !== 'starting');

  return (
    <>
      <ScreenContent>
        {!isOnline && (
          <Banner
            tone="warning"
            icon={CloudOff}
            title="No signal. You can start, but no alert is set until your phone reconnects."
          />
        )}
        <StartPointCard draft={draft} onPress={() => setIsChoosingPoint(true)} />
        <TimingCard editor={editor} weather={weatherQuery?.data} nowMs={nowMs} />
        <OptionRows editor={editor} />
      </ScreenContent>
      <StartFooter draft={draft} state={state} nowMs={nowMs} onStart={requestStart} />
      {isChoosingPoint && (
        <StartPointSheet editor={editor} onClose={() => setIsChoosingPoint(false)} />
      )}
      {state.step === 'primer' && (
        <PermissionPrimerSheet onContinue={confirmPrimer} onClose={closePrimer} />
      )}
      <DiscardGuard isEnabled={editor.isDirty && !shouldLeave} photoUri={draft.photoUri} />
      {shouldLeave && <DismissTo href={ACTIVE_TRIP_PATH} />}
    </>
  );
}
