import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/App';
import type { Services } from '@/services';

import { TestLoginSheet } from './TestLoginSheet';

export function AppWithTestLogins({ services }: { services: Services }): ReactElement {
  return (
    <SafeAreaProvider>
      <App services={services} />
      <TestLoginSheet />
    </SafeAreaProvider>
  );
}
