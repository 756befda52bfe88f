import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { Provider } from 'react-redux';

import type { Services } from '@/src/data/services/types';

import { LanguageProvider } from './LanguageProvider';
import { ServicesContext } from './ServicesContext';
import { createStore } from './store/createStore';
import { loadAppData } from './store/thunks/loadAppData';
import { ThemeProvider } from './ThemeContext';

/** Wraps the router, so that its error screen is themed and translated too. */
export function AppProviders({ services, children }: PropsWithChildren<{ services: Services }>): ReactNode {
  const [store] = useState(() => createStore(services));
  useEffect(() => {
    void store.dispatch(loadAppData());
  }, [store]);

  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <LanguageProvider>
          <ThemeProvider>{children}</ThemeProvider>
        </LanguageProvider>
      </Provider>
    </ServicesContext>
  );
}
