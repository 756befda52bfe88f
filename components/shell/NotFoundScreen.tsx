import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Compass } from '@/components/ui/icons';

import { MessageScreen } from './MessageScreen';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <MessageScreen icon={Compass} title={t('notFound.title')} body={t('notFound.body')}>
      <Button label={t('notFound.action')} onPress={() => router.dismissTo('/')} />
    </MessageScreen>
  );
}
