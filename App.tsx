import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { AppProviders } from '@/context/AppProviders';
import type { Services } from '@/src/data/services/types';
import { useRoutePreload } from '@/src/hooks/useRoutePreload';

void preventAutoHideAsync();

const routeContext = require.context('./app');

export function App({ services }: { services: Services }): ReactNode {
  useRoutePreload(routeContext);
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
