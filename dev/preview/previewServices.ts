import { createServices } from '@/services';

import { createFakeAdapters, createGatedTransport } from '../fakes';
import { BrowserDateTimePicker } from '../fakes/BrowserDateTimePicker';
import { FakeMapView } from '../fakes/FakeMapView';
import { createTestIdentityProvider } from '../logins/testIdentityProvider';

// Each Playwright worker stores the URL of its own server under previewApiUrl.
export const apiUrl: string =
  localStorage.getItem('previewApiUrl') ??
  process.env.EXPO_PUBLIC_API_URL ??
  'http://127.0.0.1:8000';

export const fakes = createFakeAdapters({ webStorage: localStorage });

export const services = createServices({
  apiUrl,
  adapters: {
    ...fakes,
    identityProvider: createTestIdentityProvider(apiUrl),
    MapView: FakeMapView,
    DateTimePicker: BrowserDateTimePicker,
  },
  transport: createGatedTransport(fakes.network),
});
