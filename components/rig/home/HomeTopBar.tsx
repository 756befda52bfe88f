import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { ArrowDownUp, Gauge, Settings } from '@/components/ui/icons';
import { TopBar } from '@/components/ui/screen/TopBar';

export function HomeTopBar(): ReactNode {
  const { t } = useTranslation();
  return (
    <TopBar exit="none" title={t('common.appName')}>
      <IconButton icon={Gauge} label={t('profiles.title')} onPress={() => router.navigate('/profiles')} />
      <IconButton icon={ArrowDownUp} label={t('backup.title')} onPress={() => router.navigate('/backup')} />
      <IconButton icon={Settings} label={t('settings.title')} onPress={() => router.navigate('/settings')} />
    </TopBar>
  );
}
