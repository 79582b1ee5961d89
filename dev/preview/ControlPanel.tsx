import { create as createAxios } from 'axios';
import { useSyncExternalStore, type ReactElement } from 'react';

import { useCurrentTrip } from '@/hooks/useCurrentTrip';
import { ServicesContext } from '@/hooks/useServices';
import { useTracking } from '@/hooks/useTracking';
import { formatTimeWithDay } from '@/utils/format';

import { apiUrl, fakes, services } from './previewServices';

const STEP_DEGREES = 0.003;
const http = createAxios({ baseURL: apiUrl });

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

function Checkbox({ label, isChecked, onChange }: CheckboxProps): ReactElement {
  return (
    <label>
      <input type="checkbox" checked={isChecked} onChange={() => onChange(!isChecked)} /> {label}
    </label>
  );
}

function DeviceControls(): ReactElement {
  const { network, location, notifier } = fakes;
  return (
    <section>
      <h2>Phone</h2>
      <Checkbox
        label="Airplane mode"
        isChecked={!network.state.isOnline}
        onChange={(isChecked) => network.setOnline(!isChecked)}
      />
      <Checkbox
        label="Refuse location"
        isChecked={location.state.permission.status === 'denied'}
        onChange={(isChecked) => {
          const status = isChecked ? 'denied' : 'granted';
          location.setState({ permission: { ...location.state.permission, status } });
          void services.permissions.refreshPermissions();
        }}
      />
      <Checkbox
        label="Refuse notifications"
        isChecked={notifier.state.permission.status === 'denied'}
        onChange={(isChecked) => {
          const status = isChecked ? 'denied' : 'granted';
          notifier.setState({ permission: { ...notifier.state.permission, status } });
          void services.permissions.refreshPermissions();
        }}
      />
    </section>
  );
}

function TripControls(): ReactElement {
  const trip = useCurrentTrip();
  const { track } = useTracking();
  if (!trip || trip.details.ended_at !== null) {
    return (
      <section>
        <h2>Trip</h2>
        <p>Start a trip to get its controls.</p>
      </section>
    );
  }

  const emitNextPosition = (): void => {
    const { lat, lon } = track.at(-1) ?? trip.details.start_point;
    const bearing = 0.9 + 0.7 * Math.sin(track.length / 2);
    void fakes.location.emitFix({
      lat: lat + STEP_DEGREES * Math.cos(bearing),
      lon: lon + STEP_DEGREES * Math.sin(bearing),
    });
  };

  return (
    <section>
      <h2>Trip</h2>
      <button
        disabled={!trip.isStartConfirmed}
        onClick={() => http.post(`/dev/trips/${trip.id}/due`)}
      >
        Make it due in 10 seconds
      </button>
      <button onClick={emitNextPosition}>Walk 300 m</button>
    </section>
  );
}

function NotificationControls(): ReactElement {
  const { notifier } = fakes;
  const { displayed, scheduled } = notifier.state;
  return (
    <section>
      <h2>Notifications</h2>
      {displayed.length + scheduled.length === 0 && <p>None scheduled.</p>}
      {displayed.map(({ id, title, body, hasTripActions }) => (
        <article key={id}>
          <strong>{title}</strong>
          <p>{body}</p>
          <button onClick={() => notifier.press(id, 'open')}>Open</button>
          {hasTripActions && (
            <>
              <button onClick={() => notifier.press(id, 'extend')}>+30 min</button>
              <button onClick={() => notifier.press(id, 'back')}>I’m back</button>
            </>
          )}
        </article>
      ))}
      {scheduled.map(({ notification, trigger }) => (
        <button key={notification.id} onClick={() => notifier.fireScheduled(notification.id)}>
          Show now: {notification.title} ({formatTimeWithDay(trigger.timestampMs)})
        </button>
      ))}
    </section>
  );
}

const desktopQuery = matchMedia('(min-width: 760px)');

function subscribeToViewport(listener: () => void): () => void {
  desktopQuery.addEventListener('change', listener);
  return () => desktopQuery.removeEventListener('change', listener);
}

/** Controls for the fakes, displayed beside the app if the window is wide enough. */
export function ControlPanel(): ReactElement | null {
  useSyncExternalStore(fakes.subscribeToChanges, fakes.getRevision);
  const isDesktop = useSyncExternalStore(subscribeToViewport, () => desktopQuery.matches);
  if (!isDesktop) return null;
  return (
    <ServicesContext value={services}>
      <DeviceControls />
      <TripControls />
      <NotificationControls />
    </ServicesContext>
  );
}
