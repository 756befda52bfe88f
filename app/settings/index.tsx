import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DonateCard } from '@/components/settings/DonateCard';
import { LanguageRow } from '@/components/settings/LanguageRow';
import { ThemeSwatches } from '@/components/settings/ThemeSwatches';
import { ActionCard, ActionRow } from '@/components/ui/ActionRow';
import { Card } from '@/components/ui/Card';
import { CardList } from '@/components/ui/CardList';
import { Info, LayoutGrid } from '@/components/ui/icons';
import { Screen } from '@/components/ui/screen/Screen';
import { ScreenScroll } from '@/components/ui/screen/ScreenScroll';
import { TopBar } from '@/components/ui/screen/TopBar';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { WidgetRigSheet } from '@/components/widget/WidgetRigSheet';
import { selectWidgetRig } from '@/context/store/documentSlice';
import { useAppSelector } from '@/context/store/hooks';
import { APP_VERSION } from '@/src/data/about';
import { APPEARANCES } from '@/src/data/schemas/settings';
import { useSettings } from '@/src/hooks/useSettings';

export default function SettingsRoute(): ReactNode {
  const { t } = useTranslation();
  const { settings, changeSettings } = useSettings();
  const widgetRig = useAppSelector(selectWidgetRig);
  const [isWidgetSheetOpen, setIsWidgetSheetOpen] = useState(false);
  return (
    <Screen
      header={<TopBar title={t('settings.title')} />}
      overlay={isWidgetSheetOpen && <WidgetRigSheet onClose={() => setIsWidgetSheetOpen(false)} />}
    >
      <ScreenScroll>
        <Section title={t('settings.theme')}>
          <Card isPadded>
            <ThemeSwatches value={settings.theme} onChange={(theme) => void changeSettings({ theme })} />
            <SegmentedControl
              role="radio"
              label={t('settings.appearance')}
              options={APPEARANCES.map((value) => ({ value, label: t(`settings.appearanceName.${value}`) }))}
              value={settings.appearance}
              onChange={(appearance) => void changeSettings({ appearance })}
            />
          </Card>
        </Section>
        <CardList>
          <LanguageRow />
          <ActionRow
            icon={LayoutGrid}
            title={t('widget.title')}
            value={widgetRig?.name}
            onPress={() => setIsWidgetSheetOpen(true)}
          />
        </CardList>
        <Section title={t('donate.title')}>
          <DonateCard />
        </Section>
        <ActionCard
          icon={Info}
          title={t('about.title')}
          value={APP_VERSION}
          onPress={() => router.navigate('/settings/about')}
        />
      </ScreenScroll>
    </Screen>
  );
}
