import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { createNativeAdapters } from '@/adapters/native';
import { createIdentityProvider } from '@/adapters/native/identityProvider';
import { getApiUrl } from '@/adapters/native/settings';
import { App } from '@/App';
import { createServices } from '@/services';

const apiUrl = getApiUrl();
const adapters = createNativeAdapters(createIdentityProvider(apiUrl));
const services = createServices({ apiUrl, adapters });

registerRootComponent(() => <App services={services} />);
