import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RigIllustration } from '@/components/rig/art/RigIllustration';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen/Screen';
import { ScreenScroll } from '@/components/ui/screen/ScreenScroll';
import { TopBar } from '@/components/ui/screen/TopBar';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { TextList } from '@/components/ui/TextList';
import { APP_VERSION, LICENSES } from '@/src/data/about';

export default function AboutRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<TopBar title={t('about.title')} />}>
      <ScreenScroll>
        <Column align="center">
          <RigIllustration height={132} />
          <Text variant="headline">{t('common.appName')}</Text>
          <Text variant="caption" color="textMuted">
            {t('about.version', { version: APP_VERSION })}
          </Text>
        </Column>
        <Section title={t('about.privacyTitle')}>
          <Card isPadded>
            <Text variant="detail">{t('about.privacyBody')}</Text>
          </Card>
        </Section>
        <Section title={t('about.scoresTitle')}>
          <Card isPadded>
            <Text variant="detail">{t('about.scoresBody')}</Text>
          </Card>
        </Section>
        <Section title={t('about.creditsTitle')}>
          <Card isPadded>
            <Text variant="detail">{t('about.creditCatalog')}</Text>
            <Text variant="detail">{t('about.creditTranslations')}</Text>
            <Text variant="detail">{t('about.creditTrademarks')}</Text>
          </Card>
          <TextList items={LICENSES.map(({ name, works }) => ({ title: name, body: works }))} />
        </Section>
      </ScreenScroll>
    </Screen>
  );
}
