import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { RefreshCw, TriangleAlert } from '@/components/ui/icons';

import { MessageScreen } from './MessageScreen';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  // An error in the first render would otherwise stay behind the splash screen.
  useEffect(() => hideSplashScreen(), []);
  return (
    <MessageScreen isError icon={TriangleAlert} title={t('error.crashTitle')} body={t('error.crashBody')}>
      <Button icon={RefreshCw} label={t('common.retry')} onPress={retry} />
    </MessageScreen>
  );
}
