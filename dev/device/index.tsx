import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createNativeAdapters } from '@/adapters/native';
import { getApiUrl } from '@/adapters/native/settings';
import { createServices } from '@/services';

import { AppWithTestLogins } from '../logins/AppWithTestLogins';
import { createTestIdentityProvider } from '../logins/testIdentityProvider';

const apiUrl = getApiUrl();
const provider = Platform.OS === 'ios' ? 'apple' : 'google';
const adapters = createNativeAdapters(createTestIdentityProvider(apiUrl, provider));
const services = createServices({ apiUrl, adapters });

registerRootComponent(() => <AppWithTestLogins services={services} />);
