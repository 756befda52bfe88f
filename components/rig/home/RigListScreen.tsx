import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionCard } from '@/components/ui/ActionRow';
import { Gauge, Plus } from '@/components/ui/icons';
import { FooterAction } from '@/components/ui/screen/FooterAction';
import { Screen } from '@/components/ui/screen/Screen';
import { ScreenScroll } from '@/components/ui/screen/ScreenScroll';
import { Section } from '@/components/ui/Section';
import { selectWidgetRig } from '@/context/store/documentSlice';
import { useAppSelector } from '@/context/store/hooks';
import { LIMITS } from '@/src/data/schemas/limits';
import type { Rig } from '@/src/data/schemas/rig';

import { HomeTopBar } from './HomeTopBar';
import { RestoredDraftNotices } from './RestoredDraftNotices';
import { RigCard } from './RigCard';

export function RigListScreen({ rigs }: { rigs: readonly Rig[] }): ReactNode {
  const { t } = useTranslation();
  const widgetRig = useAppSelector(selectWidgetRig);
  const isFull = rigs.length >= LIMITS.rigCount;
  return (
    <Screen
      header={<HomeTopBar />}
      footer={
        <FooterAction
          icon={Plus}
          label={t('home.addRig')}
          disabled={isFull}
          note={isFull && t('saveError.rig_limit', { limit: LIMITS.rigCount })}
          onPress={() => router.navigate('/rigs/new')}
        />
      }
    >
      <ScreenScroll>
        <RestoredDraftNotices />
        <Section title={t('home.rigCount', { used: rigs.length, limit: LIMITS.rigCount })}>
          {rigs.map((rig) => (
            <RigCard key={rig.id} rig={rig} isWidgetRig={rig === widgetRig} />
          ))}
        </Section>
        {!isFull && (
          <ActionCard
            icon={Gauge}
            title={t('home.compareTitle')}
            subtitle={t('home.compareBody')}
            onPress={() => router.navigate('/profiles')}
          />
        )}
      </ScreenScroll>
    </Screen>
  );
}
